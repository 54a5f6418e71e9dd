import type { Slot } from '@repfellow/contract';
import { describe, expect, test } from 'vitest';

import { CITIES } from '../../../dev/src/driver/fixtures';
import { allSessions, cyWith, feb, planners } from '../support/planning';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();

const MON_MORNING: Slot = { weekday: 0, part: 'morning' };
const WED_MIDDAY: Slot = { weekday: 2, part: 'midday' };
const SUN_EVENING: Slot = { weekday: 6, part: 'evening' };

async function addGym(name: string, cityId: string = CITIES.london) {
  return (await world.member()).api.addGym({
    cityId,
    name,
    address: '1 High St',
  });
}

describe('suggested times', () => {
  async function sharing(...slots: Slot[]) {
    const pair = await planners(
      world,
      { slots: [...slots, { weekday: 1, part: 'morning' }] },
      { slots: [...slots, { weekday: 1, part: 'evening' }] }
    );
    const suggestions = async () =>
      (await pair.ana.api.getPlanHints({ id: pair.chatId })).suggestions;
    return { ...pair, suggestions };
  }

  test('are the next three in slots that both have ticked', async () => {
    const { suggestions } = await sharing(MON_MORNING, WED_MIDDAY, SUN_EVENING);
    expect(await suggestions()).toEqual([
      feb(3, '12:00'),
      feb(7, '18:00'),
      feb(8, '07:00'),
    ]);
    expect(await (await sharing()).suggestions()).toEqual([]);
  });

  test('skip a slot that either has booked, or that the two have an open proposal in', async () => {
    const { ana, ben, propose, suggestions } = await sharing(
      WED_MIDDAY,
      SUN_EVENING
    );
    await (await cyWith(world, ana)).agree(feb(3, '15:00'));
    const cy = await cyWith(world, ben);
    await cy.agree(feb(7, '16:30'), { durationMin: 120 });
    await propose(feb(10, '12:00'));
    await cy.propose(feb(14, '18:00'));

    expect(await suggestions()).toEqual([
      feb(14, '18:00'),
      feb(17, '12:00'),
      feb(21, '18:00'),
    ]);
  });

  test('take the time that the pair last used in the slot, and look past a long series', async () => {
    const { agree, suggestions } = await sharing(WED_MIDDAY);
    await agree(feb(3, '11:00'));
    await agree(feb(10, '13:15'), { weeks: 26 });

    expect(await suggestions()).toEqual(
      [11, 18, 25].map((day) => `2027-08-${day}T12:15:00.000Z`)
    );
  });

  test('count the small hours as the evening before', async () => {
    const { agree, suggestions } = await sharing(SUN_EVENING);
    await agree(feb(8, '00:30'));
    await world.setClock(feb(15, '00:10'));
    expect((await suggestions()).slice(0, 2)).toEqual([
      feb(15, '00:30'),
      feb(22, '00:30'),
    ]);
  });

  test('are in the zone of the gym that the editor opens with', async () => {
    const gym = await addGym('Harbour Barbell', CITIES.sydney);
    const { ana, chatId } = await planners(
      world,
      {},
      { cityId: CITIES.sydney, gymId: gym.id }
    );
    const hints = await ana.api.getPlanHints({ id: chatId });
    expect([hints.gym, hints.timeZone, hints.suggestions[0]]).toEqual([
      gym,
      'Europe/London',
      feb(7, '20:00'),
    ]);
  });
});

test('the editor is filled in from the profiles, and later from the pair’s last session', async () => {
  const [anas, bens, third] = [
    await addGym('Ironworks'),
    await addGym('The Yard'),
    await addGym('Lido'),
  ];
  const { ana, chatId, agree } = await planners(
    world,
    { gymId: anas.id, styles: ['weights', 'boxing'] },
    { gymId: bens.id, styles: ['yoga', 'boxing'] }
  );
  expect(await ana.api.getPlanHints({ id: chatId })).toMatchObject({
    partner: { displayName: 'Ben' },
    gym: anas,
    gyms: [anas, bens],
    durationMin: 60,
    workoutType: 'Boxing',
    repeat: null,
  });

  await agree(feb(4, '18:00'), {
    gymId: third.id,
    durationMin: 45,
    workoutType: 'Swim',
  });
  await agree(feb(2, '07:00'));
  expect(await ana.api.getPlanHints({ id: chatId })).toMatchObject({
    gym: third,
    gyms: [third, anas, bens],
    durationMin: 45,
    workoutType: 'Swim',
  });
});

test('"Train today" is the first half hour that both can make', async () => {
  const { ana, ben, chatId } = await planners(world);
  await (await cyWith(world, ben)).agree(feb(2, '10:30'));
  const starts = [];
  for (const now of ['02:00', '08:10', '09:10', '23:10']) {
    await world.setClock(feb(2, now));
    starts.push((await ana.api.getPlanHints({ id: chatId })).todayAt);
  }
  expect(starts).toEqual([
    feb(2, '07:00'),
    feb(2, '09:00'),
    feb(2, '11:30'),
    null,
  ]);
});

test('a series renews the week after its last, and a past session repeats at its next weekday', async () => {
  const { ana, chatId, agree } = await planners(world);
  await agree(feb(2, '07:00'), { weeks: 2, notes: 'Belts', durationMin: 90 });
  const input = {
    id: chatId,
    repeatOf: (await allSessions(ana, 'upcoming'))[1]!.id,
  };
  expect(await ana.api.getPlanHints(input)).toMatchObject({
    durationMin: 90,
    repeat: { startAt: feb(16, '07:00'), notes: 'Belts', weeks: 2 },
  });

  await world.setClock('2027-04-06T06:30:00Z');
  expect((await ana.api.getPlanHints(input)).repeat?.startAt).toBe(
    '2027-04-13T06:00:00.000Z'
  );
});

test('other people’s chats and sessions give no hints', async () => {
  const { ana, chatId } = await planners(world);
  const others = await planners(world);
  const { id } = await others.propose(feb(2, '07:00'));
  await expectRefusal(ana.api.getPlanHints({ id: others.chatId }), 'not_found');
  await expectRefusal(
    ana.api.getPlanHints({ id: chatId, repeatOf: id }),
    'not_found'
  );
});
