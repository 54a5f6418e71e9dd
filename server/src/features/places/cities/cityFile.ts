import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

import { dataFile } from '../../../dataFiles';
import type { CityRow } from '../../../db/entities';

export const CITY_FILE = dataFile('cities.json.gz');

export interface CityRecord extends CityRow {
  /** GeoNames' code, which in some countries is the one people write: TX. */
  regionCode: string;
  /** Its names in other languages, as plain keys with spaces between them. */
  otherNames: string;
}

/** One array for each field, which packs far tighter than one object for each city. */
type Columns = { [Field in keyof CityRecord]: CityRecord[Field][] };

export function writeCityFile(cities: CityRecord[]): void {
  const fields = Object.keys(cities[0] ?? {}) as (keyof CityRecord)[];
  const columns = fields.map((field) => [
    field,
    cities.map((city) => city[field]),
  ]);
  writeFileSync(
    CITY_FILE,
    gzipSync(JSON.stringify(Object.fromEntries(columns)), { level: 9 })
  );
}

export function readCityFile(): CityRecord[] {
  const columns = JSON.parse(
    gunzipSync(readFileSync(CITY_FILE)).toString()
  ) as Columns;
  const fields = Object.entries(columns);
  return columns.id.map((_, row) => {
    const city: Record<string, unknown> = {};
    for (const [field, values] of fields) city[field] = values[row];
    return city as unknown as CityRecord;
  });
}
