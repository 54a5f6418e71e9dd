import { randomUUID } from 'node:crypto';
import type { RouteInput } from '@repfellow/contract';
import { PasswordRow } from '@repfellow/server/db/entities';
import { hashPassword } from '@repfellow/server/features/accounts/passwords';

import type { Mailbox } from '../server/recorders';
import type { Member, MemberTraits } from './fixtures';
import type { World } from './world';

export const PASSWORD = 'squat rack at seven';

/** The code in the newest mail to an address; empty if it has none. */
export function mailedCode(
  { mailbox }: { mailbox: Pick<Mailbox, 'sentTo'> },
  email: string
): string {
  return mailbox.sentTo(email)[0]?.text.match(/\b\d{6}\b/)?.[0] ?? '';
}

export async function addPassword(
  { ctx }: World,
  userId: string
): Promise<void> {
  await ctx.db.insert(PasswordRow, {
    userId,
    hash: await hashPassword(PASSWORD),
  });
}

/** A member with a finished profile who can also sign in. */
export async function addAccount(
  world: World,
  traits: MemberTraits = {}
): Promise<Member & { credentials: RouteInput<'signIn'> }> {
  const email = traits.email ?? `${randomUUID()}@example.com`;
  const member = await world.member({ ...traits, email });
  await addPassword(world, member.id);
  return { ...member, credentials: { email, password: PASSWORD } };
}

/** Gives the report's id. */
export async function fileReport(
  reporter: Pick<Member, 'api'>,
  target: { id: string },
  details: Partial<RouteInput<'report'>> = {}
): Promise<string> {
  const report = { id: randomUUID(), targetId: target.id, ...details };
  await reporter.api.report({ reason: 'spam', ...report });
  return report.id;
}
