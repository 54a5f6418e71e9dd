import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Screen, Sheet } from '../src/components/layout';
import { PillButton, TextField } from '../src/components/ui';
import { Composer } from '../src/screens/chat/Chat/Composer';
import { space } from '../src/theme';
import { openKeyboard } from './support/member';

const HEIGHT = 844;
const KEYBOARD = 336;
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const send = <PillButton label="Send" onPress={() => {}} />;
const notes = <TextField label="Notes" multiline />;
const FRAMES = {
  'a screen': <Screen footer={send}>{notes}</Screen>,
  'a sheet': (
    <Sheet title="Connect" footer={send} onClose={() => {}}>
      {notes}
    </Sheet>
  ),
  'the chat': (
    <Screen scroll={false} footer={<Composer chatId="chat" />}>
      {null}
    </Screen>
  ),
};

const layOut = (view, height) =>
  act(async () =>
    fireEvent(view, 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height } },
    })
  );

async function show(frame) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <NavigationContainer>
        <PortalProvider>{FRAMES[frame]}</PortalProvider>
      </NavigationContainer>
    </SafeAreaInsetsContext>
  );
  await layOut(
    screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View'),
    HEIGHT
  );
}

/** Jest has no layout, so this adds up the padding around the Send button. */
function padding(side: 'paddingTop' | 'paddingBottom') {
  let total = 0;
  let view = screen.getByRole('button', { name: 'Send' });
  while ((view = view.parent))
    if (view.type === 'View')
      total += StyleSheet.flatten(view.props.style)?.[side] ?? 0;
  return total;
}

afterEach(() => jest.clearAllMocks());

test.each(Object.keys(FRAMES))(
  '%s clears the status bar, and its action sits just above the home bar or the keyboard',
  async (frame) => {
    await show(frame);
    expect(padding('paddingTop')).toBeGreaterThan(INSETS.top);
    expect(padding('paddingBottom')).toBe(INSETS.bottom + space.md);

    await openKeyboard(HEIGHT - KEYBOARD);
    expect(padding('paddingBottom')).toBe(KEYBOARD + space.md);
  }
);

test.each([
  ['in sight stays where it is', { top: 100, height: 90 }, []],
  ['behind the keyboard comes up', { top: 500, height: 90 }, [{ y: 322 }]],
  [
    'taller than the room shows its top',
    { top: 500, height: 400 },
    [{ y: 468 }],
  ],
])('a focused field that is %s', async (_, { top, height }, scrolls) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, answer) => answer(0, top, 300, height),
  });
  await show('a screen');
  const body = screen.UNSAFE_getByType(ScrollView);
  await layOut(body, 300);

  await openKeyboard(HEIGHT - KEYBOARD);
  expect(body.instance.scrollTo.mock.calls.flat()).toEqual(scrolls);
});

test('a sheet puts away the keyboard of the screen behind it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await show('a sheet');
  expect(dismiss).toHaveBeenCalledTimes(1);
});
