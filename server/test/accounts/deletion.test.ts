import sharp from 'sharp';
import { expect, test } from 'vitest';

import { expectRefusal, testWorld } from '../support/world';
import {
  addAccount,
  ask,
  confirmedSession,
  fileReport,
  outcomes,
  signedUp,
  watchPushes,
} from './support';

const world = await testWorld();

async function wholeDatabase() {
  const { db } = world.ctx;
  const tables = db.dataSource.entityMetadatas
    .map(({ tableName }) => tableName)
    .filter((name) => name !== 'cities');
  return JSON.stringify(
    await Promise.all(tables.map((name) => db.query(`TABLE ${name}`)))
  );
}

test('deletion leaves no name, address, bio, password or photo anywhere', async () => {
  const traits = {
    displayName: 'Zebulon',
    email: 'zeb@example.com',
    bio: 'Unmistakable',
  };
  const ana = await addAccount(world, traits);
  const [ben, blocker, asked] = [
    await world.member(),
    await world.member(),
    await world.member(),
  ];
  const picture = sharp({
    create: { width: 400, height: 400, channels: 3, background: 'teal' },
  });
  await ana.api.uploadPhoto({
    kind: 'gym',
    file: new Blob([await picture.jpeg().toBuffer()]),
  });
  await watchPushes(world, ben);
  await ben.api.acceptRequest(await ask(ana, ben));
  const [{ chatId }] = (await ben.api.listBuddies()).items;
  await confirmedSession({ ana, ben, chatId });
  await ana.api.cancelSession(
    await confirmedSession({ ana, ben, chatId }, '2027-02-01T10:00:00Z')
  );
  await (await world.connect(ana)).say(chatId, 'See you');
  await ask(ana, asked);
  await fileReport(ben, ana);
  await blocker.api.block({ userId: ana.id });
  await world.guest.requestReset(ana.credentials);

  await ana.api.deleteAccount();

  const left = await wholeDatabase();
  expect(
    [...Object.values(traits), '$argon2'].filter((trace) =>
      left.includes(trace)
    )
  ).toEqual([]);
  expect(world.photoFiles.size).toBe(0);
  expect((await asked.api.listRequests()).items).toEqual([]);
});

test('the other person keeps a read-only chat with "Former member"', async () => {
  const pair = await world.buddies();
  const { ana, ben, chatId } = pair;
  const [anaLine, benLine] = [
    await world.connect(ana),
    await world.connect(ben),
  ];
  await anaLine.say(chatId, 'Bye');
  const session = await confirmedSession(pair);

  await ana.api.deleteAccount();

  await expectRefusal(ana.api.getMe(), 'unauthenticated');
  await expect.poll(() => anaLine.socket.connected).toBe(false);
  expect(await ben.api.getChat({ id: chatId })).toMatchObject({
    open: false,
    user: { displayName: 'Former member' },
  });
  expect((await ben.api.listMessages({ id: chatId })).items.at(-1).text).toBe(
    'Bye'
  );
  await expect(benLine.say(chatId, 'Hello?')).rejects.toHaveProperty('code');
  expect((await ben.api.getSession({ id: session.id })).status).toBe(
    'cancelled'
  );
  await expectRefusal(ben.api.getMember({ id: ana.id }), 'not_found');
});

test('the address can sign up again, as someone new', async () => {
  const kim = await addAccount(world, { role: 'moderator' });
  await kim.api.deleteAccount();
  await expectRefusal(world.guest.signIn(kim.credentials), 'unauthenticated');

  const again = await signedUp(world, kim.credentials.email);
  expect(again.id).not.toBe(kim.id);
  expect(await again.api.getMe()).toMatchObject({
    role: 'member',
    displayName: '',
  });
});

test('two buddies can delete their accounts at the same moment', async () => {
  const pair = await world.buddies();
  await confirmedSession(pair);
  expect(
    await outcomes([pair.ana.api.deleteAccount(), pair.ben.api.deleteAccount()])
  ).toEqual(['ok', 'ok']);
});

test('a block, removal, suspension and deletion send the same one push, and no reminder', async () => {
  const moderator = await world.member({ role: 'moderator' });
  const partings = [
    ({ ana, ben }) => ana.api.block({ userId: ben.id }),
    ({ ana, ben }) => ana.api.removeBuddy({ userId: ben.id }),
    async ({ ana, ben }) =>
      moderator.api.decideReport({
        id: await fileReport(ben, ana),
        verdict: 'suspend',
      }),
    ({ ana }) => ana.api.deleteAccount(),
  ];
  const phones = [];
  for (const part of partings) {
    const pair = await world.buddies();
    await confirmedSession(pair);
    phones.push(await watchPushes(world, pair.ben));
    await part(pair);
  }
  await world.catchUp();
  await world.setClock('2027-02-02T06:30:00Z');

  const [first, ...others] = await Promise.all(phones.map((read) => read()));
  expect(first).toMatchObject([
    { type: 'session', title: 'Session cancelled' },
  ]);
  expect(others).toEqual([first, first, first]);
});
