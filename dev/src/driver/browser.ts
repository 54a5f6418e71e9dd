import path from 'node:path';
import express from 'express';
import which from 'which';

import { exportBundles } from '../launch/expo';
import { SetupProblem } from '../server/database';
import { PROJECT_ROOT } from '../server/environment';
import type { DevServer } from '../server/startDevServer';

export const WEB_BUILD = path.join(PROJECT_ROOT, 'dev/dist');

export function buildWebApp(): Promise<void> {
  return exportBundles('dev', ['--platform', 'web']);
}

/** Serves that build from the server's own address. */
export function serveWebApp(server: DevServer): void {
  server.routes
    .use(express.static(WEB_BUILD))
    .get('/invite/:code', (_req, res) =>
      res.sendFile('index.html', { root: WEB_BUILD })
    );
}

export function chromiumOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath)
    throw new SetupProblem(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.'
    );
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
