import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

/** Runs the timers that are due, and the renders and requests that follow from them. */
export async function waitForIdle() {
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await waitForIdle();
}

export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForIdle();
}

export function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}
