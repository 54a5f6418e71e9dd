import { NewGym, type Pin } from '@repfellow/contract';

import type { GymRow } from '../../../db/entities';
import { metroOf, placeAt } from '../cities/atlas';
import type { CityRecord } from '../cities/cityFile';
import { newGymRow } from '../gyms/rows';
import { plainKey, plainWords } from '../spelling';
import { addressOf, wayFromCentre } from './address';
import { countEach } from './countEach';
import { type Fields, type FileRecord, readPin } from './records';

export type SkipReason =
  'bad' | 'remote' | 'unnamed' | 'outdoors' | 'notGym' | 'twin';

export interface Skipped {
  record: FileRecord;
  reason: SkipReason;
  detail?: string;
}

interface Located {
  record: FileRecord;
  pin: Pin;
  place: CityRecord;
  address: string;
  /** Its address has a house number. */
  exact: boolean;
}

export interface Candidate extends Pick<Located, 'record' | 'exact'> {
  gym: GymRow & Pin;
  city: CityRecord;
}

function isOutdoors({
  name,
  leisure,
  indoor,
  outdoor,
  location,
}: Fields): boolean {
  if (plainKey(leisure) === 'fitnessstation') return true;
  if (/^(yes|true)$/i.test(indoor) || /indoor/i.test(name)) return false;
  return (
    /^(no|false)$/i.test(indoor) ||
    /^(yes|true|only)$/i.test(outdoor) ||
    /^outdoor/i.test(location) ||
    /\b(outdoors?|open.air)\b/i.test(name)
  );
}

/** In a file that never says what kind of place a record is, they are all gyms. */
function isGym(
  { leisure, amenity, shop, sport }: Fields,
  fileHasKinds: boolean
): boolean {
  const kind = plainKey(leisure).replace('center', 'centre');
  if (kind === 'fitnesscentre' || plainKey(amenity) === 'gym') return true;

  const forFitness = plainWords(sport).includes('fitness');
  if (kind === 'sportscentre') return forFitness;
  return !kind && !amenity && !shop && (forFitness || !fileHasKinds);
}

function tagsOf(fields: Fields): string {
  return (['leisure', 'amenity', 'shop', 'sport'] as const)
    .filter((tag) => fields[tag])
    .map((tag) => `${tag}=${fields[tag]}`)
    .join(' ');
}

function siftOne(record: FileRecord, fileHasKinds: boolean): Located | Skipped {
  const { fields, flaw } = record;
  const skip = (reason: SkipReason, detail?: string): Skipped => ({
    record,
    reason,
    detail,
  });
  if (flaw) return skip('bad', flaw);
  if (isOutdoors(fields)) return skip('outdoors');
  if (!isGym(fields, fileHasKinds))
    return skip('notGym', tagsOf(fields) || 'no leisure tag');
  if (!fields.name) return skip('unnamed');

  const pin = readPin(fields);
  const given = `latitude "${fields.lat}", longitude "${fields.lng}"`;
  if (!pin)
    return skip(
      'bad',
      fields.lat || fields.lng
        ? `${given} are not decimal degrees`
        : 'no coordinates'
    );
  const place = placeAt(pin);
  if (!place) return skip('remote', `${given}; are they swapped?`);

  const { address, exact } = addressOf(fields, pin, place);
  const { error } = NewGym.safeParse({
    cityId: String(place.id),
    name: fields.name,
    address,
  });
  if (error) return skip('bad', error.issues[0]?.message);
  return { record, pin, place, address, exact };
}

function labelOf({ record, place, address }: Located): string {
  return `${place.metroId} ${plainKey(record.fields.name)} ${address}`;
}

function candidateOf(
  { record, pin, place, address, exact }: Located,
  hasLookalike: boolean
): Candidate {
  const { name, chain } = record.fields;
  const gym = newGymRow({
    ...pin,
    cityId: place.metroId,
    name,
    chain,
    address:
      hasLookalike && !exact
        ? `${address}, ${wayFromCentre(place, pin)}`
        : address,
    imported: true,
  });
  return { record, exact, gym: { ...gym, ...pin }, city: metroOf(place) };
}

/** Parts the named indoor gyms, each with its city, from all else in a file. */
export function sift(records: FileRecord[]): {
  candidates: Candidate[];
  skipped: Skipped[];
} {
  const fileHasKinds = records.some(({ fields }) => fields.leisure);
  const verdicts = records.map((record) => siftOne(record, fileHasKinds));
  const located = verdicts.filter((verdict) => 'pin' in verdict);
  const labels = countEach(located.map(labelOf));
  return {
    candidates: located.map((one) =>
      candidateOf(one, labels.get(labelOf(one)) !== 1)
    ),
    skipped: verdicts.filter((verdict) => 'reason' in verdict),
  };
}
