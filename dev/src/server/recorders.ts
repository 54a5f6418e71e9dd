import type { Mail, Mailer } from '@repfellow/server/adapters/mailer';
import type { PhotoStore } from '@repfellow/server/adapters/photoStore';
import type {
  Push,
  PushGateway,
} from '@repfellow/server/adapters/push/gateway';

export interface Mailbox extends Mailer {
  /** Newest first; everyone's without an address. */
  sentTo(address?: string): Mail[];
  clear(): void;
  onMail?: (mail: Mail) => void;
}

export function mailbox(): Mailbox {
  const mails: Mail[] = [];
  return {
    async send(mail) {
      mails.push(mail);
      this.onMail?.(mail);
    },
    clear: () => void mails.splice(0),
    sentTo: (address) =>
      mails
        .filter(({ to }) => !address || to === address.trim().toLowerCase())
        .reverse(),
  };
}

export interface PushRecorder extends PushGateway {
  /** Newest first. */
  sentTo(token: string): Push[];
}

export function pushRecorder(): PushRecorder {
  const pushes: Push[] = [];
  return {
    async send(push) {
      pushes.push(push);
      return { result: 'sent' };
    },
    sentTo: (token) => pushes.filter((push) => push.token === token).reverse(),
  };
}

export function memoryPhotoStore(): PhotoStore & {
  files: Map<string, Uint8Array>;
} {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    put: async (key, bytes) => void files.set(key, bytes),
    get: async (key) => files.get(key) ?? null,
    remove: async (key) => void files.delete(key),
  };
}
