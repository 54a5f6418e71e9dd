import { isRefusal, Unavailable } from '@repfellow/contract';

/** The server gave no answer at all. */
export class Unreachable extends Error {}

export function describeFailure(error: unknown): string {
  if (isRefusal(error) || error instanceof Unavailable) return error.message;
  return error instanceof Unreachable
    ? 'Can’t reach Repfellow. Check your connection.'
    : 'Something went wrong. Please try again.';
}
