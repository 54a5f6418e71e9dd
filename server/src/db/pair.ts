export interface Pair {
  firstId: string;
  secondId: string;
}

/** Two members in the order in which a pair is stored. */
export function pairOf(oneId: string, otherId: string): Pair {
  return oneId < otherId
    ? { firstId: oneId, secondId: otherId }
    : { firstId: otherId, secondId: oneId };
}

export function pairKey(oneId: string, otherId: string): string {
  return [oneId, otherId].sort().join(':');
}

export function otherOf(pair: Pair, userId: string): string {
  return pair.firstId === userId ? pair.secondId : pair.firstId;
}
