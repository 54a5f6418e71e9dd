import {
  type ChildProcess,
  spawn,
  type StdioOptions,
} from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

import { PROJECT_ROOT } from '../server/environment';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const HAS_DISPLAY =
  process.platform !== 'linux' ||
  !!(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);

/** Runs Expo's CLI in a workspace, with no calls to Expo's services. */
export function spawnExpo(
  workspace: 'app' | 'dev',
  args: string[],
  env: NodeJS.ProcessEnv = {},
  stdio: StdioOptions = 'inherit'
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: path.join(PROJECT_ROOT, workspace),
    stdio,
    env: {
      ...process.env,
      NODE_OPTIONS: '',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...(!HAS_DISPLAY && { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
      ...env,
    },
  });
}

export async function exportBundles(
  workspace: 'app' | 'dev',
  args: string[],
  env: NodeJS.ProcessEnv = {}
): Promise<void> {
  const [code] = await once(
    spawnExpo(workspace, ['export', ...args], env, [
      'ignore',
      'ignore',
      'inherit',
    ]),
    'exit'
  );
  if (code !== 0) throw new Error(`expo export failed in ${workspace}/.`);
}
