import { settings } from './src/config/settings';
import { mount } from './src/mount';
import { serverServices } from './src/services/api';
import { phoneGymMap } from './src/services/device/GymMap';
import { phonePhotoPicker, toFormFile } from './src/services/device/photos';
import { phonePush } from './src/services/device/push';
import { phoneShareSheet } from './src/services/device/shareSheet';
import { phoneSocialSignIn } from './src/services/device/social';
import { PhoneStartPicker } from './src/services/device/StartPicker';
import { secureVault } from './src/services/device/vault';

const server = serverServices(settings.serverUrl, toFormFile);

mount({
  ...server,
  push: phonePush(server.api),
  vault: secureVault,
  social: phoneSocialSignIn(),
  photoPicker: phonePhotoPicker,
  shareSheet: phoneShareSheet,
  GymMap: phoneGymMap(),
  StartPicker: PhoneStartPicker,
});
