import { randomUUID } from 'node:crypto';

import { PASSWORD } from '../../../dev/src/driver/accounts';
import { signUpByMail } from '../../../dev/src/driver/signUp';

export * from '../../../dev/src/driver/accounts';

export const newAddress = () => `${randomUUID()}@example.com`;

export const otherCode = (code) => (code === '000000' ? '000001' : '000000');

export async function signedUp(world, email = newAddress()) {
  const credentials = { email, password: PASSWORD };
  return {
    email,
    ...(await signUpByMail(world.url, world.mailbox, credentials)),
  };
}

/** How each call ended: `ok`, or its refusal's message. */
export async function outcomes(calls) {
  return (await Promise.allSettled(calls)).map((call) =>
    call.status === 'fulfilled' ? 'ok' : call.reason.message
  );
}

export const refusalOf = (call) =>
  call.then(
    () => Promise.reject(new Error('The call was not refused.')),
    (refusal) => refusal.body ?? Promise.reject(refusal)
  );

export const ask = (from, to, note = '') =>
  from.api.sendRequest({ id: randomUUID(), toId: to.id, note });

export async function confirmedSession(
  { ana, ben, chatId },
  startAt = '2027-02-02T07:00:00Z'
) {
  const { id, revision } = await ana.api.proposeSession({
    id: randomUUID(),
    chatId,
    startAt,
    durationMin: 60,
    workoutType: 'Leg day',
  });
  return ben.api.confirmSession({ id, revision });
}

/** Gives a function that reads the pushes which this member gets from now on. */
export async function watchPushes(world, member) {
  await world.catchUp();
  const token = randomUUID();
  await member.api.registerDevice({ token, platform: 'ios' });
  return async () => {
    await world.catchUp();
    return world.pushes
      .sentTo(token)
      .map(({ type, title, body }) => ({ type, title, body }));
  };
}
