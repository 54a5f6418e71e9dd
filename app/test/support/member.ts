import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

export const heading = (name) => screen.findByRole('heading', { name });

/** Presses a button once it shows, and lets what that starts finish. */
export async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** As iOS tells of it, before and after it slides in. */
export async function openKeyboard(top: number) {
  for (const event of ['keyboardWillShow', 'keyboardDidShow'])
    await act(async () =>
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY: top } })
    );
}

let leaveAndroid = () => {};
afterEach(() => leaveAndroid());

/** Makes this test's phone an Android. What it gives presses Back, and tells whether the app took the press. */
export function onAndroid() {
  const listeners = new Set<() => unknown>();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  leaveAndroid = () => platform.restore();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () =>
    act(async () => [...listeners].reverse().some((listener) => listener()));
}
