import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { type PhonePlatform, PLATFORMS } from '@repfellow/contract';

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

/** Gives the bundle's path. */
async function exportBundle(
  platform: PhonePlatform,
  folder: string,
  flags: string[] = []
): Promise<string> {
  // Hermes has no compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64'
      ? ['--no-bytecode']
      : [];
  await exportBundles(
    'app',
    ['--platform', platform, '--output-dir', folder, ...bytecode, ...flags],
    { SERVER_URL: 'https://api.example.com' }
  );

  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(folder, 'metadata.json'), 'utf8')
  ) as { fileMetadata: Record<PhonePlatform, { bundle: string }> };
  return path.join(folder, fileMetadata[platform].bundle);
}

export async function checkPhoneBundles(folder: string): Promise<void> {
  for (const platform of PLATFORMS) {
    assertNothingFromDev(
      await exportBundle(platform, folder, ['--source-maps'])
    );
    console.log(`✓ The ${platform} bundle holds nothing from dev/`);
  }

  // Without a source map the bundle keeps its debug tables, so this is its larger form.
  const { size } = statSync(await exportBundle('android', folder));
  const verdict = `The Android bundle is ${(size / 1e6).toFixed(2)} MB, and may be 7`;
  assert(size < MOST_ANDROID_BYTES, verdict);
  console.log(`✓ ${verdict}`);
}
