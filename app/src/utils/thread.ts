// A thread is a chat's known messages, newest first.
interface Numbered {
  seq: number;
}

export function mergeThreads<Item extends Numbered>(
  known: Item[],
  arrived: Item[]
): Item[] {
  const bySeq = new Map([...known, ...arrived].map((item) => [item.seq, item]));
  return [...bySeq.values()].sort((a, b) => b.seq - a.seq);
}

/** The newest messages, down to the first one that is missing. */
export function unbrokenRun<Item extends Numbered>(thread: Item[]): Item[] {
  const newest = thread[0]?.seq ?? 0;
  return thread.filter(({ seq }, position) => seq === newest - position);
}
