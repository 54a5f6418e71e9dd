import { expect, test } from 'vitest';

import { linkBuddies } from '../../../dev/src/driver/fixtures';
import { UserRow } from '../../src/db/entities';
import { maySeePhotosOf } from '../../src/features/safety/visibility';
import {
  addAccount,
  confirmedSession,
  fileReport,
  outcomes,
} from '../accounts/support';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();
const sam = await world.member({ displayName: 'Sam', role: 'moderator' });

const decide = (id, verdict) => sam.api.decideReport({ id, verdict });
const statusOf = async ({ id }) =>
  (await world.ctx.db.findOneBy(UserRow, { id })).status;
const restrictionOf = async ({ id }) =>
  (await sam.api.listRestrictions()).items.find(
    ({ member }) => member.id === id
  );

async function reportsOn(target, count) {
  const ids = [];
  while (ids.length < count)
    ids.push(await fileReport(await world.member(), target));
  return ids;
}

test('the queue holds open reports, oldest first, and deciding loses none on the next page', async () => {
  const { ana, ben } = await world.buddies();
  const ids = [];
  while (ids.length < 33) ids.push(await fileReport(ana, ben));
  const first = await sam.api.listReports();
  await decide(ids[0], 'dismiss');
  const second = await sam.api.listReports({ cursor: first.nextCursor });

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect((await sam.api.listReports()).items[0].id).toBe(ids[1]);
});

test('a review shows the profile, and records who decided and when', async () => {
  const { ana, ben } = await world.buddies({}, { bio: 'Cheap supplements' });
  const id = await fileReport(ana, ben, { text: 'Only sells' });
  await world.setClock('2027-02-03T15:00:00Z');
  await decide(id, 'hide');
  await sam.api.restoreMember({ userId: ben.id });

  const bySam = {
    moderatorName: 'Sam',
    createdAt: expect.stringMatching(/^2027-02-03T15:0/),
  };
  expect(await sam.api.getReport({ id })).toMatchObject({
    target: { displayName: 'Ben', status: 'active' },
    reporterName: 'Ana',
    text: 'Only sells',
    status: 'actioned',
    bio: 'Cheap supplements',
    cityName: 'London',
    photos: [{ kind: 'profile' }],
    history: [
      { action: 'restore', ...bySam },
      { action: 'hide', ...bySam },
    ],
  });
});

test('dismissals don’t lift a moderator’s hiding', async () => {
  const target = await world.member();
  const [first, ...rest] = await reportsOn(target, 3);
  expect(await restrictionOf(target)).toMatchObject({
    action: 'hide',
    moderatorName: null,
  });

  await decide(first, 'hide');
  for (const id of rest) await decide(id, 'dismiss');
  expect(await statusOf(target)).toBe('hidden');
  expect(await restrictionOf(target)).toMatchObject({ moderatorName: 'Sam' });
});

test('the members whose reports a moderator overruled can’t hide the profile again', async () => {
  const [target, kim] = [await world.member(), await world.member()];
  await reportsOn(target, 2);
  await fileReport(kim, target);
  await sam.api.restoreMember({ userId: target.id });
  await fileReport(kim, target);
  expect(await statusOf(target)).toBe('active');
  expect(await restrictionOf(target)).toBeUndefined();
});

test('a suspension ends logins and sessions, and undoing it brings the buddies back', async () => {
  const [ana, ben] = [await addAccount(world), await world.member()];
  const { id } = await confirmedSession({
    ana,
    ben,
    chatId: await linkBuddies(world, ana, ben),
  });
  const line = await world.connect(ana);

  await decide(await fileReport(ben, ana), 'suspend');
  await expect.poll(() => line.socket.connected).toBe(false);
  await expectRefusal(
    world.guest.signIn(ana.credentials),
    'forbidden',
    /suspended/
  );
  expect((await ben.api.getSession({ id })).status).toBe('cancelled');
  expect((await ben.api.listBuddies()).items).toEqual([]);

  await sam.api.restoreMember({ userId: ana.id });
  await expectRefusal(ana.api.getMe(), 'unauthenticated');
  await world.guest.signIn(ana.credentials);
  expect((await ben.api.listBuddies()).items).toHaveLength(1);
});

test('later verdicts neither soften a suspension nor bring back a deleted member', async () => {
  const [suspended, deleted] = [await world.member(), await world.member()];
  const reports = [await reportsOn(suspended, 3), await reportsOn(deleted, 3)];
  await deleted.api.deleteAccount();
  for (const ids of reports)
    for (const [n, verdict] of ['suspend', 'hide', 'dismiss'].entries())
      await decide(ids[n], verdict);

  expect([await statusOf(suspended), await statusOf(deleted)]).toEqual([
    'suspended',
    'deleted',
  ]);
  expect(await restrictionOf(deleted)).toBeUndefined();
  await expectRefusal(
    sam.api.restoreMember({ userId: deleted.id }),
    'not_found'
  );
});

test('a repeated verdict changes nothing, and of two that differ one wins', async () => {
  const [repeated, contested] = await reportsOn(await world.member(), 2);
  expect(
    await outcomes([decide(repeated, 'dismiss'), decide(repeated, 'dismiss')])
  ).toEqual(['ok', 'ok']);
  expect(
    (
      await outcomes([decide(contested, 'dismiss'), decide(contested, 'hide')])
    ).sort()
  ).toEqual(['This report has already been decided.', 'ok']);
  expect((await sam.api.getReport({ id: repeated })).history).toHaveLength(2);
});

test('a moderator neither sees nor decides their own case', async () => {
  const other = await world.member({ role: 'moderator' });
  await world.setClock('2027-01-31T09:00:00Z');
  const [id] = await reportsOn(other, 3);

  expect((await sam.api.listReports()).items[0].id).toBe(id);
  expect(JSON.stringify(await other.api.listReports())).not.toContain(other.id);
  await expectRefusal(other.api.getReport({ id }), 'not_found');
  await expectRefusal(
    other.api.decideReport({ id, verdict: 'dismiss' }),
    'not_found'
  );
  await expectRefusal(
    other.api.restoreMember({ userId: other.id }),
    'forbidden'
  );
});

test('a moderator sees a private member’s photos only while they are under review', async () => {
  const { ana, ben } = await world.buddies({}, { findableBy: 'nobody' });
  const stranger = await world.member();
  const sees = async ({ id }) =>
    maySeePhotosOf(
      world.ctx,
      await world.ctx.db.findOneBy(UserRow, { id }),
      ben.id
    );
  expect(await sees(sam)).toBe(false);

  const id = await fileReport(ana, ben);
  await ana.api.removeBuddy({ userId: ben.id });
  expect([await sees(sam), await sees(ana), await sees(stranger)]).toEqual([
    true,
    true,
    false,
  ]);

  await decide(id, 'dismiss');
  await ben.api.block({ userId: ana.id });
  expect([await sees(sam), await sees(ana)]).toEqual([false, false]);
});
