import { z } from 'zod';

import { nothing } from '../fields';
import { INVITE_LENGTH, readInviteCode } from '../rules/inviteCodes';
import type { RouteTable } from './route';

const NOT_A_CODE = `An invite code has ${INVITE_LENGTH} letters and digits. Check it, or paste the link.`;

export const InviteEntry = z.object({
  code: z
    .string(NOT_A_CODE)
    .max(1000, NOT_A_CODE)
    .transform(readInviteCode)
    .pipe(z.string(NOT_A_CODE)),
});

const OwnInvite = z.object({ code: z.string() });

export const inviteRoutes = {
  getInvite: {
    method: 'GET',
    path: '/me/invite',
    summary: 'My invite code.',
    input: nothing,
    output: OwnInvite,
  },
  renewInvite: {
    method: 'POST',
    path: '/me/invite/renew',
    summary: 'Replace my invite code. The old one stops working.',
    input: nothing,
    output: OwnInvite,
  },
  openInvite: {
    method: 'POST',
    path: '/invites/open',
    summary:
      'Find whose code or link this is. The `inviteCode` opens their profile and allows a request.',
    rateLimit: 'inviteCodes',
    input: InviteEntry,
    output: z.object({ userId: z.string(), inviteCode: z.string() }),
  },
} satisfies RouteTable;
