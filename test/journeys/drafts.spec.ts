import { DetailsPage } from '../pages/DetailsPage';
import { expect, httpStatus, test } from '../support/journey';

test('what is entered offline waits as drafts, survives a restart and is sent from one list', async ({
  site,
  openPhone,
  setOffline,
  allowErrors,
}) => {
  allowErrors(httpStatus(409));
  const mate = await site.phoneOf('mate');
  const pump = await mate.create('work-orders', { summary: 'Noisy pump', assignee: 'tech' });
  const door = await mate.create('work-orders', { summary: 'Stiff door', assignee: 'tech' });
  const page = await openPhone('tech');
  const details = new DetailsPage(page);
  await expect(page.getByText(/^Ready offline/)).toBeVisible();
  await setOffline(page, true);

  await details.open('Work orders', pump.id);
  await details.field('Priority').fill('5');
  await details.button('Save').tap();
  await expect(page.getByRole('alertdialog')).toContainText('Saving needs a connection');
  await details.answer('Keep as draft');
  await details.act('Put on hold');
  await details.field('Reason').fill('Waiting for a bearing');
  await details.button('Put on hold').tap();
  await details.answer('Keep as draft');
  await details.back();

  await details.card(door.id).tap();
  await details.field('Priority').fill('1');
  await details.back();
  await details.answer('Keep as draft');

  // This one is never kept: the app is killed with its form still open.
  await details.button(/^New/).tap();
  await details.field('Summary').fill('Dripping overflow');
  await details.button('Camera').tap();
  await details.button('Take photo').tap();
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toBeVisible();
  await expect(details.banner).toContainText('3 drafts');

  await mate.save(door, { priority: 3 });
  await setOffline(page, false);
  await page.reload();
  await details.button(/4 drafts/).tap();
  await expect(details.draft('New work order')).toContainText('Dripping overflow');
  expect((await mate.details(pump.id)).item.version).toBe(1);

  await details.button('Send all 4 drafts').tap();
  await expect(page.getByText('1 draft was not sent')).toBeVisible();
  expect((await mate.details(pump.id)).item).toMatchObject({
    status: 'On hold',
    values: { priority: 5 },
  });
  const raised = await mate.list('work-orders', { search: 'dripping overflow' });
  expect(raised).toHaveLength(1);
  await expect
    .poll(async () => (await mate.details(raised[0].id)).attachments)
    .toMatchObject([{ type: 'photo' }]);

  await expect(details.draft(`Changes ${door.id}`)).toContainText('This item has changed since');
  await details.button('Send').tap();
  await expect(page.getByLabel('On the server, Priority: 3')).toBeVisible();
  await details.button('Discard').tap();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect((await mate.details(door.id)).item.values.priority).toBe(3);
});
