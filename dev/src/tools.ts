import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const PROJECT_ROOT = folder('../..');

/** Runs Expo's command line in the preview's project, with all that needs the internet turned off. */
export const runInPreview = execa({
  cwd: folder('../preview'),
  preferLocal: true,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
});

/** The same in the production app's project. */
export const runInApp = runInPreview({ cwd: folder('../../app'), env: { NODE_ENV: 'production' } });

export async function buildConsole(): Promise<void> {
  await execa('vite', ['build'], {
    cwd: folder('../../console'),
    preferLocal: true,
    env: { NODE_ENV: 'production' },
  });
}
