import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!found) throw new Error('--lan needs a network that this machine shares with the phone.');
  return found.address;
}

export type DevOptions = ReturnType<typeof readDevOptions>;

export function readDevOptions({ DATABASE_URL, PORT, PREVIEW_PORT }: NodeJS.ProcessEnv) {
  const flag = { type: 'boolean', default: false } as const;
  const { values } = parseArgs({ options: { 'no-app': flag, memory: flag, lan: flag } });
  const port = Number(PORT || 4000);
  const previewPort = Number(PREVIEW_PORT || 8081);
  const host = values.lan ? lanAddress() : 'localhost';
  const namedDatabase = DATABASE_URL && decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  return {
    withApp: !values['no-app'],
    inMemory: values.memory,
    onLan: values.lan,
    database: namedDatabase || 'pindocket_demo',
    port,
    deskPort: port + 1,
    previewPort,
    apiUrl: `http://${host}:${port}`,
    previewUrl: `http://${host}:${previewPort}`,
  };
}
