import { dayIn, routes, shiftDay } from '@pindocket/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listAll, storeItems } from '../support/bulk';
import { BACKENDS, startTestServer } from '../support/testServer';

const titles = (items) => items.map(({ title }) => title);
const where = (field, op, value) => ({ field, op, value });

describe.each(BACKENDS)('lists on %s', (kind) => {
  let server, tech;
  const today = dayIn('Europe/London');
  const jobTitles = async (query) => titles(await tech.list('jobs', query));

  beforeAll(async () => {
    server = await startTestServer(kind);
    tech = await server.phoneOf('tech7');
    await storeItems(server, 'jobs', [
      { summary: 'Échangeur 2', priority: 1, due: shiftDay(today, -3), assignee: 'tech7' },
      { summary: 'Pump YNC54980', priority: 3, due: shiftDay(today, 3), trade: 'Électrique' },
      { summary: '三楼空调故障', priority: 10, notes: '100% of $me' },
      { summary: 'Straße blocked', assignee: 'mate' },
    ]);
  });
  afterAll(() => server.stop());

  test('a blank parameter counts as none', async () => {
    expect(await jobTitles({ search: '', filter: '', cursor: '', limit: '' })).toEqual(
      await jobTitles(),
    );
  });

  test.each([
    ['Échangeur', ['Échangeur 2']],
    ['échangeur', ['Échangeur 2']],
    ['2 ECHANGEUR', ['Échangeur 2']],
    ['54980', ['Pump YNC54980']],
    ['pu', ['Pump YNC54980']],
    ['mp', []],
    ['pump straße', []],
    ['strasse', ['Straße blocked']],
    ['空调', ['三楼空调故障']],
    ['job-1002', ['Pump YNC54980']],
    ['%', []],
    ["' or 1=1 --", []],
  ])('searching %s', async (search, expected) => {
    expect(await jobTitles({ search })).toEqual(expected);
  });

  test.each([
    [[where('priority', 'gt', 2)], ['三楼空调故障', 'Pump YNC54980']],
    [[where('status', 'eq', 'Open'), where('priority', 'lt', '3')], ['Échangeur 2']],
    [[where('priority', 'between', [3, 9])], ['Pump YNC54980']],
    [[where('priority', 'eq', null)], ['Straße blocked']],
    [[where('assignee', 'eq', '$me')], ['Échangeur 2']],
    [
      [where('assignee', 'neq', '$me'), where('priority', 'neq', 10)],
      ['Straße blocked', 'Pump YNC54980'],
    ],
    [[where('due', 'between', ['$today', '$today+7'])], ['Pump YNC54980']],
    [[where('notes', 'contains', '% of $me')], ['三楼空调故障']],
    [[where('summary', 'eq', 'echangeur 2')], ['Échangeur 2']],
    [[where('trade', 'contains', 'elec')], ['Pump YNC54980']],
  ])('filtering by %j', async (filter, expected) => {
    expect(await jobTitles({ filter })).toEqual(expected);
  });

  test('numbers sort as numbers, with blanks last either way', async () => {
    const priorities = async (sort) =>
      (await listAll(tech, 'jobs', { sort, limit: 1 })).map(({ values }) => values.priority);
    expect(await priorities('priority')).toEqual([1, 3, 10, undefined]);
    expect(await priorities('-priority')).toEqual([10, 3, 1, undefined]);
  });

  test.each([
    ['colour', { filter: [where('colour', 'eq', 'red')] }],
    ['priority', { filter: [where('priority', 'gt', 'high')] }],
    ['due', { filter: [where('due', 'between', '2027-01-01')] }],
    ['20 conditions', { filter: Array(21).fill(where('priority', 'gt', 1)) }],
    ['filter', { filter: '[{' }],
    ['200 items a page', { limit: 201 }],
    ['cursor', { cursor: 'nonsense' }],
    ['sort', { sort: 'colour' }],
  ])('a bad query is refused, naming %s', async (name, query) => {
    const { status, body } = await tech.send(routes.listItems, { params: { id: 'jobs' }, query });
    expect([status, body.message]).toEqual([400, expect.stringContaining(name)]);
  });

  test("Home's counts follow the presets", async () => {
    expect((await tech.ok(routes.getHomeCounts)).counts).toEqual([
      { serviceId: 'jobs', presetId: 'mine', count: 1 },
      { serviceId: 'jobs', presetId: 'overdue', count: 1 },
    ]);
  });

  test('5,071 items stored at one moment page without a repeat or a gap, and an edit moves none', async () => {
    const values = Array.from({ length: 5071 }, (_, index) => ({
      name: `Unit ${index}`,
      cost: index,
    }));
    const stored = await storeItems(server, 'assets', values);
    await tech.save(stored[100], { name: 'Edited' });
    const paged = await listAll(tech, 'assets', { limit: 200 });
    expect(paged.map(({ id }) => id)).toEqual(stored.map(({ id }) => id).reverse());
    expect(titles(await tech.list('assets', { filter: [where('cost', 'lt', 3)] }))).toEqual([
      'Unit 2',
      'Unit 1',
      'Unit 0',
    ]);
    expect(titles(await tech.list('assets', { search: 'edited' }))).toEqual(['Edited']);
  });
});
