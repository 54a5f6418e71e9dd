// The order of GOALS, LEVELS, STYLES and DAY_PARTS is stored (as bit positions
// and ranks), so a new value goes at the end.
export const GOALS = [
  'lose_fat',
  'build_muscle',
  'strength',
  'endurance',
  'mobility',
  'general',
] as const;
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const STYLES = [
  'weights',
  'crossfit',
  'running',
  'yoga',
  'hiit',
  'calisthenics',
  'boxing',
  'swimming',
] as const;
export const DAY_PARTS = ['morning', 'midday', 'evening'] as const;

export const GENDERS = ['woman', 'man', 'non_binary'] as const;
export const AUDIENCES = ['everyone', 'same_gender', 'nobody'] as const;
export const ROLES = ['member', 'moderator'] as const;
export const ACCOUNT_STATES = [
  'active',
  'hidden',
  'suspended',
  'deleted',
] as const;
export const SOCIAL_PROVIDERS = ['apple', 'google'] as const;
export const PLATFORMS = ['ios', 'android'] as const;
export const PHOTO_KINDS = ['profile', 'gym'] as const;
export const PHOTO_SIZES = ['full', 'card', 'avatar'] as const;
export const REQUEST_STATES = [
  'pending',
  'accepted',
  'declined',
  'withdrawn',
  'expired',
] as const;
export const MESSAGE_TYPES = ['text', 'session_card', 'system'] as const;
export const SESSION_STATES = [
  'proposed',
  'confirmed',
  'declined',
  'cancelled',
  'completed',
] as const;
export const REMINDER_OFFSETS = [15, 60, 1440] as const;
export const POINT_REASONS = [
  'session_completed',
  'streak_week',
  'first_buddy',
] as const;
export const REPORT_REASONS = [
  'spam',
  'harassment',
  'fake_profile',
  'no_show',
  'other',
] as const;
export const REPORT_STATES = ['open', 'dismissed', 'actioned'] as const;
export const NOTICE_TYPES = [
  'request',
  'buddy',
  'ready_today',
  'message',
  'session',
  'reminder',
  'mark_done',
] as const;

export type Goal = (typeof GOALS)[number];
export type Level = (typeof LEVELS)[number];
export type Style = (typeof STYLES)[number];
export type DayPart = (typeof DAY_PARTS)[number];
export type Gender = (typeof GENDERS)[number];
export type Audience = (typeof AUDIENCES)[number];
export type Role = (typeof ROLES)[number];
export type AccountState = (typeof ACCOUNT_STATES)[number];
export type SocialProvider = (typeof SOCIAL_PROVIDERS)[number];
export type PhonePlatform = (typeof PLATFORMS)[number];
export type PhotoKind = (typeof PHOTO_KINDS)[number];
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type RequestState = (typeof REQUEST_STATES)[number];
export type MessageType = (typeof MESSAGE_TYPES)[number];
export type SessionState = (typeof SESSION_STATES)[number];
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];
export type PointReason = (typeof POINT_REASONS)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];
export type ReportState = (typeof REPORT_STATES)[number];
export type NoticeType = (typeof NOTICE_TYPES)[number];

/** A time of the week. Weekday 0 is Monday. */
export interface Slot {
  weekday: number;
  part: DayPart;
}

export const ALL_SLOTS: readonly Slot[] = [0, 1, 2, 3, 4, 5, 6].flatMap(
  (weekday) => DAY_PARTS.map((part) => ({ weekday, part }))
);

export const FORMER_MEMBER = 'Former member';
