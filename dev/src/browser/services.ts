import type { AppServices } from '@repfellow/app/src/services';
import { serverServices } from '@repfellow/app/src/services/api';

import { SketchGymMap } from './GymMap';
import { browserPhotoPicker, toFormFile } from './photos';
import { browserPush } from './push';
import { SERVER_URL } from './serverUrl';
import { browserShareSheet } from './shareSheet';
import { browserSocialSignIn } from './social';
import { BrowserStartPicker } from './StartPicker';
import { tabVault } from './vault';

/** The real server's services, with stand-ins for what only a phone has. */
export function browserServices(): AppServices {
  const server = serverServices(SERVER_URL, toFormFile);
  return {
    ...server,
    push: browserPush(server.api),
    vault: tabVault,
    social: browserSocialSignIn(),
    photoPicker: browserPhotoPicker,
    shareSheet: browserShareSheet,
    GymMap: SketchGymMap,
    StartPicker: BrowserStartPicker,
  };
}
