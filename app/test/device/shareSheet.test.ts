import { Share } from 'react-native';
import { shareAsync } from 'expo-sharing';

import { phoneShareSheet } from '../../src/services/device/shareSheet';

const mockFiles = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    create(options) {
      if (mockFiles.has(this.uri) && !options?.overwrite)
        throw new Error('The file already exists.');
      mockFiles.set(this.uri, '');
    }
    write(contents) {
      mockFiles.set(this.uri, contents);
    }
  },
}));

test('text goes to the phone’s share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction' });

  await phoneShareSheet.shareText('Train with me');
  expect(share).toHaveBeenCalledWith({ message: 'Train with me' });
});

test('each calendar file is written whole before it is shared as a calendar', async () => {
  const shared = [];
  jest.mocked(shareAsync).mockImplementation(async (uri, { mimeType, UTI }) => {
    shared.push([uri, mockFiles.get(uri), mimeType, UTI]);
  });

  await phoneShareSheet.shareCalendarFile('SEQUENCE:0');
  await phoneShareSheet.shareCalendarFile('SEQUENCE:1');

  expect(shared).toEqual(
    ['SEQUENCE:0', 'SEQUENCE:1'].map((contents) => [
      'file:///cache/workout.ics',
      contents,
      'text/calendar',
      'com.apple.ical.ics',
    ])
  );
});
