import { describe, expect, test } from 'vitest';

import type { Member } from '../../../dev/src/driver/fixtures';
import {
  allSessions,
  cyWith,
  feb,
  planners,
  startsOf,
} from '../support/planning';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();

test.each([
  ['04:50', 0],
  ['05:00', 1],
  ['07:50', 1],
])(
  'cancelling 07:00–08:00 twice at %s leaves %i notes in the chat',
  async (time, count) => {
    const { ana, ben, agree, chat, pushes } = await planners(world);
    const session = await agree(feb(2, '07:00'));
    await world.setClock(feb(2, time));
    await Promise.all([
      ben.api.cancelSession(session),
      ben.api.cancelSession(session),
    ]);

    expect(
      (await chat()).filter(({ type }) => type === 'system')
    ).toMatchObject(
      Array(count).fill({
        senderId: ben.id,
        text: 'Leg day on Tue 2 Feb, 07:00 was cancelled at short notice.',
      })
    );
    expect(await pushes(ana, 'session')).toMatchObject([
      { title: 'Ben confirmed' },
      {
        title: 'Session cancelled',
        body: 'Leg day on Tue 2 Feb, 07:00 is off.',
      },
    ]);
  }
);

test('a session that has ended can’t be cancelled', async () => {
  const { ana, agree } = await planners(world);
  const session = await agree(feb(2, '07:00'));
  await world.setClock(feb(2, '08:00'));
  await expectRefusal(ana.api.cancelSession(session), 'invalid_state', /ended/);
});

describe.each([
  [
    'a removal',
    false,
    false,
    (ben: Member, ana: Member) => ben.api.removeBuddy({ userId: ana.id }),
  ],
  [
    'a block',
    true,
    false,
    (ben: Member, ana: Member) => ben.api.block({ userId: ana.id }),
  ],
  ['a deletion', true, true, (ben: Member) => ben.api.deleteAccount()],
])('%s', (_, former, reachesAll, part) => {
  test('cancels all that has not ended, with the push of an ordinary cancellation', async () => {
    const { ana, ben, agree, propose, pushes } = await planners(world);
    const ended = await agree(feb(1, '10:00'));
    const running = await agree(feb(1, '12:00'), { weeks: 2 });
    await propose(feb(3, '07:00'));
    await world.setClock(feb(1, '12:30'));
    const before = (await pushes(ana, 'session')).length;
    const socket = await world.connect(ana);
    await part(ben, ana);

    expect((await pushes(ana, 'session')).slice(before)).toMatchObject([
      {
        title: 'Sessions cancelled',
        body: 'Leg day on Mon 1 Feb, 12:00 and 2 more are off.',
        data: { sessionId: running.id },
      },
    ]);
    const partner = { former, displayName: former ? 'Former member' : 'Ben' };
    await expect
      .poll(() => socket.received('session_card'))
      .toMatchObject(Array(3).fill({ status: 'cancelled', partner }));
    expect(await startsOf(ana)).toEqual([]);
    expect(await allSessions(ana, 'past')).toMatchObject(
      Array(4).fill({ partner })
    );

    await ana.api.markDone(ended);
    await world.setClock(feb(8, '11:30'));
    expect(await pushes(ana, 'reminder')).toEqual([]);
    expect((await ana.api.getRewards()).items).toMatchObject([
      { points: 10, partnerName: partner.displayName },
    ]);
  });

  test(`${reachesAll ? 'cancels' : 'keeps'} the sessions with other buddies`, async () => {
    const { ana, ben, pushes } = await planners(world);
    const { cy, propose } = await cyWith(world, ben);
    await propose(feb(2, '07:00'));
    await part(ben, ana);

    expect(await startsOf(cy)).toHaveLength(reachesAll ? 0 : 1);
    expect(await pushes(cy, 'session')).toHaveLength(reachesAll ? 1 : 0);
    expect(await pushes(ana, 'session')).toEqual([]);
  });
});
