import type { ComponentType } from 'react';

interface DialogText {
  title: string;
  message?: string;
}

interface Confirmation extends DialogText {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ActionMenu<T extends string> extends DialogText {
  actions: { value: T; label: string; isDestructive?: boolean }[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface Dialogs {
  showAlert: (text: DialogText) => Promise<void>;
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  /** Resolves with the chosen action's `value`, or null when the menu is dismissed. */
  chooseAction: <T extends string>(menu: ActionMenu<T>) => Promise<T | null>;
  /** Rendered once at the root, for the dialogs that the platform does not draw itself. */
  Host: ComponentType;
}
