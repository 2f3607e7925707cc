import { createServer } from 'node:http';
import { MAX_SCAN_LENGTH, routes } from '@pindocket/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { storeItems } from '../support/bulk';
import { deleteItem } from '../support/deleteItem';
import { site } from '../support/site';
import { BACKENDS, startTestServer } from '../support/testServer';

const qrRoutes = [
  ...site().qrRoutes,
  { pattern: 'start/{id}', kind: 'runAction', params: { serviceId: 'jobs', actionId: 'start' } },
  { pattern: 'list/{serviceId}', kind: 'openService' },
  { pattern: 'http://127.0.0.1:{port}/{tag}', kind: 'openItem' },
];

describe.each(BACKENDS)('scans on %s', (kind) => {
  let server, tech, requester, viewer;
  beforeAll(async () => {
    server = await startTestServer(kind, { configuration: { ...site(), qrRoutes } });
    [tech, requester, viewer] = await Promise.all(
      ['tech7', 'requester', 'viewer'].map(server.phoneOf),
    );
  });
  afterAll(() => server.stop());

  const scan = (text, serviceId, user = tech) =>
    user.ok(routes.resolveScan, { body: { text, serviceId } });
  const idFor = async (...input) => (await scan(...input)).target?.item.id;
  const tagged = async (tag, more) =>
    (await storeItems(server, 'assets', [{ name: `Asset ${tag}`, tag, ...more }]))[0].id;

  test('an ID opens its item, with all that Details shows', async () => {
    const job = await tech.create('jobs', { summary: 'Belt squeal' });
    expect(await scan(job.id.toLowerCase())).toEqual({
      target: { kind: 'openItem', item: job },
      details: await tech.details(job.id),
    });
  });

  test('a label that holds an address finds the same asset globally and in a lookup', async () => {
    const id = await tagged('AHU-1');
    expect(await idFor('https://fm.example/a/AHU-1')).toBe(id);
    expect(await idFor('https://fm.example/a/AHU-1', 'assets')).toBe(id);
    expect(await scan('https://fm.example/a/AHU-1', 'jobs')).toEqual({ target: null });
  });

  test('a scanned address is never fetched', async () => {
    const id = await tagged('AHU-2');
    let connections = 0;
    const host = createServer().on('connection', () => connections++);
    await new Promise((resolve) => host.listen(0, '127.0.0.1', resolve));
    expect(await idFor(`http://127.0.0.1:${host.address().port}/AHU-2`)).toBe(id);
    await new Promise((resolve) => host.close(resolve));
    expect(connections).toBe(0);
  });

  test("an action's label names the action and does not run it", async () => {
    const job = await tech.create('jobs', { summary: 'Leak' });
    const { target } = await scan(`start/${job.id}`);
    expect(target).toEqual({ kind: 'runAction', actionId: 'start', item: job });
    expect((await tech.details(job.id)).item).toEqual(job);
  });

  test('leading zeros tell two tags apart', async () => {
    const [padded, bare] = [await tagged('004210'), await tagged('4210')];
    expect([await idFor('004210'), await idFor('4210')]).toEqual([padded, bare]);
    expect(await idFor('04210')).toBeUndefined();
  });

  test('a UPC-A label is the same with 12 digits and with 13', async () => {
    const [short, long] = [await tagged('036000291452'), await tagged('0012345678905')];
    expect([await idFor('0036000291452'), await idFor('012345678905')]).toEqual([short, long]);
  });

  test('unseen spaces do not count, and text that cannot be stored matches nothing', async () => {
    const id = await tagged('PMP-7 ');
    expect(await idFor('PMP-7\r\n')).toBe(id);
    for (const text of ['PMP-7\0', 'PMP-7\ud800', '', 'JOB-', `JOB-${'9'.repeat(30)}`]) {
      expect(await scan(text)).toEqual({ target: null });
    }
  });

  test('the longest QR code is answered, and more is refused by name', async () => {
    expect(await scan('7'.repeat(MAX_SCAN_LENGTH))).toEqual({ target: null });
    await expect(scan('7'.repeat(MAX_SCAN_LENGTH + 1))).rejects.toThrow(/400 text: At most 7089/);
  });

  test('what the user may not read answers like an unknown code', async () => {
    const safe = await tagged('SAFE-1', { secure: true });
    const gone = await tagged('GONE-1');
    await deleteItem(server, gone);
    for (const text of [safe, 'SAFE-1', 'https://fm.example/a/SAFE-1', gone, 'GONE-1']) {
      expect(await scan(text, undefined, requester)).toEqual({ target: null });
      expect(await scan(text, 'assets', viewer)).toEqual({ target: null });
    }
    expect(await scan('list/assets', undefined, viewer)).toEqual({ target: null });
    expect((await scan('list/assets')).target).toEqual({
      kind: 'openService',
      serviceId: 'assets',
    });
  });

  test('a scanned item hides the title of an asset that the user may not read', async () => {
    const job = await tech.create('jobs', { summary: 'Oil it', asset: await tagged('SAFE-2') });
    for (const serviceId of [undefined, 'jobs']) {
      expect((await scan(job.id, serviceId, viewer)).target.item.lookupTitles).toEqual({});
    }
  });
});
