import { act, screen, waitFor } from '@testing-library/react-native';

import { showFailure } from '../src/services/toasts';
import { focusChat } from '../src/store/chatFocus';
import { leaveAccount } from '../src/store/login';
import { Unreachable } from '../src/utils/failures';
import { press } from './support/member';
import { testPhone } from './support/phone';

const MESSAGE = {
  id: '1',
  type: 'message',
  title: 'Maya',
  body: 'Squats at six?',
  data: { chatId: 'chat' },
};
const REMINDER = {
  id: '2',
  type: 'reminder',
  title: 'Legs with Maya',
  body: 'Mon 1 Feb, 18:00',
  data: { sessionId: 'session' },
};
const REQUEST = {
  id: '3',
  type: 'request',
  title: 'Ade wants to train with you',
  body: 'Hi!',
  data: {},
};

const banner = () => screen.queryByLabelText('Notification');

function phoneWithPush() {
  const phone = testPhone();
  return {
    ...phone,
    hear: (notice) => act(async () => phone.chat.emit('notice', notice)),
    async reconnect() {
      await phone.setOnline(false);
      await phone.setOnline(true);
    },
  };
}

describe('the phone’s token', () => {
  test('is registered once allowed, and replaced when it changes', async () => {
    const { push, start } = phoneWithPush();
    await start();
    await waitFor(() => expect(push.tokens).toEqual(['local-phone']));

    await act(async () => push.changeToken('renewed'));
    await waitFor(() => expect(push.tokens).toEqual(['renewed']));
  });

  test('is sent again after a failure, once the connection is back', async () => {
    const { push, server, start, reconnect } = phoneWithPush();
    server.answers.registerDevice = () => Promise.reject(new Unreachable());
    await start();
    expect(push.tokens).toEqual([]);

    server.answers.registerDevice = () => ({});
    await reconnect();
    await waitFor(() => expect(push.tokens).toEqual(['local-phone']));
  });

  test('is removed when permission is taken away', async () => {
    const { push, start, reconnect } = phoneWithPush();
    await start();
    await waitFor(() => expect(push.tokens).toHaveLength(1));

    push.phone.permission = 'denied';
    await reconnect();
    await waitFor(() => expect(push.tokens).toEqual([]));
  });
});

test('a member who turned the question down is not asked at the next start', async () => {
  const { push, start, restart } = phoneWithPush();
  push.phone.answer = 'askable';
  const asks = jest.spyOn(push, 'askPermission');
  await start();
  await screen.findByRole('heading', { name: 'Discover' });
  await restart();
  await screen.findByRole('heading', { name: 'Discover' });
  expect(asks).toHaveBeenCalledTimes(1);
});

test('signing out clears the phone’s notification list', async () => {
  const { push, start } = phoneWithPush();
  const clears = jest.spyOn(push, 'clearDelivered');
  await start();
  await act(() => leaveAccount({ erase: true }));
  expect(clears).toHaveBeenCalledTimes(1);
});

test('a push that started the app opens its screen', async () => {
  const { push, start } = phoneWithPush();
  push.tap(REQUEST);
  await start();
  expect(
    await screen.findByRole('heading', { name: 'Requests' })
  ).toBeOnTheScreen();
  expect(banner()).toBeNull();
});

describe('the banner', () => {
  let phone;
  beforeEach(async () => {
    phone = phoneWithPush();
    await phone.start();
    await screen.findByRole('heading', { name: 'Discover' });
  });

  test('shows a scheduled reminder once, though the socket brings it too', async () => {
    phone.push.schedule(REMINDER, new Date());
    await waitFor(() => expect(banner()).toHaveTextContent(/Legs with Maya/));
    await press('Dismiss notification');

    await phone.hear(REMINDER);
    expect(banner()).toBeNull();
  });

  test('stays away for the chat that is open', async () => {
    const leaveChat = focusChat('chat');
    await phone.hear(MESSAGE);
    expect(banner()).toBeNull();

    await phone.hear({ ...MESSAGE, id: '9', data: { chatId: 'other' } });
    leaveChat();
    expect(banner()).toHaveTextContent(/Squats/);
  });

  test('waits for a retry toast', async () => {
    const retry = jest.fn();
    await act(async () => showFailure(new Unreachable(), retry));
    await phone.hear(MESSAGE);
    expect(banner()).toBeNull();

    await press('Retry');
    expect(retry).toHaveBeenCalled();
    expect(banner()).toHaveTextContent(/Squats/);
  });

  test('keeps a reminder ahead of newer messages, of which the last shows', async () => {
    await phone.hear(REMINDER);
    await phone.hear(MESSAGE);
    await phone.hear({ ...MESSAGE, id: '9', body: 'Or seven?' });
    expect(banner()).toHaveTextContent(/Legs with Maya/);

    await press('Dismiss notification');
    expect(banner()).toHaveTextContent(/Or seven/);
    await press('Dismiss notification');
    expect(banner()).toBeNull();
  });

  test('drops a reminder for the cancellation of its session', async () => {
    await phone.hear(REMINDER);
    await phone.hear({ ...REMINDER, id: '9', type: 'session', title: 'Off' });
    expect(banner()).toHaveTextContent(/Off/);
  });
});
