import type {
  ProviderProof,
  SocialSignIn,
} from '@repfellow/app/src/services/auth';
import { ask } from '@repfellow/app/src/store/prompts';

const ACCOUNTS = ['alex.preview@example.com', 'robin.preview@example.com'];

/** An account chooser. Only the dev server's `previewVerifier` takes its token. */
async function chooseAccount(provider: string): Promise<ProviderProof | null> {
  const account = await ask({
    title: `Sign in with ${provider}`,
    body: `On a phone, ${provider} asks which account to use. In this preview, pick one of these.`,
    choices: ACCOUNTS.map((label) => ({ label })),
  });
  if (!account) return null;

  const nonce = crypto.randomUUID();
  return { idToken: `preview ${account.label} ${nonce}`, nonce };
}

export function browserSocialSignIn(): SocialSignIn {
  return {
    apple: () => chooseAccount('Apple'),
    google: () => chooseAccount('Google'),
  };
}
