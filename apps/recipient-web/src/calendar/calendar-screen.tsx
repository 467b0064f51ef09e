import type { CalendarStyle } from '@advent/domain/options';
import type { ComponentType, VNode } from 'preact';
import { useEffect } from 'preact/hooks';
import { prefersReducedMotion } from '../components/motion';
import { Particles } from '../components/sky';
import { useCalendar } from '../state/page-context';
import { getDoorSelector } from './door-button';
import { CalendarHeader } from './calendar-header';
import styles from './calendar-screen.module.css';
import { findNextReadyDoor } from './door-status';
import { FilmLayout } from './layouts/film-layout';
import { GridLayout } from './layouts/grid-layout';
import { TreeLayout } from './layouts/tree-layout';

const LAYOUTS: Record<CalendarStyle, ComponentType> = {
  grid: GridLayout,
  film: FilmLayout,
  tree: TreeLayout,
};

export function CalendarScreen(): VNode {
  const calendar = useCalendar();
  const Layout = LAYOUTS[calendar.style];

  // Runs on arrival only: later scrolling would move the page under the reader.
  useEffect(() => {
    const nextDoor = findNextReadyDoor(calendar);
    if (!nextDoor || calendar.viewer !== 'recipient') return;
    document
      .querySelector(getDoorSelector(nextDoor.index))
      ?.scrollIntoView({ block: 'nearest', behavior: prefersReducedMotion() ? 'instant' : 'smooth' });
  }, []);

  return (
    <main class={styles.screen} data-layout={calendar.style}>
      <Particles />
      <div class={styles.columns}>
        <CalendarHeader />
        <Layout />
      </div>
    </main>
  );
}
