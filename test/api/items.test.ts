import { routes } from '@pindocket/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { BACKENDS, startTestServer } from '../support/testServer';

describe.each(BACKENDS)('items on %s', (kind) => {
  let server, tech, mate;
  beforeAll(async () => {
    server = await startTestServer(kind);
    [tech, mate] = await Promise.all(['tech7', 'mate'].map(server.phoneOf));
  });
  afterAll(() => server.stop());

  const create = (values, key) =>
    tech.send(routes.createItem, { params: { id: 'jobs' }, body: { values }, key });
  const historyOf = async ({ id }) =>
    (await tech.ok(routes.getHistory, { params: { id } })).entries;

  test('a new job has an ID, its first status, initial values, titles and a checklist', async () => {
    const asset = await tech.create('assets', { name: 'Air handler 3' });
    const job = await tech.create('jobs', {
      summary: ' Belt squeal ',
      asset: asset.id,
      assignee: 'mate',
    });
    expect(job).toMatchObject({
      id: expect.stringMatching(/^JOB-\d+$/),
      title: 'Belt squeal',
      status: 'Open',
      version: 1,
      values: { costCentre: 'Estates' },
      lookupTitles: { asset: 'Air handler 3', assignee: 'Émile Roux' },
    });
    const details = await tech.details(job.id);
    expect(details.item).toEqual(job);
    expect(details.checklist.map(({ text }) => text)).toEqual(['Isolate', 'Repair']);
    expect(details.team).toMatchObject([
      { userId: 'mate', role: 'Technician', fields: ['assignee'] },
      { userId: 'tech7', isCreator: true },
    ]);
  });

  test("the checklist depends on the item's values", async () => {
    const job = await tech.create('jobs', { summary: 'Door', trade: 'Fabric' });
    expect((await tech.details(job.id)).checklist).toMatchObject([
      { text: 'Door latches', kind: 'result' },
    ]);
  });

  test.each([
    ['summary', '\n\n'],
    ['summary', 'x'.repeat(121)],
    ['summary', 'a\0b'],
    ['notes', 'x'.repeat(4001)],
    ['notes', '\ud83d'],
    ['notes', { nested: true }],
    ['priority', '3'],
    ['due', '2027-02-31'],
    ['trade', 'Magic'],
    ['urgent', 'yes'],
    ['asset', 'AS-999999'],
    ['assignee', 'nobody'],
    ['colour', 'red'],
  ])('a bad %s is refused by name', async (field, value) => {
    const { status, body } = await create({ summary: 'Fine', [field]: value });
    expect(status).toBe(400);
    expect(Object.keys(body.fields)).toEqual([field]);
    expect(body.message).toContain(field);
  });

  test('0 and No are answers, and null clears', async () => {
    const job = await tech.create('jobs', {
      summary: 'Zero',
      priority: 0,
      urgent: false,
      notes: 'x',
    });
    const { body } = await tech.save(job, { notes: null });
    expect(body.item.values).toEqual({
      summary: 'Zero',
      priority: 0,
      urgent: false,
      costCentre: 'Estates',
    });
  });

  test('a read-only field is for administrators alone', async () => {
    const job = await tech.create('jobs', { summary: 'Costed' });
    expect(await tech.save(job, { costCentre: 'Mine' })).toMatchObject({
      status: 403,
      body: { fields: { costCentre: 'Read-only' } },
    });
    const admin = await server.consoleOf('admin');
    expect((await admin.save(job, { costCentre: 'Labs' })).body.item.values.costCentre).toBe(
      'Labs',
    );
  });

  test("a stale save gets the server's item, and overwriting keeps the colleague's other edits", async () => {
    const job = await tech.create('jobs', { summary: 'Leak', priority: 1 });
    await mate.save(job, { priority: 4, notes: 'Worse today' });
    const conflict = await tech.save(job, { priority: 3 });
    expect(conflict).toMatchObject({
      status: 409,
      body: { item: { version: 2, values: { priority: 4 } } },
    });
    const { body } = await tech.save(conflict.body.item, { priority: 3 });
    expect(body.item).toMatchObject({ version: 3, values: { priority: 3, notes: 'Worse today' } });
  });

  test('of 50 saves racing on one version, one wins', async () => {
    const job = await tech.create('jobs', { summary: 'Race' });
    const answers = await Promise.all(
      Array.from({ length: 50 }, (_, priority) => tech.save(job, { priority })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);
    expect(await historyOf(job)).toHaveLength(2);
  });

  test('a create, a save and an action that are sent again happen once', async () => {
    const creates = await Promise.all(
      [1, 2, 3].map(() => create({ summary: 'Doubletap' }, 'create-1')),
    );
    const job = creates[0].body.item;
    expect(creates.map(({ body }) => body.item)).toEqual([job, job, job]);
    expect(await tech.list('jobs', { search: 'doubletap' })).toHaveLength(1);

    const saved = await tech.save(job, { priority: 2, urgent: true }, 'save-1');
    expect((await tech.save(job, { urgent: true, priority: 2 }, 'save-1')).body).toEqual(
      saved.body,
    );
    const started = await tech.act(saved.body.item, 'start', {}, 'action-1');
    expect((await tech.act(saved.body.item, 'start', {}, 'action-1')).body).toEqual(started.body);
    expect((await historyOf(job)).map(({ kind }) => kind)).toEqual(['action', 'edited', 'created']);
  });

  test('other content under a used key is answered with the item that the key made', async () => {
    const first = await create({ summary: 'Halfsent', priority: 2 }, 'create-2');
    const second = await create({ summary: 'Halfsent', priority: 4 }, 'create-2');
    expect(second).toMatchObject({
      status: 409,
      body: { code: 'key_reused', item: first.body.item },
    });
    expect(await tech.list('jobs', { search: 'halfsent' })).toHaveLength(1);
  });

  test('a tag is unique in its service, whatever its case, and leading zeros count', async () => {
    await tech.create('assets', { name: 'Pump', tag: 'PMP-7' });
    await tech.create('assets', { name: 'Fan', tag: '004210' });
    const other = await tech.create('assets', { name: 'Fan', tag: '4210' });
    const { status, body } = await tech.save(other, { tag: 'pmp-7 ' });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['tag']]);
    expect((await tech.details(other.id)).item).toEqual(other);
  });

  test("renaming an asset changes its jobs' titles and revisions, but not their versions", async () => {
    const asset = await tech.create('assets', { name: 'Old name' });
    const job = await tech.create('jobs', { summary: 'On it', asset: asset.id });
    await tech.save(asset, { name: 'Échangeur' });
    expect((await tech.details(job.id)).item).toMatchObject({
      lookupTitles: { asset: 'Échangeur' },
      version: 1,
      revision: 2,
    });
  });

  test('an action moves the status, writes its values and records its inputs', async () => {
    const job = await tech.create('jobs', { summary: 'Act' });
    const { body: started } = await tech.act(job, 'start');
    expect(started.item).toMatchObject({
      status: 'Started',
      version: 2,
      values: { assignee: 'tech7' },
    });
    expect(started.rights.actions).toEqual(['close', 'signOff']);
    expect((await tech.act(started.item, 'start')).body.code).toBe('action_unavailable');
    expect((await tech.act(job, 'close', { reason: 'Stale' })).status).toBe(409);
    expect((await tech.act(started.item, 'close')).body.fields).toEqual({ reason: 'Required' });

    await tech.act(started.item, 'close', { reason: 'Duplicate', notes: 'See the other' });
    const [closing, starting] = await historyOf(job);
    expect(closing).toMatchObject({
      label: 'Close',
      userName: 'Tess Okoro',
      changes: [
        { field: 'status', from: 'Started', to: 'Done' },
        { field: 'notes', to: 'See the other' },
        { field: 'reason', to: 'Duplicate' },
      ],
    });
    expect(starting.changes[1]).toMatchObject({ field: 'assignee', toTitle: 'Tess Okoro' });
  });

  test('an action that needs the checklist says what is missing', async () => {
    const { body } = await tech.act(await tech.create('jobs', { summary: 'Unready' }), 'signOff');
    expect(body).toMatchObject({
      code: 'checklist_unfinished',
      message: expect.stringContaining('Isolate; Repair'),
    });
  });

  test('a final status blocks edits until a recorded reopening', async () => {
    const { body: closed } = await tech.act(
      await tech.create('jobs', { summary: 'Shut' }),
      'close',
      { reason: 'Done' },
    );
    expect(closed.rights).toMatchObject({ edit: false, actions: ['reopen'] });
    expect((await tech.save(closed.item, { priority: 1 })).body.code).toBe('item_closed');
    const { body: reopened } = await tech.act(closed.item, 'reopen');
    expect(reopened.item.closedAt).toBeUndefined();
    expect((await historyOf(closed.item))[0].label).toBe('Reopen');
    expect((await tech.save(reopened.item, { priority: 1 })).status).toBe(200);
  });
});
