import { LIMITS, routes } from '@pindocket/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { site } from '../support/site';
import { startTestServer } from '../support/testServer';
import { ROUTE_RULES, entitledClient } from './routeRules';
import { buildWorld } from './world';

const SEED = Number(process.env.PROPERTY_SEED ?? 9);
const RUNS = Number(process.env.PROPERTY_RUNS ?? 30);

const awkwardText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    'a\0b',
    '%',
    '\\',
    "'); drop table items; --",
    '<script>',
    '=1+1',
    '\r\nX: y',
    '../..x',
  ),
  fc.constantFrom(
    '__proto__',
    'constructor',
    'toString',
    '$me',
    '$today+9999',
    '$item.x',
    '{tag}',
    '0000-00-00',
  ),
  fc.constantFrom(
    '-1',
    '1e999',
    '2147483648',
    'JOB-99999999999999999999',
    'ﷺ'.repeat(200),
    'x'.repeat(4001),
  ),
  fc.string({ unit: 'binary' }),
);
const awkwardValue = fc.oneof(
  awkwardText,
  fc.constantFrom(
    null,
    undefined,
    true,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    5e-324,
    '\ud800',
    [],
    {},
    [[]],
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

const pathsIn = (value, path = []) =>
  Object.entries(value instanceof FormData ? Object.fromEntries(value) : value).flatMap(
    ([key, inner]) => [
      [...path, key],
      ...(typeof inner === 'object' && inner && !(inner instanceof Blob)
        ? pathsIn(inner, [...path, key])
        : []),
    ],
  );

function withValueAt(holder, [key, ...rest], value) {
  if (holder instanceof FormData) {
    const form = new FormData();
    for (const [name, part] of holder)
      form.set(name, name === key ? (JSON.stringify(value) ?? '').replace(/^"|"$/g, '') : part);
    return form;
  }
  const copy = Array.isArray(holder) ? [...holder] : { ...holder };
  copy[key] = rest.length > 0 ? withValueAt(holder[key], rest, value) : value;
  return copy;
}

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

// Last, since a spoilt configuration that is still valid changes what the other requests mean.
const names = Object.keys(ROUTE_RULES).sort(
  (a, b) => (a === 'changeConfiguration') - (b === 'changeConfiguration'),
);

test('a made-up cursor is refused or followed, under any sort', async () => {
  const tech = await server.phoneOf('tech7');
  const place = fc.oneof(
    awkwardValue,
    fc.record({ key: awkwardValue, sequence: fc.oneof(fc.maxSafeInteger(), awkwardValue) }),
  );
  const sort = fc.constantFrom(
    undefined,
    'summary',
    '-priority',
    'due',
    'trade',
    'urgent',
    'asset',
  );
  const holds = fc.asyncProperty(place, sort, async (made, by) => {
    const query = {
      sort: by,
      cursor: Buffer.from(JSON.stringify(made) ?? '').toString('base64url'),
    };
    expect([200, 400]).toContain(
      (await tech.send(routes.listItems, { params: { id: 'jobs' }, query })).status,
    );
    expect([200, 400]).toContain((await tech.send(routes.listInbox, { query })).status);
  });
  await fc.assert(holds, { seed: SEED, numRuns: RUNS * 4 });
});

test('a made-up filter is refused or applied', async () => {
  const tech = await server.phoneOf('tech7');
  const condition = fc.record({
    field: fc.constantFrom(
      'status',
      'id',
      'title',
      'createdBy',
      ...site().services[0].fields.map(({ key }) => key),
    ),
    op: fc.constantFrom('eq', 'neq', 'contains', 'gt', 'lt', 'between'),
    value: fc.oneof(awkwardValue, fc.tuple(awkwardValue, awkwardValue)),
  });
  const holds = fc.asyncProperty(condition, async (made) => {
    const { status } = await tech.send(routes.listItems, {
      params: { id: 'jobs' },
      query: { filter: [made] },
    });
    expect([200, 400]).toContain(status);
  });
  await fc.assert(holds, { seed: SEED, numRuns: RUNS * 8 });
});

test('too much JSON, too many fields and broken JSON are each refused by name', async () => {
  const admin = await server.consoleOf('admin');
  const values = { notes: 'x'.repeat(LIMITS.jsonBytes) };
  expect(
    await admin.send(routes.createItem, { params: { id: 'jobs' }, body: { values } }),
  ).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('1 MB of JSON') },
  });

  const { services } = site();
  services[1].fields.push(
    ...Array.from({ length: 200 }, (_, index) => ({ key: `f${index}`, label: 'F', type: 'text' })),
  );
  await expect(server.configure({ services })).rejects.toThrow('200 fields a service');

  const headers = { ...admin.headers, 'content-type': 'application/json' };
  const broken = await fetch(`${server.origin}/api/services/jobs/items`, {
    method: 'POST',
    headers,
    body: '{"values":',
  });
  expect([broken.status, (await broken.json()).code]).toEqual([400, 'invalid_request']);
});

test.each(names)('%s survives any one part of a good request being spoilt', async (name) => {
  const rule = ROUTE_RULES[name];
  const world = await buildWorld(server);
  const holds = fc.asyncProperty(
    fc.nat(),
    awkwardValue,
    awkwardText,
    async (choice, value, text) => {
      const good = await rule.request(world);
      const paths = pathsIn(good).filter((path) => path.length > 1 || path[0] === 'body');
      const path = paths[choice % paths.length] ?? ['query', 'unknown'];
      const spoilt = withValueAt(good, path, path[0] === 'params' ? text : value);
      const { status } = await (await entitledClient(server, rule)).send(routes[name], spoilt);
      expect(status).toBeLessThan(500);
    },
  );
  await fc.assert(holds, { seed: SEED, numRuns: RUNS, endOnFailure: true });
});
