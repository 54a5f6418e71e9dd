import { randomUUID } from 'node:crypto';
import {
  CLIENT_EVENTS,
  type ClientEvent,
  type ClientPayload,
  type RawInput,
  ROUTE_NAMES,
  type RouteInput,
  type RouteName,
} from '@repfellow/contract';

import { addPassword, mailedCode, PASSWORD } from './accounts';
import { CITIES } from './fixtures';
import {
  anasProposal,
  draftPlan,
  endedSession,
  gymPhotoOf,
  inHours,
  PICTURE,
  reportOnAna,
  requestBetween,
  type Scene,
  theirChat,
} from './scene';

export type CallName = RouteName | ClientEvent;
type Inputs = { [Name in RouteName]: RouteInput<Name> } & {
  [Event in ClientEvent]: ClientPayload<Event>;
};
type Setup<Input = Record<string, never>> = (
  scene: Scene
) => Input | Promise<Input>;

const GYM = { cityId: CITIES.london, name: 'Anvil', address: '4 Forge Road' };

const emailOf = ({ id }: { id: string }): string => `${id}@example.com`;
const asIs: Setup = () => ({});
const aboutAna: Setup<{ userId: string }> = ({ ana }) => ({ userId: ana.id });
const chat: Setup<{ id: string }> = async (scene) => ({
  id: (await theirChat(scene)).chatId,
});
const proposal: Setup<{ id: string; revision: number }> = async (scene) => {
  const { id, revision } = await anasProposal(scene);
  return { id, revision };
};

/** For a list, which takes no input but should have Ana in it. */
function after(prepare: Setup<unknown>): Setup {
  return async (scene) => (await prepare(scene), {});
}

function plus<Input, const More>(
  setup: Setup<Input>,
  more: More
): Setup<Input & More> {
  return async (scene) => ({ ...(await setup(scene)), ...more });
}

const SETUPS: { [Name in CallName]: Setup<Inputs[Name]> } = {
  health: asIs,
  signUp: () => ({ email: `${randomUUID()}@example.com`, password: PASSWORD }),
  async verifySignUp(scene) {
    const credentials = await SETUPS.signUp(scene);
    const { ticket } = await scene.world.guest.signUp(credentials);
    return { ticket, code: mailedCode(scene.world, credentials.email) };
  },
  async signIn({ world, ben }) {
    await addPassword(world, ben.id);
    return { email: emailOf(ben), password: PASSWORD };
  },
  requestReset: ({ ben }) => ({ email: emailOf(ben) }),
  async verifyReset({ world, ben }) {
    const email = emailOf(ben);
    const { ticket } = await world.guest.requestReset({ email });
    return { ticket, code: mailedCode(world, email), password: PASSWORD };
  },
  signInWithProvider: ({ ben }) => ({
    provider: 'google',
    idToken: `preview ${emailOf(ben)} ${ben.id}`,
    nonce: ben.id,
  }),
  signOut: asIs,
  deleteAccount: after(anasProposal),

  getMe: asIs,
  saveProfile: () => ({
    displayName: 'Ben',
    birthYear: 1990,
    cityId: CITIES.london,
    goals: ['strength'],
    level: 'beginner',
    styles: ['weights'],
    slots: [{ weekday: 0, part: 'morning' }],
  }),
  setReadyToday: plus(after(theirChat), { ready: true }),
  setVisibility: () => ({ findableBy: 'same_gender', gender: 'man' }),

  uploadPhoto: () => ({ kind: 'gym', file: new File([PICTURE], 'gym.jpg') }),
  getPhotoFile: async ({ ana }) => ({
    id: (await gymPhotoOf(ana)).id,
    size: 'card',
  }),
  orderPhotos: async ({ ben }) => ({
    kind: 'gym',
    ids: [(await gymPhotoOf(ben)).id],
  }),
  deletePhoto: async ({ ben }) => ({ id: (await gymPhotoOf(ben)).id }),

  searchPlaces: () => ({ q: 'lon' }),
  addGym: () => ({ ...GYM, lat: 51.5, lng: -0.1 }),
  listGymTwins: () => GYM,
  listGymChains: () => ({ cityId: CITIES.london, q: 'pu' }),

  discover: asIs,
  getMember: ({ ana }) => ({ id: ana.id }),
  skip: aboutAna,
  undoSkip: aboutAna,
  getInvite: asIs,
  renewInvite: asIs,
  openInvite: ({ ana }) => ana.api.getInvite(),

  sendRequest: ({ ana }) => ({ id: randomUUID(), toId: ana.id, note: 'Hi' }),
  listRequests: after(({ ana, ben }) => requestBetween(ana, ben)),
  getRequestAllowance: asIs,
  acceptRequest: ({ ana, ben }) => requestBetween(ana, ben),
  declineRequest: ({ ana, ben }) => requestBetween(ana, ben),
  withdrawRequest: ({ ana, ben }) => requestBetween(ben, ana),

  listBuddies: after(theirChat),
  removeBuddy: (scene) => theirChat(scene).then(() => aboutAna(scene)),
  listPastChats: after(async (scene) =>
    scene.ben.api.removeBuddy(await SETUPS.removeBuddy(scene))
  ),
  getChat: chat,
  listMessages: chat,
  message: async (scene) => ({
    ...(await theirChat(scene)),
    id: randomUUID(),
    text: 'See you there',
  }),
  typing: theirChat,
  read: theirChat,

  getPlanHints: chat,
  proposeSession: draftPlan,
  listSessions: plus(after(endedSession), { when: 'past' }),
  getAgenda: after(endedSession),
  getSession: proposal,
  getCalendarFile: proposal,
  confirmSession: proposal,
  declineSession: proposal,
  moveSession: (scene) =>
    plus(proposal, { startAt: inHours(scene, 26) })(scene),
  cancelSession: async (scene) => ({
    id: (await scene.ben.api.confirmSession(await proposal(scene))).id,
  }),
  markDone: endedSession,
  setReminder: plus(proposal, { minutes: 15 }),
  getRewards: after(async (scene) => {
    const session = await endedSession(scene);
    await scene.ana.api.markDone(session);
    await scene.ben.api.markDone(session);
  }),

  block: aboutAna,
  listBlocks: asIs,
  unblock: aboutAna,
  report: ({ ana }) => ({ id: randomUUID(), targetId: ana.id, reason: 'spam' }),
  listReports: after(reportOnAna),
  getReport: reportOnAna,
  decideReport: plus(reportOnAna, { verdict: 'hide' }),
  listRestrictions: asIs,
  restoreMember: aboutAna,

  registerDevice: ({ ben }) => ({ token: ben.id, platform: 'ios' }),
  unregisterDevice: asIs,
  getNoticeSwitches: asIs,
  setNoticeSwitches: () => ({ buddies: false }),
};

export const CALL_NAMES = [
  ...ROUTE_NAMES,
  ...Object.keys(CLIENT_EVENTS),
] as CallName[];

export function isEvent(name: CallName): name is ClientEvent {
  return name in CLIENT_EVENTS;
}

/** Prepares the scene for a route or socket event, and gives an input with which it succeeds. */
export async function validInput(
  name: CallName,
  scene: Scene
): Promise<RawInput> {
  return SETUPS[name](scene);
}
