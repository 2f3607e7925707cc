import { randomUUID } from 'node:crypto';
import { routes } from '@pindocket/contract';
import { startMailbox } from '@pindocket/dev/standIns/mailbox';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { insertItems } from '@pindocket/server/items/insertItems';
import { smtpMail } from '@pindocket/server/messaging/mail';
import { systemActor } from '@pindocket/server/rights/actor';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { storeItems } from '../support/bulk';
import { site } from '../support/site';
import { BACKENDS, startTestServer } from '../support/testServer';

const isUrgent = [{ field: 'urgent', op: 'eq', value: true }];

function siteWithRules() {
  const configuration = site();
  configuration.services[0].notifications = [
    { on: 'created', when: isUrgent, roleId: 'technician', urgent: 'sms' },
    { on: 'assigned', when: [{ field: 'priority', op: 'gt', value: 3 }], urgent: 'mail' },
  ];
  return configuration;
}

const inboxOf = (client, query) => client.ok(routes.listInbox, { query });
const about = async (client, { id }) =>
  (await inboxOf(client)).messages.filter(({ itemRef }) => itemRef?.itemId === id);
const titlesAbout = async (client, job) => (await about(client, job)).map(({ title }) => title);
const forward = (client, { id }, body) =>
  client.send(routes.forwardItem, { params: { id }, body: { id: randomUUID(), ...body } });
const say = (client, { id }, text) =>
  client.ok(routes.postComment, { params: { id }, body: { id: randomUUID(), text } });

describe.each(BACKENDS)('the inbox on %s', (kind) => {
  let server, tech, mate, requester, viewer, newcomer, admin;
  beforeAll(async () => {
    server = await startTestServer(kind, { configuration: siteWithRules() });
    [tech, mate, requester, viewer, newcomer] = await Promise.all(
      ['tech7', 'mate', 'requester', 'viewer', 'newcomer'].map(server.phoneOf),
    );
    admin = await server.consoleOf('admin');
  });
  afterEach(() => vi.restoreAllMocks());
  afterAll(() => server.stop());

  const announce = (body, key) => admin.send(routes.sendAnnouncement, { body, key });
  const lettersAbout = ({ id }) =>
    server.mailbox.filter((letter) => JSON.stringify(letter).includes(id));

  test('a forward arrives once and unread, however often it is sent', async () => {
    const job = await tech.create('jobs', { summary: 'Leak' });
    const body = { id: 'f-1', toUserId: 'mate', message: 'Before lunch?' };
    const answers = await Promise.all([1, 2, 3].map(() => forward(tech, job, body)));
    expect(answers[0].body).toMatchObject({ ...body, fromUserId: 'tech7', itemId: job.id });
    expect(answers[2].body).toEqual(answers[0].body);
    expect(await about(mate, job)).toMatchObject([
      {
        kind: 'forward',
        body: 'Before lunch?',
        fromName: 'Tess Okoro',
        itemTitle: 'Leak',
        read: false,
      },
    ]);
    expect((await forward(tech, job, { ...body, message: 'Other' })).body.code).toBe('key_reused');
  });

  test('a forward needs a readable item, a known user and at most 500 characters', async () => {
    const job = await tech.create('jobs', { summary: 'Leak' });
    expect((await forward(requester, job, { toUserId: 'mate' })).status).toBe(404);
    expect((await forward(tech, job, { toUserId: 'ghost' })).body.fields).toHaveProperty(
      'toUserId',
    );
    const long = await forward(tech, job, { toUserId: 'mate', message: 'x'.repeat(501) });
    expect(long.body.fields).toHaveProperty('message');
    expect(await about(mate, job)).toEqual([]);
  });

  test('a forward to someone who may not read the item shows nothing of it', async () => {
    const job = await tech.create('jobs', { summary: 'Safe code' });
    await forward(tech, job, { toUserId: 'requester', message: 'Look' });
    const messages = await about(requester, job);
    expect(messages).toMatchObject([{ body: 'Look' }]);
    expect(JSON.stringify(messages)).not.toContain('Safe code');
  });

  test("assignments, comments and status changes reach the item's people, but not whoever did them", async () => {
    const job = await requester.create('jobs', { summary: 'Tap drips' });
    const { item } = (await tech.save(job, { assignee: 'mate' })).body;
    await say(mate, job, 'On my way');
    const edited = (await mate.save(item, { notes: 'Washer' })).body.item;
    await mate.act(edited, 'close', { reason: 'Fixed' });
    expect(await titlesAbout(mate, job)).toEqual([`${job.id} assigned`]);
    expect(await titlesAbout(tech, job)).toEqual([`Comment on ${job.id}`]);
    expect(await titlesAbout(requester, job)).toEqual([
      `${job.id} is now Done`,
      `Comment on ${job.id}`,
    ]);
  });

  test('an assignee who may not read the item hears nothing of it', async () => {
    const job = await tech.create('jobs', {
      summary: 'Safe code',
      assignee: 'requester',
      priority: 5,
    });
    await say(tech, job, '4711');
    expect(await about(requester, job)).toEqual([]);
  });

  test('old messages lose their content when the right to read goes', async () => {
    const job = await tech.create('jobs', { summary: 'Safe code', assignee: 'viewer' });
    await say(tech, job, 'It is zero-seven');
    await tech.act(job, 'close', { reason: 'Changed' });
    await server.configure({ users: [{ id: 'viewer', name: 'Vic Lund', roles: ['requester'] }] });
    const messages = await about(viewer, job);
    expect(messages.map(({ body }) => body)).toEqual(Array(3).fill('Item unavailable'));
    expect(JSON.stringify(messages)).not.toMatch(/Safe code|zero-seven|Done/);
  });

  test('pages, counts and marks messages, leaving newer ones and those of others unread', async () => {
    for (const title of '12345') await announce({ to: { userId: 'newcomer' }, title });
    const first = await inboxOf(newcomer, { limit: 3 });
    const rest = await inboxOf(newcomer, { limit: 3, cursor: first.nextCursor });
    const all = [...first.messages, ...rest.messages];
    expect([all.map(({ title }) => title).join(''), rest.nextCursor, first.unread]).toEqual([
      '54321',
      null,
      5,
    ]);

    const mark = (client, body) => client.ok(routes.markRead, { body });
    await mark(mate, { ids: [all[0].id], throughId: all[0].id });
    expect(await mark(newcomer, { ids: [all[4].id] })).toEqual({ unread: 4 });
    expect(await mark(newcomer, { throughId: all[1].id })).toEqual({ unread: 1 });
  });

  test("an administrator's message reaches a whole role once, and a phone cannot send one", async () => {
    const body = { to: { roleId: 'technician' }, title: 'Power shutdown', body: 'Block C' };
    await announce(body, 'shutdown');
    expect((await announce(body, 'shutdown')).body).toEqual({ recipients: 2 });
    const { messages } = await inboxOf(mate);
    expect(messages.filter(({ title }) => title === body.title)).toHaveLength(1);
    expect((await announce({ ...body, to: { roleId: 'none' } })).body.fields).toHaveProperty('to');
    expect((await tech.send(routes.sendAnnouncement, { body })).status).toBe(401);
  });

  test('an urgent rule reaches its role in the inbox and by SMS, or by mail without a number', async () => {
    const calm = await requester.create('jobs', { summary: 'Squeak' });
    const [{ id: asset }] = await storeItems(server, 'assets', [{ name: 'Sump pump' }]);
    const job = await requester.create('jobs', { summary: 'Flood', urgent: true, asset });
    expect(await titlesAbout(mate, job)).toEqual([`Urgent: ${job.id} raised`]);
    expect(await about(mate, calm)).toEqual([]);
    await expect
      .poll(
        () =>
          lettersAbout(job)
            .map(({ to }) => to)
            .sort(),
        { timeout: 20_000 },
      )
      .toEqual(['+447700900107', 'mate@plant-a.example']);
    for (const { text } of lettersAbout(job)) expect(text).toContain('Flood\nSump pump');
  });

  test('with the mail server down the save succeeds, and the mail goes once it is back', async () => {
    const [down, up] = [await startMailbox(), await startMailbox()];
    onTestFinished(up.stop);
    await down.stop();
    const sendTo = ({ environment }) => smtpMail(environment.SMTP_URL, 'desk@plant-a.example').send;
    const send = vi
      .spyOn(server.backend.mail, 'send')
      .mockImplementationOnce(sendTo(down))
      .mockImplementation(sendTo(up));
    const job = await tech.create('jobs', { summary: 'Lift stuck', priority: 5, assignee: 'mate' });
    await expect
      .poll(() => up.messages, { timeout: 20_000 })
      .toMatchObject([{ to: 'mate@plant-a.example', subject: `Urgent: ${job.id} assigned` }]);
    expect(send).toHaveBeenCalledTimes(2);
  });

  test('an import sends an assignee one message and no alarm, and none if it rolls back', async () => {
    const rows = Array(40).fill({
      values: { summary: 'Old leak', urgent: true, assignee: 'mate' },
    });
    const importTwice = (finish) =>
      server.backend.stores.transaction(async (stores) => {
        const actor = systemActor(await loadInstallation(stores));
        for (const batch of [rows, rows]) {
          await insertItems({ stores, actor }, actor.services.get('jobs'), batch, {
            kind: 'imported',
          });
        }
        await finish();
      });
    const unread = async () => [(await inboxOf(mate)).unread, (await inboxOf(tech)).unread];
    const [mates, techs] = await unread();

    await expect(importTwice(() => Promise.reject(new Error('cut off')))).rejects.toThrow(
      'cut off',
    );
    await importTwice(() => undefined);
    expect(await unread()).toEqual([mates + 1, techs]);
    expect((await inboxOf(mate)).messages[0]).toMatchObject({
      title: 'Jobs: 80 assigned to you',
      serviceId: 'jobs',
    });
  });
});
