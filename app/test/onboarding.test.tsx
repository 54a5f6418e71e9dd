import { screen } from '@testing-library/react-native';

import { memoryMedia } from '../../dev/src/standIns/memoryMedia';
import { SAMPLE_ME } from '../../dev/src/standIns/samples';
import { heading, onAndroid, press } from './support/member';
import { testPhone } from './support/phone';

/** The answers were saved on another phone, and only the photo is missing. */
async function startAtPhotos(permission = 'granted') {
  const media = memoryMedia();
  const phone = testPhone({ media });
  const me = () => ({
    ...SAMPLE_ME,
    photos: media.photos(),
    profileComplete: media.photos().length > 0,
  });
  phone.server.answers.getMe = me;
  phone.push.phone.permission = permission;
  phone.photoPicker.pick.mockResolvedValue({ uri: 'file:///kim.jpg' });
  await phone.start();
  return phone;
}

test('an upload that broke off is sent again under the same id', async () => {
  const { media } = await startAtPhotos();
  const upload = jest.spyOn(media, 'upload');
  media.failing = true;
  await press('Add a profile photo');
  await press('Take a photo');
  await press('Find partners');
  expect(screen.getByText(/isn’t uploaded yet/)).toBeOnTheScreen();

  media.failing = false;
  await press('Retry upload');

  const [{ id }] = media.photos();
  expect(upload.mock.calls.map(([, fields]) => fields.id)).toEqual([id, id]);
  await screen.findByRole('button', { name: 'Edit profile photo 1' });
  await press('Find partners');
  expect(await heading('Discover')).toBeOnTheScreen();
});

test('an unsent photo is gone when the login ends', async () => {
  const phone = await startAtPhotos();
  phone.media.failing = true;
  await press('Add a gym photo');
  await press('Take a photo');
  expect(screen.getByText(/1 of 6 used/)).toBeOnTheScreen();

  await phone.restart();

  expect(await screen.findByText(/0 of 6 used/)).toBeOnTheScreen();
});

test('it says why before it asks for notifications, and a refusal stops nothing', async () => {
  const { push } = await startAtPhotos('askable');
  push.phone.answer = 'denied';

  expect(
    await screen.findByText(/reminder before you train/)
  ).toBeOnTheScreen();
  expect(push.phone.permission).toBe('askable');
  await press('Turn on notifications');
  expect(screen.getByText(/show as a banner/)).toBeOnTheScreen();

  await press('Not now');
  expect(await heading('Photos')).toBeOnTheScreen();
});

test('Android’s back button goes back a step, and is the system’s again on the first', async () => {
  const pressBack = onAndroid();
  await startAtPhotos();
  await heading('Photos');

  for (const step of [4, 3, 2, 1]) {
    await pressBack();
    expect(await heading(`Step ${step} of 4`)).toBeOnTheScreen();
  }
  expect(await pressBack()).toBe(false);
});

test('Android’s back button closes the question about notifications before it leaves Photos', async () => {
  const pressBack = onAndroid();
  await startAtPhotos('askable');
  await heading('Notifications');

  await pressBack();
  expect(await heading('Photos')).toBeOnTheScreen();
});
