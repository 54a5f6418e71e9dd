import type { Feature } from '../feature';
import { accounts } from './accounts/routes';
import { buddies } from './buddies/routes';
import { chat } from './chat/routes';
import { discover } from './discover/routes';
import { notifications } from './notifications/routes';
import { photos } from './photos/routes';
import { places } from './places/routes';
import { profiles } from './profiles/routes';
import { requests } from './requests/routes';
import { rewards } from './rewards/routes';
import { safety } from './safety/routes';
import { sessions } from './sessions/routes';

const health: Feature = {
  routes: {
    async health({ db }) {
      await db.query('SELECT 1');
      return { status: 'ok' };
    },
  },
};

// Notifications come last, so that one round of jobs also sends what the others queued.
export const FEATURES: Feature[] = [
  health,
  accounts,
  profiles,
  photos,
  places,
  discover,
  requests,
  buddies,
  chat,
  sessions,
  rewards,
  safety,
  notifications,
];
