import { randomUUID } from 'node:crypto';

import { httpDriver } from '../../../dev/src/driver/http';

export const PASSWORD = 'squat rack at seven';

export const newAddress = () => `${randomUUID()}@example.com`;

export function mailedCode(world, email) {
  return world.mailbox.sentTo(email)[0].text.match(/\d{6}/)?.[0];
}

export function otherCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Signs up by the routes, and gives a member who has no profile yet. */
export async function register(world, email = newAddress()) {
  const { ticket } = await world.guest.signUp({ email, password: PASSWORD });
  const { token, user } = await world.guest.verifySignUp({
    ticket,
    code: mailedCode(world, email),
  });
  return { ...user, token, api: httpDriver(world.url, token) };
}

/** How each call ended: `ok`, or its refusal's message. */
export async function outcomes(calls) {
  return (await Promise.allSettled(calls)).map((call) =>
    call.status === 'fulfilled' ? 'ok' : call.reason.message
  );
}
