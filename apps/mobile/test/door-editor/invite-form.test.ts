import { act, screen } from '@testing-library/react-native';
import { renderDraftDoor } from '../support/door-editor';
import { enterText, pressControl } from '../support/screen-actions';

const RINK = { address: 'Strand, London', lat: 51.511, lng: -0.117 };

async function startInvite() {
  const editor = await renderDraftDoor();
  await pressControl('button', 'Invite');
  await enterText('Place', 'The ice rink');
  return { ...editor, searchPlaces: editor.device.services.placeSearch.searchPlaces };
}

async function startPinnedInvite() {
  const editor = await startInvite();
  editor.searchPlaces.mockResolvedValue({ status: 'found', places: [RINK] });
  await pressControl('button', 'Find it on the map');
  await pressControl('button', 'Strand, London');
  return editor;
}

test('a typed place is enough, and the date defaults to the next evening', async () => {
  const { getServerContent } = await startInvite();

  expect(await getServerContent()).toEqual({
    type: 'invite',
    placeName: 'The ice rink',
    eventDateTime: '2026-12-04T18:00',
    eventTimeZone: 'Europe/London',
    text: '',
  });
});

test('the pickers set the date and the time', async () => {
  const { getServerContent } = await startInvite();

  await enterText('Invite date', '2026-12-12');
  await enterText('Invite time', '18:30');

  expect(await getServerContent()).toMatchObject({ eventDateTime: '2026-12-12T18:30' });
});

test('a newly chosen time is in the current zone of the calendar', async () => {
  const { runtime, calendarId, getServerContent } = await startInvite();
  act(() => runtime.actions.updateSettings(calendarId, { timeZone: 'Australia/Sydney' }));

  await enterText('Invite time', '18:30');

  expect(await getServerContent()).toMatchObject({ eventTimeZone: 'Australia/Sydney' });
});

test('a search result adds coordinates and retains the typed name', async () => {
  const { getServerContent } = await startPinnedInvite();

  expect(await getServerContent()).toMatchObject({ placeName: 'The ice rink', lat: 51.511, lng: -0.117 });
});

test('removing the pin removes the coordinates', async () => {
  const { getServerContent } = await startPinnedInvite();

  await pressControl('button', 'Remove the pin');

  expect(await getServerContent()).not.toHaveProperty('lat');
});

test('results of a search for an earlier name are discarded', async () => {
  const { searchPlaces } = await startInvite();
  let finishSearch = () => {};
  searchPlaces.mockReturnValue(
    new Promise((resolve) => (finishSearch = () => resolve({ status: 'found', places: [RINK] }))),
  );
  await pressControl('button', 'Find it on the map');

  await enterText('Place', 'The cinema');
  await act(async () => finishSearch());

  expect(screen.queryByText('Strand, London')).toBeNull();
});

test.each([
  ['no result', async () => ({ status: 'found' as const, places: [] }), /couldn’t find that place/],
  ['a failure', () => Promise.reject(new Error('geocoder unavailable')), /search isn’t answering/],
  ['a denied permission', async () => ({ status: 'denied' as const }), /Location access is off/],
])('a search explains %s', async (_case, implementation, expectedText) => {
  const { searchPlaces } = await startInvite();
  searchPlaces.mockImplementation(implementation);

  await pressControl('button', 'Find it on the map');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the search is disabled with a reason while offline', async () => {
  const { device } = await startInvite();

  act(() => device.network.online.setValue(false));

  expect(screen.getByRole('button', { name: 'Find it on the map' })).toBeDisabled();
  expect(screen.getByText(/Searching needs a connection/)).toBeOnTheScreen();
});

test('warns about a date after the deletion date', async () => {
  await startInvite();

  await enterText('Invite date', '2027-02-14');

  expect(screen.getByText(/deleted on Saturday 23 January unless you keep it/)).toBeOnTheScreen();
});

test('does not warn about the day before the deletion date', async () => {
  await startInvite();

  await enterText('Invite date', '2027-01-22');

  expect(screen.queryByText(/unless you keep it/)).toBeNull();
});

test('warns about a date before the door unlocks', async () => {
  await startInvite();

  await enterText('Invite date', '2026-12-02');

  expect(screen.getByText(/Sam won’t see the invite until Thursday 3 December/)).toBeOnTheScreen();
});
