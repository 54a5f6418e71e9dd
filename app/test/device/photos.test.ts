import { Linking } from 'react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';

import { phonePhotoPicker, toFormFile } from '../../src/services/device/photos';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const SOURCES = [
  ['camera', Picker.requestCameraPermissionsAsync, Picker.launchCameraAsync],
  [
    'library',
    Picker.requestMediaLibraryPermissionsAsync,
    Picker.launchImageLibraryAsync,
  ],
];

/** A saved file's name tells how it was made. Gives the native objects that are still held. */
function phoneWithPicture({
  width = 800,
  height = 600,
  bytes = [500_000],
} = {}) {
  jest.clearAllMocks();
  const held = new Set();
  const native = (object) => {
    held.add(object);
    return Object.assign(object, { release: () => held.delete(object) });
  };

  for (const [, request, launch] of SOURCES) {
    request.mockResolvedValue({ granted: true });
    launch.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'IMG_1.heic', width: 0, height: 0 }],
    });
  }
  File.mockImplementation(() => ({ size: bytes.shift() }));
  ImageManipulator.manipulate.mockImplementation(() => {
    let scale = 1;
    const editor = native({
      resize(size) {
        scale = size.width ? size.width / width : size.height / height;
        return editor;
      },
      async renderAsync() {
        const size = {
          width: Math.round(width * scale),
          height: Math.round(height * scale),
        };
        return native({
          ...size,
          saveAsync: async ({ format, compress }) => ({
            uri: `${size.width}x${size.height}-${compress}.${format}`,
          }),
        });
      },
    });
    return editor;
  });
  return held;
}

test.each([
  [4032, 3024, '1600x1200-0.85.jpeg'],
  [3024, 4032, '1200x1600-0.85.jpeg'],
  [800, 600, '800x600-0.85.jpeg'],
])(
  'case 6: a %i × %i HEIC from the picker becomes %s',
  async (width, height, uri) => {
    const held = phoneWithPicture({ width, height });
    expect(await phonePhotoPicker.pick('library')).toEqual({ uri });
    expect(held.size).toBe(0);
  }
);

test('a JPEG over 2 MB is saved again at a lower quality', async () => {
  phoneWithPicture({ bytes: [2 ** 21 + 1, 2 ** 21] });
  expect(await phonePhotoPicker.pick('camera')).toEqual({
    uri: '800x600-0.6.jpeg',
  });
});

test.each(SOURCES)(
  'the %s stays shut without its permission, and can be cancelled',
  async (source, request, launch) => {
    phoneWithPicture();
    request.mockResolvedValueOnce({ granted: false });
    expect(await phonePhotoPicker.pick(source)).toBe('denied');
    expect(launch).not.toHaveBeenCalled();

    launch.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await phonePhotoPicker.pick(source)).toBe('cancelled');
  }
);

test('the settings are the phone’s own', async () => {
  await phonePhotoPicker.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the form part has the name that makes it a file, and the type that Android needs', async () => {
  expect(await toFormFile({ uri: 'file:///a.jpg' })).toEqual({
    uri: 'file:///a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
