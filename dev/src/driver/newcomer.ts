import { randomUUID } from 'node:crypto';
import { UserRow } from '@repfellow/server/db/entities';
import { issueToken } from '@repfellow/server/features/accounts/tokens';

import type { DevServer } from '../server/startDevServer';
import type { Member } from './fixtures';
import { httpDriver } from './http';

/** Someone who has just signed up, and has no profile yet. */
export async function addNewcomer(server: DevServer): Promise<Member> {
  const id = randomUUID();
  const now = server.ctx.clock.now();
  await server.ctx.db.insert(UserRow, {
    id,
    email: `${id}@example.com`,
    createdAt: now,
    lastActiveAt: now,
  });
  const token = await issueToken(server.ctx, id);
  return { id, token, displayName: '', api: httpDriver(server.url, token) };
}
