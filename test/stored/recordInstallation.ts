// Records an installation as this version stores it: `npx tsx test/stored/recordInstallation.ts NAME`.
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { routes } from '@pindocket/contract';
import { execa } from 'execa';
import { startTestServer } from '../support/testServer';
import { SECRET, buildWorld } from '../trust/world';

const folder = join(import.meta.dirname, 'installations', process.argv[2]);
await mkdir(folder);
const server = await startTestServer();
const { job, asset, tag, entry, photo, plan, requestersJob } = await buildWorld(server);
const tech = await server.phoneOf('tech7');
await tech.ok(routes.setChecklistEntry, {
  params: { id: job.id, entryId: entry.id },
  body: { done: true },
});
await tech.act(requestersJob, 'close', { reason: 'Réparé' });
const mate = await server.phoneOf('mate');
await mate.ok(routes.forwardItem, {
  params: { id: job.id },
  body: { id: 'forward-1', toUserId: 'tech7', message: 'Yours' },
});

const questions = [
  ['getConfig', {}],
  ...[job, asset, requestersJob].flatMap(({ id }) =>
    ['getItem', 'getHistory'].map((route) => [route, { params: { id } }]),
  ),
  ['listItems', { params: { id: 'jobs' }, query: { search: SECRET } }],
  ['resolveScan', { body: { text: tag, serviceId: 'assets' } }],
  ['listPins', { params: { id: plan.id } }],
  ['listInbox', {}],
];
const answers = [];
for (const [route, input] of questions)
  answers.push({ route, input, answer: await tech.ok(routes[route], input) });
const files = [photo.url, photo.thumbUrl, plan.imageUrl];

const { databaseUrl, mediaDir } = server.backend.settings;
const { stdout: dump } = await execa('pg_dump', [
  '--inserts',
  '--no-owner',
  '--no-comments',
  databaseUrl,
]);
// Without psql's own commands, any client can load it.
await writeFile(join(folder, 'database.sql'), dump.replace(/^(--.*|\\.*)?\n/gm, ''));
await writeFile(
  join(folder, 'answers.json'),
  JSON.stringify({ headers: tech.headers, answers, files }),
);
await cp(mediaDir, join(folder, 'media'), { recursive: true });
await server.stop();
