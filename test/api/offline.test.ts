import { HELD_BATCH, LIMITS, routes } from '@pindocket/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { storeItems } from '../support/bulk';
import { deleteItem } from '../support/deleteItem';
import { site } from '../support/site';
import { BACKENDS, startTestServer } from '../support/testServer';

const manifestOf = (phone, body = {}) => phone.ok(routes.getManifest, { body });
const holdingOf = async (phone, serviceId, body) =>
  (await manifestOf(phone, body)).holdings.find((holding) => holding.serviceId === serviceId);
const batchOf = (id, items) => ({
  params: { id },
  body: { sequences: items.map(({ sequence }) => sequence) },
});

describe.each(BACKENDS)('what a phone holds, on %s', (kind) => {
  let server, tech, requester, pump, vault, own, others;

  beforeAll(async () => {
    server = await startTestServer(kind);
    [tech, requester] = await Promise.all(['tech7', 'requester'].map(server.phoneOf));
    [pump, vault] = await storeItems(server, 'assets', [
      { name: 'Pump' },
      { name: 'Vault', secure: true },
    ]);
    [own, others] = await storeItems(server, 'jobs', [
      { summary: 'Mine', assignee: 'tech7' },
      { summary: 'Theirs', assignee: 'mate' },
    ]);
  });
  afterAll(() => server.stop());

  test("lists the user's own work first, then the marked services", async () => {
    expect((await manifestOf(tech)).holdings).toMatchObject([
      { serviceId: 'jobs', depth: 'work', isCut: false, contents: { sequences: [own.sequence] } },
      {
        serviceId: 'assets',
        depth: 'items',
        contents: { sequences: [vault.sequence, pump.sequence] },
      },
    ]);
  });

  test('sends a list again only once something in it has changed', async () => {
    const tags = (await manifestOf(tech)).holdings.map(({ tag }) => tag);
    const sent = async () =>
      (await manifestOf(tech, { tags })).holdings.filter(({ contents }) => contents);
    expect(await sent()).toEqual([]);

    await tech.ok(routes.postComment, { params: { id: own.id }, body: { id: 'c1', text: 'Seen' } });
    expect(await sent()).toMatchObject([
      { serviceId: 'jobs', contents: { revisions: [own.revision + 1] } },
    ]);
  });

  test('gives work exactly as Details does', async () => {
    const { details } = await tech.ok(routes.getHeldWork, batchOf('jobs', [own]));
    expect(details).toEqual([await tech.details(own.id)]);
  });

  test('gives away nothing that the user may not read', async () => {
    expect((await holdingOf(requester, 'assets')).contents.sequences).toEqual([pump.sequence]);
    const { items } = await requester.ok(
      routes.getHeldItems,
      batchOf('assets', [pump, vault, own]),
    );
    expect(items.map(({ id }) => id)).toEqual([pump.id]);
    expect(await requester.ok(routes.getHeldWork, batchOf('jobs', [own]))).toEqual({ details: [] });

    const viewer = await server.phoneOf('viewer');
    expect(await holdingOf(viewer, 'assets')).toBeUndefined();
    expect((await viewer.send(routes.getHeldItems, batchOf('assets', [pump]))).status).toBe(404);
  });

  test('names the seen items that are forbidden, deleted or unknown alike', async () => {
    await deleteItem(server, others.id);
    const seen = [pump.id, vault.id, others.id, 'JOB-999999', 'nonsense'];
    expect((await manifestOf(requester, { seen })).unavailable).toEqual(seen.slice(1));
    expect((await manifestOf(tech, { seen })).unavailable).toEqual(seen.slice(2));
  });

  test('stamps a service anew when a field is removed, and not for an unrelated change', async () => {
    const { stamp } = await holdingOf(tech, 'assets');
    await server.configure({ name: 'Plant A North' });
    expect((await holdingOf(tech, 'assets')).stamp).toBe(stamp);

    const { services } = site();
    services[1].fields = services[1].fields.filter(({ key }) => key !== 'cost');
    await server.configure({ services });
    expect((await holdingOf(tech, 'assets')).stamp).not.toBe(stamp);
  });

  test('refuses a batch that is too long, by name', async () => {
    const tooMany = Array.from({ length: HELD_BATCH.work + 1 }, () => own);
    const { status, body } = await tech.send(routes.getHeldWork, batchOf('jobs', tooMany));
    expect([status, body.message]).toEqual([400, expect.stringContaining('At most 50')]);
  });

  test('keeps the newest own work where there is more than a phone holds, and says so', async () => {
    const round = Array.from({ length: LIMITS.heldOwnItems }, () => ({
      summary: 'Door',
      assignee: 'tech7',
    }));
    await storeItems(server, 'jobs', round);
    const { isCut, contents } = await holdingOf(tech, 'jobs');
    expect([isCut, contents.sequences.length]).toEqual([true, LIMITS.heldOwnItems]);
    expect(contents.sequences).not.toContain(own.sequence);
  });
});
