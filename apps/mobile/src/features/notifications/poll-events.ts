import type { CreatorEvent } from '@advent/domain/schemas/activity';
import type { ApiClient } from '../../api/api-client';
import { getOwnerKey } from '../../api/owner-key';
import type { Runtime } from '../../runtime';
import type { EventState } from '../../store/event-store';
import { createEventMessages } from './event-messages';

const OWNER_KEY_PREFIX_LENGTH = 6;

async function fetchEvents(
  api: ApiClient,
  afterCursor: number,
): Promise<{ events: CreatorEvent[]; cursor: number }> {
  let page = await api.listEvents(afterCursor);
  const events = [...page.events];
  while (page.hasMore) {
    page = await api.listEvents(page.nextCursor);
    events.push(...page.events);
  }
  return { events, cursor: page.nextCursor };
}

function addUnreadCounts(
  counts: EventState['unreadCounts'],
  events: CreatorEvent[],
): EventState['unreadCounts'] {
  const totals = { ...counts };
  for (const { calendarId } of events) totals[calendarId] = (totals[calendarId] ?? 0) + 1;
  return totals;
}

function findLatestEvents(events: CreatorEvent[]): EventState['latestEvents'] {
  return Object.fromEntries(
    events.map(({ calendarId, kind, doorIndex, createdAt }) => [calendarId, { kind, doorIndex, createdAt }]),
  );
}

export async function canNotify({ services, store }: Runtime): Promise<boolean> {
  const { notificationsEnabled } = store.getState().preferences;
  return notificationsEnabled && (await services.notifications.getPermission()) === 'granted';
}

/** Alerts for each event after the saved cursor. An owner's history from before this install is silent. */
export async function pollEvents(runtime: Runtime): Promise<void> {
  const { api, eventStore, queryClient, services, sync } = runtime;
  const ownerKeyPrefix = (await getOwnerKey(services)).slice(0, OWNER_KEY_PREFIX_LENGTH);
  const previousState = eventStore.getState();
  const isFirstPoll = previousState.ownerKeyPrefix !== ownerKeyPrefix;
  const { events, cursor } = await fetchEvents(api, isFirstPoll ? 0 : previousState.cursor);

  const state = eventStore.getState();
  const isHandledByConcurrentPoll =
    state.cursor !== previousState.cursor || state.ownerKeyPrefix !== previousState.ownerKeyPrefix;
  if (isHandledByConcurrentPoll || (events.length === 0 && !isFirstPoll)) return;

  // The cursor is saved before the alerts, so that a crash cannot repeat one.
  await eventStore.setState({
    ownerKeyPrefix,
    cursor,
    unreadCounts: addUnreadCounts(state.unreadCounts, isFirstPoll ? [] : events),
    latestEvents: { ...state.latestEvents, ...findLatestEvents(events) },
  });
  if (isFirstPoll) return;

  if (await canNotify(runtime)) {
    for (const message of createEventMessages(events)) await services.notifications.showMessage(message);
  }
  await Promise.all([sync.refresh(), queryClient.invalidateQueries({ queryKey: ['activity'] })]);
}
