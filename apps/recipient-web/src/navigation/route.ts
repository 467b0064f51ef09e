import { useWindowValue } from '../state/use-window-value';

// The URL fragment is a stack of segments: an optional tab, then overlays, as in `#coupons/door-3`.
// Each overlay has its own history entry, so the browser's back button closes it.

const ROUTE_EVENT_NAMES = ['hashchange'];
const OVERLAY_HISTORY_STATE = 'overlay';

function readFragment(): string {
  return location.hash.slice(1);
}

function splitFragment(fragment: string): string[] {
  return fragment.split('/').filter(Boolean);
}

export function useRouteSegments(): string[] {
  return splitFragment(useWindowValue(ROUTE_EVENT_NAMES, readFragment));
}

export function openOverlay(segment: string): void {
  const segments = splitFragment(readFragment());
  if (segments.includes(segment)) return;
  history.pushState(OVERLAY_HISTORY_STATE, '', `#${[...segments, segment].join('/')}`);
  dispatchEvent(new Event('hashchange'));
}

export function closeOverlay(): void {
  if (history.state === OVERLAY_HISTORY_STATE) {
    history.back();
    return;
  }
  // The page was loaded with this overlay in its URL, so there is no entry to go back to.
  history.replaceState(null, '', `#${splitFragment(readFragment()).slice(0, -1).join('/')}`);
  dispatchEvent(new Event('hashchange'));
}

export function getDoorSegment(doorIndex: number): string {
  return `door-${doorIndex}`;
}
