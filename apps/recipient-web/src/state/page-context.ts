import type { OpenedDoor, PageState, RecipientCalendar } from '@advent/domain/schemas/recipient';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';

export interface PageStore {
  pageState: PageState;
  replacePageState: (pageState: PageState) => void;
  replaceDoor: (door: OpenedDoor) => void;
  /** Refetches the state. A transient failure leaves the current state in place. */
  refreshPage: () => Promise<void>;
}

// App always renders the provider, so the default value is never read.
export const PageContext = createContext({} as PageStore);

export function useCalendar(): RecipientCalendar {
  const { pageState } = useContext(PageContext);
  if (pageState.access !== 'granted') {
    throw new Error(`useCalendar requires access "granted", received "${pageState.access}"`);
  }
  return pageState;
}
