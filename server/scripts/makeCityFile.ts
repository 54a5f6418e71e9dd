// Makes data/cities.json.gz from GeoNames. data/README.md says how to run it.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

import { writeCityFile } from '../src/features/places/cities/cityFile';
import { joinDistricts } from '../src/features/places/cities/districts';
import { plainKey } from '../src/features/places/spelling';

const MIN_POPULATION = 5000;
const GEONAMES_COLUMNS = [
  'id',
  'name',
  'asciiName',
  'otherNames',
  'lat',
  'lng',
  'featureClass',
  'featureCode',
  'country',
  'otherCountries',
  'admin1',
  'admin2',
  'admin3',
  'admin4',
  'population',
  'elevation',
  'terrain',
  'timeZone',
  'modified',
] as const;

type GeoName = Record<(typeof GEONAMES_COLUMNS)[number], string>;

const [placesPath, regionsPath] = process.argv.slice(2);
if (!placesPath || !regionsPath) {
  console.error('Give the paths of cities500.txt and admin1.json.');
  process.exit(2);
}

function otherNamesOf({ name, asciiName, otherNames }: GeoName): string {
  const keys = new Set([asciiName, ...otherNames.split(',')].map(plainKey));
  keys.delete(plainKey(name));
  keys.delete('');
  return [...keys].sort().join(' ');
}

/** To about 100 m, which is finer than anyone can place a city's centre. */
function rounded(degrees: number): number {
  return Number(degrees.toFixed(3));
}

const regions = JSON.parse(readFileSync(regionsPath, 'utf8')) as {
  code: string;
  name: string;
}[];
const regionNames = new Map(regions.map(({ code, name }) => [code, name]));

const places = parse<GeoName>(readFileSync(placesPath), {
  delimiter: '\t',
  quote: false,
  columns: [...GEONAMES_COLUMNS],
})
  .filter((row) => Number(row.population) >= MIN_POPULATION)
  .map((row) => ({
    id: Number(row.id),
    name: row.name,
    region: regionNames.get(`${row.country}.${row.admin1}`) ?? '',
    regionCode: row.admin1,
    country: row.country,
    timeZone: row.timeZone,
    lat: Number(row.lat),
    lng: Number(row.lng),
    population: Number(row.population),
    otherNames: otherNamesOf(row),
    isSection: row.featureCode === 'PPLX',
  }));

const metroIdOf = joinDistricts(places);
const cities = places
  .map((place) => {
    const { isSection, ...city } = place;
    return {
      ...city,
      lat: rounded(city.lat),
      lng: rounded(city.lng),
      metroId: metroIdOf(place),
    };
  })
  // Neighbours share most of their fields, so this order packs best.
  .sort(
    (a, b) =>
      a.country.localeCompare(b.country, 'en') ||
      a.regionCode.localeCompare(b.regionCode, 'en') ||
      a.id - b.id
  );

writeCityFile(cities);
console.log(
  `Wrote ${cities.length} places, ${cities.filter((city) => city.metroId !== city.id).length} of them districts.`
);
