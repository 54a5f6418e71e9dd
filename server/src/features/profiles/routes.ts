import type { Feature } from '../../feature';
import { presentMe } from './present';

export const profiles: Feature = {
  routes: {
    getMe: (ctx) => presentMe(ctx, ctx.member),
  },
};
