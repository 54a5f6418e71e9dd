import { LIMITS } from '@repfellow/contract';
import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalPhoto, PhotoSource } from './media';

const QUALITIES = [0.85, 0.6, 0.3];

type SizeOf = (photo: LocalPhoto) => number | Promise<number>;

/** Opens the system's picker, and turns whatever it gives, HEIC too, into a JPEG within the limits. */
export async function choosePhoto(
  source: PhotoSource,
  sizeOf: SizeOf
): Promise<LocalPhoto | 'cancelled'> {
  const launch =
    source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: 'images' });
  if (!assets?.[0]) return 'cancelled';

  const image = await shrink(assets[0].uri);
  try {
    for (const compress of QUALITIES) {
      const { uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress,
      });
      if ((await sizeOf({ uri })) <= LIMITS.photoBytes) return { uri };
    }
    throw new Error('The photo is too large at every quality.');
  } finally {
    image.release();
  }
}

async function shrink(uri: string): Promise<ImageRef> {
  const editor = ImageManipulator.manipulate(uri);
  try {
    // The picker's own width and height can be 0, so the upright picture is measured.
    const original = await editor.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= LIMITS.photoEdge) return original;

    original.release();
    const longSide = width > height ? 'width' : 'height';
    return await editor.resize({ [longSide]: LIMITS.photoEdge }).renderAsync();
  } finally {
    editor.release();
  }
}
