import pg from 'pg';

/** Its message names the cause and the remedy, and is all that gets printed. */
export class SetupProblem extends Error {}

export const MARKER_SCHEMA = 'repfellow_dev';
const MAKE_ROLE = `sudo -u postgres psql -c "CREATE ROLE repfellow LOGIN CREATEDB PASSWORD 'repfellow'"`;

export function withDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

export async function withClient<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and makes sure that it holds no real members. */
export async function claimDevDatabase(url: string): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url)) {
    throw new SetupProblem(
      'DATABASE_URL is not a PostgreSQL address. Write it as postgres://USER:PASSWORD@HOST:PORT/DATABASE.'
    );
  }
  try {
    await createIfMissing(url);
    await withClient(url, markAsOurs);
  } catch (error) {
    throw explain(error, url);
  }
}

async function createIfMissing(url: string): Promise<void> {
  try {
    await withClient(url, (client) => client.query('SELECT 1'));
  } catch (error) {
    if (codeOf(error) !== '3D000') throw error;

    const name = pg.escapeIdentifier(new pg.Client(url).database ?? '');
    await withClient(withDatabaseName(url, 'postgres'), (client) =>
      client.query(`CREATE DATABASE ${name}`)
    ).catch((failure: unknown) => {
      // Another dev server may have created it in the same moment.
      if (!['42P04', '23505'].includes(codeOf(failure))) throw failure;
    });
  }
}

async function markAsOurs(client: pg.Client): Promise<void> {
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [MARKER_SCHEMA]);
  const { rows } = await client.query<{ foreign: boolean }>(
    `SELECT to_regnamespace($1) IS NULL AND EXISTS (
       SELECT FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')) AS foreign`,
    [MARKER_SCHEMA]
  );
  if (rows[0]?.foreign) {
    throw new SetupProblem(
      `The database "${client.database}" has tables that the dev server did not set up, so it may hold real members. Point DATABASE_URL at a new or empty database.`
    );
  }
  await client.query(`CREATE SCHEMA IF NOT EXISTS ${MARKER_SCHEMA}`);
}

function codeOf(error: unknown): string {
  return (error as { code?: string }).code ?? '';
}

export function explain(error: unknown, url: string): SetupProblem {
  if (error instanceof SetupProblem) return error;

  const { host, port, user, database } = new pg.Client(url);
  const code = codeOf(error);
  const cause = (error as Error).message || code;
  if (code.startsWith('28') || cause.startsWith('SASL')) {
    return new SetupProblem(
      `PostgreSQL refused the login of "${user}" (${cause}). Correct DATABASE_URL, or make the default role:\n  ${MAKE_ROLE}`
    );
  }
  if (code === '42501') {
    return new SetupProblem(
      `The role "${user}" may not create or set up the database "${database}" (${cause}). Allow it with ALTER ROLE "${user}" CREATEDB, or create the database with that role as its owner.`
    );
  }
  return new SetupProblem(
    `Can't reach PostgreSQL at ${host}:${port} (${cause}). Start it, or set DATABASE_URL to where it runs.`
  );
}
