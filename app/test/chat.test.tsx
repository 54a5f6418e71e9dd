import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { Refusal } from '@repfellow/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_ME, SAMPLE_PARTNER } from '../../dev/src/standIns/samples';
import { enterAccount, leaveAccount } from '../src/store/login';
import { queuedCount, queueDone } from '../src/store/sendQueue';
import { testPhone } from './support/phone';

const chatId = randomUUID();

async function phoneInChat() {
  const phone = testPhone();
  const { messages } = phone.chat;
  Object.assign(phone.server.answers, {
    listBuddies: () => ({
      items: [
        {
          chatId,
          user: SAMPLE_PARTNER,
          open: true,
          lastMessage: messages.at(-1) ?? null,
          unreadCount: messages.length,
          partnerRead: null,
        },
      ],
    }),
    listMessages: ({ beforeSeq = Infinity }) => ({
      items: messages
        .slice(0, beforeSeq - 1)
        .slice(-2)
        .reverse(),
    }),
  });
  await phone.start();
  fireEvent.press(await screen.findByLabelText('Buddies'));
  fireEvent.press(await screen.findByLabelText(/^Maya,/));
  await screen.findByText('Say hello to Maya');

  function partnerWrites(text, { lost = false } = {}) {
    const message = {
      id: randomUUID(),
      chatId,
      seq: messages.length + 1,
      senderId: SAMPLE_PARTNER.id,
      type: 'text' as const,
      text,
      sentAt: '2027-02-01T09:00:00Z',
      readBy: [],
    };
    messages.push(message);
    return act(async () => void (lost || phone.chat.emit('message', message)));
  }
  const stored = () => messages.map(({ text }) => text);
  return { ...phone, partnerWrites, stored };
}

async function say(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByLabelText('Send')));
}

test('a gap in the numbers fetches the messages whose events were lost', async () => {
  const phone = await phoneInChat();
  const texts = ['1', '2', '3', '4', '5', '6'];
  for (const text of texts)
    await phone.partnerWrites(text, { lost: text > '1' && text < '6' });

  await waitFor(() =>
    expect(
      screen
        .getAllByRole('article')
        .map(({ props }) => props.children)
        .reverse()
    ).toEqual(texts)
  );
});

test('a message is marked read only once the app is in front', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const phone = await phoneInChat();
  const setAppState = (state) =>
    act(async () => {
      AppState.currentState = state;
      for (const [event, listener] of jest.mocked(AppState.addEventListener)
        .mock.calls)
        if (event === 'change') listener(state);
    });

  await setAppState('background');
  await phone.partnerWrites('Are you there?');
  await screen.findByLabelText('Maya: Are you there?');
  expect(phone.chat.signals).toEqual([]);

  await setAppState('active');
  expect(phone.chat.signals).toEqual([
    {
      event: 'read',
      payload: { chatId, messageId: phone.chat.messages[0].id },
    },
  ]);
});

test('a rate limit or a server fault slows the queue, and drops nothing', async () => {
  const phone = await phoneInChat();
  await phone.setOnline(false);
  for (const text of ['1', '2', '3']) await say(text);
  expect(screen.getAllByText('Waiting for connection')).toHaveLength(3);

  const { sendMessage } = phone.chat;
  jest
    .spyOn(phone.chat, 'sendMessage')
    .mockRejectedValueOnce(
      new Refusal('rate_limited', 'Slow down.', { retryAfterMs: 10 })
    )
    .mockImplementationOnce(sendMessage)
    .mockRejectedValueOnce(new Error('The server failed.'));
  await phone.setOnline(true);

  await waitFor(() => expect(queuedCount()).toBe(0));
  expect(phone.stored()).toEqual(['1', '2', '3']);
});

test('a Done takes its turn in the queue, and says why if it is refused', async () => {
  const phone = await phoneInChat();
  phone.server.answers.markDone = () => {
    throw new Refusal('invalid_state', `Refused after ${phone.stored()}.`);
  };
  await phone.setOnline(false);
  await say('the first');
  await act(async () => queueDone(randomUUID()));
  await say('the second');
  await phone.setOnline(true);

  expect(await screen.findByText('Refused after the first.')).toBeOnTheScreen();
  expect(phone.stored()).toEqual(['the first', 'the second']);
  expect(queuedCount()).toBe(1);
});

test('an answer that comes after another member signed in leaves their app alone', async () => {
  const phone = await phoneInChat();
  let refuse;
  jest
    .spyOn(phone.chat, 'sendMessage')
    .mockReturnValueOnce(new Promise((_, reject) => (refuse = reject)));
  await say('Mine');

  await act(() => leaveAccount({ erase: false }));
  await act(() =>
    enterAccount({ token: 'theirs', user: { ...SAMPLE_ME, id: randomUUID() } })
  );
  await act(async () => refuse(new Refusal('forbidden', 'Not for them.')));
  expect(screen.queryByText('Not for them.')).toBeNull();
  expect(phone.stored()).toEqual([]);

  await act(() => leaveAccount({ erase: false }));
  await act(() => enterAccount({ token: 'mine', user: SAMPLE_ME }));
  await waitFor(() =>
    expect(phone.chat.messages).toMatchObject([
      { text: 'Mine', senderId: SAMPLE_ME.id },
    ])
  );
});
