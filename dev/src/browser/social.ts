import type { SocialSignIn } from '@repfellow/app/src/services/auth';

export function browserSocialSignIn(): SocialSignIn {
  return {};
}
