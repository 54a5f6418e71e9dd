import { isRefusal, type Session } from '@repfellow/contract';

import { confirm } from '../../store/prompts';

/** Sends a time, and again with `allowClash` if it overlaps a session and the member insists. */
export async function askOnClash(
  action: string,
  send: (allowClash: boolean) => Promise<Session>
): Promise<Session | undefined> {
  try {
    return await send(false);
  } catch (error) {
    if (!isRefusal(error, 'time_clash')) throw error;
    const insists = await confirm({
      title: 'You already train then',
      body: error.message,
      kind: 'main',
      action,
    });
    return insists ? send(true) : undefined;
  }
}
