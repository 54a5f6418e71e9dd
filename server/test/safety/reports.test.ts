import fc from 'fast-check';
import { expect, test } from 'vitest';

import { linkBuddies } from '../../../dev/src/driver/fixtures';
import { ReportRow } from '../../src/db/entities';
import { ask, fileReport } from '../accounts/support';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();
const moderator = await world.member({ role: 'moderator' });

const members = (count) =>
  Promise.all(Array.from({ length: count }, () => world.member()));
const statusOf = async ({ api }) => (await api.getMe()).status;
const keptTexts = async (id) =>
  (await moderator.api.getReport({ id })).messages.map(({ text }) => text);

test('a profile is hidden exactly while three members have a report open', async () => {
  const reporters = await members(4);
  const step = fc.record({
    act: fc.constantFrom('report', 'report', 'dismiss'),
    pick: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 12 }),
      async (steps) => {
        const target = await world.member();
        // Buddies can still report a profile that is hidden.
        for (const reporter of reporters)
          await linkBuddies(world, reporter, target);
        const open = [];
        for (const { act, pick } of steps) {
          if (act === 'report')
            open.push({
              by: pick,
              id: await fileReport(reporters[pick], target),
            });
          else
            for (const { id } of open.splice(pick, 1))
              await moderator.api.decideReport({ id, verdict: 'dismiss' });
          expect(await statusOf(target)).toBe(
            new Set(open.map(({ by }) => by)).size >= 3 ? 'hidden' : 'active'
          );
        }
      }
    ),
    { numRuns: 12 }
  );
});

test('three reports at the same moment hide a profile, which each reporter can still block', async () => {
  const [target, stranger, ...reporters] = await members(5);
  await Promise.all(reporters.map((reporter) => fileReport(reporter, target)));

  await expectRefusal(stranger.api.getMember({ id: target.id }), 'not_found');
  await reporters[0].api.block({ userId: target.id });
  expect((await reporters[0].api.listBlocks()).items).toMatchObject([
    { displayName: 'Kim' },
  ]);
});

test('a hidden member sends and gets no requests, and carries on with buddies', async () => {
  const { ana, ben, chatId } = await world.buddies();
  const [stranger, ...reporters] = await members(4);
  for (const reporter of reporters) await fileReport(reporter, ana);

  await expectRefusal(ask(stranger, ana), 'not_found');
  await expectRefusal(ask(ana, stranger), 'forbidden');
  await (await world.connect(ana)).say(chatId, 'Still on for Friday?');
  expect((await ben.api.getMember({ id: ana.id })).displayName).toBe('Ana');
});

test('a report keeps the pair’s last 20 messages, also after a block', async () => {
  const { ana, ben, chatId } = await world.buddies();
  const line = await world.connect(ben);
  const texts = Array.from({ length: 23 }, (_, n) => `Message ${n}`);
  for (const text of texts) await line.say(chatId, text);
  const before = await fileReport(ana, ben);
  await line.say(chatId, 'One more');
  await ben.api.block({ userId: ana.id });

  expect(await keptTexts(before)).toEqual(texts.slice(3));
  expect(await keptTexts(await fileReport(ana, ben))).toEqual([
    ...texts.slice(4),
    'One more',
  ]);
});

test('a report keeps the note of a request whose sender has since blocked me', async () => {
  const [kim, sender] = await members(2);
  await ask(sender, kim, 'Buy my powder');
  await sender.api.block({ userId: kim.id });
  expect(await keptTexts(await fileReport(kim, sender))).toEqual([
    'Buy my powder',
  ]);
});

test('an id that is sent again makes no second report, and another member’s is refused', async () => {
  const [kim, other, target] = await members(3);
  const id = await fileReport(kim, target);
  await fileReport(kim, target, { id });
  await expectRefusal(fileReport(other, target, { id }), 'invalid_input');
  expect(await world.ctx.db.countBy(ReportRow, { targetId: target.id })).toBe(
    1
  );
});

test('a report needs a finished profile and at most 500 characters', async () => {
  const [kim, target] = await members(2);
  await expectRefusal(
    fileReport(await world.member({ mainPhotoId: null }), target),
    'profile_incomplete'
  );
  await fileReport(kim, target, { text: '💪'.repeat(500) });
  await expectRefusal(
    fileReport(kim, target, { text: '💪'.repeat(501) }),
    'invalid_input',
    /at most 500/
  );
});
