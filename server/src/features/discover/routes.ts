import type { Feature } from '../../feature';
import { getInvite, openInvite, renewInvite } from './invites';
import { listCandidates } from './list';
import { getMember } from './profile';
import { clearOldSkips, skip, undoSkip } from './skips';

export const discover: Feature = {
  routes: {
    discover: listCandidates,
    getMember,
    skip: (ctx, { userId }) => skip(ctx, userId),
    undoSkip: (ctx, { userId }) => undoSkip(ctx, userId),
    getInvite,
    renewInvite,
    openInvite: (ctx, { code }) => openInvite(ctx, code),
  },
  jobs: [clearOldSkips],
};
