import { randomUUID } from 'node:crypto';

import { CITIES, linkBuddies } from '../../../dev/src/driver/fixtures';
import { BlockRow, GymRow, RequestRow, SkipRow } from '../../src/db/entities';
import { pairKey } from '../../src/db/pair';
import { newGymRow } from '../../src/features/places/gyms/rows';
import { START } from '../support/world';

const now = new Date(START);
const later = new Date(+now + 1);

export async function addGym({ ctx }, name) {
  const gym = newGymRow({
    cityId: Number(CITIES.london),
    name,
    address: '1 High Street',
  });
  await ctx.db.insert(GymRow, gym);
  return gym.id;
}

/** Leaves the next test an empty city. */
export function hideEveryone({ ctx }) {
  return ctx.db.query("UPDATE users SET status = 'hidden'");
}

function request({ db }, fromId, toId, status, until) {
  return db.insert(RequestRow, {
    id: randomUUID(),
    fromId,
    toId,
    status,
    pair: pairKey(fromId, toId),
    note: '',
    createdAt: now,
    countsUntil: now,
    expiresAt: until,
    askAgainAt: until,
  });
}

const excluding = (make) => ({ excludes: true, make });
const harmless = (make) => ({ excludes: false, make });

/** What can stand between the viewer and another member at START. */
export const TIES = {
  buddy: excluding((ctx, me, other) =>
    linkBuddies({ ctx }, { id: me }, { id: other })
  ),
  blocked: excluding(({ db }, blockerId, blockedId) =>
    db.insert(BlockRow, { blockerId, blockedId, createdAt: now })
  ),
  blockedMe: excluding(({ db }, blockedId, blockerId) =>
    db.insert(BlockRow, { blockerId, blockedId, createdAt: now })
  ),
  skipped: excluding(({ db }, userId, skippedId) =>
    db.insert(SkipRow, { userId, skippedId, expiresAt: later })
  ),
  skipOver: harmless(({ db }, userId, skippedId) =>
    db.insert(SkipRow, { userId, skippedId, expiresAt: now })
  ),
  skippedMe: harmless(({ db }, skippedId, userId) =>
    db.insert(SkipRow, { userId, skippedId, expiresAt: later })
  ),
  asked: excluding((ctx, me, other) =>
    request(ctx, me, other, 'pending', later)
  ),
  askedMe: excluding((ctx, me, other) =>
    request(ctx, other, me, 'pending', later)
  ),
  theirsExpired: harmless((ctx, me, other) =>
    request(ctx, other, me, 'pending', now)
  ),
  declinedMe: excluding((ctx, me, other) =>
    request(ctx, me, other, 'declined', later)
  ),
  declineOver: harmless((ctx, me, other) =>
    request(ctx, me, other, 'declined', now)
  ),
  declinedByMe: harmless((ctx, me, other) =>
    request(ctx, other, me, 'declined', later)
  ),
};
