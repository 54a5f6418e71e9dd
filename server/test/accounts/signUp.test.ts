import { expect, test } from 'vitest';

import { expectRefusal, testWorld } from '../support/world';
import {
  mailedCode,
  newAddress,
  otherCode,
  outcomes,
  PASSWORD,
  signedUp,
} from './support';

const world = await testWorld();
const { guest } = world;

async function begin(email = newAddress(), password = PASSWORD) {
  const { ticket } = await guest.signUp({ email, password });
  return { email, ticket, code: mailedCode(world, email) };
}

test('case 1: an address is one account, however it is cased or spaced', async () => {
  const kim = await signedUp(world, 'Kim.Lee@Example.com ');
  const { user } = await guest.signIn({
    email: 'kim.lee@example.com',
    password: PASSWORD,
  });
  expect(user).toMatchObject({
    id: kim.id,
    email: 'kim.lee@example.com',
    role: 'member',
    profileComplete: false,
  });
});

test('there is no account until the code is entered', async () => {
  const { email } = await begin();
  await expectRefusal(
    guest.signIn({ email, password: PASSWORD }),
    'unauthenticated'
  );
});

test('a code works once, also when sent twice at the same moment', async () => {
  const answer = await begin();
  const results = await outcomes([
    guest.verifySignUp(answer),
    guest.verifySignUp(answer),
  ]);
  expect(results.sort()).toEqual([
    expect.stringMatching(/no longer works/),
    'ok',
  ]);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await begin(), await begin()];
  await world.setClock('2027-02-01T09:09:00Z');
  await guest.verifySignUp(early);
  await world.setClock('2027-02-01T09:11:00Z');
  await expectRefusal(guest.verifySignUp(late), 'invalid_input', /no longer/);
});

test('the fifth try can still be right', async () => {
  const { email, ticket, code } = await begin();
  for (let tries = 0; tries < 4; tries++)
    await expectRefusal(
      guest.verifySignUp({ ticket, code: otherCode(code) }),
      'invalid_input',
      /isn’t right/
    );
  expect((await guest.verifySignUp({ ticket, code })).user.email).toBe(email);
});

test('of 20 guesses at the same moment, five are compared and the code is then dead', async () => {
  const { ticket, code } = await begin();
  const results = await outcomes(
    Array.from({ length: 20 }, () =>
      guest.verifySignUp({ ticket, code: otherCode(code) })
    )
  );
  expect(results.filter((text) => /isn’t right/.test(text))).toHaveLength(5);
  await expectRefusal(
    guest.verifySignUp({ ticket, code }),
    'invalid_input',
    /no longer/
  );
});

test('signing up with a taken address answers as with a free one, and changes nothing', async () => {
  const kim = await signedUp(world);
  const taken = await begin(kim.email, 'a stranger’s password');
  const free = await begin();
  const guess = ({ ticket }) =>
    guest
      .verifySignUp({ ticket, code: otherCode(free.code) })
      .catch((refusal) => refusal.body);

  expect(taken.ticket).toHaveLength(free.ticket.length);
  for (let tries = 0; tries < 6; tries++)
    expect(await guess(taken)).toEqual(await guess(free));

  expect(taken.code).toBe('');
  expect(world.mailbox.sentTo(kim.email)[0].subject).toMatch(/already have/);
  await expectRefusal(
    guest.signIn({ email: kim.email, password: 'a stranger’s password' }),
    'unauthenticated'
  );
  expect((await kim.api.getMe()).id).toBe(kim.id);
});

test('a stranger’s sign-up in between neither ends my code nor sets my password', async () => {
  const mine = await begin();
  const theirs = await begin(mine.email, 'a stranger’s password');
  await guest.verifySignUp(mine);

  await expectRefusal(guest.verifySignUp(theirs), 'invalid_state');
  await guest.signIn({ email: mine.email, password: PASSWORD });
  await expectRefusal(
    guest.signIn({ email: mine.email, password: 'a stranger’s password' }),
    'unauthenticated'
  );
});

test.each([
  ['7 characters', 'x'.repeat(7), /at least 8/],
  ['129 characters', '💪'.repeat(129), /at most 128/],
])('a password of %s is refused', async (_, password, message) => {
  await expectRefusal(
    guest.signUp({ email: newAddress(), password }),
    'invalid_input',
    message
  );
});

test('a password is the same whichever way a keyboard writes its accents', async () => {
  const answer = await begin(newAddress(), 'caf\u00e9 au lait');
  const { user } = await guest.verifySignUp(answer);
  const again = await guest.signIn({
    email: answer.email,
    password: 'cafe\u0301 au lait',
  });
  expect(again.user.id).toBe(user.id);
});

test('the database holds no password, code, ticket or token', async () => {
  const { token } = await signedUp(world);
  const { ticket, code } = await begin();
  const rows = await Promise.all(
    ['passwords', 'mailed_codes', 'login_tokens'].map((table) =>
      world.ctx.db.query(`TABLE ${table}`)
    )
  );
  for (const secret of [PASSWORD, token, ticket, `"${code}"`])
    expect(JSON.stringify(rows)).not.toContain(secret);
});
