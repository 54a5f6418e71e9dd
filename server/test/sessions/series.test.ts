import { afterEach, describe, expect, test, vi } from 'vitest';

import { allSessions, feb, planners, startsOf } from '../support/planning';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();
const utc = (...times: string[]) => times.map((time) => `2027-${time}:00.000Z`);

afterEach(() => void vi.unstubAllEnvs());

describe.each([
  'UTC',
  'Europe/London',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
])('on a server in %s', (zone) => {
  test.each([
    [
      'case 10: the wall-clock time holds across daylight saving',
      utc('03-26T06:30', '04-02T05:30'),
    ],
    [
      '01:30, which the change skips, is 02:30 for that week only',
      utc('03-21T01:30', '03-28T01:30', '04-04T00:30'),
    ],
    [
      '01:30, which occurs twice, is the first',
      utc('10-24T00:30', '10-31T00:30', '11-07T01:30'),
    ],
  ])('%s', async (_, starts) => {
    vi.stubEnv('TZ', zone);
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);

    const { ben, agree } = await planners(world);
    await agree(starts[0]!, { weeks: starts.length });
    expect(await startsOf(ben)).toEqual(starts);
  });
});

test('a series has one card, one push and one answer', async () => {
  const { ana, ben, agree, chat, pushes } = await planners(world);
  const first = await agree(feb(2, '07:00'), { weeks: 26 });

  const weeks = await allSessions(ana, 'upcoming');
  expect(weeks).toMatchObject(
    Array.from({ length: 26 }, (_, index) => ({
      status: 'confirmed',
      seriesId: first.id,
      series: { week: index + 1, weeks: 26 },
    }))
  );
  expect(first.series?.nextId).toBe(weeks[1]!.id);
  expect(await chat()).toMatchObject([
    { text: 'Proposed 26 weeks of Leg day from Tue 2 Feb, 07:00' },
  ]);
  expect(await pushes(ben, 'session')).toHaveLength(1);
  expect(await pushes(ana, 'session')).toHaveLength(1);
});

describe('while proposed, a series', () => {
  async function proposed() {
    const pair = await planners(world);
    const first = await pair.propose(feb(2, '07:00'), { weeks: 3 });
    const second = await pair.ben.api.getSession({ id: first.series!.nextId! });
    return { ...pair, first, second };
  }

  test('moves as a whole, from any of its weeks', async () => {
    const { ana, ben, first, second } = await proposed();
    const moved = await ben.api.moveSession({
      id: second.id,
      startAt: feb(11, '18:00'),
    });
    expect(await startsOf(ana)).toEqual(
      [4, 11, 18].map((day) => feb(day, '18:00'))
    );

    await expectRefusal(ana.api.confirmSession(first), 'invalid_state');
    await ana.api.confirmSession({ id: first.id, revision: moved.revision });
    expect(await allSessions(ana, 'upcoming')).toMatchObject(
      Array(3).fill({ status: 'confirmed' })
    );
  });

  test('can’t move its first week into the past', async () => {
    const { ben, second } = await proposed();
    await expectRefusal(
      ben.api.moveSession({ id: second.id, startAt: feb(7, '07:00') }),
      'invalid_input',
      /earlier week/
    );
  });

  test.each([
    ['cancelled', 'ana', 'cancelSession'],
    ['declined', 'ben', 'declineSession'],
  ] as const)('is %s as a whole', async (status, who, action) => {
    const pair = await proposed();
    await pair[who].api[action](pair.second);
    expect(await allSessions(pair.ana, 'past')).toMatchObject(
      Array(3).fill({ status })
    );
  });

  test('is answered from its card for the weeks ahead, once the first has passed', async () => {
    const { ana, ben, first, second } = await proposed();
    await world.setClock(feb(3, '09:00'));
    expect((await ben.api.getAgenda()).awaitingAnswer).toMatchObject([
      { id: second.id },
    ]);

    const answer = await ben.api.confirmSession(first);
    expect(answer).toMatchObject({ id: second.id, status: 'confirmed' });
    expect(await ben.api.confirmSession(first)).toEqual(answer);
    await expectRefusal(ana.api.cancelSession(first), 'invalid_state');
    expect(await allSessions(ben, 'upcoming')).toMatchObject(
      Array(2).fill({ status: 'confirmed' })
    );
    expect(await allSessions(ben, 'past')).toMatchObject([
      { id: first.id, status: 'proposed' },
    ]);
  });

  test('moves only the weeks ahead, once the first has passed', async () => {
    const { ben, first } = await proposed();
    await world.setClock(feb(3, '09:00'));
    await ben.api.moveSession({ id: first.id, startAt: feb(10, '08:00') });

    expect(await startsOf(ben)).toEqual([feb(10, '08:00'), feb(17, '08:00')]);
    expect(await startsOf(ben, 'past')).toEqual([feb(2, '07:00')]);
  });

  test('can’t be confirmed once its last week has started', async () => {
    const { ben, first } = await proposed();
    await world.setClock(feb(16, '07:00'));
    await expectRefusal(ben.api.confirmSession(first), 'invalid_state');
  });
});

test('once confirmed, each week moves and is cancelled alone, or with those after it', async () => {
  const { ana, ben, agree } = await planners(world);
  await agree(feb(2, '07:00'), { weeks: 5 });
  const [, second, third, fourth] = await allSessions(ana, 'upcoming');

  await ben.api.cancelSession(second!);
  await ben.api.confirmSession(
    await ana.api.moveSession({ id: third!.id, startAt: feb(17, '09:00') })
  );
  expect(await startsOf(ana)).toEqual(
    utc('02-02T07:00', '02-17T09:00', '02-23T07:00', '03-02T07:00')
  );

  await ana.api.cancelSession({ id: fourth!.id, andLater: true });
  expect(await startsOf(ana)).toEqual(utc('02-02T07:00', '02-17T09:00'));
  await ana.api.cancelSession({ id: second!.id, andLater: true });
  expect(await startsOf(ana)).toEqual(utc('02-02T07:00'));
});
