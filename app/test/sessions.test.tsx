import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_ME } from '../../dev/src/standIns/samples';
import { noteServerTime } from '../src/services/api/link';
import { Unreachable } from '../src/utils/failures';
import { heading, press } from './support/member';
import { testPhone } from './support/phone';
import { sampleSession } from './support/sessions';

async function openSchedule(session, { buddies = true } = {}) {
  const phone = testPhone();
  Object.assign(phone.server.answers, {
    getSession: () => session,
    getChat: () => ({
      chatId: session.chatId,
      user: session.partner,
      open: buddies,
      lastMessage: null,
      unreadCount: 0,
      partnerRead: null,
    }),
    listSessions: ({ when }) => ({ items: when === 'past' ? [] : [session] }),
    getAgenda: () => ({
      timeZone: 'Europe/London',
      weekStart: '2027-02-01T00:00:00.000Z',
      thisWeek: [session],
      completedThisWeek: 0,
      awaitingAnswer: session.status === 'proposed' ? [session] : [],
      awaitingDone: [],
    }),
  });
  noteServerTime('2027-02-01T09:00:00Z');
  await phone.start();
  fireEvent.press(await screen.findByLabelText(/^Schedule/));
  await screen.findAllByText('Leg day');
  return phone;
}

const emit = (phone, fields) =>
  act(async () => phone.chat.emit('session_card', sampleSession(fields)));

test('a proposal that waits for me is on Schedule once', async () => {
  await openSchedule(sampleSession());
  await screen.findByText('Nothing else planned');
  expect(screen.getAllByText('Leg day')).toHaveLength(1);
});

test('a session with a removed buddy can’t be done again', async () => {
  await openSchedule(sampleSession({ status: 'cancelled' }), {
    buddies: false,
  });
  await press(/Leg day/);
  await heading('Leg day');
  expect(screen.queryByText('Do it again')).toBeNull();
});

test('a late event or answer never replaces a newer version', async () => {
  const phone = await openSchedule(sampleSession());

  await emit(phone, { status: 'cancelled', version: 3 });
  await emit(phone, { status: 'confirmed', version: 2 });
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Leg day'));
  const answeredLate = jest.fn(() => sampleSession());
  phone.server.answers.getSession = answeredLate;
  await act(async () => phone.chat.emit('changed', { lists: ['members'] }));
  await waitFor(() => expect(answeredLate).toHaveBeenCalled());

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(await screen.findByText('Do it again')).toBeOnTheScreen();
});

test('a retried answer carries the revision that was on screen at the tap', async () => {
  const phone = await openSchedule(sampleSession());
  const confirm = jest.fn().mockRejectedValue(new Unreachable());
  phone.server.answers.confirmSession = confirm;

  fireEvent.press(screen.getByText('Confirm'));
  const retry = await screen.findByText('Retry');
  await emit(phone, {
    startAt: '2027-02-02T05:00:00.000Z',
    revision: 2,
    version: 2,
  });
  await act(async () => fireEvent.press(retry));

  expect(confirm.mock.calls).toMatchObject([
    [{ revision: 1 }],
    [{ revision: 1 }],
  ]);
});

test('a session that ends while the phone is offline can be marked Done', async () => {
  const phone = await openSchedule(sampleSession({ status: 'confirmed' }));
  for (const name of ['getAgenda', 'listSessions', 'markDone'])
    phone.server.answers[name] = () => new Promise(() => {});
  await phone.setOnline(false);

  await act(async () => noteServerTime('2027-02-02T08:01:00Z'));
  expect(screen.getByLabelText('Schedule, 1 waiting')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Mark Done'));

  expect(screen.getByText(/waiting to be sent/)).toBeOnTheScreen();
});

test('single sessions take no room among the answers saved on the phone', async () => {
  const phone = await openSchedule(sampleSession());
  await act(async () => {
    for (let card = 0; card < 50; card++)
      phone.chat.emit('session_card', sampleSession({ id: `old-${card}` }));
  });
  await emit(phone, { notes: 'The last change', version: 2 });

  const saved = () => AsyncStorage.getItem(`${SAMPLE_ME.id}:answers`);
  await waitFor(async () => expect(await saved()).toContain('The last change'));
  expect(await saved()).toContain('"upcoming"');
  expect(await saved()).not.toContain('old-');
});
