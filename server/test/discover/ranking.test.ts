import {
  GENDERS,
  GOALS,
  LEVELS,
  matchScore,
  STYLES,
  toMask,
} from '@repfellow/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { UserRow } from '../../src/db/entities';
import { rank } from '../../src/features/discover/ranking/rank';
import { START, testWorld } from '../support/world';
import { addGym, TIES } from './support';

const world = await testWorld();
const now = new Date(START);
const [HOME, NEAR, FAR] = [2643743, 2643123, 5128581];
const gyms = [await addGym(world, 'Ironworks'), await addGym(world, 'Forge')];

const rarely = (rare, usual) =>
  fc.oneof(
    { arbitrary: rare, weight: 1 },
    { arbitrary: fc.constant(usual), weight: 4 }
  );
const maskOf = (choices, maxLength) => {
  const all = [...Array(choices).keys()];
  return fc
    .subarray(all, { minLength: 1, maxLength })
    .map((some) => toMask(all, some));
};
const around = (offsets) =>
  fc.constantFrom(...offsets).map((ms) => new Date(+now + ms));

const traits = {
  gymId: fc.constantFrom(null, ...gyms),
  goalMask: maskOf(GOALS.length, 3),
  levelRank: fc.nat(LEVELS.length - 1),
  styleMask: maskOf(STYLES.length, 5),
  slotMask: fc.oneof(maskOf(3, 3), maskOf(21, 21)),
  gender: fc.constantFrom(null, ...GENDERS),
  findableBy: rarely(fc.constantFrom('same_gender', 'nobody'), 'everyone'),
  readyTodayUntil: rarely(around([-1, 0, 3_600_000]), null),
  lastActiveAt: around([0, -1, -86_400_000]),
};
const city = fc.array(
  fc.record({
    ...traits,
    metroId: rarely(fc.constantFrom(NEAR, FAR), HOME),
    status: rarely(
      fc.constantFrom('active', 'hidden', 'suspended', 'deleted'),
      'active'
    ),
    // Those who train just like the viewer tie at the very ceiling of their kind.
    alike: fc.subarray(['goalMask', 'levelRank', 'styleMask', 'slotMask']),
    hasPhoto: rarely(fc.boolean(), true),
    tie: rarely(fc.constantFrom(...Object.keys(TIES)), null),
  }),
  { maxLength: 120, size: 'max' }
);
const filterChoice = fc.record({
  goal: rarely(fc.subarray([...GOALS]), undefined),
  level: rarely(fc.subarray([...LEVELS]), undefined),
  style: rarely(fc.subarray([...STYLES]), undefined),
  gymId: rarely(fc.constantFrom(undefined, ...gyms), undefined),
  readyToday: rarely(fc.boolean(), undefined),
  sharesTime: rarely(fc.constant(true), undefined),
  nearby: fc.boolean(),
});

/** The rules, read straight off, over every member. */
function expectedRanking(viewer, members, filters) {
  const ready = (member) =>
    member.readyTodayUntil !== null && member.readyTodayUntil >= now;
  const hasAny = (all, wanted, mask) =>
    !wanted?.length || (toMask(all, wanted) & mask) !== 0;
  return members
    .filter(
      (member) =>
        member.status === 'active' &&
        member.hasPhoto &&
        !TIES[member.tie]?.excludes &&
        (member.metroId === HOME ||
          (filters.nearby && member.metroId === NEAR)) &&
        member.findableBy !== 'nobody' &&
        (![member.findableBy, viewer.findableBy].includes('same_gender') ||
          (member.gender !== null && member.gender === viewer.gender)) &&
        hasAny(GOALS, filters.goal, member.goalMask) &&
        hasAny(STYLES, filters.style, member.styleMask) &&
        hasAny(LEVELS, filters.level, 1 << member.levelRank) &&
        (!filters.gymId || member.gymId === filters.gymId) &&
        (!filters.readyToday || ready(member)) &&
        (!filters.sharesTime || member.slotMask & viewer.slotMask)
    )
    .map((member) => ({ ...member, score: matchScore(viewer, member) }))
    .sort(
      (a, b) =>
        b.score - a.score ||
        ready(b) - ready(a) ||
        b.lastActiveAt - a.lastActiveAt ||
        (a.id < b.id ? -1 : 1)
    );
}

function toRow({ hasPhoto = true, metroId = HOME, ...rest }) {
  const id = crypto.randomUUID();
  return {
    ...rest,
    id,
    hasPhoto,
    metroId,
    cityId: metroId,
    createdAt: now,
    mainPhotoId: hasPhoto ? id : null,
  };
}

async function rolledBack(work) {
  const runner = world.ctx.db.dataSource.createQueryRunner();
  await runner.startTransaction();
  try {
    await work({ ...world.ctx, db: runner.manager });
  } finally {
    await runner.rollbackTransaction();
    await runner.release();
  }
}

test('all pages together are exactly the ranking that the pure score gives', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.record(traits),
      city,
      filterChoice,
      // Short pages and low bounds for a small city make the short cuts decide.
      fc.constantFrom(2, 5, 21),
      fc.constantFrom(0, 20, 1000),
      (own, others, filters, limit, smallCity) =>
        rolledBack(async (ctx) => {
          const viewer = toRow(own);
          const members = others.map(({ alike, ...member }) =>
            toRow({
              ...member,
              ...Object.fromEntries(alike.map((trait) => [trait, own[trait]])),
            })
          );
          await ctx.db.insert(UserRow, [viewer, ...members]);
          for (const { id, tie } of members)
            await TIES[tie]?.make(ctx, viewer.id, id);

          const metroIds = filters.nearby ? [HOME, NEAR] : [HOME];
          const ranked = [];
          let page;
          do {
            page = await rank(
              ctx,
              { viewer, metroIds, filters, limit, now, after: ranked.at(-1) },
              smallCity
            );
            ranked.push(...page);
          } while (page.length === limit);

          const brief = ({ id, score }) => [id, score];
          expect(ranked.map(brief)).toEqual(
            expectedRanking(viewer, members, filters).map(brief)
          );
        })
    ),
    { numRuns: 60 }
  );
});
