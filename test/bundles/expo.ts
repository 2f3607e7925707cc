import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const cwd = fileURLToPath(new URL('../../app', import.meta.url));

const env = {
  ...process.env,
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo's command line on the production app, and gives what it printed. */
export async function expo(...args: string[]): Promise<string> {
  return (await promisify(execFile)('npx', ['expo', ...args], { cwd, env })).stdout;
}
