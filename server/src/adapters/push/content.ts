import type { Notice } from '@repfellow/contract';

import type { Push } from './gateway';

// In JSON a character takes at most six bytes, so these fit the gateways' 4 KB.
const TITLE_CHARACTERS = 100;
const BODY_CHARACTERS = 400;

function shorten(text: string, limit: number): string {
  const characters = [...text];
  return characters.length > limit
    ? `${characters.slice(0, limit - 1).join('')}…`
    : text;
}

/** What the phone shows. */
export function alertOf({ title, body }: Push): Pick<Notice, 'title' | 'body'> {
  return {
    title: shorten(title, TITLE_CHARACTERS),
    body: shorten(body, BODY_CHARACTERS),
  };
}

/** The rest of the notice, which expo-notifications hands to the app as `data`. */
export function appDataOf(push: Push): Omit<Notice, 'title' | 'body'> {
  return { id: push.collapseId, type: push.type, data: push.data };
}
