import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Node's arguments for the production entry point, as built or straight from its source. */
export const SERVER_ENTRY = {
  built: ['server/dist/main.js'],
  source: ['--import', 'tsx', 'server/src/main.ts'],
};

export interface ServerProcess {
  origin: string;
  pid: number | undefined;
  log: string[];
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The production server as a process of its own, on a loopback port. */
export async function startServerProcess(
  entry: string[],
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, entry, {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const log: string[] = [];
  const origin = await new Promise<string>((resolve, reject) => {
    void exited.then(() => reject(new Error('The server did not start')));
    createInterface(child.stdout).on('line', (line) => {
      log.push(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
  return {
    origin,
    pid: child.pid,
    log,
    async stop(signal) {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
