import { type Pin, pinOf } from '@repfellow/contract';

import type { GymRow } from '../../../db/entities';
import { kmBetween } from '../geo';
import { streetWordsOf } from '../gyms/twins';
import { plainKey } from '../spelling';
import type { Candidate, Skipped } from './sift';

const TWIN_KM = 0.1;
/** Bands of latitude 111 m high, so that a twin lies in the same band or the next. */
const BANDS_PER_DEGREE = 1000;

export interface Merged {
  added: Candidate[];
  /** Members' gyms that had no pin, each with the file's. */
  pinned: GymRow[];
  alreadyStored: number;
  twins: Skipped[];
}

interface Known {
  gym: GymRow;
  /** The first record of the file that stands for it. */
  place?: string;
}

function bandKey({ name, lat }: GymRow & Pin, shift = 0): string {
  return `band ${Math.floor(lat * BANDS_PER_DEGREE) + shift} ${plainKey(name)}`;
}

function addressKey({ cityId, key }: GymRow): string {
  return `address ${cityId} ${key}`;
}

/** Members leave out the postcode, and put the number where they like. */
function streetKey({ cityId, name, address }: GymRow): string {
  return `street ${cityId} ${plainKey(name)} ${streetWordsOf(address).sort().join(' ')}`;
}

/** Decides which of a file's gyms are new, beside each other and those already stored. */
export function merge(candidates: Candidate[], stored: GymRow[]): Merged {
  const index = new Map<string, Known[]>();
  const under = (key: string): Known[] => index.get(key) ?? [];
  const enter = (key: string, known: Known): unknown =>
    index.set(key, [...under(key), known]);

  function twinOf({ gym, exact }: Candidate): Known | undefined {
    const close = [-1, 0, 1]
      .flatMap((shift) => under(bandKey(gym, shift)))
      .find((other) => kmBetween(gym, other.gym as Pin) < TWIN_KM);
    return (
      (exact ? under(addressKey(gym))[0] : undefined) ??
      close ??
      under(streetKey(gym)).find((other) => !pinOf(other.gym))
    );
  }

  for (const gym of stored) {
    const known = { gym };
    const pin = pinOf(gym);
    enter(addressKey(gym), known);
    enter(pin ? bandKey({ ...gym, ...pin }) : streetKey(gym), known);
  }

  const merged: Merged = { added: [], pinned: [], alreadyStored: 0, twins: [] };
  // Of twins, the one with a house number is kept.
  for (const candidate of candidates.toSorted(
    (a, b) => Number(b.exact) - Number(a.exact)
  )) {
    const { gym, record } = candidate;
    const twin = twinOf(candidate);
    const known: Known = twin ?? { gym };
    if (!twin) {
      // An address with no house number may fit two branches, which can't share a key.
      if (index.has(addressKey(gym))) gym.key = gym.id;
      merged.added.push(candidate);
      enter(bandKey(gym), known);
    } else if (twin.place) {
      merged.twins.push({
        record,
        reason: 'twin',
        detail: `the same as ${twin.place}`,
      });
    } else if (pinOf(twin.gym)) {
      merged.alreadyStored++;
    } else {
      twin.gym = { ...twin.gym, lat: gym.lat, lng: gym.lng, imported: true };
      merged.pinned.push(twin.gym);
      enter(bandKey(gym), twin);
    }
    known.place ??= record.place;
    if (!index.has(addressKey(gym))) enter(addressKey(gym), known);
  }
  return merged;
}
