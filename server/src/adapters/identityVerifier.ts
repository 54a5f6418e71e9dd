import { flag, type SocialProvider } from '@repfellow/contract';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';

/** What a provider has signed about a person. */
export interface Identity {
  subject: string;
  /** Null unless the provider has verified it. */
  email: string | null;
  nonce: string;
  expiresAt: Date;
}

export interface IdentityVerifier {
  /** Gives null for a token that is not good. Rejects if the provider's keys can't be had. */
  verify(
    provider: SocialProvider,
    idToken: string,
    now: Date
  ): Promise<Identity | null>;
}

const ISSUERS = {
  apple: 'https://appleid.apple.com',
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

const KEY_URLS = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};

/** Any other failure comes from fetching the keys. */
const TOKEN_FAULTS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const Claims = z
  .object({
    sub: z.string().min(1),
    nonce: z.string(),
    exp: z.number(),
    email: z.string().trim().toLowerCase().optional(),
    // Apple sends a boolean or a string.
    email_verified: flag.optional(),
  })
  .transform((claims) => ({
    subject: claims.sub,
    email: (claims.email_verified && claims.email) || null,
    nonce: claims.nonce,
    expiresAt: new Date(claims.exp * 1000),
  }));

/** `clientIds` are the audiences that count as our app. A provider with none is off. */
export function providerVerifier(
  clientIds: Record<SocialProvider, string[]>,
  keyUrls = KEY_URLS
): IdentityVerifier {
  const keys = {
    apple: createRemoteJWKSet(new URL(keyUrls.apple)),
    google: createRemoteJWKSet(new URL(keyUrls.google)),
  };

  return {
    async verify(provider, idToken, now) {
      if (clientIds[provider].length === 0) return null;
      try {
        const { payload } = await jwtVerify(idToken, keys[provider], {
          algorithms: ['RS256', 'ES256'],
          issuer: ISSUERS[provider],
          audience: clientIds[provider],
          currentDate: now,
        });
        return Claims.safeParse(payload).data ?? null;
      } catch (error) {
        if (TOKEN_FAULTS.some((fault) => error instanceof fault)) return null;
        throw error;
      }
    },
  };
}
