import { LIMITS } from '@repfellow/contract';

import { audit, auditSheet } from '../support/audit';
import { fullPair, longText, NAMES } from '../support/audit/longTexts';
import { openChatWith } from '../support/chat';
import { cards, confirmed, openSession, proposed } from '../support/planning';
import {
  button,
  heading,
  openFromMe,
  openTab,
  shown,
  test,
  tick,
} from '../support/test';

const WORKOUT = longText(LIMITS.workoutType);
/** Its times are the longest, and each is shown in two zones. */
const TRAVELLING = { locale: 'en-US', timezoneId: 'America/Los_Angeles' };

async function fullPlan({ ana }) {
  return {
    workoutType: WORKOUT,
    notes: longText(LIMITS.sessionNotes),
    gymId: (await ana.api.getMe()).gym.id,
    weeks: LIMITS.seriesWeeks.max,
  };
}

test('every screen: the session editor', async ({ world, openApp }) => {
  const page = await openApp((await fullPair(world)).ben, TRAVELLING);
  await openTab(page, 'Schedule');
  await button(page, 'New session').click();
  await audit('editor-buddy', shown(page, NAMES.buddy));
  await shown(page, NAMES.buddy).click();
  await audit('editor', button(page, 'Propose session'));
  await auditSheet('editor-start', button(page, /London time/));
  await auditSheet('editor-weekly', button(page, 'Doesn’t repeat'));
});

test('every screen: a proposal', async ({ world, openApp }) => {
  const pair = await fullPair(world);
  await proposed(pair, await fullPlan(pair));
  const page = await openApp(pair.ben, TRAVELLING);

  await openTab(page, 'Schedule');
  await audit('schedule-proposal', shown(page, 'Nothing else planned'));
  await tick(page, /^Tomorrow/).click();
  await audit('schedule-day', button(page, 'Plan for this day'));
  await openChatWith(page, NAMES.buddy);
  await audit('chat-proposal', button(page, 'Confirm'));
  await openSession(page, WORKOUT);
  await audit('session-proposal', heading(page, WORKOUT));
  await auditSheet('session-move', button(page, 'Suggest another time'));
});

test('every screen: a confirmed session, and its points', async ({
  world,
  openApp,
}) => {
  const pair = await fullPair(world);
  const { id } = await confirmed(pair, await fullPlan(pair));
  await pair.ana.api.moveSession({ id, startAt: '2027-02-03T12:30:00Z' });
  const page = await openApp(pair.ben, TRAVELLING);

  await openTab(page, 'Schedule');
  await audit('schedule-moving', button(page, 'Keep old time'));
  await openSession(page, WORKOUT);
  await audit('session-moving', heading(page, WORKOUT));
  await auditSheet('session-cancel', button(page, 'Cancel'));

  await world.setClock('2027-02-02T09:00:00Z');
  for (const { api } of [pair.ana, pair.ben]) await api.markDone({ id });
  await page.reload();
  await openTab(page, 'Schedule');
  await openTab(page, 'Past');
  await audit('schedule-past', cards(page, WORKOUT).getByText('Completed'));
  await openFromMe(page, /^Rewards/);
  await audit('rewards', shown(page, '+10'));
});
