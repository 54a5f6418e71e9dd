import type { Notice } from '@repfellow/contract';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Tells the server to send this member's pushes to that device token. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** A push arrived, or was `tapped`, which may be what started the app. */
  onReceive(
    handler: (notice: Notice, how: { tapped: boolean }) => void
  ): () => void;
}
