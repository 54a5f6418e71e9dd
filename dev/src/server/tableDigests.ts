import pg from 'pg';

/** Each table's count of rows and a hash of their contents. */
export async function tableDigests(
  client: pg.Client,
  except: string[] = []
): Promise<unknown[]> {
  const tables = await client.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [except]
  );
  const digests = tables.rows.map(
    ({ name }) =>
      `SELECT ${pg.escapeLiteral(name)} AS name, count(*), sum(hashtext(t::text)) FROM ${pg.escapeIdentifier(name)} t`
  );
  const { rows } = await client.query(
    `${digests.join(' UNION ALL ')} ORDER BY name`
  );
  return rows;
}
