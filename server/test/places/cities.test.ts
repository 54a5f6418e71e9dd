import { statSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CITIES } from '../../../dev/src/driver/fixtures';
import { CityFileRow, CityRow, GymRow, UserRow } from '../../src/db/entities';
import {
  atlas,
  metroOf,
  nearbyMetroIds,
} from '../../src/features/places/cities/atlas';
import { CITY_FILE } from '../../src/features/places/cities/cityFile';
import { joinDistricts } from '../../src/features/places/cities/districts';
import { loadCities } from '../../src/features/places/cities/load';
import { kmBetween } from '../../src/features/places/geo';
import { testWorld } from '../support/world';

const world = await testWorld();
const { db } = world.ctx;
const { cities } = atlas();

const place = (name, region) =>
  cities.find((city) => city.name === name && city.region === region);

test('the table holds the whole file, which stays under 2 MB', async () => {
  expect(await db.count(CityRow)).toBe(cities.length);
  expect(cities.length).toBeGreaterThan(50_000);
  expect(statSync(CITY_FILE).size).toBeLessThan(2_000_000);
});

test('every place has a time zone that can be formatted', () => {
  for (const timeZone of new Set(cities.map((city) => city.timeZone))) {
    expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
  }
});

test('a later start skips the file; a changed file is loaded, and members and gyms follow their district', async () => {
  const { id } = place('Salford', 'England');
  const manchester = Number(CITIES.manchester);
  await db.update(CityRow, { id }, { metroId: id });
  const member = await world.member({ cityId: String(id) });
  const add = (cityId, name) =>
    member.api.addGym({ cityId: String(cityId), name, address: '1 Quay St' });
  const alone = await add(id, 'Dockside');
  const twin = await add(id, 'Anvil');
  await add(manchester, 'Anvil');

  await loadCities(db);
  expect(await db.findOneBy(CityRow, { id })).toMatchObject({ metroId: id });

  await db.updateAll(CityFileRow, { checksum: 'of an older file' });
  await loadCities(db);
  expect(await db.findOneBy(UserRow, { id: member.id })).toMatchObject({
    cityId: id,
    metroId: manchester,
  });
  expect(await db.findOneBy(GymRow, { id: alone.id })).toMatchObject({
    cityId: manchester,
  });
  expect(await db.existsBy(GymRow, { id: twin.id })).toBe(true);
});

test.each([
  ['Brooklyn', 'New York', 'New York City'],
  ['Islington', 'England', 'London'],
  ['Eccles', 'England', 'Manchester'],
  ['Kreuzberg', 'State of Berlin', 'Berlin'],
  ['Jersey City', 'New Jersey', 'Jersey City'],
  ['Reading', 'England', 'Reading'],
])('%s in %s matches with %s', (name, region, city) => {
  expect(metroOf(place(name, region)).name).toBe(city);
});

test('every district leads to a city of its own country in one step', () => {
  const astray = cities.filter((city) => {
    const metro = metroOf(city);
    return metro.metroId !== metro.id || metro.country !== city.country;
  });
  expect(astray).toEqual([]);
});

test.each([
  ['within its reach', {}, 1],
  ['beyond its reach', { lat: 0.1 }, 2],
  ['nearly as large', { population: 700_000 }, 2],
  ['in another region', { regionCode: 'B' }, 2],
  ['in another zone', { timeZone: 'Etc/GMT+1' }, 2],
  ['a section, 22 km away', { lat: 0.2, regionCode: 'B', isSection: true }, 1],
  ['a section, 33 km away', { lat: 0.3, isSection: true }, 2],
])('a place beside a city of a million: %s', (_, traits, metroId) => {
  const city = {
    id: 1,
    lat: 0,
    lng: 0,
    population: 1e6,
    country: 'XX',
    regionCode: 'A',
    timeZone: 'UTC',
    isSection: false,
  };
  const town = { ...city, id: 2, lat: 0.08, population: 50_000, ...traits };
  expect(joinDistricts([city, town])(town)).toBe(metroId);
});

test('nearby cities are exactly those whose centre is within 30 km', () => {
  const metros = cities.filter((city) => city.id === city.metroId);
  fc.assert(
    fc.property(fc.nat(metros.length - 1), (at) => {
      const expected = metros
        .filter((city) => kmBetween(city, metros[at]) <= 30)
        .map((city) => city.id);
      expect(nearbyMetroIds(metros[at].id).sort()).toEqual(expected.sort());
    }),
    { numRuns: 30 }
  );
});
