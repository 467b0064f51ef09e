import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { enterText, getStoredSettings, pressControl } from '../support/screen-actions';
import { createTestDevice } from '../support/test-device';

async function openNewCalendar(now?: string) {
  const device = await createTestDevice({ now });
  const runtime = await device.loadRuntime();
  await renderApp(device, runtime);
  await pressControl('button', 'Create a calendar');
  return runtime;
}

test('creates a calendar with the chosen options and opens its editor', async () => {
  const runtime = await openNewCalendar();

  await enterText('Who is it for?', ' Mum ');
  for (const option of ['30 doors', 'Family', 'Tree', 'Pine', 'Celebration'])
    await pressControl('radio', option);
  await pressControl('button', 'Create calendar');

  expect(await screen.findByRole('button', { name: /^Door 30, Thursday 24 December/ })).toBeOnTheScreen();
  expect(getStoredSettings(runtime)).toMatchObject([
    {
      recipientName: 'Mum',
      title: '30 little things',
      template: 'family',
      style: 'tree',
      cardColor: 'pine',
      scene: 'celebration',
    },
  ]);
});

test('a missing name shows an error and creates nothing', async () => {
  const runtime = await openNewCalendar();

  await pressControl('button', 'Create calendar');

  expect(screen.getByRole('alert')).toHaveTextContent('Add their name or nickname.');
  expect(getStoredSettings(runtime)).toEqual([]);
});

test('limits the title to 60 code points', async () => {
  await openNewCalendar();

  await enterText('Title', '🎁'.repeat(61));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('🎁'.repeat(60));
});

test('defaults to the summer scene in June', async () => {
  await openNewCalendar('2027-06-01T10:00:00Z');

  expect(await screen.findByRole('radio', { name: 'Summer night' })).toBeChecked();
});

test('asks before discarding a typed name', async () => {
  await openNewCalendar();
  await enterText('Who is it for?', 'Sam');

  await pressControl('button', 'Back');
  await pressControl('button', 'Keep editing');

  expect(screen.getByLabelText('Who is it for?')).toHaveDisplayValue('Sam');
});
