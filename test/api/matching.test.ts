import {
  OPERATORS_BY_TYPE,
  filterableFields,
  inListOrder,
  matchesSearch,
  passesAll,
  readSort,
  routes,
  searchNeedles,
  searchTextOf,
  toTests,
} from '@pindocket/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listAll, storeItems } from '../support/bulk';
import { startTestServer } from '../support/testServer';

const SEED = 20270107;
const WORDS =
  "pump Pump PUMPS Échangeur echangeur Straße İzmir ΟΔΟΣ 空调 空 ปั๊ม AHU-2 ahu-10 007 7 a b 50% x_y \\ o'clock 🔧".split(
    ' ',
  );
const LONG = 'long '.repeat(9);

const word = fc.constantFrom(...WORDS, LONG.trim());
const text = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
const fragment = fc
  .tuple(text, fc.nat(3), fc.integer({ min: 1, max: 8 }))
  .map(([whole, start, length]) =>
    [...whole]
      .slice(start, start + length)
      .join('')
      .trim(),
  );
const number = fc.constantFrom(-1.5, 0, 0.1, 1, 2, 3, 10, 1e21);
const day = fc.constantFrom('1999-12-31', '2027-01-09', '2027-01-10', '2027-10-01');

let server, assetIds;
beforeAll(async () => {
  server = await startTestServer();
  const assets = fc.sample(fc.record({ name: text, secure: fc.boolean() }), {
    seed: SEED,
    numRuns: 12,
  });
  assetIds = (await storeItems(server, 'assets', assets)).map(({ id }) => id);
});
afterAll(() => server.stop());

function valueFor(field) {
  if (field.options) return fc.constantFrom(...field.options);
  if (field.type === 'lookup')
    return fc.constantFrom(...(field.key === 'asset' ? assetIds : ['tech7', 'mate', 'viewer']));
  return { text, number, date: day, bool: fc.boolean() }[field.type];
}

const conditionOn = (field) =>
  fc.constantFrom(...OPERATORS_BY_TYPE[field.type]).chain((op) => {
    const one = valueFor(field);
    const special = {
      between: fc.tuple(one, one),
      contains: fragment.filter(Boolean),
      gt: one,
      lt: one,
    };
    return (special[op] ?? fc.option(one)).map((value) => ({ field: field.key, op, value }));
  });

test("SQL gives the rows that the contract's matcher gives, in the same order", async () => {
  // This user reads every job but only some assets, so some titles may not order the list.
  await server.configure({
    users: [{ id: 'auditor', name: 'Auditor', roles: ['viewer', 'requester'] }],
  });
  const phone = await server.phoneOf('auditor');
  const service = (await phone.ok(routes.getConfig)).services.find(({ id }) => id === 'jobs');
  const values = fc.record(
    Object.fromEntries(service.fields.map((field) => [field.key, valueFor(field)])),
    { requiredKeys: ['summary'] },
  );
  await storeItems(server, 'jobs', fc.sample(values, { seed: SEED, numRuns: 120 }));
  const everything = await listAll(phone, 'jobs', { limit: 200 });

  const field = fc.constantFrom(...filterableFields(service));
  const selection = fc.record(
    {
      filter: fc.array(field.chain(conditionOn), { maxLength: 2 }),
      search: fc.oneof(fc.constant(''), fragment),
      sort: fc.tuple(fc.constantFrom('', '-'), field).map(([sign, { key }]) => sign + key),
    },
    { requiredKeys: ['filter', 'search'] },
  );
  let matched = 0;
  const agree = fc.asyncProperty(selection, async (query) => {
    const tests = toTests(service, query.filter, { userId: 'auditor', today: '2027-01-09' });
    const expected = everything.filter(
      (item) =>
        passesAll(item, tests) &&
        matchesSearch(searchTextOf(service.fields, item), searchNeedles(query.search)),
    );
    matched += Math.sign(expected.length);
    const actual = await listAll(phone, 'jobs', { ...query, limit: 45 });
    expect(actual.map(({ id }) => id)).toEqual(
      inListOrder(expected, readSort(service, query.sort)).map(({ id }) => id),
    );
  });
  await fc.assert(agree, { seed: SEED, numRuns: 400 });
  expect(matched).toBeGreaterThan(200);
});
