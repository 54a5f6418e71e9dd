import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn as google } from 'react-native-nitro-google-signin';
import * as Apple from 'expo-apple-authentication';

import { settings } from '../../src/config/settings';
import { phoneSocialSignIn } from '../../src/services/device/social';

jest.mock('../../src/config/settings', () => ({ settings: {} }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
    randomUUID: crypto.randomUUID,
  };
});

const sha256 = (text) => createHash('sha256').update(text).digest('hex');

function flowsOn(os, changes = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  Object.assign(settings, {
    appleSignIn: true,
    googleWebClientId: 'web-id',
    googleIosClientId: 'ios-id',
    ...changes,
  });
  return phoneSocialSignIn();
}

test.each([
  ['both on iOS', 'ios', {}, ['apple', 'google']],
  [
    'no Apple on Android',
    'android',
    { googleIosClientId: undefined },
    ['google'],
  ],
  [
    'no Google on iOS without its client',
    'ios',
    { googleIosClientId: undefined },
    ['apple'],
  ],
  [
    'none that is not set up',
    'ios',
    { appleSignIn: false, googleWebClientId: undefined },
    [],
  ],
])('a build offers %s', (_, os, changes, providers) => {
  expect(Object.keys(flowsOn(os, changes))).toEqual(providers);
});

test('Apple gets the hash of a fresh nonce, and our server the nonce', async () => {
  Apple.signInAsync.mockResolvedValue({ identityToken: 'from-apple' });
  const { apple } = flowsOn('ios');
  const [first, second] = [await apple(), await apple()];

  expect(second.idToken).toBe('from-apple');
  expect(second.nonce).not.toBe(first.nonce);
  expect(Apple.signInAsync).toHaveBeenLastCalledWith({
    nonce: sha256(second.nonce),
    requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
  });
});

test('Google gets the hash of the nonce, and keeps no session', async () => {
  google.presentExplicitSignIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'from-google' },
  });
  const { idToken, nonce } = await flowsOn('android').google();

  expect(idToken).toBe('from-google');
  expect(google.configure).toHaveBeenLastCalledWith({
    webClientId: 'web-id',
    iosClientId: 'ios-id',
    nonce: sha256(nonce),
  });
  expect(google.signOut).toHaveBeenCalled();
});

test('closing a provider’s sheet is no failure, but anything else is', async () => {
  Apple.signInAsync
    .mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' })
    .mockRejectedValueOnce({ code: 'ERR_REQUEST_FAILED' });
  google.presentExplicitSignIn
    .mockResolvedValueOnce({ type: 'cancelled', data: null })
    .mockResolvedValueOnce({ type: 'noSavedCredentialFound', data: null });

  for (const flow of Object.values(flowsOn('ios'))) {
    expect(await flow()).toBeNull();
    await expect(flow()).rejects.toBeDefined();
  }
});
