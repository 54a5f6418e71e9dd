import type { ToFormFile } from '@repfellow/app/src/services/api/photos';
import { choosePhoto } from '@repfellow/app/src/services/choosePhoto';
import type { PhotoPicker } from '@repfellow/app/src/services/media';

const PERMISSION = 'photoPermission';

export const toFormFile: ToFormFile = async ({ uri }) =>
  (await fetch(uri)).blob();

/** The file chooser. Set `sessionStorage.photoPermission` to `denied` to try a refusal. */
export const browserPhotoPicker: PhotoPicker = {
  pick: async (source) =>
    sessionStorage.getItem(PERMISSION) === 'denied'
      ? 'denied'
      : choosePhoto(source, async (photo) => (await toFormFile(photo)).size),
  openSettings: async () => sessionStorage.removeItem(PERMISSION),
};
