import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';

import type { Credential } from './credential';
import { ANSWER_WITHIN_MS } from './gateway';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const RENEW_EARLY_SECONDS = 300;

/** The parts that we use of a service account's JSON key file. */
export const ServiceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

const Grant = z.object({ access_token: z.string(), expires_in: z.number() });

/** Trades a signed assertion for an OAuth 2 access token. */
export async function fetchAccessToken(
  account: z.output<typeof ServiceAccount>
): Promise<Credential> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(account.private_key);
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
  });
  if (!response.ok) {
    throw new Error(`Google gave no access token: ${await response.text()}`);
  }

  const grant = Grant.parse(await response.json());
  return {
    bearer: grant.access_token,
    lifeMs: (grant.expires_in - RENEW_EARLY_SECONDS) * 1000,
  };
}
