import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { indexCityNames } from '@repfellow/server/features/places/cities/nameIndex';

import { addDemoOnce, mountDemoReset } from '../demo';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/logins';
import { SetupProblem } from '../server/database';
import { DATABASE_URL } from '../server/environment';
import { type DevServer, startDevServer } from '../server/startDevServer';

interface Launch {
  host?: string;
  /** Starts Expo beside the server. When either ends, so does the other. */
  startApp?(server: DevServer): Promise<ChildProcess>;
}

/** The port in that setting, once it is known to be free. */
export async function freePort(
  setting: string,
  usual: number
): Promise<number> {
  const port = Number(process.env[setting] || usual);
  try {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch {
    throw new SetupProblem(
      `Port ${process.env[setting] || usual} is not free. Stop what listens there, or set ${setting} to another port.`
    );
  }
}

export async function launch({ host, startApp }: Launch): Promise<void> {
  // Listening from the start lets the demo data finish before a Ctrl-C takes effect.
  const interrupted = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve)
  );
  let server: DevServer | undefined;
  let app: ChildProcess | undefined;

  try {
    server = await startDevServer({
      databaseUrl: DATABASE_URL,
      host,
      port: await freePort('PORT', 3000),
    });
    indexCityNames();
    if (process.env.DEMO_DATA !== 'off') await offerDemo(server);
    server.mailbox.onMail = ({ to, text }) =>
      console.log(`\nMail to ${to}:\n${text}\n`);
    console.log(`Server: ${server.url}`);

    app = await startApp?.(server);
    await Promise.race([interrupted, ...(app ? [once(app, 'exit')] : [])]);
    process.exitCode = app?.exitCode ?? 0;
  } catch (error) {
    console.error(error instanceof SetupProblem ? error.message : error);
    process.exitCode = 1;
  } finally {
    app?.kill();
    await server?.stop();
  }
}

async function offerDemo(server: DevServer): Promise<void> {
  const added = addDemoOnce(server);
  server.routes.get(
    '/health',
    (_req, _res, next) => void added.then(next, next)
  );
  await added;
  mountDemoReset(server);

  console.log(`Test logins, all with the password ${DEMO_PASSWORD}:`);
  for (const { email, about } of DEMO_LOGINS)
    console.log(`  ${email.padEnd(20)} ${about}`);
}
