import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import type { RouteInput, Session } from '@repfellow/contract';
import { addDays, addHours, addMinutes, setHours, startOfDay } from 'date-fns';

import type { Member } from '../driver/fixtures';
import { socketDriver } from '../driver/socket';
import type { DevServer } from '../server/startDevServer';
import { DEMO_PEOPLE } from './cast';
import type { Cast } from './members';

export const STORY_DAYS = 35;

/** Days ago, hour, partner and workout of the sessions that Sam has done. */
const HISTORY = [
  [-24, 7, 'Maya', 'Legs'],
  [-21, 18, 'Ade', 'Full body'],
  [-17, 7, 'Maya', 'Push'],
  [-12, 12, 'Lena', 'Pull'],
  [-11, 7, 'Maya', 'Legs'],
  [-10, 18, 'Noor', 'HIIT'],
  [-9, 18, 'Ade', 'Run'],
  [-8, 7, 'Maya', 'Push'],
  [-3, 18, 'Noor', 'HIIT'],
  [-2, 12, 'Lena', 'Pull'],
] as const;

/** Plays Sam's last weeks through the API, moving the clock up to `now`. */
export async function playStory(
  server: DevServer,
  cast: Cast,
  now: Date
): Promise<void> {
  const sam = cast('Sam');
  const gymId = (await sam.api.getMe()).gym?.id;
  const chats = new Map<string, string>();
  const at = (day: number, hour: number): Date =>
    new Date(
      +setHours(
        addDays(startOfDay(now, { in: tz('Europe/London') }), day),
        hour
      )
    );
  const ask = (
    from: Member,
    to: Member,
    note: string
  ): Promise<{ id: string }> =>
    from.api.sendRequest({ id: randomUUID(), toId: to.id, note });

  async function say(from: Member, buddy: string, text: string): Promise<void> {
    const chatId = chats.get(buddy) ?? '';
    const phone = await socketDriver(server.url, from.token);
    const { id } = await phone.say(chatId, text);
    await phone.socket.emitWithAck('read', { chatId, messageId: id });
    phone.socket.close();
  }

  function propose(
    from: Member,
    buddy: string,
    start: Date,
    details: Pick<
      RouteInput<'proposeSession'>,
      'workoutType' | 'notes' | 'weeks'
    >
  ): Promise<Session> {
    return from.api.proposeSession({
      id: randomUUID(),
      chatId: chats.get(buddy) ?? '',
      startAt: start.toISOString(),
      durationMin: 60,
      gymId,
      ...details,
    });
  }

  for (const name of ['Maya', 'Ade', 'Lena', 'Noor']) {
    const { chatId = '' } = await cast(name).api.acceptRequest(
      await ask(
        sam,
        cast(name),
        `Hi ${name}, our times line up. Want to try a session?`
      )
    );
    chats.set(name, chatId);
  }

  for (const [step, [day, hour, name, workoutType]] of HISTORY.entries()) {
    await server.setClock(at(day - 1, 21));
    const session = await cast(name).api.confirmSession(
      await propose(sam, name, at(day, hour), { workoutType })
    );
    await server.setClock(addHours(at(day, hour), 2));
    for (const member of [sam, cast(name)]) await member.api.markDone(session);
    // A different tenth of the city was last seen on each of these days.
    for (const person of DEMO_PEOPLE.filter(
      (_, position) => position % HISTORY.length === step
    ))
      await cast(person.name).api.getMe();
  }
  await say(sam, 'Noor', 'Still can’t feel my legs.');
  await say(cast('Noor'), 'Noor', 'That was a hard one!');
  await cast('Lena').api.confirmSession(
    await propose(sam, 'Lena', at(2, 12), {
      workoutType: 'Push',
      notes: 'Bench 5×5, then dips.',
      weeks: 8,
    })
  );
  await say(sam, 'Lena', 'Eight weeks, no excuses. See you there');

  await server.setClock(addMinutes(now, -40));
  await say(sam, 'Ade', 'How’s the knee?');
  await say(cast('Ade'), 'Ade', 'All better. Up for a run at six?');
  await ask(
    cast('Priya'),
    sam,
    'I need a spotter for bench on Tuesdays. Interested?'
  );
  await ask(cast('Tom'), sam, 'Saw that you train before work too.');
  await ask(sam, cast('Chloe'), 'Fancy a Saturday session?');
  await cast('Grace').api.report({
    id: randomUUID(),
    targetId: cast('Hugo').id,
    reason: 'spam',
    text: 'Only wants to sell supplements.',
  });
  await cast('Owen').api.report({
    id: randomUUID(),
    targetId: cast('Finn').id,
    reason: 'fake_profile',
    text: 'I know the person in this photo, and it isn’t him.',
  });

  await server.setClock(addMinutes(now, -5));
  await say(sam, 'Maya', 'That last set moved well.');
  await say(cast('Maya'), 'Maya', 'Squats first thing tomorrow?');
  await propose(cast('Maya'), 'Maya', at(1, 7), { workoutType: 'Leg day' });

  await server.setClock(now);
  for (const name of ['Maya', 'Ade', 'Priya', 'Omar', 'Freya', 'Kenji', 'Kai'])
    await cast(name).api.setReadyToday({ ready: true });
  await cast('Jonas').api.getMe();
}
