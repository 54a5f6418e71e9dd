import { act, fireEvent, screen } from '@testing-library/react-native';

import { heading, onAndroid, press } from './support/member';
import { testPhone } from './support/phone';

/** What a screen reader can reach. */
const headings = () =>
  screen.getAllByRole('heading').map(({ props }) => props.children);

test('Android’s back button closes one sheet at a time, and only the front one is read out', async () => {
  const pressBack = onAndroid();
  await testPhone().start();
  await press('Filters');
  await press('Find a gym');
  expect(headings()).toEqual(['Choose a gym']);

  await pressBack();
  expect(headings()).toEqual(['Filters']);
  await pressBack();
  expect(headings()).toEqual(['Discover']);
  expect(await pressBack()).toBe(false);
});

test('Android’s back button asks before it loses an edit, and a second press keeps it', async () => {
  const pressBack = onAndroid();
  await testPhone().start();
  fireEvent.press(await screen.findByLabelText('Me'));
  await press(/Gym and bio/);
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Bio'), 'Early bird')
  );

  await pressBack();
  expect(headings()).toEqual(['Discard your changes?']);
  await pressBack();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Early bird');

  await pressBack();
  await press('Discard');
  expect(await heading('Me')).toBeOnTheScreen();
});

test('a sheet makes way for a tapped notice, and is as it was on return', async () => {
  const phone = testPhone();
  await phone.start();
  await press('Filters');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Yoga' }));

  await act(async () =>
    phone.chat.emit('notice', {
      id: 'request',
      type: 'request',
      title: 'Maya',
      body: 'Squats?',
      data: {},
    })
  );
  await press('Maya: Squats?');
  expect(headings()).toEqual(['Requests']);

  await press('Discover');
  expect(headings()).toEqual(['Filters (1)']);
});
