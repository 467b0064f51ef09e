import type { ReactNode } from 'react';
import { create } from 'zustand';
import { DialogSheet } from './dialog-sheet';
import type { ActionMenu, Dialogs } from './dialogs';

interface OpenMenu {
  menu: ActionMenu<string>;
  resolve: (value: string | null) => void;
}

/** Draws every dialog as a bottom sheet. A second dialog waits until the first is closed. */
export function createSheetDialogs(): Dialogs {
  const useOpenMenus = create<OpenMenu[]>(() => []);

  async function chooseAction<T extends string>(menu: ActionMenu<T>): Promise<T | null> {
    const chosenValue = await new Promise<string | null>((resolve) => {
      useOpenMenus.setState((openMenus) => [...openMenus, { menu, resolve }], true);
    });
    return menu.actions.find(({ value }) => value === chosenValue)?.value ?? null;
  }

  function Host(): ReactNode {
    const [openMenu] = useOpenMenus();
    if (!openMenu) return null;
    const closeMenu = (value: string | null): void => {
      useOpenMenus.setState((openMenus) => openMenus.filter((item) => item !== openMenu), true);
      openMenu.resolve(value);
    };
    return <DialogSheet menu={openMenu.menu} onClose={closeMenu} />;
  }

  return {
    Host,
    chooseAction,
    async showAlert(text) {
      await chooseAction({ ...text, actions: [], cancelLabel: 'OK' });
    },
    async confirm({ confirmLabel, isDestructive, ...text }) {
      const actions = [{ value: 'confirm', label: confirmLabel, isDestructive }];
      return (await chooseAction({ ...text, actions })) !== null;
    },
  };
}
