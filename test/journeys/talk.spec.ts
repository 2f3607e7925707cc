import { routes } from '@pindocket/contract';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { ChecklistPage } from '../pages/ChecklistPage';
import { CommentsPage } from '../pages/CommentsPage';
import { ForwardPage } from '../pages/ForwardPage';
import { HomePage } from '../pages/HomePage';
import { InboxPage } from '../pages/InboxPage';
import { NO_CONNECTION, expect, httpStatus, test } from '../support/journey';

const MINUTE = 60_000;

const newJob = async (site) =>
  (await site.phoneOf('tech')).create('work-orders', { summary: 'Sump pump trips' });

async function openJob(page, job) {
  const list = await new HomePage(page).openService('Work orders');
  await list.open(job.title);
}

test("a forward raises a colleague's badge through another server process", async ({
  site,
  openPhone,
}) => {
  const [job, origin] = await Promise.all([newJob(site), site.startProcess()]);
  const [sender, receiver] = [await openPhone('mate'), await openPhone('tech', { origin })];
  const inbox = new InboxPage(receiver);
  const { unread } = await (await site.phoneOf('tech')).ok(routes.listInbox);
  await expect.poll(inbox.badge).toBe(unread);

  await openJob(sender, job);
  await new ForwardPage(sender).send('Tess Okafor', 'Can you take this pump?');
  await expect.poll(inbox.badge).toBe(unread + 1);
  await inbox.open();
  await expect(inbox.unread('Can you take this pump?')).toContainText(`${job.id} forwarded`);
});

test('a missed message arrives once, its forbidden item is unavailable, and revocation is instant', async ({
  site,
  openPhone,
  setOffline,
  allowErrors,
}) => {
  allowErrors(httpStatus(404), httpStatus(401));
  const [job, tech, page] = await Promise.all([
    newJob(site),
    site.phoneOf('tech'),
    openPhone('requester'),
  ]);
  const inbox = new InboxPage(page);
  await inbox.open();
  await setOffline(page, true);
  const body = { id: 'missed', toUserId: 'requester', message: 'Is this yours?' };
  await tech.ok(routes.forwardItem, { params: { id: job.id }, body });
  await setOffline(page, false);
  await expect(inbox.unread('Is this yours?')).toHaveCount(1);

  await inbox.openItemOf('Is this yours?');
  await expect(page.getByText('Item unavailable')).toBeVisible();
  await expect(page.getByText(job.title)).toHaveCount(0);

  const admin = await site.consoleOf('admin');
  const { devices } = await admin.ok(routes.listDevices);
  const { id } = devices.find(({ userId }) => userId === 'requester');
  await admin.ok(routes.revokeDevice, { params: { id } });
  await expect(page.getByText('Register this device')).toBeVisible();
});

test('comments keep their order on a slow clock, and one whose reply is lost is stored once', async ({
  site,
  openPhone,
  allowErrors,
}) => {
  allowErrors(NO_CONNECTION);
  const [job, mate, page] = await Promise.all([
    newJob(site),
    site.phoneOf('mate'),
    openPhone('tech'),
  ]);
  await page.clock.setSystemTime(Date.now() - 10 * MINUTE);
  const comments = new CommentsPage(page);
  await openJob(page, job);
  await comments.open();
  await expect(comments.box).toBeFocused();
  await mate.ok(routes.postComment, {
    params: { id: job.id },
    body: { id: 'c', text: 'Any news?' },
  });
  await expect(comments.bubble('Any news?')).toBeVisible();

  await page.route('**/comments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const texts = ['Any news?', 'One', 'Two', 'Three'];
  for (const text of texts.slice(1)) await comments.post(text);
  const inOrder = texts.map((text) => expect.stringContaining(text));
  expect(await comments.thread()).toEqual(inOrder);
  await expect(comments.bubble('Three').getByRole('img', { name: 'Sent' })).toBeVisible({
    timeout: 30_000,
  });
  expect(await comments.thread()).toEqual(inOrder);
  expect((await mate.details(job.id)).comments.map(({ text }) => text)).toEqual(texts);
});

test('on a small phone, long entries and a six-line comment leave every control in reach', async ({
  site,
  openPhone,
}) => {
  const [todo, check] = ['Isolate'.repeat(29), 'Seals are whole '.repeat(13).trim()];
  const { services } = (await loadInstallation(site.backend.stores)).configuration;
  const checklists = [{ entries: [{ text: todo }, { text: check, kind: 'result' }] }];
  await site.configure({
    services: services.map((one) => (one.id === 'work-orders' ? { ...one, checklists } : one)),
  });
  const job = await newJob(site);
  const page = await openPhone('tech', { viewport: { width: 320, height: 568 } });
  const [checklist, comments] = [new ChecklistPage(page), new CommentsPage(page)];
  await openJob(page, job);

  await checklist.open();
  await expect(checklist.todo(todo).getByText(todo)).toBeInViewport({ ratio: 1 });
  await checklist.todo(todo).click();
  await checklist.fail('Torn at the hinge', 'Done', check);
  await checklist.result('N/A').scrollIntoViewIfNeeded();
  await expect(checklist.result('N/A')).toBeInViewport({ ratio: 1 });
  const tech = await site.phoneOf('tech');
  await expect
    .poll(async () => (await tech.details(job.id)).checklist)
    .toMatchObject([{ doneBy: 'tech' }, { result: 'fail', note: 'Torn at the hinge' }]);

  await page.getByRole('button', { name: 'Back' }).click();
  await comments.open();
  // What a keyboard leaves of this screen.
  await page.setViewportSize({ width: 320, height: 300 });
  await comments.box.fill('1\n2\n3\n4\n5\n6');
  await expect(comments.box).toBeInViewport({ ratio: 1 });
  await expect(comments.sendButton).toBeInViewport({ ratio: 1 });
});
