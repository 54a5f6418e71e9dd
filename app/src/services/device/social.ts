import type { SocialSignIn } from '../auth';

export function phoneSocialSignIn(): SocialSignIn {
  return {};
}
