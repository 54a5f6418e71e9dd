import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { CITIES } from '../../../dev/src/driver/fixtures';
import {
  allSessions,
  feb,
  outcomesOf,
  planners,
  startsOf,
} from '../support/planning';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();

test('a proposal puts one card in the chat and tells the other person', async () => {
  const { ana, ben, propose, chat, pushes } = await planners(world);
  const session = await propose('2027-02-02T08:00:00+01:00', {
    notes: ' 5×5 ',
  });

  expect(session).toMatchObject({
    status: 'proposed',
    startAt: feb(2, '07:00'),
    timeZone: 'Europe/London',
    placeName: 'London',
    notes: '5×5',
    proposerId: ana.id,
    participantIds: [ana.id, ben.id],
    reminderMin: { [ana.id]: 60, [ben.id]: 60 },
    partner: { displayName: 'Ben' },
  });
  expect(await chat()).toMatchObject([
    {
      type: 'session_card',
      sessionId: session.id,
      text: 'Proposed Leg day on Tue 2 Feb, 07:00',
    },
  ]);
  expect(await pushes(ben, 'session')).toMatchObject([
    {
      title: 'Ana proposed a workout',
      body: 'Leg day on Tue 2 Feb, 07:00',
      data: { sessionId: session.id },
    },
  ]);
  expect(await pushes(ana, 'session')).toEqual([]);
});

test('both people get a session_card on every change, and nobody else does', async () => {
  const { ana, ben, agree } = await planners(world);
  const anas = await world.connect(ana);
  const bens = await world.connect(ben);
  const strangers = await world.connect(await world.member());
  const { id } = await agree(feb(2, '07:00'));
  await ben.api.cancelSession({ id });

  for (const [socket, displayName] of [
    [anas, 'Ben'],
    [bens, 'Ana'],
  ] as const) {
    await expect
      .poll(() => socket.received('session_card'))
      .toMatchObject(
        ['proposed', 'confirmed', 'cancelled'].map((status, index) => ({
          status,
          version: index + 1,
          partner: { displayName },
        }))
      );
  }
  expect(strangers.received('session_card')).toEqual([]);
});

test('case 11: a session at a Sydney gym is in Sydney’s zone, whoever plans it', async () => {
  const { ana, ben, agree, pushes } = await planners(
    world,
    { cityId: CITIES.losAngeles },
    { cityId: CITIES.sydney }
  );
  const gym = await ben.api.addGym({
    cityId: CITIES.sydney,
    name: 'Harbour Barbell',
    address: '1 George St',
  });
  const session = await agree('2027-02-12T06:30:00+11:00', { gymId: gym.id });

  expect(session).toMatchObject({
    startAt: '2027-02-11T19:30:00.000Z',
    timeZone: 'Australia/Sydney',
    placeName: 'Sydney',
    gym,
  });
  expect(await pushes(ben, 'session')).toMatchObject([
    { body: 'Leg day on Fri 12 Feb, 06:30' },
  ]);
  expect(await pushes(ana, 'session')).toMatchObject([
    { body: 'Leg day on Fri 12 Feb, 06:30 Sydney time' },
  ]);
});

test.each([
  [{ startAt: feb(1, '08:59') }, 'startAt', /has passed/],
  [{ startAt: '0000-01-01T00:00:00Z' }, 'startAt', /has passed/],
  [{ startAt: '2028-02-01T10:00:00Z' }, 'startAt', /a year ahead/],
  [{ startAt: '2028-01-20T10:00:00Z', weeks: 4 }, 'weeks', /within a year/],
  [{ durationMin: 14 }, 'durationMin', /15 to 240/],
  [{ durationMin: 241 }, 'durationMin', /15 to 240/],
  [{ weeks: 27 }, 'weeks', /2 to 26/],
  [{ workoutType: ' ' }, 'workoutType', /empty/],
  [{ gymId: randomUUID() }, 'gymId', /can’t be found/],
])(
  'bad proposal %# is refused at its field and stores nothing',
  async (bad, field, message) => {
    const { ana, propose, chat } = await planners(world);
    await expect(propose(feb(2, '07:00'), bad)).rejects.toMatchObject({
      code: 'invalid_input',
      body: { fields: { [field]: expect.stringMatching(message) } },
    });
    expect([await startsOf(ana), await chat()]).toEqual([[], []]);
  }
);

test('only buddies can propose', async () => {
  const { ana, ben, propose } = await planners(world);
  const others = await planners(world);
  await expectRefusal(
    propose(feb(2, '07:00'), { chatId: others.chatId }),
    'not_found'
  );

  await ben.api.removeBuddy({ userId: ana.id });
  await expectRefusal(propose(feb(2, '07:00')), 'forbidden', /buddies/);
});

test('an id sent again gives what it made, at once or after the session has moved on', async () => {
  const { ana, ben, propose, chat, pushes } = await planners(world);
  const id = randomUUID();
  const send = () => propose(feb(2, '07:00'), { id, weeks: 2 });
  expect(await outcomesOf([send(), send(), send()])).toEqual([
    'ok',
    'ok',
    'ok',
  ]);

  await ben.api.moveSession({ id, startAt: feb(4, '07:00') });
  expect(await pushes(ben, 'session')).toHaveLength(1);
  await world.setClock(feb(3, '07:00'));
  expect(await send()).toMatchObject({ id, startAt: feb(4, '07:00') });
  expect(await allSessions(ana, 'upcoming')).toHaveLength(2);
  expect(await chat()).toHaveLength(1);
});

test('another member’s id is refused, the partner’s too', async () => {
  const one = await planners(world);
  const other = await planners(world);
  const session = await one.propose(feb(2, '07:00'));
  await expectRefusal(
    other.propose(feb(2, '07:00'), { id: session.id }),
    'invalid_input'
  );
  await expectRefusal(one.ben.api.proposeSession(session), 'invalid_input');

  const id = randomUUID();
  expect(
    await outcomesOf(
      [one, other].map(({ propose }) => propose(feb(3, '07:00'), { id }))
    )
  ).toEqual(['invalid_input', 'ok']);
});

test('a start may leave out its seconds, but not its offset', async () => {
  const { propose } = await planners(world);
  expect((await propose('2027-02-02T08:00+01:00')).startAt).toBe(
    feb(2, '07:00')
  );
  await expectRefusal(
    propose('2027-02-02T08:00'),
    'invalid_input',
    /^Pick a date and time/
  );
});
