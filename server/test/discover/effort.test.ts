import { describe, expect, onTestFinished, test } from 'vitest';

import { seedMembers } from '../../../bench/src/seed/members';
import { CITIES } from '../../../dev/src/driver/fixtures';
import { UserRow } from '../../src/db/entities';
import { rank } from '../../src/features/discover/ranking/rank';
import { START, testWorld } from '../support/world';

const MEMBERS = 10_000;
const now = new Date(START);
const world = await testWorld();
const ids = await seedMembers(world.ctx.db, MEMBERS, 1, now);

/** Ranks on a connection of its own, and counts the members that PostgreSQL read. */
async function countingRanker(planMode) {
  const runner = world.ctx.db.dataSource.createQueryRunner();
  await runner.startTransaction();
  await runner.query(
    `SET LOCAL plan_cache_mode = ${planMode}; SET LOCAL max_parallel_workers_per_gather = 0`
  );
  onTestFinished(async () => {
    await runner.rollbackTransaction();
    await runner.release();
  });
  const readSoFar = async () => {
    const [{ read }] = await runner.query(
      "SELECT seq_tup_read + idx_tup_fetch AS read FROM pg_stat_xact_user_tables WHERE relname = 'users'"
    );
    return Number(read);
  };

  return async (search) => {
    const before = await readSoFar();
    const best = await rank({ ...world.ctx, db: runner.manager }, search);
    return { best, read: (await readSoFar()) - before };
  };
}

async function searchBy(id, filters = {}) {
  const viewer = await world.ctx.db.findOneByOrFail(UserRow, { id });
  return { viewer, filters, metroIds: [viewer.metroId], limit: 21, now };
}

describe.each(['force_custom_plan', 'force_generic_plan'])(
  'with %s',
  (planMode) => {
    test('a small part of a large city is read, for the same page as scoring it all', async () => {
      const rankCounting = await countingRanker(planMode);
      for (const [turn, id] of ids.slice(0, 40).entries()) {
        const search = await searchBy(id, { readyToday: turn % 8 === 0 });
        const { best, read } = await rankCounting(search);
        expect(best).toEqual(await rank(world.ctx, search, MEMBERS));
        expect(read).toBeLessThan(MEMBERS / 2);
      }
    });

    test('a town’s member pays nothing for the large city', async () => {
      const rankCounting = await countingRanker(planMode);
      const { id } = await world.member({ cityId: CITIES.manchester });
      expect((await rankCounting(await searchBy(id))).read).toBeLessThan(10);
    });
  }
);
