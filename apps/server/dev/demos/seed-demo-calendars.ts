import { rm } from 'node:fs/promises';
import { addDays, getDateInZone } from '@advent/domain/plain-date';
import type { App, AppDependencies } from '../../src/app-context';
import { DAY_MS, HOUR_MS } from '../../src/clock';
import { updateCalendar } from '../../src/features/calendars/calendar-queries';
import { computePurgeAt } from '../../src/features/calendars/calendar-state';
import { getCalendarDirectory } from '../../src/features/media/media-paths';
import { hashSecret } from '../../src/security/hash';
import type { AdjustableClock } from '../adjustable-clock';
import { CreatorClient, RecipientClient, type ApiResponse } from '../api-clients';
import { createDemoDoors, createDemoMedia, DEMO_TIME_ZONE, type DemoMedia } from './demo-doors';

type DemoDependencies = AppDependencies & { clock: AdjustableClock };

const DEMO_OWNER_KEY = 'de300000000000000000000000000000';
const OPENED_DOOR_COUNT = 6;
const GRID_DEMO = {
  label: 'grid',
  shareToken: 'DemoGrid00000000000000',
  settings: { title: 'Twenty-four little reasons', style: 'grid', length: 24 },
  firstShowcaseIndex: 0,
} as const;
const GATE_DEMO = { ...GRID_DEMO, label: 'secret answer “Paris”', shareToken: 'DemoGate00000000000000' };
export const DEMOS = [
  GRID_DEMO,
  {
    label: 'film',
    shareToken: 'DemoFilm00000000000000',
    settings: { title: 'Thirty days until you’re home', style: 'film', length: 30 },
    firstShowcaseIndex: 5,
  },
  {
    label: 'tree',
    shareToken: 'DemoTree00000000000000',
    settings: { title: 'Our first winter', style: 'tree', length: 24 },
    firstShowcaseIndex: 7,
  },
  GATE_DEMO,
] as const;
type Demo = (typeof DEMOS)[number];

async function assertSuccess(responsePromise: Promise<ApiResponse>): Promise<void> {
  const { statusCode, bytes } = await responsePromise;
  if (statusCode !== 200) throw new Error(`Seeding a demo failed with ${statusCode}: ${bytes.toString()}`);
}

async function deletePreviousDemo(
  { database, config }: DemoDependencies,
  { shareToken }: Demo,
): Promise<void> {
  // A demo reuses its token, so the tombstone of an earlier deletion would block the next one.
  await database.deleteFrom('tombstones').where('shareTokenHash', '=', hashSecret(shareToken)).execute();
  const calendar = await database
    .deleteFrom('calendars')
    .where('shareToken', '=', shareToken)
    .returning('id')
    .executeTakeFirst();
  if (calendar) await rm(getCalendarDirectory(config, calendar.id), { recursive: true, force: true });
}

async function fillDraft(
  creator: CreatorClient,
  demo: Demo,
  media: DemoMedia[],
  today: string,
): Promise<void> {
  await assertSuccess(
    creator.upsertCalendar({
      ...demo.settings,
      recipientName: 'Sam',
      template: 'partner',
      mode: 'start',
      anchorDate: addDays(today, -OPENED_DOOR_COUNT),
      unlockTime: '00:00',
      timeZone: DEMO_TIME_ZONE,
    }),
  );
  await Promise.all(media.map(({ id, kind, bytes }) => assertSuccess(creator.uploadMedia(kind, bytes, id))));
  for (const [offset, content] of createDemoDoors(
    today,
    demo.settings.length,
    demo.firstShowcaseIndex,
  ).entries()) {
    await assertSuccess(creator.upsertDoor(offset + 1, content));
  }
}

/** Writes the row directly, for a fixed link and no purchase record. */
async function markDemoSent({ database }: DemoDependencies, calendarId: string, demo: Demo): Promise<void> {
  const { firstDoorAt, lastDoorAt } = await updateCalendar(database, calendarId, {
    shareToken: demo.shareToken,
  });
  const sentAt = firstDoorAt - DAY_MS;
  await updateCalendar(database, calendarId, { sentAt, purgeAt: computePurgeAt(lastDoorAt, sentAt) });
}

/** Opens one door on each of the past days, and leaves the clock as it was. */
async function openPastDoors(recipient: RecipientClient, clock: AdjustableClock): Promise<void> {
  clock.advanceTime(-OPENED_DOOR_COUNT * DAY_MS);
  for (let doorIndex = 1; doorIndex <= OPENED_DOOR_COUNT; doorIndex += 1) {
    // A DST change can shift the clock to just before the unlock time, so the clock advances an hour first.
    clock.advanceTime(HOUR_MS);
    await assertSuccess(recipient.openDoor(doorIndex));
    if (doorIndex % 2 === 1)
      await assertSuccess(recipient.setReaction(doorIndex, doorIndex === 3 ? '🥹' : '❤️'));
    clock.advanceTime(DAY_MS - HOUR_MS);
  }
}

/** Replaces the demos of an earlier run, so that each is on day 7. */
export async function seedDemoCalendars(app: App, dependencies: DemoDependencies): Promise<readonly Demo[]> {
  const { clock } = dependencies;
  const media = await createDemoMedia();
  const today = getDateInZone(clock.getTime(), DEMO_TIME_ZONE);
  for (const demo of DEMOS) {
    const creator = new CreatorClient(app, DEMO_OWNER_KEY);
    await deletePreviousDemo(dependencies, demo);
    await fillDraft(creator, demo, media, today);
    await markDemoSent(dependencies, creator.calendarId, demo);
    await openPastDoors(new RecipientClient(app, demo.shareToken), clock);
    if (demo === GATE_DEMO)
      await assertSuccess(creator.setSecretQuestion('Where did we first meet?', 'Paris'));
  }
  return DEMOS;
}
