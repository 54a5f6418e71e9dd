import { Linking } from 'react-native';
import { Refusal } from '@repfellow/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_ME, SAMPLE_PARTNER } from '../../dev/src/standIns/samples';
import { Unreachable } from '../src/utils/failures';
import { testPhone } from './support/phone';

const CODE = '7K01M9QX2B4T';
const { goals, styles, slots } = SAMPLE_ME;
const MAYA = {
  ...SAMPLE_ME,
  ...SAMPLE_PARTNER,
  age: 29,
  cardUrl: null,
  otherCity: null,
  active: 'today',
  score: 30,
  scoreParts: { gym: 0, goals: 8, level: 15, styles: 5, slots: 2 },
  shared: { gym: false, goals, styles, slots },
  relationship: { kind: 'stranger' },
};

async function openDiscover(answers = {}) {
  const phone = testPhone();
  Object.assign(phone.server.answers, {
    discover: () => ({ items: [MAYA] }),
    getMember: () => MAYA,
    getRequestAllowance: () => ({ left: 20 }),
    openInvite: ({ code }) => ({ userId: MAYA.id, inviteCode: code }),
    ...answers,
  });
  await phone.start();
  await screen.findByText('Maya, 29');
  return phone;
}

const inputsOf = (phone, route) =>
  phone.server.calls
    .filter(({ name }) => name === route)
    .map(({ input }) => input);

function openLink(url) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return act(async () => listener({ url }));
}

test('the note says how many requests are left when few are', async () => {
  await openDiscover({ getRequestAllowance: () => ({ left: 2 }) });
  fireEvent.press(screen.getByLabelText('Connect with Maya'));
  expect(await screen.findByText('2 requests left today')).toBeOnTheScreen();
});

test('a note survives a failed send and a stray close, and goes out under one id', async () => {
  const sendRequest = jest
    .fn(({ id }) => ({ id, status: 'pending' }))
    .mockRejectedValueOnce(new Unreachable());
  const phone = await openDiscover({ sendRequest });
  fireEvent.press(screen.getByLabelText('Connect with Maya'));
  fireEvent.changeText(await screen.findByLabelText('Note'), ' Squats? ');

  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent.press(await screen.findByText('Keep editing'));
  fireEvent.press(await screen.findByText('Send request'));
  fireEvent.press(await screen.findByText('Retry'));
  await screen.findByText('Request sent to Maya.');

  const [first, second] = inputsOf(phone, 'sendRequest');
  expect(first).toMatchObject({ toId: MAYA.id, note: 'Squats?' });
  expect(second).toEqual(first);
  expect(screen.queryByText('Maya, 29')).toBeNull();
});

test('a list that was on its way during a skip doesn’t bring the card back', async () => {
  const phone = await openDiscover({ skip: () => ({}) });
  let answer;
  phone.server.answers.discover = () =>
    new Promise((resolve) => (answer = resolve));
  await act(async () => phone.chat.emit('changed', { lists: ['discover'] }));

  fireEvent.press(screen.getByLabelText('Skip Maya'));
  await screen.findByText('Skipped Maya.');
  await act(async () =>
    answer({ items: [MAYA, { ...MAYA, id: 'ben', displayName: 'Ben' }] })
  );
  await screen.findByText('Ben, 29');
  expect(screen.queryByText('Maya, 29')).toBeNull();
});

test('an invite link that arrives offline opens once the network is back', async () => {
  const phone = await openDiscover();
  await phone.setOnline(false);
  await openLink(`repfellow://invite/${CODE}`);
  expect(inputsOf(phone, 'openInvite')).toEqual([]);

  await phone.setOnline(true);
  await screen.findByText('Why you match');
  expect(inputsOf(phone, 'getMember')[0]).toEqual({
    id: MAYA.id,
    inviteCode: CODE,
  });
});

test('a link that no longer works says so, once', async () => {
  const phone = await openDiscover({
    openInvite: () =>
      Promise.reject(new Refusal('not_found', 'This invite doesn’t work.')),
  });
  await openLink(`repfellow://invite/${CODE}`);
  await screen.findByText('This invite doesn’t work.');

  await phone.restart();
  await screen.findByText('Maya, 29');
  expect(inputsOf(phone, 'openInvite')).toHaveLength(1);
});

test('my own profile has no match panel, action or menu', async () => {
  await openDiscover({
    getMember: () => ({ ...MAYA, relationship: { kind: 'self' } }),
  });
  fireEvent.press(screen.getByText('Maya, 29'));
  await screen.findByText('Goals and styles');
  expect(screen.queryByText('Why you match')).toBeNull();
  expect(screen.queryByText('Connect')).toBeNull();
  expect(screen.queryByLabelText('More options')).toBeNull();
});
