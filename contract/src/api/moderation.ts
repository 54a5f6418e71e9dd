import { z } from 'zod';

import { cursor, instant, nothing, pageOf, uuid } from '../fields';
import { ACCOUNT_STATES, REPORT_REASONS, REPORT_STATES } from '../vocabulary';
import { Message } from './chats';
import { Person } from './people';
import { Photo } from './photos';
import type { RouteTable } from './route';

const VERDICTS = ['dismiss', 'hide', 'suspend'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const KeptMessage = Message.pick({
  id: true,
  senderId: true,
  type: true,
  text: true,
  sentAt: true,
});
export type KeptMessage = z.infer<typeof KeptMessage>;

export const ReviewedMember = Person.pick({
  id: true,
  displayName: true,
  avatarUrl: true,
}).extend({ status: z.enum(ACCOUNT_STATES) });
export type ReviewedMember = z.infer<typeof ReviewedMember>;

export const ModerationStep = z.object({
  id: z.string(),
  member: ReviewedMember,
  action: z.enum([...VERDICTS, 'restore']),
  /** Null where the number of open reports did it. */
  moderatorName: z.string().nullable(),
  reportId: z.string().nullable(),
  createdAt: instant,
});
export type ModerationStep = z.infer<typeof ModerationStep>;
export type ModerationAction = ModerationStep['action'];

export const QueuedReport = z.object({
  id: z.string(),
  target: ReviewedMember,
  reporterName: z.string(),
  reason: z.enum(REPORT_REASONS),
  text: z.string(),
  status: z.enum(REPORT_STATES),
  createdAt: instant,
});
export type QueuedReport = z.infer<typeof QueuedReport>;

/** All that a moderator needs to decide one report. */
export const ReportFile = QueuedReport.extend({
  bio: z.string(),
  birthYear: z.int().nullable(),
  cityName: z.string().nullable(),
  gymName: z.string().nullable(),
  photos: z.array(Photo),
  messages: z.array(KeptMessage),
  /** How many members have an open report on the same person. */
  openReporters: z.int(),
  /** The latest steps about that person, newest first. */
  history: z.array(ModerationStep),
});
export type ReportFile = z.infer<typeof ReportFile>;

export const moderationRoutes = {
  listReports: {
    method: 'GET',
    path: '/moderation/reports',
    summary: 'Open reports, oldest first, without those about me.',
    access: 'moderator',
    input: z.object({ cursor }),
    output: pageOf(QueuedReport),
  },
  getReport: {
    method: 'GET',
    path: '/moderation/reports/:id',
    summary: 'A report with the profile, photos, kept messages and history.',
    access: 'moderator',
    input: z.object({ id: uuid }),
    output: ReportFile,
  },
  decideReport: {
    method: 'POST',
    path: '/moderation/reports/:id/verdict',
    summary:
      'Dismiss a report, or hide or suspend the member that it is about.',
    access: 'moderator',
    input: z.object({ id: uuid, verdict: z.enum(VERDICTS) }),
    output: nothing,
  },
  listRestrictions: {
    method: 'GET',
    path: '/moderation/restrictions',
    summary: 'Hidden and suspended members, newest first.',
    access: 'moderator',
    input: z.object({ cursor }),
    output: pageOf(ModerationStep),
  },
  restoreMember: {
    method: 'DELETE',
    path: '/moderation/restrictions/:userId',
    summary: 'Undo a member’s hiding or suspension.',
    access: 'moderator',
    input: z.object({ userId: uuid }),
    output: nothing,
  },
} satisfies RouteTable;
