import { randomUUID } from 'node:crypto';
import type { NoticeType, RouteInput, Session } from '@repfellow/contract';

import {
  linkBuddies,
  type Member,
  type MemberTraits,
} from '../../../dev/src/driver/fixtures';
import type { World } from '../../../dev/src/driver/world';

/** A day and UTC time in February 2027, whose 1st is a Monday. */
export function feb(day: number, time: string) {
  return new Date(
    `2027-02-${String(day).padStart(2, '0')}T${time}Z`
  ).toISOString();
}

type Extras = Partial<RouteInput<'proposeSession'>>;

function plannerOf(world: World, ana: Member, ben: Member, chatId: string) {
  const propose = (startAt: string, extras: Extras = {}) =>
    ana.api.proposeSession({
      id: randomUUID(),
      chatId,
      startAt,
      durationMin: 60,
      workoutType: 'Leg day',
      ...extras,
    });

  return {
    ana,
    ben,
    chatId,
    /** Ana proposes. */
    propose,
    /** Ana proposes and Ben confirms. */
    async agree(startAt: string, extras: Extras = {}) {
      const { id, revision } = await propose(startAt, extras);
      return ben.api.confirmSession({
        id,
        revision,
        allowClash: extras.allowClash,
      });
    },
    async bothDone({ id }: { id: string }) {
      await ana.api.markDone({ id });
      return ben.api.markDone({ id });
    },
    /** Sends what is due, and gives a member's pushes of one type, oldest first. */
    async pushes(member: Member, type: NoticeType) {
      await world.catchUp();
      return world.pushes
        .sentTo(member.id)
        .filter((push) => push.type === type)
        .reverse();
    },
    chat: async () => (await ana.api.listMessages({ id: chatId })).items,
  };
}

/** Two buddies, each with a phone whose push token is their id. */
export async function planners(
  world: World,
  anaTraits?: MemberTraits,
  benTraits = anaTraits
) {
  const { ana, ben, chatId } = await world.buddies(anaTraits, benTraits);
  for (const { api, id } of [ana, ben])
    await api.registerDevice({ token: id, platform: 'ios' });
  return plannerOf(world, ana, ben, chatId);
}

/** A third person, Cy, who proposes to this member. */
export async function cyWith(world: World, member: Member) {
  const cy = await world.member({ displayName: 'Cy' });
  await cy.api.registerDevice({ token: cy.id, platform: 'android' });
  return {
    ...plannerOf(world, cy, member, await linkBuddies(world, cy, member)),
    cy,
  };
}

export async function allSessions(member: Member, when: 'upcoming' | 'past') {
  const sessions: Session[] = [];
  let cursor: string | undefined;
  do {
    const page = await member.api.listSessions({ when, cursor });
    sessions.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return sessions;
}

export async function startsOf(
  member: Member,
  when: 'upcoming' | 'past' = 'upcoming'
) {
  return (await allSessions(member, when)).map((session) => session.startAt);
}

/** "ok" or the refusal's code for each of some simultaneous calls, sorted. */
export async function outcomesOf(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) =>
      result.status === 'fulfilled'
        ? 'ok'
        : String(result.reason.code ?? result.reason)
    )
    .sort();
}
