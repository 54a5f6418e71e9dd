import type { Backend } from '@repfellow/contract';

import type { AuthClient, LoginVault, SocialSignIn } from './auth';
import type { ChatChannel } from './chat';
import type { GymMapView } from './map';
import type { MediaService, PhotoPicker } from './media';
import type { NetworkMonitor } from './network';
import type { PushService } from './push';
import type { ShareSheet } from './sharing';
import type { StartPickerView } from './startPicker';

/** All that differs between a phone, the browser preview and a test. */
export interface AppServices {
  api: Backend;
  auth: AuthClient;
  chat: ChatChannel;
  media: MediaService;
  network: NetworkMonitor;
  push: PushService;
  vault: LoginVault;
  social: SocialSignIn;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  GymMap: GymMapView | null;
  StartPicker: StartPickerView;
}

let current: AppServices;

/** The entry point calls this once, before anything renders. */
export function provideServices(provided: AppServices): void {
  current = provided;
}

export function services(): AppServices {
  return current;
}
