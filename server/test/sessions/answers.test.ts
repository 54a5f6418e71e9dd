import { describe, expect, test } from 'vitest';

import {
  allSessions,
  feb,
  outcomesOf,
  planners,
  startsOf,
} from '../support/planning';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();

test('the invited person answers, and only the proposer cancels a proposal', async () => {
  const { ana, ben, propose, pushes } = await planners(world);
  const session = await propose(feb(2, '07:00'));
  await expectRefusal(ana.api.confirmSession(session), 'invalid_state');
  await expectRefusal(ana.api.declineSession(session), 'invalid_state');
  await expectRefusal(ben.api.cancelSession(session), 'invalid_state');
  await expectRefusal(
    (await world.member()).api.confirmSession(session),
    'not_found'
  );

  expect(await ben.api.declineSession(session)).toMatchObject({
    status: 'declined',
  });
  expect(await pushes(ana, 'session')).toMatchObject([
    { title: 'Ben declined' },
  ]);
});

test('a double tap on Confirm changes the session once', async () => {
  const { ana, ben, propose, pushes } = await planners(world);
  const session = await propose(feb(2, '07:00'));
  const answers = await Promise.all(
    [1, 2, 3].map(() => ben.api.confirmSession(session))
  );

  expect(answers).toMatchObject(
    Array(3).fill({ status: 'confirmed', version: 2 })
  );
  expect(await pushes(ana, 'session')).toHaveLength(1);
});

test('of two conflicting actions one wins', async () => {
  const { ana, ben, propose } = await planners(world);
  const first = await propose(feb(2, '07:00'));
  const second = await propose(feb(3, '07:00'));

  expect(
    await outcomesOf([
      ben.api.confirmSession(first),
      ben.api.declineSession(first),
    ])
  ).toEqual(['invalid_state', 'ok']);
  expect(
    await outcomesOf([
      ana.api.cancelSession(second),
      ben.api.declineSession(second),
    ])
  ).toEqual(['invalid_state', 'ok']);
});

test('case 14: a proposal for 07:00 can’t be confirmed at 07:10, and is past', async () => {
  const { ben, propose } = await planners(world);
  const session = await propose(feb(2, '07:00'));
  await world.setClock(feb(2, '07:10'));

  await expectRefusal(
    ben.api.confirmSession(session),
    'invalid_state',
    /time has passed/
  );
  expect(await startsOf(ben)).toEqual([]);
  expect(await allSessions(ben, 'past')).toMatchObject([
    { id: session.id, status: 'proposed' },
  ]);
});

describe('another time', () => {
  test('replaces a proposal’s time, and the other person answers', async () => {
    const { ana, ben, propose, pushes } = await planners(world);
    const { id } = await propose(feb(2, '07:00'));
    const moved = await ben.api.moveSession({ id, startAt: feb(2, '09:00') });
    expect(moved).toMatchObject({
      startAt: feb(2, '09:00'),
      proposerId: ben.id,
      revision: 2,
    });
    expect(await ben.api.moveSession({ id, startAt: feb(2, '09:00') })).toEqual(
      moved
    );
    expect(await pushes(ana, 'session')).toMatchObject([
      {
        title: 'Ben suggested another time',
        body: 'Leg day on Tue 2 Feb, 09:00',
      },
    ]);

    await expectRefusal(ben.api.confirmSession(moved), 'invalid_state');
    expect(await ana.api.confirmSession(moved)).toMatchObject({
      status: 'confirmed',
    });
  });

  test('can’t be confirmed or declined unseen', async () => {
    const { ana, ben, propose } = await planners(world);
    const seen = await propose(feb(2, '07:00'));
    const moved = await ana.api.moveSession({
      id: seen.id,
      startAt: feb(2, '05:00'),
    });
    await expectRefusal(
      ben.api.confirmSession(seen),
      'invalid_state',
      /time has changed/
    );
    await expectRefusal(
      ben.api.declineSession(seen),
      'invalid_state',
      /time has changed/
    );

    await ben.api.confirmSession(moved);
    await expectRefusal(ben.api.confirmSession(seen), 'invalid_state');
  });

  test('is not accepted by a late repeat of the first Confirm', async () => {
    const { ana, ben, agree } = await planners(world);
    const session = await agree(feb(2, '07:00'));
    const { version } = await ana.api.moveSession({
      id: session.id,
      startAt: feb(2, '09:00'),
    });

    expect(await ben.api.confirmSession(session)).toMatchObject({
      version,
      startAt: feb(2, '07:00'),
      pendingMove: { startAt: feb(2, '09:00'), byId: ana.id },
    });
  });

  test.each([
    ['confirmSession', '09:00'],
    ['declineSession', '07:00'],
  ] as const)(
    'leaves a confirmed session, after %s, at %s',
    async (answer, time) => {
      const { ana, ben, agree } = await planners(world);
      const { id } = await agree(feb(2, '07:00'));
      const moved = await ben.api.moveSession({ id, startAt: feb(2, '09:00') });
      await expectRefusal(ben.api[answer](moved), 'invalid_state');

      const answered = await ana.api[answer](moved);
      expect(answered).toMatchObject({
        status: 'confirmed',
        startAt: feb(2, time),
      });
      expect(answered.pendingMove).toBeUndefined();
      expect(await ana.api[answer](moved)).toEqual(answered);
    }
  );

  test('can be countered, and taken back', async () => {
    const { ana, ben, agree } = await planners(world);
    const { id } = await agree(feb(2, '07:00'));
    await ana.api.moveSession({ id, startAt: feb(2, '09:00') });
    const countered = await ben.api.moveSession({
      id,
      startAt: feb(2, '08:00'),
    });
    expect(countered).toMatchObject({
      revision: 3,
      pendingMove: { startAt: feb(2, '08:00'), byId: ben.id },
    });

    expect(
      await ben.api.moveSession({ id, startAt: feb(2, '07:00') })
    ).not.toHaveProperty('pendingMove');
    await expectRefusal(ana.api.confirmSession(countered), 'invalid_state');
  });

  test.each([
    ['its own start', feb(2, '06:00'), feb(2, '06:00')],
    ['the end of the old time', feb(3, '07:00'), feb(2, '08:00')],
  ])('lapses at %s', async (_, startAt, now) => {
    const { ana, ben, agree } = await planners(world);
    const { id } = await agree(feb(2, '07:00'));
    const moved = await ana.api.moveSession({ id, startAt });
    await world.setClock(now);

    await expectRefusal(
      ben.api.confirmSession(moved),
      'invalid_state',
      /has passed|has ended/
    );
    expect(await ben.api.getSession({ id })).not.toHaveProperty('pendingMove');
    expect((await ben.api.getAgenda()).awaitingAnswer).toEqual([]);
  });

  test('must be in the future', async () => {
    const { ana, agree } = await planners(world);
    const { id } = await agree(feb(2, '07:00'));
    await expectRefusal(
      ana.api.moveSession({ id, startAt: feb(1, '07:00') }),
      'invalid_input',
      /has passed/
    );
  });
});
