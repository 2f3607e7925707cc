import { readInvitationLink, routes } from '@pindocket/contract';
import { seedDemo } from '@pindocket/dev/demo/seedDemo';
import { startDesk } from '@pindocket/dev/desk/startDesk';
import { startMailbox } from '@pindocket/dev/standIns/mailbox';
import { sendersFor } from '@pindocket/server/messaging/senders';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

let server, mailbox, desk, senders;

beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer('memory', {
    configuration: {},
    env: { ...mailbox.environment, DOMAIN_ID: 'harbour' },
  });
  await seedDemo(server.backend);
  senders = sendersFor(server.backend.settings);
  desk = await startDesk(
    { deskPort: 0, apiUrl: server.origin, previewUrl: server.origin },
    { ...server.backend, ...senders },
    mailbox,
  );
});
afterAll(() => Promise.all([desk.stop(), server.stop(), mailbox.stop()]));

const servicesOf = async (userId) =>
  (await (await server.phoneOf(userId)).ok(routes.getConfig)).services;
const askDesk = async (path, method = 'GET') =>
  (await fetch(desk.origin + path, { method })).json();

it('gives each test login its own view of the demo', async () => {
  const idsOf = async (userId) => (await servicesOf(userId)).map(({ id }) => id);
  expect(await idsOf('tech')).toEqual([
    'work-orders',
    'inspections',
    'assets',
    'locations',
    'requests',
    'parts',
  ]);
  expect(await idsOf('requester')).toEqual(['assets', 'locations', 'requests']);
  expect(await idsOf('newcomer')).toEqual([]);
  expect((await servicesOf('viewer')).some(({ canCreate }) => canCreate)).toBe(false);
});

it('heads the list with work that the technician can take up', async () => {
  const tech = await server.phoneOf('tech');
  const [newest, started] = await tech.list('work-orders');
  expect(await tech.details(newest.id)).toMatchObject({
    item: { status: 'Open' },
    rights: { edit: true },
  });
  const { checklist, comments, attachments } = await tech.details(started.id);
  expect(
    [checklist.filter(({ done }) => done), comments, attachments].map(({ length }) => length),
  ).toEqual([2, 2, 2]);
});

it('hides other people’s requests from the requester', async () => {
  const [all, own] = await Promise.all(
    ['tech', 'requester'].map(async (id) => (await server.phoneOf(id)).list('requests')),
  );
  expect(own.map(({ id }) => id)).toEqual(
    all.filter(({ createdBy }) => createdBy === 'requester').map(({ id }) => id),
  );
  expect(own.length).toBeLessThan(all.length);
});

it('invites from the desk by mail, and shows texts in the same mailbox', async () => {
  const { link } = await askDesk('/invite/inspector', 'POST');
  await senders.sms.send({ to: '+447700900106', text: 'Urgent' });
  expect(await askDesk('/mail')).toEqual([
    { to: '+447700900106', subject: 'SMS', text: 'Urgent' },
    {
      to: 'inspector@harbour.example',
      subject: expect.any(String),
      text: expect.stringContaining(link),
    },
  ]);
  await server.stranger.ok(routes.register, {
    body: { ...readInvitationLink(link), deviceId: 'phone' },
  });
});

it('pushes a test message from the desk', async () => {
  await askDesk('/push/viewer', 'POST');
  const { messages } = await (await server.phoneOf('viewer')).ok(routes.listInbox);
  expect(messages).toMatchObject([
    { title: 'Test message', itemRef: (await askDesk('/overview')).itemRef },
  ]);
});
