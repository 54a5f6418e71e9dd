import { afterAll, expect, test } from 'vitest';

import { claimDevDatabase, withClient } from '../src/server/database';
import { createEmptyDatabase } from '../src/server/scratchDatabase';

const [foreign, ours] = [
  await createEmptyDatabase(),
  await createEmptyDatabase(),
];
afterAll(() => Promise.all([foreign.drop(), ours.drop()]));

const addTable = ({ url }) =>
  withClient(url, (client) => client.query('CREATE TABLE users ()'));

test('a database that the dev server did not set up is refused', async () => {
  await addTable(foreign);
  await expect(claimDevDatabase(foreign.url)).rejects.toThrow(
    'may hold real members'
  );
});

test('a missing database is created, and accepted again once it has tables', async () => {
  await ours.drop();
  await claimDevDatabase(ours.url);
  await addTable(ours);
  await expect(claimDevDatabase(ours.url)).resolves.toBeUndefined();
});

test('a refused login names its remedy', async () => {
  const url = Object.assign(new URL(ours.url), {
    username: 'repfellow_nobody',
  }).href;
  await expect(claimDevDatabase(url)).rejects.toThrow(
    /refused the login[^]*CREATE ROLE/
  );
});
