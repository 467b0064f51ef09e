import type { RecipientCalendar } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { createLazyComponent } from '../components/lazy-component';
import { Sky } from '../components/sky';
import { getDoorSegment, useRouteSegments } from '../navigation/route';
import { TabBar } from '../navigation/tab-bar';
import { AlbumScreen, findTab, TABS } from '../navigation/tabs';
import { readStoredValue, writeStoredValue } from '../state/calendar-storage';
import { useCalendar } from '../state/page-context';
import { DoorOpenerContext, useDoorOpener } from './door-opener';
import { isOpened } from './door-status';
import { EnvelopeScreen } from './envelope-screen';
import { useIsIdle } from './use-is-idle';

const DoorOverlay = createLazyComponent(async () => (await import('../doors/door-overlay')).DoorOverlay);
const CalendarFooter = createLazyComponent(
  async () => (await import('../footer/calendar-footer')).CalendarFooter,
);

function isFirstVisit(calendar: RecipientCalendar): boolean {
  return (
    calendar.viewer === 'recipient' && !calendar.doors.some(isOpened) && !readStoredValue('envelope-opened')
  );
}

/** Fetches the other screens, so that they open at once and also work offline. Returns true when done. */
function useIdlePreload(): boolean {
  const isIdle = useIsIdle();
  const [isPreloaded, setIsPreloaded] = useState(false);
  useEffect(() => {
    if (!isIdle) return;
    void Promise.all([DoorOverlay.preload(), CalendarFooter.preload()]).then(() => setIsPreloaded(true));
    TABS.forEach((tab) => void tab.preload?.());
  }, [isIdle]);
  return isPreloaded;
}

export function CalendarPage(): VNode {
  const calendar = useCalendar();
  const segments = useRouteSegments();
  const doorOpener = useDoorOpener(DoorOverlay.preload);
  const isPreloaded = useIdlePreload();
  const [isSealed, setIsSealed] = useState(() => isFirstVisit(calendar));
  const tab = findTab(segments);
  const visibleDoor = calendar.doors.find((door) => segments.includes(getDoorSegment(door.index)));

  useEffect(() => {
    document.title = calendar.title;
  }, [calendar.title]);

  function leaveEnvelope(): void {
    writeStoredValue('envelope-opened', 'true');
    setIsSealed(false);
    // The focused button is about to be removed, which would leave a screen reader without a position.
    requestAnimationFrame(() => document.querySelector('h1')?.focus({ preventScroll: true }));
  }

  if (calendar.viewer === 'album') {
    return (
      <>
        <Sky />
        <AlbumScreen />
      </>
    );
  }
  if (isSealed) return <EnvelopeScreen onOpened={leaveEnvelope} />;
  return (
    <DoorOpenerContext.Provider value={doorOpener}>
      <Sky />
      <TabBar currentTab={tab} />
      <tab.Screen />
      {isPreloaded && tab.hasFooter && <CalendarFooter />}
      {visibleDoor && <DoorOverlay key={visibleDoor.index} door={visibleDoor} />}
    </DoorOpenerContext.Provider>
  );
}
