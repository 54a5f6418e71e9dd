import { randomUUID } from 'node:crypto';
import { LIMITS, RATE_LIMITS } from '@repfellow/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { CITIES } from '../../dev/src/driver/fixtures';
import { httpDriver } from '../../dev/src/driver/http';
import { gymPhotoOf } from '../../dev/src/driver/scene';
import { socketDriver } from '../../dev/src/driver/socket';
import { startDevServer } from '../../dev/src/server/startDevServer';
import { issueToken } from '../src/features/accounts/tokens';
import { feb, outcomesOf, planners } from './support/planning';
import { expectRefusal, START, testWorld } from './support/world';

const world = await testWorld({ rateLimits: true });
const second = await startDevServer({
  databaseUrl: world.databaseUrl,
  now: START,
  rateLimits: true,
  services: { photoStore: world.ctx.photoStore },
});
beforeEach(() => second.setClock(START));
afterAll(() => second.stop());

const servers = [world, second];
const onSecond = ({ token }) => httpDriver(second.url, token);
const onEither = ({ token }, n) => httpDriver(servers[n % 2].url, token);
const times = (length, make) => Array.from({ length }, (_, n) => make(n));
const setClocks = (now) =>
  Promise.all(servers.map((server) => server.setClock(now)));
const bySeq = (messages) => messages.toSorted((a, b) => a.seq - b.seq);

/** Ana's phone is on the first server, and Ben's on the second. */
async function buddiesApart() {
  const pair = await planners(world);
  return {
    ...pair,
    anaPhone: await world.connect(pair.ana),
    benPhone: await socketDriver(second.url, pair.ben.token),
  };
}

test('a message, its banner, typing and the read mark cross over', async () => {
  const { ana, ben, chatId, anaPhone, benPhone } = await buddiesApart();
  anaPhone.socket.emit('typing', { chatId });
  const message = await anaPhone.say(chatId, 'Seven?');
  benPhone.socket.emit('read', { chatId, messageId: message.id });

  await expect.poll(() => benPhone.received('message')).toEqual([message]);
  await expect
    .poll(() => benPhone.received('typing'))
    .toEqual([{ chatId, userId: ana.id }]);
  await expect
    .poll(() => benPhone.received('notice'))
    .toMatchObject([{ body: 'Seven?' }]);
  await expect
    .poll(() => anaPhone.received('read'))
    .toMatchObject([{ userId: ben.id, messageId: message.id }]);
});

test('a burst from both sides is numbered without a gap, and reaches both once', async () => {
  const { chatId, anaPhone, benPhone } = await buddiesApart();
  const [hers, his] = await Promise.all(
    [anaPhone, benPhone].map((phone) =>
      Promise.all(times(60, (n) => phone.say(chatId, `Set ${n}`)))
    )
  );
  const all = bySeq([...hers, ...his]);

  expect([hers, his]).toEqual([bySeq(hers), bySeq(his)]);
  expect(all.map(({ seq }) => seq)).toEqual(times(120, (n) => n + 1));
  for (const phone of [anaPhone, benPhone])
    await expect.poll(() => bySeq(phone.received('message'))).toEqual(all);
});

test('a burst of long and short messages arrives in the order sent', async () => {
  const { chatId, anaPhone, benPhone } = await buddiesApart();
  const sent = await Promise.all(
    times(60, (n) =>
      anaPhone.say(chatId, '💪'.repeat(n % 3 ? 1 : LIMITS.message))
    )
  );
  await expect.poll(() => benPhone.received('message')).toEqual(sent);
});

test('a message sent to both servers at once is stored once', async () => {
  const { ana, chatId, chat, anaPhone } = await buddiesApart();
  const phones = [anaPhone, await socketDriver(second.url, ana.token)];
  const id = randomUUID();
  const [one, other] = await Promise.all(
    phones.map((phone) => phone.say(chatId, 'Seven?', id))
  );

  expect(other).toEqual(one);
  expect(await chat()).toEqual([one]);
});

test('messages and cards too big for one NOTIFY arrive unchanged', async () => {
  const { ben, benPhone, propose, chat } = await buddiesApart();
  const { id } = await propose(feb(2, '07:00'), {
    weeks: 10,
    notes: '💪'.repeat(LIMITS.sessionNotes),
  });

  await expect.poll(() => benPhone.received('session_card')).toHaveLength(10);
  expect(benPhone.received('session_card')).toContainEqual(
    await ben.api.getSession({ id })
  );
  await expect.poll(() => benPhone.received('message')).toEqual(await chat());
});

test('an event of any size around the 8000 bytes of a NOTIFY arrives', async () => {
  const { ben, benPhone } = await buddiesApart();
  for (const length of times(200, (n) => 7750 + n)) {
    const payload = { chatId: 'x'.repeat(length), userId: '' };
    world.ctx.live.send([ben.id], 'typing', payload);
    await expect
      .poll(() => benPhone.received('typing').at(-1)?.chatId.length, {
        interval: 5,
      })
      .toBe(length);
  }
});

test('a block on one server holds at once on the other’s open socket', async () => {
  const { ana, ben, chatId, benPhone, agree } = await buddiesApart();
  await agree(feb(2, '07:00'));
  await benPhone.say(chatId, 'Before');
  await ana.api.block({ userId: ben.id });

  await expectRefusal(benPhone.say(chatId, 'After'), 'not_found');
  await expectRefusal(onSecond(ben).getMember({ id: ana.id }), 'not_found');
  await expect
    .poll(() => benPhone.received('session_card').map(({ status }) => status))
    .toContain('cancelled');
});

test('signing out closes that login’s socket on the other server, and no other', async () => {
  const { ben, chatId, benPhone } = await buddiesApart();
  const tablet = await socketDriver(
    second.url,
    await issueToken(world.ctx, ben.id)
  );
  await ben.api.signOut();

  await expectRefusal(onSecond(ben).getMe(), 'unauthenticated');
  await expect.poll(() => benPhone.socket.connected).toBe(false);
  await tablet.say(chatId, 'Still here');
});

test('a photo sent to one server is served by the other', async () => {
  const kim = await world.member();
  const file = { id: (await gymPhotoOf(kim)).id, size: 'full' } as const;
  expect(await onSecond(kim).getPhotoFile(file)).toEqual(
    await kim.api.getPhotoFile(file)
  );
});

test('a rate limit counts the calls to both', async () => {
  const kim = await world.member();
  const allowed = RATE_LIMITS.addedGyms.perAccount;
  const calls = times(allowed + 3, (n) =>
    onEither(kim, n).addGym({
      cityId: CITIES.london,
      name: 'Anvil',
      address: `${n} Forge Road`,
    })
  );
  expect(await outcomesOf(calls)).toEqual([
    ...Array(allowed).fill('ok'),
    ...Array(3).fill('rate_limited'),
  ]);
});

test('of 25 requests spread over both at the same moment, 20 are sent', async () => {
  const [kim, ...others] = await Promise.all(times(26, () => world.member()));
  const calls = others.map(({ id: toId }, n) =>
    onEither(kim, n).sendRequest({ id: randomUUID(), toId })
  );
  expect(await outcomesOf(calls)).toEqual([
    ...Array(5).fill('limit_reached'),
    ...Array(20).fill('ok'),
  ]);
});

test('each reminder leaves once, and none for a session cancelled on the other server', async () => {
  const pairs = await Promise.all(times(12, () => planners(world)));
  const sessions = await Promise.all(
    pairs.map(({ agree }) => agree(feb(3, '07:00')))
  );
  await onSecond(pairs[0].ben).cancelSession(sessions[0]);
  await setClocks(feb(3, '06:00'));
  await setClocks(feb(3, '06:30'));

  const remindersTo = ({ id }) =>
    servers
      .flatMap(({ pushes }) => pushes.sentTo(id))
      .filter(({ type }) => type === 'reminder').length;
  expect(pairs.map(({ ana, ben }) => [ana, ben].map(remindersTo))).toEqual([
    [0, 0],
    ...Array(11).fill([1, 1]),
  ]);
});
