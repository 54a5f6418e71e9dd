import type { Notice } from '@repfellow/contract';

/** While `askable`, the phone can show its question. After `denied`, only its settings help. */
export type PushPermission = 'granted' | 'askable' | 'denied';

export type PushHandler = (notice: Notice, how: { tapped: boolean }) => void;

export interface PushService {
  /** Tells the server to send this member's pushes to that device token. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** A push arrived, or was `tapped`, which may be what started the app. */
  onReceive(handler: PushHandler): () => void;

  permission(): Promise<PushPermission>;
  askPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Rejects where the phone can't get one, for now or for good. */
  deviceToken(): Promise<string>;
  onTokenChange(handler: (token: string) => void): () => void;
  /** Removes the app's pushes from the phone's notification list. */
  clearDelivered(): Promise<void>;
}
