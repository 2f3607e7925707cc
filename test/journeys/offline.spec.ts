import { aFreshJob } from '../pages/AttachmentsPage';
import { ChecklistPage } from '../pages/ChecklistPage';
import { CommentsPage } from '../pages/CommentsPage';
import { DetailsPage } from '../pages/DetailsPage';
import { HomePage } from '../pages/HomePage';
import { OfflinePage } from '../pages/OfflinePage';
import { SettingsPage } from '../pages/SettingsPage';
import { deleteItem } from '../support/deleteItem';
import { expect, httpStatus, test } from '../support/journey';

const PARTIAL = 'Only the items on this phone are shown';

test('after a cold start with no signal, a job that was never opened is found and opens', async ({
  openPhone,
  setOffline,
}) => {
  const page = await openPhone('tech');
  const [home, details, offline] = [
    new HomePage(page),
    new DetailsPage(page),
    new OfflinePage(page),
  ];
  await expect(offline.readyLine).toBeVisible();
  await setOffline(page, true);
  await offline.restart();
  await expect(offline.banner).toContainText('Offline');
  await expect(offline.readyLine).toBeVisible();
  await expect(home.count('Mine').first()).toContainText(/\d/);

  const assets = await home.openService('Assets');
  await assets.search('ahu-3');
  await expect(assets.row('Air handler 3')).toBeVisible();
  await expect(page.getByText(PARTIAL)).toBeHidden();
  await details.back();

  const jobs = await home.openService('Work orders');
  await jobs.search('belt squeal');
  await jobs.open('Belt squeal on supply fan');
  await expect(details.button('Checklist, 2 of 5')).toBeVisible();
  await new CommentsPage(page).open();
  await expect(page.getByRole('article')).toHaveCount(2);
});

test('deleted and reassigned jobs leave the phone at the next refresh', async ({
  site,
  openPhone,
  setOffline,
}) => {
  const office = await site.phoneOf('tech');
  const aJob = (summary) => office.create('work-orders', { summary, assignee: 'tech' });
  const [kept, deleted, reassigned] = [
    await aJob('Gutter A'),
    await aJob('Gutter B'),
    await aJob('Gutter C'),
  ];
  const page = await openPhone('tech');
  const [home, offline] = [new HomePage(page), new OfflinePage(page)];
  await offline.readyLine.click();
  const sheet = page.getByRole('dialog', { name: 'On this phone' });
  const held = sheet.getByRole('group', { name: 'Work orders' });
  const before = await held.textContent();

  await deleteItem(site, deleted.id);
  // Jobs that are still open are held by every technician.
  await office.save((await office.act(reassigned, 'start')).body.item, { assignee: 'mate' });
  await sheet.getByRole('button', { name: 'Update now' }).click();
  await expect(held).not.toHaveText(before);

  await setOffline(page, true);
  await offline.restart();
  const jobs = await home.openService('Work orders');
  await jobs.search('gutter');
  await expect(page.getByText(PARTIAL)).toBeVisible();
  await expect.poll(() => jobs.ids()).toEqual([kept.id]);
});

test('refused work is named on every screen, and can be read, shared, retried and discarded', async ({
  site,
  openPhone,
  setOffline,
  allowErrors,
}) => {
  allowErrors(httpStatus(404));
  const [doomed, sound] = [
    await aFreshJob(site, 'Old boiler'),
    await aFreshJob(site, 'New boiler'),
  ];
  const page = await openPhone('tech', { permissions: ['clipboard-read', 'clipboard-write'] });
  const [details, comments, offline] = [
    new DetailsPage(page),
    new CommentsPage(page),
    new OfflinePage(page),
  ];
  await expect(offline.readyLine).toBeVisible();
  await setOffline(page, true);
  for (const { id } of [doomed, sound]) {
    await details.open('Work orders', id);
    await comments.open();
    await comments.post(`Drained ${id}`);
    for (let screens = 0; screens < 3; screens++) await details.back();
  }
  const settings = new SettingsPage(page);
  await settings.open();
  await settings.clearCache();
  await expect(offline.banner).toContainText('2 changes waiting');

  await deleteItem(site, doomed.id);
  await setOffline(page, false);
  await expect(offline.banner).toContainText('1 change not sent');
  await expect.poll(async () => (await sound.api.details(sound.id)).comments).toHaveLength(1);

  await offline.banner.click();
  const refused = `Drained ${doomed.id}`;
  await expect(offline.change(refused)).toContainText(/Old boiler.*Item unavailable/);
  await offline.press(refused, 'Share');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(refused);
  await Promise.all([page.waitForResponse('**/comments'), offline.press(refused, 'Retry')]);
  await offline.discard(refused);
  await expect(page.getByText('Everything is sent').filter({ visible: true })).toBeVisible();
});

test('behind a Wi-Fi sign-in page the app is offline, and sends by itself once through', async ({
  site,
  openPhone,
}) => {
  const { id, api } = await aFreshJob(site);
  const firstEntry = async () => (await api.details(id)).checklist[0];
  const page = await openPhone('tech');
  const offline = new OfflinePage(page);
  await expect(offline.readyLine).toBeVisible();

  await page.route('**/api/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await new HomePage(page).refresh();
  await new DetailsPage(page).open('Work orders', id);
  await new ChecklistPage(page).todo((await firstEntry()).text).click();
  await expect(offline.banner).toContainText(/Offline\s*1 change waiting/);

  await page.unrouteAll();
  await expect.poll(firstEntry, { timeout: 40_000 }).toMatchObject({ done: true });
  await expect(offline.banner).toBeHidden();
});
