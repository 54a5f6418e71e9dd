import { Platform } from 'react-native';
import type * as Google from 'react-native-nitro-google-signin';
import * as Apple from 'expo-apple-authentication';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';

import { settings } from '../../config/settings';
import type { ProviderProof, SocialSignIn } from '../auth';

type TokenRequest = (hashedNonce: string) => Promise<string | null>;

export function phoneSocialSignIn(): SocialSignIn {
  const { appleSignIn, googleWebClientId, googleIosClientId } = settings;
  const onIos = Platform.OS === 'ios';
  const flows: SocialSignIn = {};
  if (appleSignIn && onIos) flows.apple = () => prove(askApple);
  if (googleWebClientId && (googleIosClientId || !onIos))
    flows.google = () => prove((nonce) => askGoogle(googleWebClientId, nonce));
  return flows;
}

async function prove(
  requestToken: TokenRequest
): Promise<ProviderProof | null> {
  const nonce = randomUUID();
  const idToken = await requestToken(
    await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce)
  );
  return idToken ? { idToken, nonce } : null;
}

async function askApple(nonce: string): Promise<string | null> {
  try {
    const { identityToken } = await Apple.signInAsync({
      nonce,
      requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
    });
    return identityToken;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED')
      return null;
    throw error;
  }
}

async function askGoogle(
  webClientId: string,
  nonce: string
): Promise<string | null> {
  const { GoogleOneTapSignIn: google } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- It throws as it loads in Expo Go, which lacks its native code.
    require('react-native-nitro-google-signin') as typeof Google;
  google.configure({
    webClientId,
    iosClientId: settings.googleIosClientId,
    nonce,
  });
  await google.checkPlayServices();
  const { type, data } = await google.presentExplicitSignIn();
  if (type === 'cancelled') return null;
  if (!data) throw new Error('Google found no account on this phone.');

  // Our own token is the login, so Google's library need not remember anyone.
  await google.signOut();
  return data.idToken;
}
