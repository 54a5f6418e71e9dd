import { expect, test } from 'vitest';

import { createLog } from '../../src/log';
import { testWorld } from '../support/world';
import {
  addAccount,
  fileReport,
  mailedCode,
  newAddress,
  outcomes,
  PASSWORD,
} from './support';

const lines = [];
const world = await testWorld({
  services: { log: createLog('trace', { write: (line) => lines.push(line) }) },
});

test('logs hold no token, code, password or message text, even of writes that fail', async () => {
  const { ana, ben, chatId } = await world.buddies();
  const kim = await addAccount(world);
  const line = await world.connect(ana);
  const email = newAddress();
  const { ticket } = await world.guest.signUp({ email, password: PASSWORD });
  const code = mailedCode(world, email);
  const text = 'meet me by the lockers';
  await line.say(chatId, text);

  for (const table of ['login_tokens', 'mailed_codes', 'messages', 'reports'])
    await world.ctx.db.query(
      `ALTER TABLE ${table} ADD CHECK (false) NOT VALID`
    );
  const failures = await outcomes([
    world.guest.signUp({ email, password: PASSWORD }),
    world.guest.verifySignUp({ ticket, code }),
    world.guest.signIn(kim.credentials),
    line.say(chatId, text),
    fileReport(ben, ana, { text }),
  ]);
  // The JSON parser's error quotes the body.
  await fetch(`${world.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: PASSWORD,
  });

  expect(failures).not.toContain('ok');
  expect(
    lines.filter((entry) => entry.includes('check constraint')).length
  ).toBeGreaterThanOrEqual(failures.length);
  for (const secret of [
    PASSWORD,
    '$argon2',
    ticket,
    ana.token,
    ben.token,
    text,
  ])
    expect(lines.join()).not.toContain(secret);
  expect(lines.join()).not.toMatch(new RegExp(`\\b${code}\\b`));
});
