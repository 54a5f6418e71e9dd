import type {
  PushPermission,
  PushService,
} from '@repfellow/app/src/services/push';
import type { Backend, Notice } from '@repfellow/contract';
import mitt from 'mitt';

export interface LocalPhone {
  token: string;
  permission: PushPermission;
  /** What its owner says when asked for permission. */
  answer: PushPermission;
}

export interface LocalPush extends PushService {
  phone: LocalPhone;
  /** The tokens that are registered now, oldest first. */
  tokens: string[];
  /** Fires a local notification at that time. */
  schedule(notice: Notice, at: Date): void;
  /** With the app closed, the tap waits for it to start. */
  tap(notice: Notice): void;
  changeToken(token: string): void;
}

/** Push with no gateway: it records tokens and fires scheduled notifications. */
export function localPush(
  api: Backend,
  phone: LocalPhone = {
    token: 'local-phone',
    permission: 'askable',
    answer: 'granted',
  }
): LocalPush {
  const events = mitt<{ arrival: Notice; tap: Notice; token: string }>();
  const tokens: string[] = [];
  let openingTap: Notice | undefined;

  return {
    phone,
    tokens,
    async register(token) {
      await api.registerDevice({ token, platform: 'android' });
      if (!tokens.includes(token)) tokens.push(token);
    },
    async unregister() {
      await api.unregisterDevice();
      tokens.length = 0;
    },
    onReceive(handler) {
      const arrived = (notice: Notice): void =>
        handler(notice, { tapped: false });
      const tapped = (notice: Notice): void => {
        openingTap = undefined;
        handler(notice, { tapped: true });
      };
      events.on('arrival', arrived);
      events.on('tap', tapped);
      if (openingTap) tapped(openingTap);
      return () => {
        events.off('arrival', arrived);
        events.off('tap', tapped);
      };
    },

    permission: async () => phone.permission,
    async askPermission() {
      if (phone.permission === 'askable') phone.permission = phone.answer;
      return phone.permission;
    },
    // There is no settings app to open, so its owner has said yes there.
    openSettings: async () => void (phone.permission = 'granted'),
    deviceToken: async () => phone.token,
    onTokenChange(handler) {
      events.on('token', handler);
      return () => events.off('token', handler);
    },
    clearDelivered: async () => void (openingTap = undefined),

    schedule(notice, at) {
      setTimeout(() => events.emit('arrival', notice), +at - Date.now());
    },
    tap(notice) {
      openingTap = notice;
      events.emit('tap', notice);
    },
    changeToken(token) {
      phone.token = token;
      events.emit('token', token);
    },
  };
}
