import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { CITIES } from '../../../dev/src/driver/fixtures';
import { GymRow } from '../../src/db/entities';
import { kmBetween } from '../../src/features/places/geo';
import { importGyms } from '../../src/features/places/import/importGyms';
import {
  readGymFile,
  readRecords,
} from '../../src/features/places/import/readFile';
import { testWorld } from '../support/world';

const world = await testWorld();
const { db } = world.ctx;
const { api } = await world.member();

const near = (path) => fileURLToPath(new URL(path, import.meta.url));
const importFixture = async (name) =>
  importGyms(db, await readGymFile(near(`fixtures/${name}`)));
const importRows = (...rows) =>
  importGyms(db, readRecords(['name,address,lat,lng', ...rows].join('\n')));
const skips = ({ skipped }) =>
  skipped.map(({ record, reason }) => `${record.place} ${reason}`);
const everything = () => db.find(GymRow, { order: { id: 'ASC' } });

async function stored() {
  const rows = await db.query(
    "SELECT concat_ws(' | ', gym.name, address, city.name) AS line FROM gyms gym JOIN cities city ON city.id = city_id"
  );
  return rows.map(({ line }) => line).sort();
}

beforeEach(() => db.deleteAll(GymRow).then(() => {}));

test('a CSV with the address in several columns', async () => {
  const outcome = await importFixture('gyms.csv');
  expect(await stored()).toEqual([
    'Hantelhalle | Halle (Saale) | Halle (Saale)',
    'Hantelhalle | Müllerstraße 12a, 04109 | Leipzig',
    'Kraft, Herz & Co | Lange Reihe 3-5, 04299 | Leipzig',
    'Prairie Barbell | 7 Main Street | Bismarck',
  ]);
  expect(skips(outcome)).toEqual([
    'line 6 unnamed',
    'line 7 notGym',
    'line 8 notGym',
    'line 4 twin',
  ]);
});

test('Overpass JSON, with branches told apart and found by their chain', async () => {
  const outcome = await importFixture('overpass.json');
  expect(await stored()).toEqual([
    'Fjordhallen | Bergen | Bergen',
    'Løft | Elvegata, Oslo | Oslo',
    'Løft | Parkveien, Oslo | Oslo',
  ]);
  expect(skips(outcome)).toEqual(['node/7 outdoors', 'way/3 twin']);

  const { items } = await api.searchPlaces({
    q: 'nordic lift',
    cityId: String(outcome.added[0].city.id),
  });
  expect(items).toMatchObject([
    { name: 'Løft', imported: true, timeZone: 'Europe/Oslo' },
  ]);
});

test('GeoJSON with no ids and no kinds', async () => {
  const outcome = await importFixture('gyms.geojson');
  expect(await stored()).toEqual([
    'Anvil | Brixton | London',
    'Anvil | Forge Road 4, N1 9ZZ | London',
  ]);
  expect(skips(outcome)).toEqual(['feature 3 outdoors', 'feature 4 bad']);
});

test('a gym that a member added gains its pin, and is not doubled', async () => {
  const { id } = await api.addGym({
    cityId: CITIES.london,
    name: 'anvil',
    address: '4 Forge Rd',
  });
  await importFixture('gyms.geojson');
  await importFixture('gyms.geojson');
  expect(await db.findOneBy(GymRow, { id })).toMatchObject({
    name: 'anvil',
    lat: 51.5362,
    imported: true,
  });
  expect(await db.count(GymRow)).toBe(2);
});

test('branches with no address at all say where they lie', async () => {
  await importRows('Anvil,,53.97,-1.083', 'Anvil,,53.958,-1.11');
  expect(await stored()).toEqual([
    'Anvil | York, 1.3 km north of the centre | York',
    'Anvil | York, 1.8 km west of the centre | York',
  ]);
});

test('a vague address merges no branch of a later file, but does stop a member’s copy', async () => {
  const { added } = await importRows('Anvil,,51.465,-0.115');
  await importRows('Anvil,,51.467,-0.11');
  const copy = await api.addGym({
    cityId: CITIES.london,
    name: 'anvil',
    address: 'brixton',
  });
  expect(copy.id).toBe(added[0].gym.id);
  expect(await db.count(GymRow)).toBe(2);
});

test('bad rows are reported by line, and the rest go in', async () => {
  const outcome = await importRows(
    'No pin,1 Road,,',
    'Words,1 Road,north,-0.1',
    'Too far north,1 Road,95,-0.1',
    'Swapped,1 Road,-0.1,51.5',
    'Comma,1 Road, Soho,51.5,-0.1',
    `${'Long'.repeat(30)},1 Road,51.5,-0.1`,
    '"Open quote,1 Road,51.5,-0.1',
    'Anvil,"4 Forge Road,\nSoho",51.5,-0.1',
    '"Open again,1 Road,51.5,-0.1',
    'Bell,2 Road,51.5,-0.1'
  );
  expect(skips(outcome)).toEqual([
    'line 2 bad',
    'line 3 bad',
    'line 4 bad',
    'line 5 remote',
    'line 6 bad',
    'line 7 bad',
    'line 8 bad',
    'line 11 bad',
  ]);
  expect(await stored()).toEqual([
    'Anvil | 4 Forge Road, Soho | London',
    'Bell | 2 Road | London',
  ]);
});

test('any file leaves no twins, accounts for each record, and changes nothing when run again', async () => {
  const step = fc.integer({ min: 0, max: 5 }).map((steps) => steps * 0.0006);
  const row = fc
    .tuple(
      fc.constantFrom('Anvil', 'ANVIL', 'Bell'),
      fc.constantFrom('', 'Forge Road', '4 Forge Road', '6 Forge Road'),
      step,
      step
    )
    .map(
      ([name, address, north, east]) =>
        `${name},${address},${51.5 + north},${east - 0.1}`
    );

  await fc.assert(
    fc.asyncProperty(
      fc.array(row, { minLength: 1, maxLength: 12 }),
      async (rows) => {
        await db.deleteAll(GymRow);
        const { added, skipped } = await importRows(...rows);
        const gyms = await everything();
        expect([gyms.length, added.length + skipped.length]).toEqual([
          added.length,
          rows.length,
        ]);
        for (const gym of gyms) {
          const twins = gyms.filter(
            (other) =>
              other.name.toLowerCase() === gym.name.toLowerCase() &&
              kmBetween(gym, other) < 0.1
          );
          expect(twins).toEqual([gym]);
        }

        expect((await importRows(...rows)).added).toEqual([]);
        expect(await everything()).toEqual(gyms);
      }
    ),
    { numRuns: 40 }
  );
});

test('two imports at once store a gym once', async () => {
  await Promise.all([
    importRows('Anvil,,51.5,-0.1'),
    importRows('Anvil,,51.5002,-0.1'),
  ]);
  expect(await db.count(GymRow)).toBe(1);
});

test('the command reports, stores nothing on a dry run, and fails on a missing file', async () => {
  const run = (...args) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', near('../../src/cli/importGyms.ts'), ...args],
      {
        env: { ...process.env, DATABASE_URL: world.databaseUrl },
      }
    );
  const [dry, missing] = await Promise.all([
    run(near('fixtures/gyms.csv'), '--dry-run'),
    run('missing.csv').catch((error) => error),
  ]);

  expect(dry.stdout).toContain('line 7 "Tanzboden": leisure=dance');
  expect(dry.stdout).toContain(
    'Would add: 4\n  by country: Germany 3, United States 1'
  );
  expect(missing).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no such file'),
  });
  expect(await db.count(GymRow)).toBe(0);
});
