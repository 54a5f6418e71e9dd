import { randomUUID } from 'node:crypto';
import { LIMITS } from '@repfellow/contract';

import { audit, auditSheet, sheet } from '../support/audit';
import {
  fullMember,
  fullPair,
  longText,
  NAMES,
} from '../support/audit/longTexts';
import { messageBox, openChatWith, say } from '../support/chat';
import { goOffline } from '../support/network';
import { button, choice, heading, openTab, shown, test } from '../support/test';

test('every screen: Discover and a profile', async ({ world, openApp }) => {
  await fullMember(world, { displayName: NAMES.stranger });
  const page = await openApp(
    await fullMember(world, { displayName: NAMES.me })
  );
  await audit('discover', button(page, /^Connect with/));
  await auditSheet('connect', button(page, /^Connect with/));
  await auditSheet('filters', button(page, 'Filters'));

  await shown(page, NAMES.stranger).click();
  await audit('profile', heading(page, 'Why you match'));
  await button(page, 'More options').click();
  await button(page, 'Report').click();
  await choice(page, 'Harassment').click();
  await audit('report', sheet(page, 'Report'));
  await button(page, 'Send report').click();
  await audit('report-sent', sheet(page, 'Report sent'));
});

test('every screen: Invite and Requests', async ({ world, openApp }) => {
  const me = await fullMember(world, { displayName: NAMES.me });
  const asker = await fullMember(world, { displayName: NAMES.stranger });
  const asked = await fullMember(world, { displayName: NAMES.buddy });
  const note = longText(LIMITS.requestNote);
  await asker.api.sendRequest({ id: randomUUID(), toId: me.id, note });
  await me.api.sendRequest({ id: randomUUID(), toId: asked.id, note });
  const page = await openApp(me);

  await button(page, 'Invite').click();
  await audit('invite', shown(page, 'Your invite code'));
  await auditSheet('invite-code', button(page, 'I have a code'));
  await button(page, 'Back').click();

  await openTab(page, 'Requests');
  await audit('requests', button(page, 'Accept'));
  await openTab(page, 'Sent');
  await audit('requests-sent', button(page, 'Withdraw'));
  await openTab(page, 'Incoming');
  await shown(page, NAMES.stranger).click();
  await audit('profile-asking', shown(page, 'sent you a request'));
});

test('every screen: Buddies and a chat', async ({ world, openApp }) => {
  const { ana, ben, chatId } = await fullPair(world);
  const phone = await world.connect(ana);
  await phone.say(chatId, longText(LIMITS.message));
  await phone.say(chatId, `https://example.com/${'w'.repeat(80)}`);
  const page = await openApp(ben);

  await openTab(page, 'Buddies');
  await audit('buddies', shown(page, NAMES.buddy));
  await auditSheet('buddy-menu', button(page, /^More about/));
  await openChatWith(page, NAMES.buddy);
  await audit('chat', page.getByRole('article'));

  await goOffline(page);
  await say(page, 'On my way');
  await messageBox(page).fill(longText(LIMITS.message + 10));
  await audit('chat-offline', page.getByRole('alert'));
});
