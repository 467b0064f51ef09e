import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RecipientClient, type ApiResponse, type CreatorClient } from '../../dev/api-clients';
import { DAY_MS } from '../../src/clock';
import { purgeExpiredData } from '../../src/features/retention/purge-expired-data';
import { findFilesContaining, findTablesContaining, hasCalendarDirectory } from '../support/stored-data';
import { createDraftCalendar, getSuccessBody } from '../support/test-calendars';
import { runJob } from '../support/test-jobs';
import { uploadPhoto } from '../support/test-media';
import { keepCalendar } from '../support/test-purchases';
import {
  accessKeptCopy,
  deleteCalendar,
  deleteRecipientCopy,
  keepRecipientCopy,
  setRecipientKeepAllowed,
} from '../support/test-retention';
import { createTestServer, type TestServer } from '../support/test-server';
import { RetentionModel } from './retention-model';

interface System {
  server: TestServer;
  creatorClient: CreatorClient;
  /** Holds the link that the creator last shared. */
  recipientClient: RecipientClient;
  photoUrl: string;
  marker: string;
  keepCode: string;
}

type Action = (model: RetentionModel, system: System) => Promise<void> | void;

function expectOutcome({ statusCode }: ApiResponse, shouldSucceed: boolean) {
  expect(Math.floor(statusCode / 100)).toBe(shouldSucceed ? 2 : 4);
}

function createTimeAction(dayCount: number): Action {
  return (model, { server }) => {
    model.currentDay += dayCount;
    server.clock.advanceTime(dayCount * DAY_MS);
  };
}

function createPermissionAction(allowed: boolean): Action {
  return async (model, { creatorClient }) => {
    expectOutcome(
      await setRecipientKeepAllowed(creatorClient, allowed),
      model.setRecipientKeepAllowed(allowed),
    );
  };
}

function createDeletionAction(leaveRecipientTime: boolean): Action {
  return async (model, { creatorClient }) => {
    model.deleteCreatorCopy(leaveRecipientTime);
    await deleteCalendar(creatorClient, { leaveRecipientTime });
  };
}

const ACTIONS = {
  async sendCalendar(model, system) {
    const response = await system.creatorClient.sendCalendar();
    expectOutcome(response, model.sendCalendar());
    if (response.statusCode === 200) {
      system.recipientClient = new RecipientClient(system.server.app, response.body.shareToken);
    }
  },
  async keepCalendar(model, { creatorClient }) {
    expectOutcome(await keepCalendar(creatorClient), model.keepCalendar());
  },
  allowRecipientKeep: createPermissionAction(true),
  withdrawRecipientKeep: createPermissionAction(false),
  async keepRecipientCopy(model, { recipientClient, keepCode }) {
    expectOutcome(await keepRecipientCopy(recipientClient, keepCode), model.keepRecipientCopy());
  },
  deleteForBoth: createDeletionAction(false),
  deleteAndLeaveTime: createDeletionAction(true),
  async deleteRecipientCopy(model, system) {
    await deleteRecipientCopy(system.recipientClient, system.keepCode);
    if (!model.deleteRecipientCopy()) return;
    expect((await system.recipientClient.getCalendar()).statusCode).toBe(410);
    if (!model.canCreatorRead) return;
    const { shareToken } = await getSuccessBody(system.creatorClient.getCalendar());
    system.recipientClient = new RecipientClient(system.server.app, shareToken);
  },
  advance1Day: createTimeAction(1),
  advance29Days: createTimeAction(29),
  advance34Days: createTimeAction(34),
  advance180Days: createTimeAction(180),
  async runPurgeJob(model, { server }) {
    model.runPurgeJob();
    await runJob(server, purgeExpiredData);
  },
} satisfies Record<string, Action>;

type ActionName = keyof typeof ACTIONS;

// Random sequences alone rarely reach a kept copy, so each run starts with a prefix of this one.
const KEEP_SEQUENCE: ActionName[] = [
  'sendCalendar',
  'keepCalendar',
  'allowRecipientKeep',
  'keepRecipientCopy',
];

const actionSequenceArbitrary = fc
  .tuple(
    fc.constantFrom(0, 1, 2, 3, 4),
    fc.array(fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])), { minLength: 3, maxLength: 10 }),
  )
  .map(([prefixLength, names]): ActionName[] => [
    ...KEEP_SEQUENCE.slice(0, prefixLength),
    ...names,
    'runPurgeJob',
  ]);

async function createSystem(server: TestServer): Promise<System> {
  server.clock.setTime('2026-11-20T00:00:00Z');
  const marker = randomBytes(12).toString('hex');
  const { creatorClient } = await createDraftCalendar({ server, settings: { title: marker } });
  const photo = await uploadPhoto(creatorClient);
  await creatorClient.upsertDoor(1, { type: 'photo', text: marker, mediaIds: [photo.id] });
  const recipientClient = new RecipientClient(server.app, 'NotSharedYet0000000000');
  const keepCode = randomBytes(10).toString('hex').toUpperCase();
  return { server, creatorClient, recipientClient, photoUrl: photo.url, marker, keepCode };
}

async function expectAccessToMatch(model: RetentionModel, system: System) {
  expectOutcome(await system.creatorClient.getCalendar(), model.canCreatorRead);
  expectOutcome(await system.creatorClient.requestUrl('GET', system.photoUrl), model.canCreatorRead);
  expectOutcome(await system.recipientClient.getCalendar(), model.canRecipientRead);
  expectOutcome(
    await accessKeptCopy(system.recipientClient, system.keepCode),
    model.canRecipientRead && model.isKeptByRecipient,
  );
}

async function expectStorageToMatch(model: RetentionModel, { server, creatorClient, marker }: System) {
  expect(hasCalendarDirectory(server, creatorClient.calendarId)).toBe(!model.isPurged);
  expect(await findTablesContaining(server, marker)).toEqual(model.isPurged ? [] : ['calendars', 'doors']);
  if (model.isPurged) expect(await findFilesContaining(server, marker)).toEqual([]);
}

test('exactly the entitled sides can read a calendar, and a purge leaves no content', async () => {
  const server = await createTestServer({ environment: { RATE_LIMIT_PER_CLIENT: '1000000' } });

  await fc.assert(
    fc.asyncProperty(actionSequenceArbitrary, async (actionNames) => {
      const model = new RetentionModel();
      const system = await createSystem(server);
      for (const actionName of actionNames) {
        await ACTIONS[actionName](model, system);
        await expectAccessToMatch(model, system);
      }
      await expectStorageToMatch(model, system);
    }),
    { seed: 20261201, numRuns: 100 },
  );
}, 120_000);
