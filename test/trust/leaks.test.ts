import { routes } from '@pindocket/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { BACKENDS, startTestServer } from '../support/testServer';
import { SECRET, SECRET_LATITUDE, buildWorld } from './world';

describe.each(BACKENDS)('what a requester learns of items beyond their rights, on %s', (kind) => {
  let server, world, requester;
  beforeAll(async () => {
    server = await startTestServer(kind);
    world = await buildWorld(server);
    requester = await server.phoneOf('requester');
  });
  afterAll(() => server.stop());

  test('a forbidden item answers exactly like a missing one', async () => {
    const answerFor = async (id) => (await requester.send(routes.getItem, { params: { id } })).body;
    expect(await answerFor(world.job.id)).toEqual(await answerFor('JOB-999999'));
    const naming = async (asset) => (await requester.save(world.requestersJob, { asset })).body;
    const other = await world.admin.create('assets', { name: SECRET, secure: true });
    expect(await naming(other.id)).toEqual(await naming('AS-999999'));
  });

  test('their own job shows a forbidden asset by ID alone: no title, history title or position', async () => {
    const { id } = world.requestersJob;
    const details = await requester.details(id);
    expect(details.item.values.asset).toBe(world.asset.id);
    const seen = JSON.stringify([
      details,
      await requester.ok(routes.getHistory, { params: { id } }),
    ]);
    expect(seen).not.toContain(SECRET);
    expect(seen).not.toContain(String(SECRET_LATITUDE));
    expect((await world.admin.details(id)).borrowedLocation).toMatchObject({
      lat: SECRET_LATITUDE,
    });
  });

  test('a list sorted by that asset does not carry its title in the cursor', async () => {
    await requester.create('jobs', { summary: 'Second' });
    const { nextCursor } = await requester.ok(routes.listItems, {
      params: { id: 'jobs' },
      query: { sort: 'asset', limit: 1 },
    });
    expect(JSON.parse(Buffer.from(nextCursor, 'base64url').toString()).key).toMatch(/^as-\d+$/);
  });

  test('searches, counts, pins and the offline refresh leave it out', async () => {
    expect(await requester.list('jobs', { search: SECRET })).toEqual([]);
    expect(await requester.list('assets')).toEqual([]);
    expect((await requester.ok(routes.getHomeCounts)).counts.map(({ count }) => count)).toEqual([
      1, 0,
    ]);
    expect((await requester.ok(routes.listPins, { params: { id: world.plan.id } })).pins).toEqual(
      [],
    );
    const { holdings } = await requester.ok(routes.getManifest, { body: {} });
    expect(holdings.flatMap(({ contents }) => contents.sequences)).toEqual([
      world.requestersJob.sequence,
    ]);

    const dispatcher = await server.consoleOf('dispatcher');
    expect(await dispatcher.ok(routes.countItems, { params: { id: 'jobs' } })).toEqual({
      count: 1,
    });
  });

  test('someone with no services gets neither colleagues nor plans', async () => {
    const newcomer = await server.phoneOf('newcomer');
    expect((await newcomer.ok(routes.listPeople)).people).toEqual([]);
    expect((await newcomer.ok(routes.getConfig)).layouts).toEqual([]);
    const image = await fetch(server.origin + world.plan.imageUrl, { headers: newcomer.headers });
    expect(image.status).toBe(404);
  });
});
