import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import {
  readGymFile,
  readRecords,
} from '../../src/features/places/import/readFile';
import { sift } from '../../src/features/places/import/sift';

const folder = mkdtempSync(path.join(tmpdir(), 'gyms-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(content) {
  writeFileSync(path.join(folder, 'export'), content);
  return readGymFile(path.join(folder, 'export'));
}

const tags = {
  name: 'Café Anvil',
  'addr:street': 'Forge Road',
  'addr:housenumber': 4,
};
const overpass = (...elements) => JSON.stringify({ elements });

test.each([
  [
    'a BOM and CRLF',
    '\uFEFFname,address,lat,lng\r\nCafé Anvil,4 Forge Road,51.5,-0.125\r\n',
  ],
  [
    'semicolons and decimal commas',
    'sep=;\nName;Address;Latitude;Longitude\nCafé Anvil;4 Forge Road;51,5;-0,125',
  ],
  [
    'a title and empty rows',
    'Our "gyms, 2027\n\nGym name,Address,Lat,Long,\n,,,,\nCafé Anvil,4 Forge Road,51.5,-0.125,\n\n',
  ],
  [
    'padding',
    ' name , address , lat , lng \n "Café  Anvil" , 4\u00a0Forge Road , 51.5 , −0.125 ',
  ],
  [
    'exponents and unseen characters',
    'name,address,lat,lng\nCafé An\u200bvil\0,4 Forge Road,5.15E+01,-1.25e-1',
  ],
  [
    'compass letters',
    'Longitude (°)|Latitude (°)|Address|Name\n0.125° W|51.5°N|4 Forge Road|Café Anvil',
  ],
  [
    'Overpass’s TSV',
    '@lat\t@lon\tbranch\taddr:postcode\tname\taddr:street\taddr:housenumber\n51.5\t-0.125\t\tNULL\tCafé Anvil\tForge Road\t4',
  ],
  [
    'a way’s bounds',
    overpass({
      type: 'way',
      id: 1,
      tags,
      bounds: { minlat: 51.25, maxlat: 51.75, minlon: -0.25, maxlon: 0 },
    }),
  ],
  [
    'a relation’s parts',
    overpass(
      {
        type: 'relation',
        id: 1,
        tags,
        members: [
          { type: 'way', ref: 1 },
          { type: 'relation', ref: 1 },
        ],
      },
      { type: 'way', id: 1, nodes: [1] },
      { type: 'node', id: 1, lat: 51.5, lon: -0.125 }
    ),
  ],
  [
    'one feature with nested tags',
    JSON.stringify({
      type: 'Feature',
      properties: { tags },
      geometry: { coordinates: [-0.125, 51.5, 20] },
    }),
  ],
])('%s', async (_, content) => {
  expect(sift(await read(content))).toMatchObject({
    candidates: [
      {
        gym: {
          name: 'Café Anvil',
          address: '4 Forge Road',
          lat: 51.5,
          lng: -0.125,
        },
      },
    ],
    skipped: [],
  });
});

test.each([
  [/empty/, ' \n'],
  [/no records/, 'name,lat,lng\n'],
  [/columns name, latitude and longitude/, 'name,address\nAnvil,4 Forge Road'],
  [/cut off/, '{"elements": [{"type": "no'],
  [/neither/, '{"gyms": []}'],
  [/timed out/, '{"elements": [], "remark": "runtime error: Query timed out"}'],
  [/XML/, '<?xml version="1.0"?><osm/>'],
  [/UTF-8/, Buffer.from('name,lat,lng\nCafé,51.5,0', 'latin1')],
])('an unreadable file names its cause: %s', async (cause, content) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test('a malformed feature, element or row never costs the good one after it', () => {
  const junk = (...keys) =>
    fc.dictionary(fc.constantFrom(...keys), fc.jsonValue({ maxDepth: 3 }));
  const file = fc.oneof(
    fc
      .record({
        geometry: junk('coordinates', 'geometries'),
        properties: junk('name', 'tags', 'lat'),
      })
      .map((bad) =>
        JSON.stringify({
          features: [
            null,
            bad,
            { properties: tags, geometry: { coordinates: [0, 51.5] } },
          ],
        })
      ),
    fc
      .tuple(
        fc.constantFrom('way', 'relation'),
        junk('id', 'lat', 'center', 'bounds', 'nodes', 'members')
      )
      .map(([type, bad]) =>
        overpass({ type, tags, ...bad }, { tags, lat: 51.5, lon: 0 })
      ),
    fc
      .string({ unit: fc.constantFrom(...'",a1 \n') })
      .map((bad) => `name,lat,lng\n${bad}\nCafé Anvil,51.5,0`)
  );
  fc.assert(
    fc.property(file, (text) => {
      expect(sift(readRecords(text)).candidates.at(-1).gym).toMatchObject({
        name: 'Café Anvil',
        lat: 51.5,
      });
    }),
    { numRuns: 500 }
  );
});

test.each([[[]], [{ toString: 1 }]])(
  'an outline with the corner %j is skipped',
  (corner) => {
    const bounds = { minlat: 51.5, maxlat: 51.5, minlon: -0.1, maxlon: corner };
    const { candidates, skipped } = sift(
      readRecords(overpass({ tags, bounds }))
    );
    expect([candidates.length, skipped.length]).toEqual([0, 1]);
  }
);
