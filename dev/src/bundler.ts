import { setTimeout as pause } from 'node:timers/promises';
import type { DevOptions } from './devOptions';
import { runInPreview } from './tools';

/** Starts Metro for the preview, and waits until it serves the page. */
export async function startBundler({ apiUrl, previewPort, onLan }: DevOptions) {
  const flags = ['start', '--port', `${previewPort}`, onLan ? '--lan' : '--localhost'];
  const metro = runInPreview('expo', flags, {
    env: { EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  const isServing = () =>
    fetch(`http://localhost:${previewPort}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isServing())) {
    if (metro.exitCode !== null) {
      throw new Error(
        `The preview did not start. If port ${previewPort} is taken, set PREVIEW_PORT.`,
      );
    }
    await pause(250);
  }
  return {
    async stop() {
      metro.kill();
      await metro;
    },
  };
}
