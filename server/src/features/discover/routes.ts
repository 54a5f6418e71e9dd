import type { Feature } from '../../feature';
import { getInvite, openInvite, renewInvite } from './invites';

export const discover: Feature = {
  routes: {
    getInvite,
    renewInvite,
    openInvite: (ctx, { code }) => openInvite(ctx, code),
  },
};
