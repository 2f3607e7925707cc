import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';

/** An upload that sends nothing for this long is cut off. */
export const UPLOAD_IDLE_MS = 60_000;
const ABANDONED_MS = 10 * UPLOAD_IDLE_MS;

const incomingFolder = (mediaDir: string): string => join(mediaDir, 'incoming');

/** Several servers share the folder, so each file's name says which process is writing it. */
export const newIncomingPath = (mediaDir: string): string =>
  join(incomingFolder(mediaDir), [randomUUID(), process.pid, hostname()].join('@'));

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

function isAbandoned(name: string, writtenAt: number): boolean {
  if (writtenAt < Date.now() - ABANDONED_MS) return true;
  const [, pid, host] = name.split('@');
  if (host !== hostname()) return false;
  // A restarted container gives the new server the old one's number.
  return Number(pid) === process.pid ? writtenAt < performance.timeOrigin : !isRunning(Number(pid));
}

async function sweep(mediaDir: string): Promise<void> {
  const folder = incomingFolder(mediaDir);
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    // An upload that finishes meanwhile takes its file away.
    const file = await stat(join(folder, name)).catch(() => undefined);
    if (file && isAbandoned(name, file.mtimeMs)) await rm(join(folder, name), { force: true });
  }
}

/** Deletes the half files that a killed server left: at start, and regularly for other hosts' sake. */
export async function keepIncomingSwept(app: FastifyInstance, mediaDir: string): Promise<void> {
  const run = () =>
    sweep(mediaDir).catch((err: unknown) => app.log.error({ err }, 'Cannot use the media folder'));
  await run();
  const timer = setInterval(() => void run(), ABANDONED_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
