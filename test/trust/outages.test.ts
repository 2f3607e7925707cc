import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { routes } from '@pindocket/contract';
import { SERVER_ENTRY, startServerProcess } from '@pindocket/dev/serverProcess';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiClient } from '../support/apiClient';
import { listAll } from '../support/bulk';
import { formOf, mediaContainer } from '../support/mediaFixtures';
import { startTestServer } from '../support/testServer';

const WAIT = { timeout: 20_000 };

// The test server prepares the installation. The production entry point, in a process of its own, suffers.
let installation, database, headers, running, phone;

async function start() {
  const { databaseUrl, mediaDir, domainId } = installation.backend.settings;
  const address = new URL(databaseUrl);
  address.searchParams.set('application_name', 'under test');
  const settings = {
    DATABASE_URL: address.href,
    MEDIA_DIR: mediaDir,
    DOMAIN_ID: domainId,
    LOG_LEVEL: 'debug',
  };
  running = await startServerProcess(SERVER_ENTRY.source, settings);
  phone = apiClient(running.origin, headers);
}

const connections = (select, where = 'true') =>
  database.query(
    `select ${select} from pg_stat_activity where datname = current_database() and application_name = 'under test' and ${where}`,
  );

/** Holds a save at its last statement, the history entry, while `meanwhile` runs. */
async function saveHeldUp(job, key, meanwhile) {
  const holder = await database.connect();
  await holder.query('begin; lock table history in share mode');
  const answer = phone.save(job, { priority: 5 }, key);
  await expect
    .poll(async () => (await connections('pid', "wait_event_type = 'Lock'")).rowCount, WAIT)
    .toBe(1);
  await meanwhile();
  await holder.query('commit');
  holder.release();
  return answer;
}

beforeAll(async () => {
  installation = await startTestServer();
  ({ headers } = await installation.phoneOf('tech7'));
  database = new pg.Pool({ connectionString: installation.backend.settings.databaseUrl });
  await start();
});
afterAll(async () => {
  await running.stop();
  await database.end();
  await installation.stop();
});

test('killed amid writes and an upload, it loses nothing confirmed and doubles nothing resent', async () => {
  const job = await phone.create('jobs', { summary: 'Filmed' });
  const video = () =>
    formOf({ id: 'video-1', type: 'video', file: mediaContainer('isom', 400_000) });
  const encoded = new Response(video());
  const upload = request(`${running.origin}/api/items/${job.id}/attachments`, {
    method: 'POST',
    headers: { ...headers, 'content-type': encoded.headers.get('content-type') },
  });
  upload.on('error', () => {}).write(Buffer.from(await encoded.arrayBuffer()).subarray(0, 200_000));
  const halfFiles = () => readdir(join(installation.backend.settings.mediaDir, 'incoming'));
  await expect.poll(halfFiles, WAIT).toHaveLength(1);

  const keys = Array.from({ length: 150 }, () => randomUUID());
  const create = (key) =>
    phone.ok(routes.createItem, {
      params: { id: 'jobs' },
      body: { values: { summary: `Storm ${key}` } },
      key,
    });
  const confirmed = [];
  await Promise.allSettled(
    keys.map(async (key) => {
      if (confirmed.push((await create(key)).item) === 20) await running.stop('SIGKILL');
    }),
  );
  expect(confirmed.length).toBeLessThan(keys.length);

  await start();
  const stored = () => listAll(phone, 'jobs', { search: 'storm', limit: 200 });
  expect(await stored()).toEqual(expect.arrayContaining(confirmed));
  await Promise.all(keys.map(create));
  expect((await stored()).map(({ title }) => title).sort()).toEqual(
    keys.map((key) => `Storm ${key}`).sort(),
  );
  expect(await halfFiles()).toEqual([]);
  await phone.ok(routes.uploadAttachment, { params: { id: job.id }, body: video() });
  expect((await phone.details(job.id)).attachments).toMatchObject([{ sizeBytes: 400_000 }]);
});

test('with its database connections cut mid-save, it says so, stores no half, and recovers', async () => {
  const job = await phone.create('jobs', { summary: 'Cut off' });
  const answer = await saveHeldUp(job, 'cut-1', () =>
    connections('pg_terminate_backend(pid, 5000)'),
  );
  expect(answer).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
  await expect.poll(async () => (await phone.send(routes.getHealth)).status, WAIT).toBe(200);
  expect((await phone.details(job.id)).item).toEqual(job);
  expect((await phone.save(job, { priority: 5 }, 'cut-1')).body.item.version).toBe(2);
});

test('a write that fails with the commit already on its way is reported, and stores no half', async () => {
  const job = await phone.create('jobs', { summary: 'Unrecorded' });
  await database.query('alter table history add constraint broken check (false) not valid');
  const answer = await phone.save(job, { priority: 5 }, 'failed-1');
  await database.query('alter table history drop constraint broken');
  expect(answer.status).toBe(500);
  expect((await phone.details(job.id)).item).toEqual(job);
  expect((await phone.save(job, { priority: 5 }, 'failed-1')).body.item.version).toBe(2);
});

test('neither its log nor its database holds a code or a token', async () => {
  const code = await installation.invite('mate');
  const body = { domainId: 'plant-a', userId: 'mate', deviceId: 'phone', code };
  const unused = await installation.invite('mate');
  const { sessionToken } = await phone.ok(routes.register, { body });
  await phone.send(routes.register, { body });
  await apiClient(running.origin, { authorization: `Bearer ${sessionToken}` }).ok(
    routes.listPeople,
    { query: { search: 'private' } },
  );
  await expect.poll(() => running.log.join('\n'), WAIT).toContain('/api/people');

  const { rows } = await database.query(
    'select codes::text from codes union all select sessions::text from sessions',
  );
  const written = JSON.stringify([running.log, rows]);
  for (const secret of [code, unused, unused.replaceAll('-', ''), sessionToken, 'private'])
    expect(written).not.toContain(secret);
});

test('told to stop, it finishes the request in hand and exits cleanly', async () => {
  const job = await phone.create('jobs', { summary: 'Last one' });
  let exitCode;
  const answer = await saveHeldUp(job, 'last-1', async () => {
    exitCode = running.stop('SIGTERM');
    await expect
      .poll(() => phone.send(routes.getHealth).catch(() => 'closed'), WAIT)
      .toBe('closed');
  });
  expect([answer.status, await exitCode]).toEqual([200, 0]);
});
