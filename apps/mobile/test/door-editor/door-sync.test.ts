import { act, screen, waitFor } from '@testing-library/react-native';
import { renderDoor, renderDraftDoor } from '../support/door-editor';
import { enterText, pressControl } from '../support/screen-actions';
import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';

const PHOTO_DOOR = { doors: { 3: { type: 'photo' as const } } };
const UPLOAD_PATTERN = /^PUT .*\/media\//;

test('an edit made offline is saved on the phone and syncs on reconnect', async () => {
  const { device } = await renderDraftDoor({ doors: { 3: { type: 'question' } } });
  act(() => device.network.online.setValue(false));

  await enterText('Your question', 'Tea or coffee?');
  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  act(() => device.network.online.setValue(true));

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('an upload shows its progress', async () => {
  const { device } = await renderDraftDoor(PHOTO_DOOR);
  device.network.hold(UPLOAD_PATTERN);

  await pressControl('button', 'Choose photo');

  expect(await screen.findByText('Uploading 50%')).toBeOnTheScreen();
});

test('a door that needs upload recovers with "Try again"', async () => {
  const { device } = await renderDraftDoor(PHOTO_DOOR);
  const restoreUploads = device.network.fail(UPLOAD_PATTERN);
  await pressControl('button', 'Choose photo');
  await screen.findByText('Needs upload');

  restoreUploads();
  await pressControl('button', 'Try again');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

describe('a sent calendar', () => {
  async function renderSentDoor() {
    const device = await createTestDevice();
    const runtime = await device.loadRuntime();
    const doors = {
      1: { type: 'question' as const, text: 'Tea or coffee?' },
      2: { type: 'coupon' as const, title: 'A hug' },
    };
    const { calendarId, sharedPath } = await createSentCalendar(runtime, { doors });
    await device.setTime('2026-12-01T09:00:00Z');
    const editor = await renderDoor(device, runtime, calendarId, 1);
    async function openAsRecipient() {
      const response = await device.callServer('POST', `${sharedPath}/doors/1/open`);
      await act(() => runtime.sync.refresh());
      return response.body;
    }
    return { ...editor, openAsRecipient };
  }

  async function renderRejectedEdit() {
    const editor = await renderSentDoor();
    await enterText('Your question', 'Sea or mountains?');
    await editor.openAsRecipient();
    await pressControl('button', 'Move to another door');
    return editor;
  }

  test('withholds an edit from the recipient while its form is open', async () => {
    const { openAsRecipient } = await renderSentDoor();

    await enterText('Your question', 'Sea or mou');

    expect(screen.getByText('Updates when you save')).toBeOnTheScreen();
    expect(await openAsRecipient()).toMatchObject({ content: { text: 'Tea or coffee?' } });
  });

  test('shows an opened door without any field', async () => {
    const { openAsRecipient } = await renderSentDoor();

    await openAsRecipient();

    expect(await screen.findByText('Sam has opened this door.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your question')).toBeNull();
  });

  test('moves a rejected edit to an empty door', async () => {
    await renderRejectedEdit();

    await pressControl('button', 'Door 5 · Empty');

    expect(await screen.findByRole('heading', { name: 'Door 5' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Sea or mountains?');
  });

  test('asks before a rejected edit replaces a filled door', async () => {
    const { getStoredDoor } = await renderRejectedEdit();

    await pressControl('button', 'Door 2 · Coupon');
    expect(getStoredDoor(2)?.draft).toMatchObject({ title: 'A hug' });
    await pressControl('button', 'Replace');

    await waitFor(() => expect(getStoredDoor(2)?.draft).toMatchObject({ text: 'Sea or mountains?' }));
  });
});
