import { LIMITS } from '@repfellow/contract';
import { expect, test } from 'vitest';

import { httpDriver } from '../../../dev/src/driver/http';
import { transact } from '../../src/context';
import { DeviceRow, NoticeSwitchesRow, OutboxRow } from '../../src/db/entities';
import { issueToken } from '../../src/features/accounts/tokens';
import { eraseNotices } from '../../src/features/notifications/erase';
import { expectRefusal, testWorld } from '../support/world';
import { addPhone, after, queue } from './support';

const world = await testWorld();

async function pushCounts(member: { id: string }, phones: string[]) {
  await queue(world, member);
  await world.catchUp();
  return phones.map((token) => world.pushes.sentTo(token).length);
}

test('a push token belongs to the account that registered it last', async () => {
  const { ana, ben } = await world.buddies();
  const token = await addPhone(ana);
  await ben.api.registerDevice({ token, platform: 'android' });

  expect(await pushCounts(ana, [token])).toEqual([0]);
  expect(await pushCounts(ben, [token])).toEqual([1]);
});

test.each(['signOut', 'unregisterDevice'] as const)(
  '%s stops the pushes of that phone alone',
  async (route) => {
    const kim = await world.member();
    const api = httpDriver(world.url, await issueToken(world.ctx, kim.id));
    const phones = [await addPhone(kim), await addPhone({ api })];

    await api[route]();
    expect(await pushCounts(kim, phones)).toEqual([1, 0]);
  }
);

test('one phone too many replaces the one that registered longest ago', async () => {
  const kim = await world.member();
  const oldest = await addPhone(kim);
  await world.setClock(after(60));
  const rest = await Promise.all(
    Array.from({ length: LIMITS.devices }, () => addPhone(kim))
  );

  expect(await pushCounts(kim, [oldest, ...rest])).toEqual([
    0,
    ...rest.map(() => 1),
  ]);
});

test.each(['', 'a\0b', 'x'.repeat(513)])(
  'token %# is refused',
  async (token) => {
    const { api } = await world.member();
    await expectRefusal(
      api.registerDevice({ token, platform: 'ios' }),
      'invalid_input'
    );
  }
);

test('switches start on, and each changes without the others', async () => {
  const { api } = await world.member();
  const allOn = { buddies: true, messages: true, reminders: true };
  expect(await api.getNoticeSwitches()).toEqual(allOn);

  await Promise.all([
    api.setNoticeSwitches({ messages: false }),
    api.setNoticeSwitches({ buddies: false }),
  ]);
  expect(await api.setNoticeSwitches({})).toEqual({
    buddies: false,
    messages: false,
    reminders: true,
  });
});

test('erasing a member leaves no phone, switch or notice of theirs', async () => {
  const { ana, ben } = await world.buddies();
  await addPhone(ana);
  await ana.api.setNoticeSwitches({ buddies: false });
  await queue(world, ana, { dueAt: after(600) });
  await queue(world, ben, { dueAt: after(600), fromId: ana.id });

  await transact(world.ctx, (tx) => eraseNotices(tx, ana.id));
  for (const table of [DeviceRow, NoticeSwitchesRow, OutboxRow]) {
    expect(await world.ctx.db.countBy(table, { userId: ana.id })).toBe(0);
  }
  expect(await world.ctx.db.countBy(OutboxRow, { fromId: ana.id })).toBe(0);
});
