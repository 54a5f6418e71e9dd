import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_ME } from '../../dev/src/standIns/samples';
import { heading, press } from './support/member';
import { testPhone } from './support/phone';

test('the app opens with no network on what it last knew, under a banner', async () => {
  const phone = testPhone();
  await phone.start();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`${SAMPLE_ME.id}:answers`)).toContain(
      'Kim'
    )
  );

  phone.server.answers.getMe = () => new Promise(() => {});
  await phone.setOnline(false);
  await phone.restart();

  expect(
    await screen.findByRole('heading', { name: 'Discover' })
  ).toBeOnTheScreen();
  expect(screen.getByText(/offline/)).toBeOnTheScreen();
});

test('a render error shows a way back, which drops the answer that caused it', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = testPhone();
  const city = { ...SAMPLE_ME.city, timeZone: 'No/Such_Zone' };
  phone.server.answers.getMe = () => ({ ...SAMPLE_ME, city });
  await phone.start();
  await press('Schedule');
  await screen.findByText('That screen ran into a problem');
  log.mockRestore();

  phone.server.answers.getMe = () => SAMPLE_ME;
  await press('Back to Repfellow');
  await press('Schedule');
  expect(await heading('Schedule')).toBeOnTheScreen();
});

test('a member whose account won’t load can try again or sign out', async () => {
  const phone = testPhone();
  phone.server.answers.getMe = () => Promise.reject(new Error('Broken'));
  await phone.start();
  await screen.findByText('Try again');

  await press('Sign out');
  expect(await heading('Repfellow')).toBeOnTheScreen();
});
