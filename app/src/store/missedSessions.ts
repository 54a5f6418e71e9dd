import { accountStore } from './accountStore';

/** Well above the number that the agenda ever asks about. */
const MOST_REMEMBERED = 100;

/** Sessions that the member didn't go to. Only this phone knows: it just stops asking. */
export const useMissedSessions = accountStore('missedSessions', {
  ids: [] as string[],
});

export function noteMissed(sessionId: string): void {
  useMissedSessions.setState(({ ids }) => ({
    ids: [...ids, sessionId].slice(-MOST_REMEMBERED),
  }));
}
