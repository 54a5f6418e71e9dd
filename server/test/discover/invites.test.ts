import { randomUUID } from 'node:crypto';
import { inviteLink, RATE_LIMITS } from '@repfellow/contract';
import { expect, test } from 'vitest';

import { CITIES } from '../../../dev/src/driver/fixtures';
import { plainPicture, sendPhoto } from '../../../dev/src/driver/pictures';
import { UserRow } from '../../src/db/entities';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld({ rateLimits: true });
const WRONG = '0000-0000-0000';

/** A host whom the guest could find in no other way. */
async function invitation() {
  const host = await world.member({
    cityId: CITIES.sydney,
    findableBy: 'nobody',
  });
  const { code } = await host.api.getInvite();
  return { host, code, guest: await world.member() };
}

test('a member has one code, however often they ask', async () => {
  const { api } = await world.member();
  const [first, second] = await Promise.all([api.getInvite(), api.getInvite()]);
  expect(first).toEqual(second);
});

test('a code opens its owner’s profile and photos, and allows a request', async () => {
  const { host, guest, code } = await invitation();
  await sendPhoto(host.api, await plainPicture().jpeg().toBuffer(), {
    kind: 'gym',
  });
  const opened = await guest.api.openInvite({ code: inviteLink(code) });
  expect(opened).toEqual({ userId: host.id, inviteCode: code });
  await expectRefusal(guest.api.getMember({ id: host.id }), 'not_found');

  const profile = await guest.api.getMember({ id: host.id, inviteCode: code });
  expect(profile.otherCity).toBe('Sydney');
  const photo = await fetch(world.url + profile.photos.at(-1).url, {
    headers: { authorization: `Bearer ${guest.token}` },
  });
  expect(photo.status).toBe(200);
  expect(
    await guest.api.sendRequest({
      id: randomUUID(),
      toId: host.id,
      inviteCode: code,
    })
  ).toMatchObject({ status: 'pending' });
});

test('a code opens nobody else’s profile', async () => {
  const { guest, code } = await invitation();
  const { id } = await world.member({ findableBy: 'nobody' });
  await guest.api.openInvite({ code });
  await expectRefusal(
    guest.api.getMember({ id, inviteCode: code }),
    'not_found'
  );
});

test('renewing ends the old code, also for those who have used it', async () => {
  const { host, guest, code } = await invitation();
  await guest.api.openInvite({ code });
  const renewed = await host.api.renewInvite();

  await expectRefusal(guest.api.openInvite({ code }), 'not_found');
  await expectRefusal(
    guest.api.getMember({ id: host.id, inviteCode: code }),
    'not_found'
  );
  expect(await guest.api.openInvite(renewed)).toMatchObject({
    userId: host.id,
  });
});

test.each(['blocked', 'hidden', 'suspended', 'deleted'])(
  'a code gives nothing away when one side is %s',
  async (status) => {
    const { host, guest, code } = await invitation();
    if (status === 'blocked') await host.api.block({ userId: guest.id });
    else await world.ctx.db.update(UserRow, { id: host.id }, { status });

    const answer = (code) =>
      guest.api.openInvite({ code }).catch((error) => error.body);
    expect(await answer(code)).toEqual(await answer(WRONG));
  }
);

test('guesses share one limit across routes, past which a right guess is refused too', async () => {
  const { host, guest, code } = await invitation();
  const tries = [
    (code) => guest.api.openInvite({ code }),
    (inviteCode) => guest.api.getMember({ id: host.id, inviteCode }),
    (inviteCode) =>
      guest.api.sendRequest({ id: randomUUID(), toId: host.id, inviteCode }),
  ];
  for (let turn = 0; turn < RATE_LIMITS.inviteCodes.perAccount; turn++)
    await expectRefusal(tries[turn % tries.length](WRONG), 'not_found');
  for (const attempt of tries)
    await expectRefusal(attempt(code), 'rate_limited');
});

test('a code once given rightly can be used without limit', async () => {
  const { host, guest, code: inviteCode } = await invitation();
  for (let turn = 0; turn <= RATE_LIMITS.inviteCodes.perAccount; turn++)
    expect(
      await guest.api.getMember({ id: host.id, inviteCode })
    ).toMatchObject({ id: host.id });
});
