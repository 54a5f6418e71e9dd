import {
  type accountRoutes,
  INVITE_LENGTH,
  type Login,
  type Me,
  type notificationRoutes,
  type photoRoutes,
  type placeRoutes,
  type profileRoutes,
} from '@repfellow/contract';
import { endOfDay } from 'date-fns';
import { randomUUID } from 'expo-crypto';

import { SAMPLE_CITY, samplePhoto } from '../samples';
import { type Answers, byId, type Records } from './records';

type Own =
  | keyof (typeof accountRoutes &
      typeof profileRoutes &
      typeof photoRoutes &
      typeof placeRoutes &
      typeof notificationRoutes)
  | 'health'
  | 'getInvite'
  | 'renewInvite';

/** The member's account, profile, places and settings. */
export function ownAnswers(records: Records): Pick<Answers, Own> {
  const { me, gyms, switches } = records;
  const edit = (changes: Partial<Me>): Me => Object.assign(me, changes);
  const login = (): Login => ({ token: 'token', user: me });
  const ticket = (): { ticket: string } => ({ ticket: 'ticket' });
  const accepted = (): void => {};
  let invites = 1;
  const invite = (): { code: string } => ({
    code: String(invites).padStart(INVITE_LENGTH, 'A'),
  });

  return {
    health: () => ({ status: 'ok' }),
    signUp: ticket,
    requestReset: ticket,
    verifySignUp: login,
    verifyReset: login,
    signIn: login,
    signInWithProvider: login,
    signOut: accepted,
    deleteAccount: () => edit({ status: 'deleted' }),

    getMe: () => me,
    saveProfile: (profile) =>
      edit({
        ...profile,
        city: SAMPLE_CITY,
        gym: profile.gymId ? byId(gyms, profile.gymId) : null,
      }),
    setReadyToday: ({ ready }) =>
      edit({
        readyTodayUntil: ready ? endOfDay(new Date()).toISOString() : null,
      }),
    setVisibility: edit,
    getInvite: invite,
    renewInvite() {
      invites++;
      return invite();
    },

    uploadPhoto({ kind, id = String(me.photos.length) }) {
      return byId(
        edit({ photos: [...me.photos, samplePhoto(id, kind)] }).photos,
        id
      );
    },
    getPhotoFile: () => new Uint8Array(),
    orderPhotos: ({ kind, ids }) =>
      edit({
        photos: [
          ...ids.map((id) => byId(me.photos, id)),
          ...me.photos.filter((photo) => photo.kind !== kind),
        ],
      }),
    deletePhoto: ({ id }) =>
      edit({ photos: me.photos.filter((photo) => photo.id !== id) }),

    searchPlaces: ({ kind, q }) => ({
      items: [SAMPLE_CITY, ...gyms].filter(
        (place) => place.kind === kind && place.name.startsWith(q)
      ),
    }),
    listGymTwins: ({ name }) => ({
      items: gyms.filter((gym) => gym.name === name),
    }),
    listGymChains: () => ({ items: [] }),
    addGym({ name, address, lat = null, lng = null }) {
      const id = randomUUID();
      gyms.push({
        ...SAMPLE_CITY,
        kind: 'gym',
        cityName: SAMPLE_CITY.name,
        id,
        name,
        address,
        lat,
        lng,
      });
      return byId(gyms, id);
    },

    registerDevice: accepted,
    unregisterDevice: accepted,
    getNoticeSwitches: () => switches,
    setNoticeSwitches: (changes) => Object.assign(switches, changes),
  };
}
