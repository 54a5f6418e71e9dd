import { Share } from 'react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../sharing';

export const phoneShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareCalendarFile(contents) {
    const file = new File(Paths.cache, 'workout.ics');
    file.create({ overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, {
      mimeType: 'text/calendar',
      UTI: 'com.apple.ical.ics',
      dialogTitle: 'Add to calendar',
    });
  },
};
