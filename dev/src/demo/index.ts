import { addDays } from 'date-fns';

import { MARKER_SCHEMA } from '../server/database';
import type { DevServer } from '../server/startDevServer';
import { addDemoMembers } from './members';
import { playStory, STORY_DAYS } from './story';

async function addDemo(server: DevServer): Promise<void> {
  const now = new Date();
  try {
    await server.setClock(addDays(now, -STORY_DAYS));
    await playStory(server, await addDemoMembers(server), now);
  } finally {
    await server.setClock(new Date());
    server.mailbox.clear();
  }
}

export async function addDemoOnce(server: DevServer): Promise<void> {
  const isFirst = await server.ctx.db.transaction(async (db) => {
    await db.query('SELECT pg_advisory_xact_lock(hashtext($1))', [
      MARKER_SCHEMA,
    ]);
    await db.query(
      `CREATE TABLE IF NOT EXISTS ${MARKER_SCHEMA}.added (what text PRIMARY KEY)`
    );
    const claimed = await db.query<unknown[]>(
      `INSERT INTO ${MARKER_SCHEMA}.added VALUES ('demo') ON CONFLICT DO NOTHING RETURNING what`
    );
    return claimed.length > 0;
  });
  if (isFirst) await addDemo(server);
}

export function mountDemoReset(server: DevServer): void {
  server.routes.post('/dev/reset', async (_req, res) => {
    const { db, live } = server.ctx;
    const members = await db.query<{ id: string }[]>(
      'SELECT DISTINCT user_id AS id FROM login_tokens'
    );
    await db.query('TRUNCATE users, gyms CASCADE');
    for (const { id } of members) live.disconnect(id);
    await addDemo(server);
    res.json({});
  });
}
