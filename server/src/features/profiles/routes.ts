import type { Feature } from '../../feature';
import { setVisibility } from './audience';
import { presentMe } from './present';
import { setReadyToday } from './readyToday';
import { saveProfile } from './save';

export const profiles: Feature = {
  routes: {
    getMe: (ctx) => presentMe(ctx, ctx.member),
    saveProfile: async (ctx, profile) =>
      presentMe(ctx, await saveProfile(ctx, profile)),
    setReadyToday: async (ctx, { ready }) =>
      presentMe(ctx, await setReadyToday(ctx, ready)),
    setVisibility: async (ctx, choice) =>
      presentMe(ctx, await setVisibility(ctx, choice)),
  },
};
