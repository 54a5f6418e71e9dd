import type { RouteInput } from '@repfellow/contract';

import type { Mailbox } from '../server/recorders';
import { mailedCode } from './accounts';
import type { Member } from './fixtures';
import { httpDriver } from './http';

/** Signs up through the API, with the code from the newest mail. */
export async function signUpByMail(
  serverUrl: string,
  mailbox: Pick<Mailbox, 'sentTo'>,
  credentials: RouteInput<'signUp'>
): Promise<Omit<Member, 'displayName'>> {
  const guest = httpDriver(serverUrl);
  const { ticket } = await guest.signUp(credentials);
  const code = mailedCode({ mailbox }, credentials.email);
  const { token, user } = await guest.verifySignUp({ ticket, code });
  return { id: user.id, token, api: httpDriver(serverUrl, token) };
}
