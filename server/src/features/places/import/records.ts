import type { Pin } from '@repfellow/contract';

import { plainKey } from '../spelling';

/** What files call each field: OpenStreetMap's tags, and usual column names. The first that has a value wins. */
const SPELLINGS = {
  name: ['name', 'gymname', 'gym', 'clubname', 'title'],
  lat: ['lat', 'latitude', 'y'],
  lng: ['lon', 'lng', 'long', 'longitude', 'x'],
  address: [
    'address',
    'addrfull',
    'fulladdress',
    'streetaddress',
    'address1',
    'addressline1',
  ],
  street: ['addrstreet', 'street', 'streetname', 'addrplace'],
  houseNumber: ['addrhousenumber', 'housenumber', 'streetnumber', 'houseno'],
  postcode: ['addrpostcode', 'postcode', 'postalcode', 'zip', 'zipcode'],
  town: ['addrcity', 'city', 'town'],
  branch: ['branch'],
  chain: ['brand', 'chain'],
  leisure: ['leisure'],
  amenity: ['amenity'],
  shop: ['shop'],
  sport: ['sport'],
  indoor: ['indoor'],
  outdoor: ['outdoor'],
  location: ['location'],
};

export type Fields = Record<keyof typeof SPELLINGS, string>;

/** One entry of a file, whatever its format. */
export interface FileRecord {
  /** Where to find it: "line 12", "node/42". */
  place: string;
  fields: Fields;
  /** Why its fields can't be trusted. */
  flaw?: string;
}

/** For these column or tag names, gives a function from their values to the fields. A missing field is empty. */
export function fieldReader(names: string[]): (values: unknown[]) => Fields {
  const keys = names.map((name) => plainKey(name.replace(/\(.*\)|\[.*\]/, '')));
  const columns = Object.entries(SPELLINGS).map(
    ([field, spellings]) =>
      [
        field,
        spellings.map((key) => keys.indexOf(key)).filter((at) => at >= 0),
      ] as const
  );
  return (values) =>
    Object.fromEntries(
      columns.map(([field, positions]) => [
        field,
        positions.map((at) => textOf(values[at])).find(Boolean) ?? '',
      ])
    ) as Fields;
}

/** How spreadsheets and data tools write "nothing". */
const NO_VALUE = /^(null|none|nan|#?n\/?a|[-–—?]+)$/i;

/** Soft hyphens and zero-width spaces, which come along with text copied from a web page. */
const INVISIBLE = /[\u00ad\u200b\u2060]/g;

function textOf(value: unknown): string {
  if (typeof value === 'object' || value === undefined) return '';
  const text = String(value)
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
  return NO_VALUE.test(text) ? '' : text;
}

/** Decimal degrees as people write them: -0.12, −0,12 or 0.12° W. */
function degreesOf(text: string, letters: 'NS' | 'EW'): number {
  const [, digits, letter] =
    new RegExp(
      `^([+-]?\\d*\\.?\\d+(?:E[+-]?\\d+)?) ?°? ?([${letters}])?$`
    ).exec(
      text
        .normalize('NFKC')
        .toUpperCase()
        .replace(',', '.')
        .replace(/^[−–]/, '-')
    ) ?? [];
  return letter === letters[1] ? -Math.abs(Number(digits)) : Number(digits);
}

export function readPin(fields: Fields): Pin | undefined {
  const lat = degreesOf(fields.lat, 'NS');
  const lng = degreesOf(fields.lng, 'EW');
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}
