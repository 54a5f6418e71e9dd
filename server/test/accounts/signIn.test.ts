import { expect, test } from 'vitest';

import { httpDriver } from '../../../dev/src/driver/http';
import { LoginTokenRow, MailedCodeRow } from '../../src/db/entities';
import { expectRefusal, testWorld } from '../support/world';
import {
  addAccount,
  ask,
  mailedCode,
  newAddress,
  otherCode,
  outcomes,
  PASSWORD,
  refusalOf,
  watchPushes,
} from './support';

const world = await testWorld();
const { guest } = world;
const NEW_PASSWORD = 'deadlifts on friday';

async function beginReset({ email }) {
  const { ticket } = await guest.requestReset({ email });
  return { ticket, code: mailedCode(world, email), password: NEW_PASSWORD };
}

test('a wrong password, an unknown address and an account without a password answer alike', async () => {
  const { email } = (await addAccount(world)).credentials;
  const social = await (await world.member()).api.getMe();
  const wrong = await refusalOf(guest.signIn({ email, password: 'wrong' }));

  expect(wrong.code).toBe('unauthenticated');
  for (const other of [newAddress(), social.email])
    expect(
      await refusalOf(guest.signIn({ email: other, password: PASSWORD }))
    ).toEqual(wrong);
});

test('only with the right password is a member told of their suspension', async () => {
  const { credentials } = await addAccount(world, { status: 'suspended' });
  await expectRefusal(guest.signIn(credentials), 'forbidden', /suspended/);
  await expectRefusal(
    guest.signIn({ ...credentials, password: 'wrong' }),
    'unauthenticated'
  );
  await expectRefusal(
    guest.verifyReset(await beginReset(credentials)),
    'forbidden',
    /suspended/
  );
});

test('signing out ends one phone’s token, socket and pushes, and no other’s', async () => {
  const kim = await addAccount(world);
  const { token } = await guest.signIn(kim.credentials);
  const tablet = { token, api: httpDriver(world.url, token) };
  const [phoneLine, tabletLine] = [
    await world.connect(kim),
    await world.connect(tablet),
  ];
  const [phonePushes, tabletPushes] = [
    await watchPushes(world, kim),
    await watchPushes(world, tablet),
  ];

  await kim.api.signOut();
  await ask(await world.member(), kim);

  await expectRefusal(kim.api.getMe(), 'unauthenticated');
  await expect.poll(() => phoneLine.socket.connected).toBe(false);
  expect(await phonePushes()).toEqual([]);
  expect(await tabletPushes()).toHaveLength(1);
  expect(tabletLine.socket.connected).toBe(true);
});

test('a reset replaces the password, and ends every earlier token, socket and code', async () => {
  const kim = await addAccount(world);
  const line = await world.connect(kim);
  const earlier = await beginReset(kim.credentials);
  const { token } = await guest.verifyReset(await beginReset(kim.credentials));

  expect((await httpDriver(world.url, token).getMe()).id).toBe(kim.id);
  await expectRefusal(kim.api.getMe(), 'unauthenticated');
  await expect.poll(() => line.socket.connected).toBe(false);
  await expectRefusal(guest.verifyReset(earlier), 'invalid_input');
  await expectRefusal(guest.signIn(kim.credentials), 'unauthenticated');
  await guest.signIn({ ...kim.credentials, password: NEW_PASSWORD });
});

test('no sign-in with the old password outlives a reset that it races', async () => {
  const kim = await addAccount(world);
  const answer = await beginReset(kim.credentials);
  await outcomes([
    guest.verifyReset(answer),
    ...Array.from({ length: 8 }, () => guest.signIn(kim.credentials)),
  ]);
  expect(await world.ctx.db.countBy(LoginTokenRow, { userId: kim.id })).toBe(1);
});

test('a reset for an unknown address answers as for a known one', async () => {
  const known = await beginReset((await addAccount(world)).credentials);
  const unknown = await beginReset({ email: newAddress() });
  const guess = (answer) =>
    refusalOf(guest.verifyReset({ ...answer, code: otherCode(known.code) }));

  expect(unknown.code).toBe('');
  expect(await guess(unknown)).toEqual(await guess(known));
});

test('a sign-up’s code resets no password', async () => {
  const email = newAddress();
  const { ticket } = await guest.signUp({ email, password: NEW_PASSWORD });
  await addAccount(world, { email });
  await expectRefusal(
    guest.verifyReset({
      ticket,
      code: mailedCode(world, email),
      password: NEW_PASSWORD,
    }),
    'invalid_input'
  );
});

test('a code may be pasted with spaces', async () => {
  const kim = await addAccount(world);
  const answer = await beginReset(kim.credentials);
  const code = ` ${answer.code.slice(0, 3)} ${answer.code.slice(3)}\n`;
  expect((await guest.verifyReset({ ...answer, code })).user.id).toBe(kim.id);
});

test('old codes and tokens are cleared away, and live ones stay', async () => {
  const { db } = world.ctx;
  const [, busy] = [await world.member(), await addAccount(world)];
  await world.setClock('2027-05-02T08:55:00Z');
  await busy.api.getMe();
  await beginReset(busy.credentials);
  await world.setClock('2027-05-02T09:04:00Z');

  expect(await db.find(LoginTokenRow)).toMatchObject([{ userId: busy.id }]);
  expect(await db.count(MailedCodeRow)).toBe(1);
});
