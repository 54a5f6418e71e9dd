import type { IdentityVerifier } from '@repfellow/server/adapters/identityVerifier';
import { hashSecret } from '@repfellow/server/features/accounts/tokens';
import { addHours } from 'date-fns';

const PREVIEW_TOKEN = /^preview ([a-z\d.-]{1,64}@example\.com) ([\w-]+)$/;

/** Believes what the browser preview sends in place of Apple's or Google's token. */
export const previewVerifier: IdentityVerifier = {
  async verify(_provider, idToken, now) {
    const [, email, nonce] = PREVIEW_TOKEN.exec(idToken) ?? [];
    if (!email || !nonce) return null;
    return {
      subject: email,
      email,
      nonce: hashSecret(nonce),
      expiresAt: addHours(now, 1),
    };
  },
};
