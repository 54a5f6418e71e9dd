// Checks what gets shipped: the phone bundles and the production server.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkPhoneBundles } from './phoneBundles';
import { checkServerBuild } from './serverBuild';
import { checkServerLife } from './serverLife';

const folder = mkdtempSync(path.join(tmpdir(), 'repfellow-release-'));
try {
  await checkServerBuild(folder);
  await checkServerLife(folder);
  await checkPhoneBundles(path.join(folder, 'bundles'));
} finally {
  rmSync(folder, { recursive: true });
}
