import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { PROBLEMS, Problem } from '@pindocket/contract';
import type { Backend } from '../backend';
import { describeStartFailure } from '../database/failures';
import { openBackend } from '../openBackend';
import { loadSettings } from '../settings';

/** Gives a command the installation that the settings name, for as long as it runs. */
export const onInstallation =
  <Inputs extends unknown[]>(command: (backend: Backend, ...inputs: Inputs) => Promise<void>) =>
  async (...inputs: Inputs): Promise<void> => {
    const backend = await openBackend(loadSettings());
    await command(backend, ...inputs).finally(() => backend.close());
  };

/** npm runs a script in the project's root, and keeps the folder where it was typed in INIT_CWD. */
export function findFile(path: string, folder = process.env.INIT_CWD ?? '.'): string {
  const file = resolve(folder, path);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new Error(`There is no file ${file}`);
  return file;
}

export function describeFailure(error: unknown): string {
  if (!(error instanceof Problem && error.fields)) return describeStartFailure(error);
  const faults = Object.entries(error.fields).map(([path, reason]) => `  ${path}: ${reason}`);
  return [`${PROBLEMS[error.code][1]}:`, ...faults].join('\n');
}
