import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { DEMO_PASSWORD } from '../demo/logins';
import { exportBundles } from '../launch/expo';

const MOST_ANDROID_BYTES = 7_000_000;

/** Fails if a bundle was made from any file in dev/. */
export function assertNothingFromDev(bundle: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as {
    sources: string[];
  };
  const ours = sources.filter((source) => !source.includes('node_modules/'));
  assert(
    ours.some((source) => source.includes('contract/src/')),
    `${bundle}.map does not list our files.`
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)dev\//.test(source)),
    []
  );
  assert(
    !readFileSync(bundle).includes(DEMO_PASSWORD),
    `${bundle} holds the test password.`
  );
}

export async function checkPhoneBundles(folder: string): Promise<void> {
  // Hermes has no compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64'
      ? ['--no-bytecode']
      : [];
  await exportBundles(
    'app',
    [
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      folder,
      ...bytecode,
    ],
    { SERVER_URL: 'https://api.example.com' }
  );

  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(folder, 'metadata.json'), 'utf8')
  ) as { fileMetadata: Record<'ios' | 'android', { bundle: string }> };
  for (const platform of ['ios', 'android'] as const) {
    const bundle = path.join(folder, fileMetadata[platform].bundle);
    const { size } = statSync(bundle);
    assertNothingFromDev(bundle);
    console.log(
      `✓ The ${platform} bundle (${(size / 1e6).toFixed(2)} MB) holds nothing from dev/`
    );
    assert(
      platform === 'ios' || size < MOST_ANDROID_BYTES,
      'The Android bundle is over 7 MB.'
    );
  }
}
