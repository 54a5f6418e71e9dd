import { RATE_LIMITS } from '@repfellow/contract';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { callRoute } from '../../../dev/src/driver/http';
import { signUpByMail } from '../../../dev/src/driver/signUp';
import { startSmtp } from '../../../dev/src/driver/smtp';
import { smtpMailer } from '../../src/adapters/mailer';
import { createLog } from '../../src/log';
import { testWorld } from '../support/world';
import { newAddress, PASSWORD } from './support';

const SENDER = 'Repfellow <hello@example.com>';
const smtp = await startSmtp();
const mailer = smtpMailer(smtp.url, SENDER);
const logged = [];
const log = createLog('error', { write: (line) => logged.push(line) });
const world = await testWorld({ rateLimits: true, services: { mailer, log } });
afterAll(() => smtp.stop());
beforeEach(() => {
  smtp.mood = 'accepting';
  vi.restoreAllMocks();
});

test('a code that went out by SMTP finishes a sign-up', async () => {
  const email = "kim.o'neill+r&d@example.com";
  const kim = await signUpByMail(world.url, smtp, {
    email,
    password: PASSWORD,
  });

  expect((await kim.api.getMe()).email).toBe(email);
  const [mail] = smtp.sentTo(email);
  expect(mail.text.match(/\d{6}/g)).toHaveLength(1);
  expect(mail.text).toContain('If this wasn’t you');
});

test('mail that is turned away gives a clear failure, and logs the reason', async () => {
  smtp.mood = 'refusing';
  const response = await callRoute(world.url, undefined, 'signUp', {
    email: newAddress(),
    password: PASSWORD,
  });
  expect(response.status).toBe(503);
  expect((await response.json()).message).toMatch(/couldn’t send the email/);
  expect(logged.join()).toContain('Try again later');
});

test('tries during an outage of mail leave the address its codes', async () => {
  const credentials = { email: newAddress(), password: PASSWORD };
  smtp.mood = 'refusing';
  for (let n = 0; n <= RATE_LIMITS.mailedCodes.perAccount; n++)
    await expect(world.guest.signUp(credentials)).rejects.toThrow('503');

  smtp.mood = 'accepting';
  const kim = await signUpByMail(world.url, smtp, credentials);
  expect((await kim.api.getMe()).email).toBe(credentials.email);
});

test('the mailer gives up on a server that stays silent', async () => {
  smtp.mood = 'silent';
  const hasty = smtpMailer(`${smtp.url}?socketTimeout=200`, SENDER);
  await expect(
    hasty.send({ to: newAddress(), subject: 'Hi', text: 'Hi' })
  ).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('more stuck mails than database connections hold nobody else up', async () => {
  const kim = await world.member();
  const stuck = [];
  vi.spyOn(mailer, 'send').mockImplementation(
    () => new Promise((deliver) => stuck.push(deliver))
  );
  const resets = Array.from({ length: 40 }, () =>
    world.guest.requestReset({ email: newAddress() })
  );

  await expect.poll(() => stuck.length).toBe(40);
  expect((await kim.api.getMe()).id).toBe(kim.id);
  stuck.forEach((deliver) => deliver());
  await Promise.all(resets);
});
