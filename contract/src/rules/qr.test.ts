import { describe, expect, test } from 'vitest';
import type { DataItem } from '../model/item';
import type { QrRoute } from '../model/qrRoute';
import type { ServiceConfig } from '../model/service';
import { type FindScanned, qrRouteFault, resolveScan } from './qr';

const services = [
  { id: 'jobs', idPrefix: 'JOB', presetFilters: [{ id: 'mine' }], actions: [{ id: 'signOff' }] },
  { id: 'assets', idPrefix: 'AS', tagField: 'tag', presetFilters: [], actions: [{ id: 'stop' }] },
  { id: 'rooms', idPrefix: 'RM', tagField: 'number', presetFilters: [], actions: [] },
] as unknown as ServiceConfig[];

const qrRoutes: QrRoute[] = [
  { pattern: 'https://fm.example/a/{tag}', kind: 'openItem', params: { serviceId: 'assets' } },
  { pattern: 'https://fm.example/find?t={tag}', kind: 'openItem', params: {} },
  { pattern: 'list:{serviceId}:{presetId}', kind: 'openService', params: {} },
  { pattern: 'do:{actionId}:{id}', kind: 'runAction', params: {} },
  { pattern: 'stop:{tag}', kind: 'runAction', params: { serviceId: 'assets', actionId: 'stop' } },
  { pattern: 'JOB-{tag}', kind: 'openItem', params: { serviceId: 'rooms' } },
];

const tags = {
  'JOB-1': '',
  'JOB-101': '',
  'AS-2': 'AHU 1/B',
  'AS-3': 'JOB-1',
  'AS-4': '101',
  'AS-6': '50%',
  'RM-5': '101',
};

const find: FindScanned = async ({ idPrefix }, by, key) => {
  const match = Object.entries(tags).find(
    ([id, tag]) => id.startsWith(idPrefix) && key === (by === 'id' ? id : tag),
  );
  return match && ({ id: match[0] } as DataItem);
};

const scan = (text: string, lookupServiceId?: string) =>
  resolveScan(text, { services, qrRoutes, lookupServiceId }, find);
const opens = (id: string) => ({ kind: 'openItem', item: { id } });

describe('a global scan', () => {
  test('tries the routes, then an ID, then a tag', async () => {
    expect(await scan('JOB-101')).toEqual(opens('RM-5'));
    expect(await scan('JOB-1')).toEqual(opens('JOB-1'));
    expect(await scan('ahu 1/b')).toEqual(opens('AS-2'));
    expect(await scan('AHU 9')).toBeNull();
  });

  test.each([
    'https://fm.example/a/AHU%201%2FB',
    'HTTPS://FM.EXAMPLE/A/AHU 1/B\r\n',
    'https://fm.example/a/AHU%201%2FB?from=label#top',
    'https://fm.example/find?t=AHU%201%2FB&from=label',
  ])('reads the tag out of %j', async (text) => {
    expect(await scan(text)).toEqual(opens('AS-2'));
  });

  test('takes a stray percent sign as it stands', async () => {
    expect(await scan('https://fm.example/a/50%')).toEqual(opens('AS-6'));
  });

  test('names the service, preset or action as configured, whatever the case on the label', async () => {
    expect(await scan('LIST:JOBS:MINE')).toEqual({
      kind: 'openService',
      serviceId: 'jobs',
      presetId: 'mine',
    });
    expect(await scan('DO:SIGNOFF:job-1')).toEqual({
      kind: 'runAction',
      item: { id: 'JOB-1' },
      actionId: 'signOff',
    });
    expect(await scan('list:payroll:mine')).toBeNull();
  });
});

describe('a scan into a lookup', () => {
  test('looks only in the target service', async () => {
    expect(await scan('101', 'rooms')).toEqual(opens('RM-5'));
    expect(await scan('JOB-1', 'assets')).toEqual(opens('AS-3'));
    expect(await scan('https://fm.example/a/101', 'rooms')).toBeNull();
    expect(await scan('list:jobs:mine', 'jobs')).toBeNull();
  });

  test("takes the item from an action's label, and leaves the action", async () => {
    expect(await scan('stop:101', 'assets')).toEqual(opens('AS-4'));
  });
});

test.each<[string, QrRoute['kind'], string]>([
  ['{site}{tag}', 'openItem', 'Put some text between two placeholders'],
  ['asset/{code}', 'openItem', 'The pattern needs {id} or {tag}'],
  ['start/{id}', 'runAction', 'Name the action to run'],
  ['stores', 'openService', 'Name the service to open'],
])('the route %s is refused', (pattern, kind, fault) => {
  expect(qrRouteFault({ pattern, kind, params: {} })).toBe(fault);
});
