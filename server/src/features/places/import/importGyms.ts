import type { EntityManager } from 'typeorm';

import { CityRow, GymRow } from '../../../db/entities';
import { storeGyms } from '../gyms/rows';
import { merge, type Merged } from './merge';
import type { FileRecord } from './records';
import { type Candidate, sift, type Skipped } from './sift';

const BATCH = 5000;

export interface ImportOutcome extends Omit<Merged, 'twins'> {
  records: number;
  skipped: Skipped[];
}

function gymsInCountriesOf(
  db: EntityManager,
  candidates: Candidate[]
): Promise<GymRow[]> {
  const countries = [...new Set(candidates.map(({ city }) => city.country))];
  return db
    .createQueryBuilder(GymRow, 'gym')
    .innerJoin(CityRow, 'city', 'city.id = gym.cityId')
    .where('city.country = ANY(:countries)', { countries })
    .getMany();
}

/** Stores a file's new gyms, all or none. It never renames, moves or removes a stored one. */
export async function importGyms(
  db: EntityManager,
  records: FileRecord[],
  { dryRun = false } = {}
): Promise<ImportOutcome> {
  const { candidates, skipped } = sift(records);

  return db.transaction(async (tx) => {
    // Imports take turns, so that each sees the twins that the last one stored.
    await tx.query("SELECT pg_advisory_xact_lock(hashtext('gyms:import'))");
    const { twins, ...merged } = merge(
      candidates,
      await gymsInCountriesOf(tx, candidates)
    );

    const gyms = [...merged.added.map(({ gym }) => gym), ...merged.pinned];
    if (!dryRun && gyms.length > 0) {
      for (let at = 0; at < gyms.length; at += BATCH)
        await storeGyms(tx, gyms.slice(at, at + BATCH));
      // Until a vacuum, every search would read the index's unsorted new entries.
      await tx.query("SELECT gin_clean_pending_list('gyms_search_idx')");
      await tx.query('ANALYZE gyms');
    }
    return {
      ...merged,
      records: records.length,
      skipped: [...skipped, ...twins],
    };
  });
}
