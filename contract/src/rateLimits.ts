export interface RateLimit {
  perAccount: number;
  /** High enough for a gym full of members on one Wi-Fi. */
  perAddress?: number;
  minutes: number;
}

export const RATE_LIMITS = {
  signIn: { perAccount: 10, perAddress: 500, minutes: 15 },
  mailedCodes: { perAccount: 6, perAddress: 300, minutes: 60 },
  codeTries: { perAccount: 30, minutes: 1440 },
  uploads: { perAccount: 60, perAddress: 2000, minutes: 60 },
  addedGyms: { perAccount: 10, perAddress: 300, minutes: 1440 },
  plans: { perAccount: 60, perAddress: 3000, minutes: 60 },
  inviteCodes: { perAccount: 30, perAddress: 1000, minutes: 60 },
  reports: { perAccount: 20, perAddress: 300, minutes: 1440 },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;

/** Socket events, per account on each server. A long offline queue fits. */
export const EVENTS_PER_MINUTE = { message: 300, typing: 120, read: 600 };
