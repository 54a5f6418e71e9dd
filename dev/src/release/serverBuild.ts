import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

import { startProductionServer } from '../driver/productionServer';
import { PROJECT_ROOT } from '../server/environment';
import { assertNothingFromDev } from './phoneBundles';

const SHIPPED = [
  'package.json',
  'package-lock.json',
  'tsconfig.json',
  'tsconfig.base.json',
  'contract',
  'server',
];

/** Installs and builds as docs/production.md says, in a copy that has no dev/ folder. */
export async function checkServerBuild(checkout: string): Promise<void> {
  for (const entry of SHIPPED) {
    cpSync(path.join(PROJECT_ROOT, entry), path.join(checkout, entry), {
      recursive: true,
      filter: (source) =>
        !['node_modules', 'dist'].includes(path.basename(source)),
    });
  }
  for (const args of [
    ['ci', '--omit=dev', '--workspace=server'],
    ['run', 'build'],
  ]) {
    execFileSync('npm', args, {
      cwd: checkout,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }

  assertNothingFromDev(path.join(checkout, 'server/dist/main.js'));
  console.log(
    '✓ The server builds with production dependencies and nothing from dev/'
  );

  await assert.rejects(
    startProductionServer(checkout, {}),
    /DATABASE_URL is missing[^]*SMTP_URL is missing/
  );
  console.log('✓ It names its missing settings');
}
