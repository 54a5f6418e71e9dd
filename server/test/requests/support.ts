import { randomUUID } from 'node:crypto';

import type { Member } from '../../../dev/src/driver/fixtures';
import { START } from '../support/world';

export function ask(from: Member, to: { id: string }, extra = {}) {
  return from.api.sendRequest({ id: randomUUID(), toId: to.id, ...extra });
}

export function afterDays(days: number, minutes = 0) {
  return new Date(Date.parse(START) + (days * 1440 + minutes) * 60_000);
}

export async function namesIn(member: Member, box: 'incoming' | 'sent') {
  const { items } = await member.api.listRequests({ box });
  return items.map(({ user }) => user.displayName);
}
