import { Linking } from 'react-native';
import { File } from 'expo-file-system';
import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import type { ToFormFile } from '../api/photos';
import { choosePhoto } from '../choosePhoto';
import type { PhotoPicker } from '../media';

/** React Native's `FormData` takes this in place of a Blob, and streams the file. */
export const toFormFile: ToFormFile = async ({ uri }) =>
  ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob;

export const phonePhotoPicker: PhotoPicker = {
  async pick(source) {
    const { granted } = await (source === 'camera'
      ? requestCameraPermissionsAsync()
      : requestMediaLibraryPermissionsAsync());
    return granted
      ? choosePhoto(source, ({ uri }) => new File(uri).size)
      : 'denied';
  },
  openSettings: () => Linking.openSettings(),
};
