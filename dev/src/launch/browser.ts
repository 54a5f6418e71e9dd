import { spawnExpo } from './expo';
import { freePort, launch } from './launch';

await launch({
  async startApp(server) {
    const port = await freePort('APP_PORT', 8081);
    console.log(
      `App:    http://localhost:${port}  (each tab is its own member; Ctrl-C stops it all)\n`
    );
    return spawnExpo(
      'dev',
      ['start', '--web', '--localhost', '--port', String(port)],
      { EXPO_PUBLIC_DEV_SERVER: server.url },
      ['ignore', 'inherit', 'inherit']
    );
  },
});
