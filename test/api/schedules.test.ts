import { routes, shiftDay } from '@pindocket/contract';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { connect } from '@pindocket/server/database/connect';
import { actorFor } from '@pindocket/server/rights/actor';
import { createJobsFor } from '@pindocket/server/schedules/createJobsFor';
import { runDueSchedules } from '@pindocket/server/schedules/runDueSchedules';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startSecondServer } from '../support/secondServer';
import { startTestServer } from '../support/testServer';

const DOORS = 80;
const PATIENTLY = { timeout: 20_000 };
let server, second, tech, mate, pool, doors;

beforeAll(async () => {
  server = await startTestServer();
  second = await startSecondServer(server.backend);
  ({ pool } = connect(server.backend.settings.databaseUrl));
  [tech, mate] = await Promise.all(['tech7', 'mate'].map(server.phoneOf));
  await tech.create('assets', { name: 'Boiler' });
  doors = [];
  while (doors.length < DOORS)
    doors.push(await tech.create('assets', { name: `Door ${doors.length}` }));
});
afterAll(async () => {
  await pool.end();
  await second.stop();
  await server.stop();
});

const schedule = (id, { values, ...more }, timeZone = 'Europe/London') =>
  server.configure({
    timeZone,
    schedules: [
      {
        id,
        name: 'Door round',
        sourceServiceId: 'assets',
        conditions: [{ field: 'name', op: 'contains', value: 'Door' }],
        job: {
          serviceId: 'jobs',
          values: { summary: `${id} $item.name`, asset: '$item.id', ...values },
        },
        every: 1,
        unit: 'weeks',
        ...more,
      },
    ],
  });
const jobsOf = (id) => tech.list('jobs', { search: id, limit: 200 });
const runAt = async (moment, { stores } = server.backend) =>
  runDueSchedules(stores, await loadInstallation(stores), new Date(moment));

test('two servers at once make one job for each matching item, and one message', async () => {
  await schedule('racing', {
    startsOn: '2090-01-02',
    values: { assignee: 'mate', due: '$today+7' },
  });
  await Promise.all(
    [server, second, server, second].map(({ backend }) => runAt('2090-01-02T09:00Z', backend)),
  );
  const jobs = await jobsOf('racing');
  expect(jobs.map(({ values }) => values.asset).sort()).toEqual(doors.map(({ id }) => id).sort());
  expect(jobs[0].values).toMatchObject({ due: '2090-01-09', costCentre: 'Estates' });
  expect((await tech.details(jobs[0].id)).checklist).toHaveLength(2);
  expect((await mate.ok(routes.listInbox)).messages).toMatchObject([
    { title: 'Jobs: 80 assigned to you' },
  ]);
});

test("the day turns in the installation's time zone", async () => {
  await schedule('zoned', { startsOn: '2090-01-02' }, 'Pacific/Auckland');
  await runAt('2090-01-01T10:59Z');
  expect(await jobsOf('zoned')).toHaveLength(0);
  await runAt('2090-01-01T11:00Z');
  expect(await jobsOf('zoned')).toHaveLength(DOORS);
});

test('weeks of downtime make one round, and the next comes on its usual day', async () => {
  await schedule('missed', { startsOn: '2090-01-02' });
  await runAt('2090-01-25T09:00Z');
  await runAt('2090-01-29T09:00Z');
  expect(await jobsOf('missed')).toHaveLength(DOORS);
  await runAt('2090-01-30T09:00Z');
  expect(await jobsOf('missed')).toHaveLength(2 * DOORS);
});

test('a server that starts makes what fell due while none ran', async () => {
  const installation = await schedule('overdue', { startsOn: '2090-01-02' });
  const busy = "select from pgboss.job where name = 'schedules' and state < 'completed'";
  await expect.poll(async () => (await pool.query(busy)).rowCount, PATIENTLY).toBe(0);
  await pool.query(
    `update configuration set version = version + 1,
      document = jsonb_set(document, '{schedules,0,startsOn}', to_jsonb($1::text))`,
    [shiftDay(installation.today(), -3)],
  );
  onTestFinished((await startSecondServer(server.backend)).stop);
  await expect.poll(() => jobsOf('overdue'), PATIENTLY).toHaveLength(DOORS);
});

test('a run that breaks off leaves nothing, and is made whole next time', async () => {
  await schedule('broken', { startsOn: '2090-01-02', values: { assignee: 'mate' } });
  await pool.query('alter table messages add constraint broken check (false) not valid');
  await expect(runAt('2090-01-02T09:00Z')).rejects.toThrow('could not run');
  await pool.query('alter table messages drop constraint broken');
  expect(await jobsOf('broken')).toHaveLength(0);
  await runAt('2090-01-02T09:05Z');
  expect(await jobsOf('broken')).toHaveLength(DOORS);
});

test('a schedule that is switched off makes nothing', async () => {
  await schedule('paused', { startsOn: '2090-01-02', enabled: false });
  await runAt('2090-01-02T09:00Z');
  expect(await jobsOf('paused')).toHaveLength(0);
});

test('a round whose assignee has left is still made, unassigned', async () => {
  await schedule('orphaned', { startsOn: '2090-01-02', values: { assignee: 'viewer' } });
  await server.configure({ users: [{ id: 'viewer', name: 'Vic Lund', disabled: true }] });
  await runAt('2090-01-02T09:00Z');
  const jobs = await jobsOf('orphaned');
  expect([jobs.length, jobs[0].values.assignee]).toEqual([DOORS, undefined]);
});

test('a person making a job for each item is held to their rights, and told which item fails', async () => {
  const dispatch = (userId, template) =>
    server.backend.stores.transaction(async (stores) => {
      const installation = await loadInstallation(stores);
      const actor = actorFor(installation, installation.activeUser(userId));
      return createJobsFor({ stores, actor }, actor.services.get('assets'), doors, template);
    });
  await expect(
    dispatch('tech7', { serviceId: 'jobs', values: { summary: '$item.tag' } }),
  ).rejects.toThrow(`For ${doors[0].id}, summary: Required`);
  await expect(
    dispatch('requester', { serviceId: 'assets', values: { name: 'Copy' } }),
  ).rejects.toMatchObject({ code: 'not_allowed' });
});

async function startHousekeeping() {
  const { rows } = await pool.query("select data from pgboss.schedule where name = 'housekeeping'");
  await server.backend.stores.jobs.add([rows[0].data]);
}

test('daily housekeeping forgets expired codes and repeats older than 90 days', async () => {
  await pool.query(`
    insert into codes values ('old', 'mate', 'phone', now() - interval '1 hour'),
      ('fresh', 'mate', 'phone', now() + interval '1 hour');
    insert into repeats values ('mate', 'old', '', 'null', now() - interval '91 days'),
      ('mate', 'fresh', '', 'null', now() - interval '89 days')`);
  await startHousekeeping();
  const left = 'select code_hash as key from codes union all select key from repeats';
  await expect
    .poll(async () => (await pool.query(left)).rows, PATIENTLY)
    .toEqual([{ key: 'fresh' }, { key: 'fresh' }]);
});

test('a create that is resent after years still makes one item', async () => {
  const create = () =>
    tech.ok(routes.createItem, {
      params: { id: 'jobs' },
      body: { values: { summary: 'Forgotten draft' } },
      key: 'aged-create',
    });
  const { item } = await create();
  await tech.ok(routes.saveItem, {
    params: { id: item.id },
    body: { version: item.version, values: { priority: 2 } },
    key: 'aged-save',
  });
  await pool.query(
    "update repeats set created_at = now() - interval '3 years' where key like 'aged-%'",
  );
  await startHousekeeping();
  const saves = "select key from repeats where key = 'aged-save'";
  await expect.poll(async () => (await pool.query(saves)).rows, PATIENTLY).toEqual([]);

  expect(await create()).toEqual({ item });
  expect(await jobsOf('Forgotten')).toHaveLength(1);
});
