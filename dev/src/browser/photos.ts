import type { ToFormFile } from '@repfellow/app/src/services/api/photos';
import type { PhotoPicker } from '@repfellow/app/src/services/media';

export const toFormFile: ToFormFile = async ({ uri }) =>
  (await fetch(uri)).blob();

export const browserPhotoPicker: PhotoPicker = {
  pick: async () => 'cancelled',
  openSettings: async () => {},
};
