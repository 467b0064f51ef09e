import { act, fireEvent, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Profiler } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Runtime } from '../../src/runtime';
import { renderWithRuntime } from './render-app';
import type { TestDevice } from './test-device';

type GestureFields = Record<string, number>;

/** Renders the app at `url`, offline so that no sync renders. The returned mock is called for each React commit. */
export async function renderProfiledApp(device: TestDevice, runtime: Runtime, url: string) {
  device.network.online.setValue(false);
  const onRender = jest.fn();
  const app = (
    <Profiler id="app" onRender={onRender}>
      <ExpoRoot context={getMockContext('./src/routes')} location={url} />
    </Profiler>
  );
  await renderWithRuntime(device, runtime, app);
  return onRender;
}

export async function setViewSize(testId: string, width: number, height: number) {
  const view = await screen.findByTestId(testId);
  await act(async () =>
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } }),
  );
}

/** Sends each event in its own `act`. `fireGestureHandler` would batch them and hide a render per frame. */
export async function beginGesture(testId: string, beginFields: GestureFields) {
  // Gesture Handler installs the callbacks of the latest render with setImmediate.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  const { handlerTag } = getByGestureTestId(testId);
  let state: number = State.UNDETERMINED;
  let fields: GestureFields = { numberOfPointers: 1, ...beginFields };

  async function changeState(newState: number) {
    const event = { ...fields, handlerTag, oldState: state, state: newState };
    state = newState;
    await act(async () => void DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
  }

  await changeState(State.BEGAN);
  return {
    async update(newFields: GestureFields) {
      if (state === State.BEGAN) await changeState(State.ACTIVE);
      fields = { ...fields, ...newFields };
      await act(
        async () => void DeviceEventEmitter.emit('onGestureHandlerEvent', { ...fields, handlerTag, state }),
      );
    },
    /** A gesture that never moved fails, as it does on iOS. */
    end: () => changeState(state === State.ACTIVE ? State.END : State.FAILED),
  };
}
