import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_ME } from '../../dev/src/standIns/samples';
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
