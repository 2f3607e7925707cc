import { LIMITS, routes } from '@pindocket/contract';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { listAll, storeItems } from '../support/bulk';
import { deleteItem } from '../support/deleteItem';
import { startFaultyLink } from '../support/faultyLink';
import { simulatedPhone } from '../support/simulatedPhone';
import { site } from '../support/site';
import { startTestServer } from '../support/testServer';

const ASSETS = 1000;

let server, office, link, phone, assets, own;

const heldIds = (serviceId) => phone.app.items.entries(serviceId).map(({ item }) => item.id);
const isOnDisk = (text) => [...phone.disk.values()].some((value) => value.includes(text));
const ownJob = (summary) => office.create('jobs', { summary, assignee: 'tech7' });

/** Gives the requests that the refresh made, and what it left on the phone. */
async function refresh() {
  link.traffic.length = 0;
  const { after } = await phone.app.held.refresh();
  return { calls: link.traffic.map(({ url }) => url.split('/').at(-1)), ...after };
}

async function restart() {
  await phone.restart();
  await phone.app.items.load();
}

beforeAll(async () => {
  server = await startTestServer();
  office = await server.phoneOf('mate');
  const names = ['Échangeur', 'Pump', 'Air handler'];
  const values = Array.from({ length: ASSETS }, (_, n) => ({
    name: `${names[n % 3]} ${n}`,
    cost: n % 7,
  }));
  assets = await storeItems(server, 'assets', values);
  own = await ownJob('Belt squeal');
});
beforeEach(async () => {
  link = await startFaultyLink(server.origin);
  phone = simulatedPhone(server, link);
  await phone.register();
});
afterEach(() => {
  phone.switchOff();
  link.stop();
});
afterAll(() => server.stop());

test('a job that was never opened is on the phone, and opens without reading the other items', async () => {
  await refresh();
  await phone.restart();
  const { parts } = await phone.app.items.find(own.id);
  expect(parts.checklist.map(({ text }) => text)).toEqual(['Isolate', 'Repair']);
  expect(heldIds('assets')).toEqual([]);
});

test('a refresh with no change is one small request, also after a restart', async () => {
  await refresh();
  await phone.restart();
  expect((await refresh()).calls).toEqual(['manifest']);
  expect(link.traffic[0].bytes).toBeLessThan(1000);
});

test('lists on the phone match those of the server', async () => {
  await refresh();
  const service = (await office.ok(routes.getConfig)).services.find(({ id }) => id === 'assets');
  const dear = [{ field: 'cost', op: 'gt', value: 4 }];
  for (const { search, conditions, sort } of [
    { search: 'echangeur 12' },
    { search: 'ai', conditions: dear },
    { conditions: dear, sort: '-cost' },
    { search: 'pump 9', sort: 'name' },
  ]) {
    const listed = await listAll(office, 'assets', {
      search,
      filter: conditions,
      sort,
      limit: 200,
    });
    const context = { userId: 'tech7', today: '2027-01-07' };
    expect(listed).not.toEqual([]);
    expect(phone.app.search.select(service, { search, conditions, sort }, context)).toEqual(listed);
  }
});

test('a refresh that was cut off goes on from where it stopped', async () => {
  let allowed = 4;
  link.faultOf = () => allowed-- <= 0 && 'dropped request';
  await expect(refresh()).rejects.toThrow();
  link.faultOf = () => undefined;
  await phone.restart();
  expect((await refresh()).calls).toEqual(['manifest', 'items', 'items', 'items']);
  expect(heldIds('assets')).toHaveLength(ASSETS);
});

test('a damaged part of the cache is fetched again', async () => {
  await refresh();
  phone.disk.set(
    [...phone.disk.keys()].find((key) => key.includes('/assets/')),
    '[{"item":',
  );
  await restart();
  expect(heldIds('assets').length).toBeLessThan(ASSETS);
  await refresh();
  await restart();
  expect(heldIds('assets')).toHaveLength(ASSETS);
});

test('where storage runs out, own work comes first and the rest is named as cut', async () => {
  phone.storageBytes = 120_000;
  expect((await refresh()).holdings).toMatchObject([
    { serviceId: 'jobs', isCut: false },
    { serviceId: 'assets', isCut: true },
  ]);
  await restart();
  expect(heldIds('jobs')).toEqual([own.id]);

  phone.storageBytes = Infinity;
  expect((await refresh()).holdings[1]).toMatchObject({ isCut: false, count: ASSETS });
});

test('over the limit in bytes, own work and the newest items stay, and the cut is named', async () => {
  const limit = vi.spyOn(LIMITS, 'heldBytes', 'get').mockReturnValue(100_000);
  onTestFinished(() => limit.mockRestore());
  expect((await refresh()).holdings).toMatchObject([
    { serviceId: 'jobs', isCut: false, count: 1 },
    { serviceId: 'assets', isCut: true },
  ]);
  const { items } = phone.app;
  const bytes = items.bytesIn('jobs', 'work') + items.bytesIn('assets', 'items');
  expect(bytes).toBeGreaterThan(99_000);
  expect(bytes).toBeLessThanOrEqual(100_000);

  await restart();
  const held = heldIds('assets');
  expect(new Set(held)).toEqual(new Set(assets.slice(-held.length).map(({ id }) => id)));
  expect(await refresh()).toMatchObject({ calls: ['manifest'], holdings: [{}, { isCut: true }] });
});

test('only what changed is fetched', async () => {
  await refresh();
  await office.save(assets[5], { name: 'Renamed' });
  expect((await refresh()).calls).toEqual(['manifest', 'items']);
  await restart();
  expect(phone.app.items.peek(assets[5].id).item.title).toBe('Renamed');
});

test('items that were deleted or reassigned leave the phone, held or only seen', async () => {
  const [deleted, reassigned] = [await ownJob('Gone: deleted'), await ownJob('Gone: reassigned')];
  const seen = await office.create('jobs', { summary: 'Gone: only seen' });
  await phone.open(seen);
  await refresh();
  expect(heldIds('jobs')).toHaveLength(4);

  await deleteItem(server, deleted.id);
  await deleteItem(server, seen.id);
  await office.save(reassigned, { assignee: 'mate' });
  await refresh();
  expect([heldIds('jobs'), isOnDisk('Gone')]).toEqual([[own.id], false]);
});

test('a right that is taken away takes its items, and their titles in lookups', async () => {
  await office.create('jobs', { summary: 'Service', assignee: 'tech7', asset: assets[1].id });
  await refresh();
  expect(isOnDisk('Pump')).toBe(true);

  const { roles } = site();
  delete roles[0].services.assets;
  await server.configure({ roles });
  await refresh();
  await server.configure({ roles: site().roles });
  expect([heldIds('assets'), isOnDisk('Pump')]).toEqual([[], false]);
});
