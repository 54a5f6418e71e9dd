import { networkInterfaces } from 'node:os';

import { SetupProblem } from '../server/database';
import { spawnExpo } from './expo';
import { freePort, launch } from './launch';

function addressOnWifi(port: number): string {
  const card = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!card)
    throw new SetupProblem(
      'This computer is on no network that a phone could share. Join one, or set SERVER_URL.'
    );
  return `http://${card.address}:${port}`;
}

await launch({
  // The phone calls over Wi-Fi. The dev routes still answer on loopback only.
  host: '0.0.0.0',
  async startApp(server) {
    const SERVER_URL = process.env.SERVER_URL ?? addressOnWifi(server.port);
    console.log(`The phone will call ${SERVER_URL}. Mailed codes show here.\n`);
    return spawnExpo(
      'app',
      ['start', '--port', String(await freePort('APP_PORT', 8081))],
      { SERVER_URL }
    );
  },
});
