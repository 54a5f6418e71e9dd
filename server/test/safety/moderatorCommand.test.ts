import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();
const COMMAND = fileURLToPath(
  new URL('../../src/cli/moderator.ts', import.meta.url)
);

const moderator = (...args) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', COMMAND, ...args], {
    env: { ...process.env, DATABASE_URL: world.databaseUrl },
  });

test('the command grants and revokes the role, for tokens in use too', async () => {
  const kim = await world.member({ email: 'kim@example.com' });
  await expectRefusal(kim.api.listReports(), 'forbidden');

  expect((await moderator('grant', ' Kim@Example.com')).stdout).toBe(
    'kim@example.com is now a moderator.\n'
  );
  expect((await kim.api.listReports()).items).toEqual([]);

  await moderator('revoke', 'kim@example.com');
  await expectRefusal(kim.api.listReports(), 'forbidden');
});

test.each([
  [['grant', 'nobody@example.com'], 1, 'No account uses nobody@example.com'],
  [['promote', 'kim@example.com'], 2, 'Usage:'],
])('%j fails with one clear line', async (args, code, message) => {
  await expect(moderator(...args)).rejects.toMatchObject({
    code,
    stderr: expect.stringContaining(message),
  });
});
