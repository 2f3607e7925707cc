import { createHash } from 'node:crypto';
import { configurationChangeSchema, routes } from '@pindocket/contract';
import { applyConfiguration } from '@pindocket/server/configuration/changeConfiguration';
import pg from 'pg';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { site } from '../support/site';
import { BACKENDS, startTestServer } from '../support/testServer';

const fieldOf = (service, key) => service.fields.find((field) => field.key === key);
const dropField = (service, key) =>
  (service.fields = service.fields.filter((field) => field.key !== key));

describe.each(BACKENDS)('the configuration on %s', (kind) => {
  let server, tech;
  beforeEach(async () => {
    server = await startTestServer(kind);
    tech = await server.phoneOf('tech7');
  });
  afterEach(() => server.stop());

  function change(edit) {
    const configuration = site();
    const [jobs, assets] = configuration.services;
    edit({ jobs, assets, configuration });
    return server.configure(configuration);
  }
  const refusedPaths = (edit) =>
    change(edit).then(
      () => [],
      (problem) => Object.keys(problem.fields),
    );

  test("a user's configuration is cut to their rights, behind an ETag", async () => {
    const servicesOf = async (userId) =>
      (await (await server.phoneOf(userId)).ok(routes.getConfig)).services;
    expect(await servicesOf('newcomer')).toEqual([]);
    expect(await servicesOf('viewer')).toMatchObject([
      { id: 'jobs', canCreate: false, actions: [] },
    ]);
    expect(await servicesOf('admin')).toEqual([]);

    const headers = { 'if-none-match': (await tech.send(routes.getConfig)).headers.get('etag') };
    expect((await tech.send(routes.getConfig, { headers })).status).toBe(304);
    await change(({ jobs }) => (jobs.name = 'Work'));
    expect((await tech.ok(routes.getConfig, { headers })).services[0].name).toBe('Work');
  });

  test('mistakes are reported by path, and change nothing', async () => {
    expect(await refusedPaths(({ jobs }) => (jobs.fields[1].type = 'colour'))).toEqual([
      'services.0.fields.1.type',
    ]);
    expect(await refusedPaths(({ jobs }) => dropField(jobs, 'due'))).toEqual([
      'services.0.listFields',
      'services.0.presetFilters.1.conditions.0',
      'services.0.presetFilters.1.sort',
    ]);
    const paths = await refusedPaths(({ jobs, assets, configuration }) => {
      assets.idPrefix = 'JOB';
      jobs.actions[0].toStatus = 'Begun';
      jobs.actions[0].sets.due = '$me';
      assets.pageLinks[0].filterTemplate[0].value = '$item.cost';
      configuration.roles[0].services.jobs.actions.fly = true;
      configuration.users[0].roles = ['wizard'];
    });
    expect(paths).toEqual([
      'services.1.idPrefix',
      'services.0.actions.0.toStatus',
      'services.0.actions.0.sets.due',
      'services.1.pageLinks.0.filterTemplate.0',
      'roles.0.services.jobs.actions.fly',
      'users.tech7.roles',
    ]);
    expect((await tech.ok(routes.getConfig)).version).toBe(1);
  });

  test('a change that would strand stored values is refused', async () => {
    const strand = ({ jobs }) => {
      jobs.idPrefix = 'WO';
      fieldOf(jobs, 'priority').type = 'text';
      fieldOf(jobs, 'trade').options.shift();
    };
    expect(await refusedPaths(strand)).toEqual([]);
    await change(() => {});
    await tech.create('jobs', { summary: 'Leak', priority: 2, trade: 'Plumbing' });
    await tech.create('assets', { name: 'Pump' });
    expect(await refusedPaths(strand)).toEqual([
      'services.0.idPrefix',
      'services.0.fields.2',
      'services.0.fields.4',
    ]);
    expect(await refusedPaths(({ assets }) => (assets.statuses = [{ name: 'Live' }]))).toEqual([
      'services.1.statuses',
    ]);
    await expect(
      server.configure({
        services: [],
        roles: site().roles.map(({ id, name }) => ({ id, name })),
        qrRoutes: [],
      }),
    ).rejects.toThrow('holds items');
  });

  test('a removed field keeps its values, and what an outdated phone sends for it', async () => {
    const before = await tech.create('jobs', { summary: 'One', notes: 'Asbestos' });
    await change(({ jobs }) => dropField(jobs, 'notes'));
    const during = await tech.create('jobs', { summary: 'Two', notes: 'Asbestos too' });
    expect((await tech.details(before.id)).item.values.notes).toBeUndefined();
    expect(await tech.list('jobs', { search: 'asbestos' })).toEqual([]);

    await change(() => {});
    expect(await tech.list('jobs', { search: 'asbestos' })).toMatchObject([
      { id: during.id, values: { notes: 'Asbestos too' } },
      { id: before.id, values: { notes: 'Asbestos' }, version: 1 },
    ]);
  });

  test('a new title field retitles the items and the lookups that name them', async () => {
    const asset = await tech.create('assets', { name: 'Pump', tag: 'PMP-7' });
    const job = await tech.create('jobs', { summary: 'Leak', asset: asset.id });
    await change(({ assets }) => (assets.titleField = 'tag'));
    expect((await tech.details(job.id)).item.lookupTitles.asset).toBe('PMP-7');
  });

  test('a field whose values repeat cannot become the tag', async () => {
    await Promise.all([1, 2].map(() => tech.create('assets', { name: 'Pump' })));
    expect(await refusedPaths(({ assets }) => (assets.tagField = 'name'))).toEqual([
      'services.1.tagField',
    ]);
  });

  test('a field added later holds 4,000 characters and can be filtered, once indexed', async () => {
    await change(({ assets }) =>
      assets.fields.push({ key: 'manual', label: 'Manual', type: 'text' }),
    );
    await server.backend.stores.items.tune();
    const manual = Array.from({ length: 4000 }, (_, index) =>
      String.fromCharCode(0x4e00 + index),
    ).join('');
    const { id } = await tech.create('assets', { name: 'Chiller', manual });
    const filter = [{ field: 'manual', op: 'contains', value: manual.slice(-5) }];
    expect(await tech.list('assets', { filter })).toMatchObject([{ id }]);
  });

  test('500 options in a column, and a preset of long texts, are taken and still sort and filter', async () => {
    const noise = (index, length) =>
      createHash('shake256', { outputLength: length / 2 })
        .update(String(index))
        .digest('hex');
    const options = Array.from({ length: 500 }, (_, index) => noise(index, 40));
    const conditions = [1, 2, 3, 4].map((index) => ({
      field: 'name',
      op: 'neq',
      value: noise(index, 4000),
    }));
    await change(({ assets }) => {
      assets.fields.push({ key: 'make', label: 'Make', type: 'choice', options });
      assets.listFields = ['make'];
      assets.presetFilters = [{ id: 'others', name: 'Others', conditions }];
    });
    await server.backend.stores.items.tune();
    const first = await tech.create('assets', { name: 'Chiller', make: options[3] });
    const second = await tech.create('assets', { name: 'Boiler', make: options[400] });
    const listed = await tech.list('assets', { filter: conditions.slice(0, 1), sort: 'make' });
    expect(listed.map(({ id }) => id)).toEqual([first.id, second.id]);
  });

  test("an option's quotes and backslashes stay text in its column's index and sort", async () => {
    const options = ["O'Neill'); --", 'A\\', '$1 ?'];
    await change(({ assets }) => {
      assets.fields.push({ key: 'make', label: 'Make', type: 'choice', options });
      assets.listFields = ['make'];
    });
    await server.backend.stores.items.tune();
    for (const make of options) await tech.create('assets', { name: 'Chiller', make });
    const listed = await tech.list('assets', { sort: 'make' });
    expect(listed.map(({ values }) => values.make)).toEqual(options);
  });

  test('the last administrator cannot be disabled', async () => {
    const admin = { ...site().users.find((user) => user.admin), disabled: true };
    await expect(server.configure({ users: [admin] })).rejects.toMatchObject({
      code: 'last_administrator',
    });
  });
});

test('a write that meets a change of its service follows the new rules', async () => {
  const server = await startTestServer();
  const database = new pg.Pool({ connectionString: server.backend.settings.databaseUrl });
  onTestFinished(() => database.end().then(server.stop));
  const tech = await server.phoneOf('tech7');
  const { services } = configurationChangeSchema.parse(site());
  services[1].statuses[0].name = 'Live';

  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
  let created;
  await server.backend.stores.transaction(async (stores) => {
    await applyConfiguration(stores, { services });
    created = tech.create('assets', { name: 'Pump' });
    await expect
      .poll(async () => (await database.query(waiting)).rowCount, { timeout: 20_000 })
      .toBe(1);
  });
  expect((await created).status).toBe('Live');
});
