import type { ToFormFile } from '../api/photos';
import type { PhotoPicker } from '../media';

export const toFormFile: ToFormFile = async ({ uri }) =>
  (await fetch(uri)).blob();

export const phonePhotoPicker: PhotoPicker = {
  pick: async () => 'cancelled',
  openSettings: async () => {},
};
