import type { Scene } from '@advent/domain/options';
import type { PageState } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { CalendarPage } from './calendar/calendar-page';
import { createLazyComponent } from './components/lazy-component';
import { OfflineBanner } from './components/offline-banner';
import { PageContext } from './state/page-context';
import { useAutoRefresh } from './state/use-auto-refresh';
import { usePageStore } from './state/use-page-store';

const AccessPage = createLazyComponent(async () => (await import('./pages/access-page')).AccessPage);

/** October to January, as `Date#getMonth` numbers them. */
const WINTER_MONTHS = [9, 10, 11, 0];

/** A page without access does not know the calendar's scene, so it follows the season. */
function getScene(pageState: PageState): Scene {
  if (pageState.access === 'granted') return pageState.scene;
  const now = 'serverNow' in pageState ? new Date(pageState.serverNow) : new Date();
  return WINTER_MONTHS.includes(now.getMonth()) ? 'winter' : 'summer';
}

export function App({ initialState }: { initialState: PageState }): VNode {
  const store = usePageStore(initialState);
  const { pageState } = store;
  useAutoRefresh(store);

  return (
    <PageContext.Provider value={store}>
      <div data-scene={getScene(pageState)}>
        {pageState.access === 'granted' ? <CalendarPage /> : <AccessPage pageState={pageState} />}
        <OfflineBanner />
      </div>
    </PageContext.Provider>
  );
}
