import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { routes } from '@pindocket/contract';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../support/apiClient';
import { startTestServer } from '../support/testServer';
import { startRestoredServer } from './restoredServer';
import { SECRET, buildWorld } from './world';

async function runFromManual(command, env) {
  const manual = await readFile(new URL('../../docs/deploying.md', import.meta.url), 'utf8');
  const [script] = new RegExp(`^${command} [^\`]+`, 'm').exec(manual);
  await execa('sh', ['-ec', script], { env });
}

test("the manual's commands back up a running installation and restore it whole", async () => {
  const BACKUP = await mkdtemp(join(tmpdir(), 'pindocket-backup-'));
  const original = await startTestServer();
  onTestFinished(() => Promise.all([original.stop(), rm(BACKUP, { recursive: true })]));
  const { job, photo } = await buildWorld(original);
  const before = await original.phoneOf('tech7');
  const { databaseUrl, mediaDir } = original.backend.settings;

  await runFromManual('pg_dump', { BACKUP, DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir });
  const origin = await startRestoredServer((settings) =>
    runFromManual('pg_restore', { BACKUP, ...settings }),
  );

  const after = apiClient(origin, before.headers);
  const file = { params: { id: job.id, attachmentId: photo.id } };
  expect(await after.details(job.id)).toEqual(await before.details(job.id));
  expect(await after.ok(routes.getAttachmentFile, file)).toEqual(
    await before.ok(routes.getAttachmentFile, file),
  );
  const next = await after.create('jobs', { summary: `${SECRET} again` });
  expect(await after.list('jobs', { search: SECRET })).toMatchObject([
    { id: next.id },
    { id: job.id },
  ]);
});
