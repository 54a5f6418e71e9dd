import { LIMITS } from '@repfellow/contract';

import { fileReport } from '../../dev/src/driver/accounts';
import { audit, auditSheet } from '../support/audit';
import {
  fullMember,
  fullPair,
  longText,
  NAMES,
} from '../support/audit/longTexts';
import { refusePushes } from '../support/pushes';
import {
  button,
  heading,
  openFromMe,
  openTab,
  shown,
  test,
} from '../support/test';

test('every screen: Me and Settings', async ({ world, openApp }) => {
  const me = await fullMember(world, { displayName: NAMES.me });
  const { id: userId } = await world.member({ displayName: NAMES.buddy });
  await me.api.block({ userId });
  const page = await openApp(me);
  await refusePushes(page);

  await openTab(page, 'Me');
  await audit('me', shown(page, NAMES.me));
  await auditSheet('audience', button(page, /^Who can find me/));
  await button(page, /^Name, age and city/).click();
  await audit('edit-profile', heading(page, 'Edit profile'));
  await button(page, 'Back').click();
  await button(page, /^Photos/).click();
  await audit('photos', button(page, 'Edit gym photo 1'));
  await button(page, 'Back').click();

  await button(page, 'Settings').click();
  await audit('settings', page.getByRole('switch'));
  await auditSheet('delete-account', button(page, 'Delete account'));
  await button(page, 'Blocked members').click();
  await audit('blocked', shown(page, NAMES.buddy));
  await button(page, 'Back').click();
  await button(page, 'About and your data').click();
  await audit('about', heading(page, 'Credits'));
});

test('every screen: Moderation', async ({ world, openApp }) => {
  const { ana, ben, chatId } = await fullPair(world);
  await (await world.connect(ana)).say(chatId, longText(LIMITS.message));
  await fileReport(ben, ana, {
    reason: 'harassment',
    text: longText(LIMITS.reportText),
  });
  const page = await openApp(await world.member({ role: 'moderator' }));

  await openFromMe(page, 'Moderation');
  await audit('moderation', shown(page, NAMES.buddy));
  await shown(page, NAMES.buddy).click();
  await audit('review', heading(page, 'History'));
  await button(page, 'Suspend').click();
  await audit('review-verdict', page.getByRole('dialog'));
  await button(page, 'Suspend').click();
  await button(page, 'Dismiss').click();
  await openTab(page, 'Restricted');
  await audit('restricted', button(page, /^Restore/));
});
