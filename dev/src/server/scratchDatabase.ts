import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type pg from 'pg';

import { explain, withClient, withDatabaseName } from './database';
import { DATABASE_URL, PROJECT_ROOT } from './environment';
import { startDevServer } from './startDevServer';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

const ADMIN_URL = withDatabaseName(DATABASE_URL, 'postgres');

/** A new database beside DATABASE_URL's, migrated and with its cities, for a test or a benchmark. */
export function createScratchDatabase(): Promise<ScratchDatabase> {
  return createFrom(ensureTemplate);
}

export function createEmptyDatabase(): Promise<ScratchDatabase> {
  return createFrom(async () => 'template0');
}

async function createFrom(
  template: (admin: pg.Client) => Promise<string>
): Promise<ScratchDatabase> {
  const name = `repfellow_scratch_${randomBytes(6).toString('hex')}`;
  await withClient(ADMIN_URL, (admin) => admin.query('SELECT 1')).catch(
    (error: unknown) => {
      throw explain(error, ADMIN_URL);
    }
  );
  await withClient(ADMIN_URL, async (admin) => {
    await admin.query(
      `CREATE DATABASE ${name} TEMPLATE ${await template(admin)}`
    );
  });

  return {
    url: withDatabaseName(DATABASE_URL, name),
    async drop() {
      // After a Ctrl-C, a long query can outlive the client that sent it.
      await withClient(ADMIN_URL, (admin) =>
        admin
          .query(`DROP DATABASE ${name}`)
          .catch(() => admin.query(`DROP DATABASE ${name} WITH (FORCE)`))
      );
    },
  };
}

/** Copying a template is much quicker than loading the cities each time. */
async function ensureTemplate(admin: pg.Client): Promise<string> {
  const name = `repfellow_template_${fingerprint(['server/src/db/migrations', 'server/data'])}`;
  await admin.query(`SELECT pg_advisory_lock(hashtext('repfellow_template'))`);
  const { rowCount } = await admin.query(
    'SELECT FROM pg_database WHERE datname = $1',
    [name]
  );
  if (rowCount) return name;

  // Those of earlier schemas would otherwise pile up.
  const { rows: outdated } = await admin.query<{ datname: string }>(
    `SELECT datname FROM pg_database WHERE datname ~ '^repfellow_template_\\w+$' AND pg_get_userbyid(datdba) = current_user`
  );
  for (const { datname } of outdated)
    await admin.query(`DROP DATABASE ${datname}`);

  // It gets its name last, so that an interrupted build is never copied.
  const draft = `${name}_draft`;
  const server = await startDevServer({
    databaseUrl: withDatabaseName(DATABASE_URL, draft),
  });
  await server.stop();
  await admin.query(`ALTER DATABASE ${draft} RENAME TO ${name}`);
  return name;
}

function fingerprint(folders: string[]): string {
  const hash = createHash('sha256');
  for (const folder of folders.map((name) => path.join(PROJECT_ROOT, name))) {
    for (const file of readdirSync(folder).sort())
      hash.update(readFileSync(path.join(folder, file)));
  }
  return hash.digest('hex').slice(0, 12);
}
