import { act, fireEvent, screen } from '@testing-library/react-native';
import * as doorGrid from '../../src/features/calendar-editor/door-grid';
import * as footer from '../../src/features/door-editor/door-footer';
import * as header from '../../src/features/door-editor/door-header';
import * as stylePicker from '../../src/features/door-editor/door-style-picker';
import * as editableDoor from '../../src/features/door-editor/editable-door';
import * as doorForm from '../../src/features/door-editor/forms/door-form';
import * as syncStatus from '../../src/features/door-editor/sync-status';
import { enterText, pressControl, renderDraftEditor } from '../support/screen-actions';

test('10 keystrokes render the form 10 times and nothing else', async () => {
  const components = {
    DoorGrid: jest.spyOn(doorGrid, 'DoorGrid'),
    EditableDoor: jest.spyOn(editableDoor, 'EditableDoor'),
    DoorHeader: jest.spyOn(header, 'DoorHeader'),
    SyncStatus: jest.spyOn(syncStatus, 'SyncStatus'),
    DoorForm: jest.spyOn(doorForm, 'DoorForm'),
    DoorStylePicker: jest.spyOn(stylePicker, 'DoorStylePicker'),
    DoorFooter: jest.spyOn(footer, 'DoorFooter'),
  };
  const { device } = await renderDraftEditor({ doors: { 3: { type: 'question' } } });
  // Offline, so that no server response causes a render.
  await act(async () => device.network.online.setValue(false));
  await pressControl('button', /^Door 3,/);
  await enterText('Your question', 'W');
  expect(Object.values(components).filter((spy) => spy.mock.calls.length === 0)).toEqual([]);
  jest.clearAllMocks();

  for (let length = 2; length <= 11; length += 1) {
    fireEvent.changeText(screen.getByLabelText('Your question'), 'Why, though'.slice(0, length));
  }

  const renderCounts = Object.fromEntries(
    Object.entries(components).map(([name, spy]) => [name, spy.mock.calls.length]),
  );
  expect(renderCounts).toEqual({
    DoorGrid: 0,
    EditableDoor: 0,
    DoorHeader: 0,
    SyncStatus: 0,
    DoorForm: 10,
    DoorStylePicker: 0,
    DoorFooter: 0,
  });
});
