import type { OpenedDoor, PageState } from '@advent/domain/schemas/recipient';
import { useMemo, useRef, useState } from 'preact/hooks';
import { fetchCalendar } from '../api/calendar-api';
import { getErrorCode, type RequestErrorCode } from '../api/http-client';
import type { PageStore } from './page-context';
import { synchronizeServerClock } from './server-clock';

const PAGE_STATES_BY_ERROR_CODE: Partial<Record<RequestErrorCode, PageState>> = {
  CALENDAR_ENDED: { access: 'ended' },
  CALENDAR_NOT_FOUND: { access: 'not-found' },
  LINK_EXPIRED: { access: 'link-expired' },
};

function receivePageState(pageState: PageState): PageState {
  if ('serverNow' in pageState) synchronizeServerClock(pageState.serverNow);
  return pageState;
}

function mergeDoor(pageState: PageState, changedDoor: OpenedDoor): PageState {
  if (pageState.access !== 'granted') return pageState;
  const doors = pageState.doors.map((door) => (door.index === changedDoor.index ? changedDoor : door));
  return { ...pageState, doors };
}

export function usePageStore(initialState: PageState): PageStore {
  const [pageState, setPageState] = useState(() => receivePageState(initialState));
  const revision = useRef(0);

  return useMemo(() => {
    function replacePageState(nextState: PageState): void {
      revision.current += 1;
      setPageState(receivePageState(nextState));
    }

    function replaceDoor(door: OpenedDoor): void {
      revision.current += 1;
      setPageState((currentState) => mergeDoor(currentState, door));
    }

    async function refreshPage(): Promise<void> {
      const revisionAtStart = revision.current;
      const nextState = await fetchCalendar().catch(
        (error: unknown) => PAGE_STATES_BY_ERROR_CODE[getErrorCode(error)],
      );
      // A write that completed during the fetch is newer than the fetched state.
      if (nextState && revision.current === revisionAtStart) replacePageState(nextState);
    }

    return { pageState, replacePageState, replaceDoor, refreshPage };
  }, [pageState]);
}
