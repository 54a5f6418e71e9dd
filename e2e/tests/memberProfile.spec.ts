import { randomUUID } from 'node:crypto';
import { inviteLink, spellInviteCode } from '@repfellow/contract';

import { CITIES } from '../../dev/src/driver/fixtures';
import { plainPicture, sendPhoto } from '../../dev/src/driver/pictures';
import {
  answerFirstSteps,
  answerLastSteps,
  chooseFile,
} from '../support/onboarding';
import { signUp } from '../support/signUp';
import { button, expect, heading, shown, test } from '../support/test';

async function pausedHost(world) {
  const host = await world.member({
    displayName: 'Maya',
    cityId: CITIES.sydney,
    findableBy: 'nobody',
  });
  return { host, ...(await host.api.getInvite()) };
}

test('a profile explains the match, and its action follows the relationship', async ({
  world,
  openApp,
}) => {
  const maya = await world.member({ displayName: 'Maya', sessionsDone: 14 });
  await sendPhoto(maya.api, await plainPicture().jpeg().toBuffer(), {
    kind: 'gym',
  });
  const page = await openApp(await world.member());
  await button(page, /^Maya, 32/).click();

  await expect(
    shown(page, 'Intermediate · 14 sessions done · Active today')
  ).toBeVisible();
  await expect(shown(page, '30 of 100')).toBeVisible();
  await expect(shown(page, /^\+\d+$/)).toHaveText(['+8', '+15', '+5', '+2']);
  await button(page, 'Next photo').click();
  await expect(shown(page, 'Gym · 2 of 2')).toBeVisible();

  await button(page, 'Connect').click();
  await page.getByLabel('Note').fill('x'.repeat(141));
  await button(page, 'Send request').click();
  await expect(shown(page, /at most 140 characters/)).toBeVisible();
  await page.getByLabel('Note').fill('');
  await button(page, 'Send request').click();
  await expect(button(page, 'Requested')).toBeVisible();

  const [request] = (await maya.api.listRequests()).items;
  await maya.api.acceptRequest({ id: request.id });
  await button(page, 'Message').click();
  await expect(button(page, 'Plan workout')).toBeVisible();
});

test('a request that arrives on an open profile can be accepted there', async ({
  world,
  openApp,
}) => {
  const maya = await world.member({ displayName: 'Maya' });
  const me = await world.member();
  const page = await openApp(me);
  await button(page, /^Maya, 32/).click();
  await expect(button(page, 'Connect')).toBeVisible();

  await maya.api.sendRequest({ id: randomUUID(), toId: me.id });
  await button(page, 'Accept').click();
  await expect(button(page, 'Message')).toBeVisible();
});

test('a member shares their invite, renews it, and opens one that was pasted', async ({
  world,
  openApp,
}) => {
  const { code: theirs } = await pausedHost(world);
  const me = await world.member();
  const page = await openApp(me, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Invite').click();

  const { code } = await me.api.getInvite();
  await button(page, 'Share my link').click();
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toContain(inviteLink(code));
  await button(page, 'Get a new code').click();
  await button(page, 'Replace my code').click();
  await expect(shown(page, /^\w{4}-\w{4}-\w{4}$/)).not.toHaveText(
    spellInviteCode(code)
  );

  await button(page, 'I have a code').click();
  for (const [typed, answer] of [
    ['hello', /has 12 letters and digits/],
    [code, /This invite doesn’t work/],
    [`Train with me: ${inviteLink(theirs)}`, /^Sydney · /],
  ] as const) {
    await page.getByLabel('Code or link').fill(typed);
    await button(page, 'Open profile').click();
    await expect(shown(page, answer)).toBeVisible();
  }
});

test('a link opened before signing up leads to that profile afterwards', async ({
  world,
  openApp,
}) => {
  const { host, code } = await pausedHost(world);
  const page = await openApp(undefined, { path: `/invite/${code}` });
  await signUp(world, page, 'kim@example.com');
  await expect(heading(page, 'Step 1 of 4')).toBeVisible();
  // The app is closed on the way, and starts again without the link.
  await page.goto(world.url);
  await answerFirstSteps(page);
  await answerLastSteps(page);
  await button(page, 'Not now').click();
  await button(page, 'Add a profile photo').click();
  await chooseFile(page);
  await expect(button(page, 'Edit profile photo 1')).toBeVisible();
  await button(page, 'Find partners').click();

  await button(page, 'Connect').click();
  await button(page, 'Send request').click();
  await expect(button(page, 'Requested')).toBeVisible();
  expect((await host.api.listRequests()).items).toHaveLength(1);
});
