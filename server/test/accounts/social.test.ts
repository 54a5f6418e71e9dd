import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';

import { httpDriver } from '../../../dev/src/driver/http';
import { providerVerifier } from '../../src/adapters/identityVerifier';
import { expectRefusal, START, testWorld } from '../support/world';
import { addAccount, newAddress, outcomes } from './support';

const CLIENTS = { apple: ['app.repfellow'], google: ['web-id', 'ios-id'] };
const ISSUERS = {
  apple: 'https://appleid.apple.com',
  google: 'https://accounts.google.com',
};
const NOW = Date.parse(START) / 1000;
const keys = {
  apple: await generateKeyPair('RS256'),
  google: await generateKeyPair('RS256'),
  nobody: await generateKeyPair('RS256'),
};

const keyServer = express()
  .get('/keys/:kid', async ({ params: { kid } }, res) => {
    res.json({ keys: [{ ...(await exportJWK(keys[kid].publicKey)), kid }] });
  })
  .listen(0, '127.0.0.1');
await once(keyServer, 'listening');
afterAll(() => void keyServer.close());
const keyUrls = (folder) => {
  const base = `http://127.0.0.1:${keyServer.address().port}/${folder}`;
  return { apple: `${base}/apple`, google: `${base}/google` };
};

const world = await testWorld({
  services: { identityVerifier: providerVerifier(CLIENTS, keyUrls('keys')) },
});

const signedBy =
  (signer, kid = signer) =>
  (claims) =>
    new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(keys[signer].privateKey);

async function proof(provider, claims = {}, sign = signedBy(provider)) {
  const nonce = randomUUID();
  const idToken = await sign({
    iss: ISSUERS[provider],
    aud: CLIENTS[provider][0],
    sub: randomUUID(),
    exp: NOW + 600,
    nonce: createHash('sha256').update(nonce).digest('hex'),
    email: newAddress(),
    email_verified: true,
    ...claims,
  });
  return { provider, idToken, nonce };
}

const enter = async (...how) =>
  world.guest.signInWithProvider(await proof(...how));

describe.each(['apple', 'google'])('%s', (provider) => {
  test('the first sign-in makes an account, which a new address still finds', async () => {
    const [sub, email] = [randomUUID(), newAddress()];
    const { user } = await enter(provider, { sub, email });
    expect(user).toMatchObject({ email, profileComplete: false });
    expect((await enter(provider, { sub })).user.id).toBe(user.id);
  });

  test.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another app as its audience', { aud: 'someone-else' }],
    ['an expiry that has passed', { exp: NOW - 1 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'another' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
    ['a forged signature', {}, signedBy('nobody', provider)],
    ['an unknown key', {}, signedBy('nobody')],
    ['no signature', {}, (claims) => new UnsecuredJWT(claims).encode()],
    ['no token’s shape', {}, () => 'hello'],
  ])('a token with %s is refused', async (_, claims, sign = undefined) => {
    await expectRefusal(enter(provider, claims, sign), 'unauthenticated');
  });
});

test('Google’s short issuer and each of our client ids count', async () => {
  const { token } = await enter('google', {
    iss: 'accounts.google.com',
    aud: 'ios-id',
  });
  expect((await httpDriver(world.url, token).getMe()).status).toBe('active');
});

test.each([true, 'true'])(
  'an address with email_verified %j joins its account',
  async (email_verified) => {
    const kim = await addAccount(world);
    const email = kim.credentials.email.toUpperCase();
    expect((await enter('apple', { email, email_verified })).user.id).toBe(
      kim.id
    );
  }
);

test.each([false, 'false', undefined])(
  'an address with email_verified %j is ignored',
  async (email_verified) => {
    const kim = await addAccount(world);
    const { user } = await enter('apple', {
      email: kim.credentials.email,
      email_verified,
    });
    expect(user.id).not.toBe(kim.id);
    expect(user.email).toBeNull();
  }
);

test('a token signs in once', async () => {
  const once = await proof('google');
  const results = await outcomes(
    [1, 2, 3].map(() => world.guest.signInWithProvider(once))
  );
  expect(results.sort()).toEqual([
    expect.stringMatching(/didn’t work/),
    expect.stringMatching(/didn’t work/),
    'ok',
  ]);
});

test('first sign-ins at the same moment make one account', async () => {
  const person = { sub: randomUUID(), email: newAddress() };
  const logins = await Promise.all(
    ['apple', 'apple', 'google', 'google'].map((provider) =>
      enter(provider, person)
    )
  );
  expect(new Set(logins.map(({ user }) => user.id)).size).toBe(1);
});

test('a suspended member is told so, and a deleted one starts afresh', async () => {
  const { email } = (await addAccount(world, { status: 'suspended' }))
    .credentials;
  await expectRefusal(enter('google', { email }), 'forbidden', /suspended/);

  const person = { sub: randomUUID(), email: newAddress() };
  const { token, user } = await enter('google', person);
  await httpDriver(world.url, token).deleteAccount();
  expect((await enter('google', person)).user.id).not.toBe(user.id);
});

test('a provider that is not set up takes no token, and one that is down is no bad token', async () => {
  const { idToken } = await proof('apple');
  const verify = (verifier) =>
    verifier.verify('apple', idToken, new Date(START));
  expect(
    await verify(providerVerifier({ ...CLIENTS, apple: [] }, keyUrls('keys')))
  ).toBeNull();
  await expect(
    verify(providerVerifier(CLIENTS, keyUrls('gone')))
  ).rejects.toThrow(/200 OK/);
});
