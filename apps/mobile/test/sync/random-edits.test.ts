import fc from 'fast-check';
import { createDraft } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import { waitUntilSynced, writeQuestion } from './sync-helpers';

const doorIndex = fc.constantFrom(1, 2, 3, 24, 25, 30);
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('edit'), doorIndex }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('swap'), doorIndex, otherIndex: doorIndex }) },
  fc.record({ kind: fc.constant('clear'), doorIndex }),
  {
    weight: 4,
    arbitrary: fc.record({ kind: fc.constantFrom('resize', 'restart', 'lose-responses', 'toggle-online') }),
  },
);

test('the server ends with the creator’s last edits after random edits, kills and lost responses', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.tuple(step, fc.nat(15)), { minLength: 25, maxLength: 40 }),
    async (steps) => {
      const device = await createTestDevice();
      const timings = { debounceMs: 1, retryDelayMs: 1, stallTimeoutMs: 30_000 };
      let runtime = await device.startRuntime(timings);
      const calendarId = createDraft(runtime, { length: 30 });
      const expectedTexts = Array<string | null>(30).fill(null);
      let length: 24 | 30 = 30;
      let restoreResponses: (() => void) | null = null;

      for (const [stepIndex, [action, pauseMs]] of steps.entries()) {
        if ('doorIndex' in action && action.doorIndex > length) continue;
        if (action.kind === 'edit') {
          writeQuestion(runtime, calendarId, action.doorIndex, `Edit ${stepIndex}`);
          expectedTexts[action.doorIndex - 1] = `Edit ${stepIndex}`;
        } else if (action.kind === 'clear') {
          runtime.actions.clearDoor(calendarId, action.doorIndex);
          expectedTexts[action.doorIndex - 1] = null;
        } else if (action.kind === 'swap' && action.otherIndex <= length) {
          runtime.actions.swapDoors(calendarId, action.doorIndex, action.otherIndex);
          const movedText = expectedTexts[action.doorIndex - 1] ?? null;
          expectedTexts[action.doorIndex - 1] = expectedTexts[action.otherIndex - 1] ?? null;
          expectedTexts[action.otherIndex - 1] = movedText;
        } else if (action.kind === 'resize') {
          length = length === 30 ? 24 : 30;
          runtime.actions.updateSettings(calendarId, { length });
        } else if (action.kind === 'restart') {
          device.kill();
          // A request that the killed app had sent reaches the server before the next launch.
          await device.network.waitUntilIdle();
          runtime = await device.startRuntime(timings);
        } else if (action.kind === 'lose-responses') {
          restoreResponses?.();
          restoreResponses = restoreResponses ? null : device.network.fail(/./, 'response');
        } else if (action.kind === 'toggle-online') {
          device.network.online.setValue(!device.network.online.getValue());
        }
        await new Promise((resolve) => setTimeout(resolve, pauseMs));
      }
      restoreResponses?.();
      device.network.online.setValue(true);
      await waitUntilSynced(runtime, calendarId);

      const { doors } = await runtime.api.getCalendar(calendarId);
      expect(doors.map(({ content }) => (content?.type === 'question' ? content.text : null))).toEqual(
        expectedTexts.slice(0, length),
      );
      device.kill();
    },
  );

  await fc.assert(property, { seed: 20261201, numRuns: 8, endOnFailure: true });
});
