import { BookOpen, CalendarHeart, Ticket, type LucideIcon } from 'lucide-preact';
import type { ComponentType } from 'preact';
import { CalendarScreen } from '../calendar/calendar-screen';
import { createLazyComponent } from '../components/lazy-component';

export interface Tab {
  /** The first route segment. */
  segment: string;
  label: string;
  Icon: LucideIcon;
  Screen: ComponentType;
  /** Called in idle time. */
  preload?: () => Promise<void>;
  hasFooter?: boolean;
}

const CouponsScreen = createLazyComponent(
  async () => (await import('../coupons/coupons-screen')).CouponsScreen,
);

export const AlbumScreen = createLazyComponent(
  async () => (await import('../album/album-screen')).AlbumScreen,
);

const CALENDAR_TAB: Tab = {
  segment: 'calendar',
  label: 'Calendar',
  Icon: CalendarHeart,
  Screen: CalendarScreen,
  hasFooter: true,
};

export const TABS: Tab[] = [
  CALENDAR_TAB,
  {
    segment: 'coupons',
    label: 'Your coupons',
    Icon: Ticket,
    Screen: CouponsScreen,
    preload: CouponsScreen.preload,
  },
  { segment: 'album', label: 'Album', Icon: BookOpen, Screen: AlbumScreen, preload: AlbumScreen.preload },
];

export function findTab(segments: string[]): Tab {
  return TABS.find((tab) => tab.segment === segments[0]) ?? CALENDAR_TAB;
}
