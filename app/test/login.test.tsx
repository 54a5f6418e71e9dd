import { Refusal } from '@repfellow/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { FIXED_LOGIN, fixedAuth } from '../../dev/src/standIns/fixedAuth';
import { dropToken } from '../src/services/api/link';
import { queuedCount, queueMessage } from '../src/store/sendQueue';
import { Unreachable } from '../src/utils/failures';
import { heading, press } from './support/member';
import { testPhone } from './support/phone';

const CHAT_ID = '00000000-0000-4000-8000-0000000000c1';

async function signIn() {
  await press('Sign in');
  fireEvent.changeText(screen.getByLabelText('Email'), 'kim@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'any password');
  await press('Sign in');
}

async function signOutWithQueue() {
  const phone = testPhone({ auth: fixedAuth() });
  phone.chat.setReachable(false);
  await phone.start();
  await act(async () => queueMessage(CHAT_ID, 'On my way'));
  await press('Me');
  await press('Settings');
  await press('Sign out');
  await heading('Sign out with 1 item unsent?');
  return phone;
}

test('an unreachable server keeps what was typed, and Retry signs in', async () => {
  const phone = testPhone({ signedIn: false, auth: fixedAuth() });
  phone.auth.failure = new Unreachable();
  await phone.start();
  await signIn();
  expect(await screen.findByText(/Can’t reach Repfellow/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('kim@example.com');
  expect(await phone.vault.read()).toBeNull();

  phone.auth.failure = null;
  await press('Retry');
  expect(await heading('Discover')).toBeOnTheScreen();
  expect((await phone.vault.read()).token).toBe(FIXED_LOGIN.token);
});

test('a suspended member is told so on the form', async () => {
  const phone = testPhone({ signedIn: false, auth: fixedAuth() });
  phone.auth.failure = new Refusal('forbidden', 'This account was suspended.');
  await phone.start();
  await signIn();
  expect(
    await screen.findByText('This account was suspended.')
  ).toBeOnTheScreen();
});

test('only a provider that is set up has a button, and cancelling it changes nothing', async () => {
  const google = jest
    .fn()
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ idToken: 'signed', nonce: 'once' });
  const phone = testPhone({
    signedIn: false,
    auth: fixedAuth(),
    social: { google },
  });
  await phone.start();
  await press('Continue with Google');
  expect(await heading('Repfellow')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Apple')).toBeNull();

  await press('Continue with Google');
  expect(await heading('Discover')).toBeOnTheScreen();
});

test('the queue stays when a sign-out is called off or fails', async () => {
  const phone = await signOutWithQueue();
  await press('Stay signed in');
  phone.auth.failure = new Unreachable();
  await press('Sign out');
  await press('Sign out anyway');

  expect(await screen.findByText(/Can’t reach Repfellow/)).toBeOnTheScreen();
  expect(await heading('Settings')).toBeOnTheScreen();
  expect(queuedCount()).toBe(1);
});

test('signing out erases the queue, also when the socket hears of it first', async () => {
  const phone = await signOutWithQueue();
  phone.auth.signOut = async () => dropToken('token');
  await press('Sign out anyway');
  await signIn();

  expect(await heading('Discover')).toBeOnTheScreen();
  expect(queuedCount()).toBe(0);
});
