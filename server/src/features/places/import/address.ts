import type { Pin } from '@repfellow/contract';

import { metroOf } from '../cities/atlas';
import type { CityRecord } from '../cities/cityFile';
import { reachKm } from '../cities/districts';
import { degreeWidthAt, kmBetween } from '../geo';
import { plainWords } from '../spelling';
import type { Fields } from './records';

const NUMBER_FIRST = new Set(
  'AE AU CA FR GB HK IE IN LU MY NZ PH SG TH US VN ZA'.split(' ')
);

function mentions(text: string, part: string): boolean {
  return ` ${plainWords(text).join(' ')} `.includes(
    ` ${plainWords(part).join(' ')} `
  );
}

function streetLineOf(
  { address, street, houseNumber }: Fields,
  country: string
): string {
  if (address || !street || mentions(street, houseNumber))
    return address || street;
  return (
    NUMBER_FIRST.has(country)
      ? `${houseNumber} ${street}`
      : `${street} ${houseNumber}`
  ).trim();
}

/**
 * What members tell a chain's branches apart by. Short of a house number,
 * that takes the branch's name and the district or town that the pin lies in.
 */
export function addressOf(
  fields: Fields,
  pin: Pin,
  place: CityRecord
): { address: string; exact: boolean } {
  const street = streetLineOf(fields, place.country);
  const exact = /\p{Nd}/u.test(street);
  const cityName = metroOf(place).name;
  const district =
    kmBetween(place, pin) > reachKm(place) ? `near ${place.name}` : place.name;
  const town = fields.town === cityName ? '' : fields.town;
  const parts = exact
    ? [fields.postcode, town]
    : [
        mentions(fields.name, fields.branch) ? '' : fields.branch,
        fields.postcode,
        town || district,
      ];

  const address = parts.reduce(
    (written, part) =>
      !part || mentions(written, part)
        ? written
        : [written, part].filter(Boolean).join(', '),
    street
  );
  return { address: address.replace(/^near /, 'Near '), exact };
}

const COMPASS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** "1.2 km north-east of the centre", for branches that nothing else tells apart. */
export function wayFromCentre(centre: Pin, pin: Pin): string {
  const east = (pin.lng - centre.lng) * degreeWidthAt(centre);
  const eighths = Math.round(
    Math.atan2(east, pin.lat - centre.lat) / (Math.PI / 4)
  );
  return `${kmBetween(centre, pin).toFixed(1)} km ${COMPASS.at(eighths)} of the centre`;
}
