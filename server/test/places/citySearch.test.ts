import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CITIES } from '../../../dev/src/driver/fixtures';
import { UserRow } from '../../src/db/entities';
import { atlas } from '../../src/features/places/cities/atlas';
import { searchCities } from '../../src/features/places/cities/search';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();
// As in onboarding, the searcher has no profile yet.
const { api, id } = await world.member({ mainPhotoId: null });
await world.ctx.db.update(UserRow, { id }, { cityId: null, metroId: null });

const search = async (q) => (await api.searchPlaces({ q, kind: 'city' })).items;

test.each([
  ['lodz', 'Łódź', 'PL'],
  ['ZURICH', 'Zürich', 'CH'],
  ['koln', 'Köln', 'DE'],
  ['cologne', 'Köln', 'DE'],
  ['st louis', 'St. Louis', 'US'],
  ['london', 'London', 'GB'],
])('case 2: %s finds %s (%s) first', async (q, name, country) => {
  expect((await search(q))[0]).toMatchObject({ name, country });
});

test.each([
  ['lo', 'London'],
  ['san fran', 'San Francisco'],
  ['new york', 'New York City'],
  ['york', 'York'],
  ['bath', 'Bath'],
  ['Saint-Louis', 'St. Louis'],
  ['ft worth', 'Fort Worth'],
  ['vegas', 'Las Vegas'],
  ['München', 'Munich'],
  ['muenchen', 'Munich'],
  ['geneva', 'Genève'],
  ['Москва', 'Moscow'],
  ['東京', 'Tokyo'],
  ['lodnon', 'London'],
  ['mancester', 'Manchester'],
  ['pariss', 'Paris'],
  ['kiverpool', 'Liverpool'],
  ['new yrok', 'New York City'],
  ['loudon', 'Loudon'],
])('%s means %s', async (q, name) => {
  expect((await search(q))[0].name).toBe(name);
});

test.each([
  ['paris texas', 'Texas'],
  ['Paris, TX', 'Texas'],
  ['paris te', 'Texas'],
  ['london canada', 'Ontario'],
  ['perth uk', 'Scotland'],
  ['portlnd maine', 'Maine'],
])('%s is the one in %s', async (q, region) => {
  expect((await search(q))[0].region).toBe(region);
});

test('a result says where it is, and a district names its city', async () => {
  expect((await api.searchPlaces({ q: 'brooklyn' })).items[0]).toMatchObject({
    region: 'New York',
    country: 'US',
    countryName: 'United States',
    timeZone: 'America/New_York',
    partOf: 'New York City',
  });
});

test('any place is on the first page for its name and region, in any letter case', () => {
  const { cities } = atlas();
  fc.assert(
    fc.property(
      fc.nat(cities.length - 1),
      fc.constantFrom('NFC', 'NFD'),
      (at, form) => {
        const { id, name, region } = cities[at];
        const found = searchCities(
          `${name.toUpperCase()}, ${region}`.normalize(form),
          20
        );
        expect(found.map((city) => city.id)).toContain(String(id));
      }
    )
  );
});

test('pages follow each other with no gap or repeat', async () => {
  const first = await api.searchPlaces({ q: 'san' });
  const second = await api.searchPlaces({ q: 'san', cursor: first.nextCursor });
  expect([...first.items, ...second.items]).toEqual(searchCities('san', 40));
  await expectRefusal(
    api.searchPlaces({ q: 'san', cursor: 'x' }),
    'invalid_input'
  );
});

test.each(['%', '_', "'", '\\'])(
  'case 3: %s is searched as text',
  async (q) => {
    const cityId = CITIES.sydney;
    await api.addGym({ cityId, name: 'Plain', address: '1 George St' });
    const gym = await api.addGym({
      cityId,
      name: `Odd${q} ${q.charCodeAt(0)}`,
      address: '2 George St',
    });
    expect((await api.searchPlaces({ q, cityId })).items).toEqual([gym]);
  }
);

test('case 3: a NUL or half a surrogate pair is refused', async () => {
  await expectRefusal(search('lon\0don'), 'invalid_input', /character/);
  await expectRefusal(
    api.addGym({
      cityId: CITIES.london,
      name: 'Iron\ud83d',
      address: '1 Road',
    }),
    'invalid_input',
    /character/
  );
});

test('no text makes a search fail', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme', maxLength: 15 }),
      async (q) => {
        const { items } = await api.searchPlaces({ q, cityId: CITIES.sydney });
        expect(items.length).toBeLessThanOrEqual(20);
      }
    )
  );
});

test('gyms need a city, and cities need a search', async () => {
  await expectRefusal(
    api.searchPlaces({ kind: 'gym' }),
    'invalid_input',
    /city/
  );
  await expectRefusal(
    api.searchPlaces({ cityId: '1' }),
    'invalid_input',
    /city/
  );
  expect(await search('')).toEqual([]);
});
