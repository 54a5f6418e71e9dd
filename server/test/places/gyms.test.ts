import { beforeEach, describe, expect, test } from 'vitest';

import { CITIES } from '../../../dev/src/driver/fixtures';
import { GymRow, UserRow } from '../../src/db/entities';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();
const { db } = world.ctx;
const { api } = await world.member();

const cityIdOf = async (q) =>
  (await api.searchPlaces({ q, kind: 'city' })).items[0].id;
const add = (name, address, more = {}) =>
  api.addGym({ cityId: CITIES.london, name, address, ...more });
const found = async (q, cityId?) =>
  (await api.searchPlaces({ q, kind: 'gym', cityId })).items;
const setGym = ({ id }, gym) =>
  db.update(UserRow, { id }, { gymId: gym?.id ?? null });

beforeEach(async () => {
  await db.updateAll(UserRow, { gymId: null });
  await db.deleteAll(GymRow);
});

describe('adding a gym', () => {
  test('one name and address is one gym, however written, from any district, all at once', async () => {
    const islington = await cityIdOf('islington');
    const gyms = await Promise.all([
      add('Gold’s Gym', '12 Café Row'),
      add("GOLD'S  GYM ", '12, cafe row'),
      add('goldsgym', '12\nCafé Row', { cityId: islington }),
      add('Gold’s Gym', '12 Café Row'),
    ]);
    expect(new Set(gyms.map((gym) => gym.id)).size).toBe(1);
  });

  test('branches, and namesakes in other cities, are gyms of their own', async () => {
    await add('PureGym', '1 High Street');
    await add('PureGym', '9 Low Road');
    await add('PureGym', '1 High Street', { cityId: CITIES.manchester });
    await add('力量健身', '长安街1号');
    await add('阳光健身', '长安街1号');
    expect(await db.count(GymRow)).toBe(5);
  });

  test('a later pin fills a gap, but moves no pin', async () => {
    expect(await add('Anvil', '4 Forge Road')).toMatchObject({
      lat: null,
      cityName: 'London',
      timeZone: 'Europe/London',
    });
    await add('Anvil', '4 Forge Road', { lat: 51.5, lng: 0 });
    expect(
      await add('ANVIL', '4 Forge Road', { lat: 51.6, lng: 0.1 })
    ).toMatchObject({ name: 'Anvil', lat: 51.5, lng: 0 });
  });

  test.each([
    [{ name: ' ' }, /name can’t be empty/],
    [{ address: '???' }, /address needs a letter/],
    [{ name: 'x'.repeat(101) }, /at most 100/],
    [{ cityId: '1' }, /city/],
    [{ lat: 51.5 }, /both/],
    [{ lat: -0.1, lng: 51.5 }, /100 km from London/],
  ])('%j is refused', async (flaw, message) => {
    await expectRefusal(
      add('Anvil', '4 Forge Road', flaw),
      'invalid_input',
      message
    );
    expect(await db.count(GymRow)).toBe(0);
  });

  test('likely twins come likeliest first', async () => {
    const otherBranch = await add('PureGym', '9 Low Road');
    const sameDoor = await add('Old Name Fitness', 'High Street 12');
    const same = await add('Pure Gym', '12-14 High St, N1 1AA');
    await add('The Fitness Gym', '3 High Street');

    const twins = async (name, address) =>
      (await api.listGymTwins({ cityId: CITIES.london, name, address })).items;
    expect(await twins('The PureGym', '12 High Street, London')).toEqual([
      same,
      sameDoor,
      otherBranch,
    ]);
    expect(await twins('Anvil Fitness Gym', '4 Forge Road')).toEqual([]);
  });

  test('names are completed from the chains of the city’s country', async () => {
    const chains = async (cityId, q) =>
      (await api.listGymChains({ cityId, q })).items;
    expect(await chains(CITIES.london, 'pure g')).toEqual(['PureGym']);
    expect(await chains(CITIES.sydney, 'pure g')).toEqual([]);
    expect(await chains(CITIES.sydney, 'ANYT')).toEqual(['Anytime Fitness']);
  });
});

describe('searching gyms', () => {
  test('by name, street or district, as people type them', async () => {
    const gym = await add('Gold’s Gym', '12 Müller Road', {
      lat: 51.5362,
      lng: -0.103,
    });
    await add('Anvil', '4 Forge Lane');
    for (const q of [
      'go',
      'golds',
      "GOLD'S GYM",
      'goldsgym',
      'muller rd',
      'gym 12',
      'islington',
      'golds isl',
      'glods',
      'golds mueller',
    ]) {
      expect(await found(q), q).toEqual([gym]);
    }
    for (const q of ['lo', 'golds forge', 'golds 13'])
      expect(await found(q), q).toEqual([]);
  });

  test('in my city and near it, and no further', async () => {
    const across = await add('Hudson Iron', '1 River Dr', {
      cityId: await cityIdOf('jersey city'),
    });
    const own = await add('Uptown Iron', '1 Broadway', {
      cityId: CITIES.newYork,
    });
    await add('Pacific Iron', '1 Ocean Ave', { cityId: CITIES.losAngeles });
    expect(await found('iron', await cityIdOf('brooklyn'))).toEqual([
      own,
      across,
    ]);
  });

  test('the most used come first, as members join, switch and leave', async () => {
    const [anvil, bell, crane] = [
      await add('Anvil Gym', '1 A St'),
      await add('Bell Gym', '2 B St'),
      await add('Crane Gym', '3 C St'),
    ];
    const [ana, ben] = [
      await world.member({ gymId: crane.id }),
      await world.member({ gymId: crane.id }),
    ];
    await world.member({ gymId: bell.id });
    expect(await found('')).toEqual([crane, bell, anvil]);
    expect(await found('gym')).toEqual([crane, bell, anvil]);

    await setGym(ana, bell);
    await setGym(ben, null);
    expect(await found('')).toEqual([bell, anvil, crane]);
  });

  test('members who swap gyms at the same moment are all counted', async () => {
    const gyms = [await add('Anvil', '1 A St'), await add('Bell', '2 B St')];
    const members = await Promise.all(
      [0, 1, 2, 3, 4, 5].map(() => world.member())
    );
    for (let round = 0; round < 10; round++) {
      await Promise.all(
        members.map((member, at) => setGym(member, gyms[(at + round) % 2]))
      );
    }
    expect((await db.find(GymRow)).map((gym) => gym.memberCount)).toEqual([
      3, 3,
    ]);
  });

  test('a name beats a street, and among equals the nearest to my district leads', async () => {
    const street = await add('Bell', '1 Anvil Way');
    await world.member({ gymId: street.id });
    const south = await add('Anvil', '1 South St', { lat: 51.46, lng: -0.11 });
    const north = await add('Anvil', '1 North St', { lat: 51.54, lng: -0.1 });
    expect(await found('anvil', await cityIdOf('islington'))).toEqual([
      north,
      south,
      street,
    ]);
    expect(await found('anvil', await cityIdOf('brixton'))).toEqual([
      south,
      north,
      street,
    ]);
  });

  test('pages hold each gym once', async () => {
    for (let number = 1; number <= 25; number++)
      await add('Anvil', `${number} Forge Road`);
    const first = await api.searchPlaces({ kind: 'gym' });
    const second = await api.searchPlaces({
      kind: 'gym',
      cursor: first.nextCursor,
    });
    expect(
      new Set([...first.items, ...second.items].map((gym) => gym.id)).size
    ).toBe(25);
    expect(second.nextCursor).toBeUndefined();
  });
});
