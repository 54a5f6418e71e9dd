import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface LogLine {
  level: number;
  msg: string;
  port?: number;
}

export interface ProductionServer {
  url: string;
  child: ChildProcess;
  log: LogLine[];
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the built server of a checkout, as `npm start` does, with only these settings. */
export async function startProductionServer(
  checkout: string,
  settings: Record<string, string>
): Promise<ProductionServer> {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    cwd: checkout,
    env: { PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close') as Promise<[number | null]>;
  const log: LogLine[] = [];
  let complaints = '';
  child.stderr.on('data', (chunk) => (complaints += chunk));

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line) as LogLine;
      log.push(entry);
      if (entry.msg === 'listening') resolve(entry.port);
    });
    void closed.then(() => reject(new Error(complaints)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    child,
    log,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
