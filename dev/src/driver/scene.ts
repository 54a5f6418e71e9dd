// What can stand between two members, each piece made when a call needs it.
import { randomUUID } from 'node:crypto';
import type { Photo, Role, RouteInput, Session } from '@repfellow/contract';
import { SessionRow } from '@repfellow/server/db/entities';
import { sendText } from '@repfellow/server/features/chat/send';
import { addHours } from 'date-fns';

import { fileReport } from './accounts';
import { linkBuddies, type Member } from './fixtures';
import { plainPicture, sendPhoto } from './pictures';
import { sessionRow } from './sessions';
import type { World } from './world';

export const PICTURE = await plainPicture(24, 32).jpeg().toBuffer();

/** Ben makes the call, and Ana is the member whom it concerns. */
export interface Scene {
  world: World;
  ana: Member;
  ben: Member;
}

export async function newScene(
  world: World,
  role: Role = 'member'
): Promise<Scene> {
  const [ana, ben] = await Promise.all([
    world.member({ displayName: `Ana ${randomUUID().slice(0, 8)}` }),
    world.member({ displayName: 'Ben', role }),
  ]);
  return { world, ana, ben };
}

export function inHours({ world }: Scene, hours: number): string {
  return addHours(world.ctx.clock.now(), hours).toISOString();
}

export async function theirChat({
  world,
  ana,
  ben,
}: Scene): Promise<{ chatId: string; messageId: string }> {
  const chatId = await linkBuddies(world, ana, ben);
  const id = randomUUID();
  await sendText(world.ctx, ana.id, { id, chatId, text: 'Monday?' });
  return { chatId, messageId: id };
}

export async function draftPlan(
  scene: Scene
): Promise<RouteInput<'proposeSession'>> {
  return {
    id: randomUUID(),
    chatId: (await theirChat(scene)).chatId,
    startAt: inHours(scene, 24),
    durationMin: 60,
    workoutType: 'Leg day',
    weeks: 2,
  };
}

export async function anasProposal(scene: Scene): Promise<Session> {
  return scene.ana.api.proposeSession(await draftPlan(scene));
}

export async function endedSession(scene: Scene): Promise<{ id: string }> {
  const row = sessionRow({
    chatId: (await theirChat(scene)).chatId,
    proposerId: scene.ana.id,
    inviteeId: scene.ben.id,
    startAt: new Date(inHours(scene, -2)),
  });
  await scene.world.ctx.db.insert(SessionRow, row);
  return { id: row.id };
}

export async function requestBetween(
  from: Member,
  to: Member
): Promise<{ id: string }> {
  const { id } = await from.api.sendRequest({ id: randomUUID(), toId: to.id });
  return { id };
}

export function gymPhotoOf({ api }: Member): Promise<Photo> {
  return sendPhoto(api, PICTURE, { kind: 'gym' });
}

export async function reportOnAna({
  ana,
  ben,
}: Scene): Promise<{ id: string }> {
  return { id: await fileReport(ben, ana) };
}
