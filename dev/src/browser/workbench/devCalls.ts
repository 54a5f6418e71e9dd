import { callServer, httpBackend } from '@repfellow/app/src/services/api/http';

import { SERVER_URL } from '../serverUrl';

export const api = httpBackend(SERVER_URL);

export interface SentMail {
  to: string;
  subject: string;
  text: string;
}

export async function latestMail(): Promise<SentMail[]> {
  const { items } = (await callServer(SERVER_URL, { url: '/dev/mail' })) as {
    items: SentMail[];
  };
  return items.slice(0, 3);
}

export async function setClock(now: Date): Promise<void> {
  await callServer(SERVER_URL, {
    method: 'PUT',
    url: '/dev/clock',
    data: { now },
  });
}

export async function resetDemo(): Promise<void> {
  await callServer(SERVER_URL, {
    method: 'POST',
    url: '/dev/reset',
    timeout: 120_000,
  });
}
