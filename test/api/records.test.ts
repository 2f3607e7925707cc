import { routes } from '@pindocket/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

let server, admin, dispatcher;
beforeAll(async () => {
  server = await startTestServer();
  [admin, dispatcher] = await Promise.all(['admin', 'dispatcher'].map(server.consoleOf));
});
afterAll(() => server.stop());

const [jobs, assets] = [{ id: 'jobs' }, { id: 'assets' }];
const idsOf = (items) => items.map(({ id }) => id);
const valuesOf = async ({ id }) => (await admin.details(id)).item.values;
const setDeleted = (client, items, deleted) =>
  client.send(routes.setDeleted, { params: assets, body: { ids: idsOf(items), deleted } });

test('a field is set on every selected item, or on none', async () => {
  const first = await admin.create('jobs', { summary: 'First' });
  const second = await admin.create('jobs', { summary: 'Second' });
  const moved = (await admin.save(second, { priority: 2 })).body.item;
  const assign = (items) =>
    admin.send(routes.changeItems, { body: { items, values: { assignee: 'mate' } } });

  expect((await assign([first, second])).body).toEqual({
    code: 'version_conflict',
    message: expect.stringContaining(second.id),
  });
  expect(await valuesOf(first)).not.toHaveProperty('assignee');

  expect((await assign([first, moved])).body).toEqual({ count: 2 });
  expect(await valuesOf(second)).toMatchObject({ assignee: 'mate', priority: 2 });
});

test('a job is made for each selected item, once however often it is sent', async () => {
  const doors = [
    await admin.create('assets', { name: 'Door 1' }),
    await admin.create('assets', { name: 'Door 2' }),
  ];
  const job = { serviceId: 'jobs', values: { summary: 'Inspect $item.name', asset: '$item.id' } };
  const input = { params: assets, body: { ids: idsOf(doors), job }, key: 'round' };
  expect(await dispatcher.ok(routes.createJobs, input)).toEqual({ count: 2 });
  expect(await dispatcher.ok(routes.createJobs, input)).toEqual({ count: 2 });
  expect(await admin.list('jobs', { search: 'inspect', sort: 'summary' })).toMatchObject([
    { title: 'Inspect Door 1', values: { asset: doors[0].id } },
    { title: 'Inspect Door 2', values: { asset: doors[1].id } },
  ]);
});

test('a dispatcher reaches nothing beyond their own rights', async () => {
  const vault = await admin.create('assets', { name: 'Vault', secure: true });
  const hidden = await admin.create('jobs', { summary: 'Vault alarm' });
  const job = { serviceId: 'jobs', values: { summary: '$item.name' } };
  const refusals = await Promise.all([
    dispatcher.send(routes.createJobs, { params: assets, body: { ids: [vault.id], job } }),
    dispatcher.send(routes.listItemDetails, { params: assets, query: { ids: [vault.id] } }),
    dispatcher.send(routes.changeItems, { body: { items: [hidden], values: { priority: 1 } } }),
    dispatcher.send(routes.setLocation, { params: hidden, body: { location: null } }),
    setDeleted(dispatcher, [vault], true),
    dispatcher.send(routes.listDeletedItems, { params: assets }),
  ]);
  expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 404, 403, 403]);

  const search = { params: jobs, query: { search: 'vault' } };
  expect(await admin.ok(routes.countItems, search)).toEqual({ count: 1 });
  expect(await dispatcher.ok(routes.countItems, search)).toEqual({ count: 0 });
  expect((await dispatcher.ok(routes.listItemDetails, search)).details).toEqual([]);
});

test('details come for a whole filter by pages, or for a selection in its order', async () => {
  const made = [];
  for (const priority of [3, 1, 2])
    made.push(await admin.create('jobs', { summary: 'Sheet', priority }));
  const read = (query) => admin.ok(routes.listItemDetails, { params: jobs, query });
  const priorities = ({ details }) => details.map(({ item }) => item.values.priority);

  const query = { search: 'sheet', sort: 'priority', limit: 2 };
  const page = await read(query);
  expect(priorities(page)).toEqual([1, 2]);
  expect(page.details[0].checklist).toHaveLength(2);
  expect(priorities(await read({ ...query, cursor: page.nextCursor }))).toEqual([3]);
  expect(priorities(await read({ ids: [made[2].id, made[0].id] }))).toEqual([2, 3]);
});

test('a deleted item leaves the lists, and comes back whole with its history', async () => {
  const pump = await admin.create('assets', { name: 'Pump', tag: '004210' });
  expect((await setDeleted(admin, [pump], true)).body).toEqual({ count: 1 });
  expect((await setDeleted(admin, [pump], true)).body).toEqual({ count: 0 });
  expect(await admin.list('assets', { search: 'pump' })).toEqual([]);
  expect(idsOf((await admin.ok(routes.listDeletedItems, { params: assets })).items)).toEqual([
    pump.id,
  ]);

  await setDeleted(admin, [pump], false);
  expect(await valuesOf(pump)).toEqual(pump.values);
  const { entries } = await admin.ok(routes.getHistory, { params: pump });
  expect(entries.map(({ kind }) => kind)).toEqual(['restored', 'deleted', 'created']);
});

test('an item is not restored while another has taken its tag', async () => {
  const old = await admin.create('assets', { name: 'Old fan', tag: 'FAN-1' });
  await setDeleted(admin, [old], true);
  await admin.create('assets', { name: 'New fan', tag: 'FAN-1' });
  expect((await setDeleted(admin, [old], false)).body.fields).toEqual({
    tag: 'Another item already has this tag',
  });
});

test('coordinates are set and cleared by those who may edit', async () => {
  const tank = await admin.create('assets', { name: 'Tank' });
  const locate = (client, location) =>
    client.send(routes.setLocation, { params: tank, body: { location } });
  await locate(admin, { lat: 53.4, lng: -2.9 });
  expect((await locate(dispatcher, null)).status).toBe(403);
  expect((await locate(admin, { lat: 91, lng: 0 })).body.fields).toHaveProperty(['location.lat']);
  expect((await admin.details(tank.id)).item).toMatchObject({
    version: 1,
    location: { lat: 53.4, lng: -2.9 },
  });
  await locate(admin, null);
  expect((await admin.details(tank.id)).item).not.toHaveProperty('location');
});
