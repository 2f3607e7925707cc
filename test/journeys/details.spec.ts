import type { Page } from '@playwright/test';
import { DetailsPage } from '../pages/DetailsPage';
import { NO_CONNECTION, expect, httpStatus, test } from '../support/journey';

test('a technician finds an asset, raises a work order on it, edits it and starts it', async ({
  site,
  openPhone,
}) => {
  const page = await openPhone('tech');
  const details = new DetailsPage(page);
  await details.button(/^Assets/).tap();
  await page.getByRole('searchbox').fill('ahu-3');
  await details.button(/Air handler 3/).tap();

  await details.followLink('Work orders for this asset');
  await details.button(/^New/).tap();
  await expect(details.picker('Asset')).toContainText('Air handler 3');
  await details.button('Save').tap();
  await expect(page.getByRole('alert')).toHaveText('Required');
  await details.field('Summary').fill('Damper stuck half open');
  await details.save();
  await expect(details.heading).toContainText('Damper stuck half open');
  await expect(details.readOnly('Cost centre')).toBeVisible();

  await details.field('Priority').fill('4');
  await details.choose('Permit needed', 'No');
  await details.lookUp('Assignee', 'tess', 'Tess Okafor');
  await details.save();
  await details.act('Start');
  await expect(details.heading).toContainText('In progress');

  await details.button('History').tap();
  await expect(page.getByText('Status: In progress (was Open)')).toBeVisible();
  await expect(page.getByText('Assignee: Tess Okafor')).toBeVisible();
  const api = await site.phoneOf('tech');
  expect(await api.list('work-orders', { search: 'damper stuck half' })).toMatchObject([
    {
      status: 'In progress',
      values: { priority: 4, permitNeeded: false, assignee: 'tech' },
      lookupTitles: { asset: 'Air handler 3' },
    },
  ]);
});

test("leaving asks first, and Overwrite spares a colleague's other edits", async ({
  site,
  openPhone,
  allowErrors,
}) => {
  allowErrors(httpStatus(409));
  const mate = await site.phoneOf('mate');
  const job = await mate.create('work-orders', { summary: 'Noisy pump', priority: 2 });
  const page = await openPhone('tech');
  const details = new DetailsPage(page);
  await details.open('Work orders', job.id);

  await details.field('Priority').fill('5');
  await details.back();
  await details.answer('Keep editing');
  await expect(details.field('Priority')).toHaveValue('5');
  await details.back();
  await details.answer('Discard');
  await details.card(job.id).tap();
  await expect(details.field('Priority')).toHaveValue('2');

  await details.field('Priority').fill('3');
  await details.field('Description').fill('Worse when cold');
  await mate.save(job, { priority: 4, summary: 'Noisy circulation pump' });
  await details.button('Save').tap();
  const conflict = details.sheet('This item changed while you edited');
  await expect(conflict.getByLabel('On the server, Priority: 4')).toBeVisible();
  await expect(conflict.getByLabel('Yours, Priority: 3')).toBeVisible();
  await details.button('Overwrite').tap();

  await expect(details.field('Summary')).toHaveValue('Noisy circulation pump');
  expect((await mate.details(job.id)).item.values).toEqual({
    summary: 'Noisy circulation pump',
    description: 'Worse when cold',
    priority: 3,
  });
});

/** Lets the next such write reach the server, and drops its reply. */
async function loseNextReply(page: Page, method: 'POST' | 'PATCH') {
  let isLost = false;
  await page.route(/\/api\/.*items/, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test('a save whose reply was lost is stored once, and what was changed since is not ignored', async ({
  site,
  openPhone,
  allowErrors,
}) => {
  allowErrors(NO_CONNECTION, httpStatus(409));
  const api = await site.phoneOf('tech');
  const stored = async () =>
    (await api.list('work-orders', { search: 'sump alarm' })).map(({ values }) => values.priority);
  const page = await openPhone('tech');
  const details = new DetailsPage(page);

  async function saveAgainWith(priority: string) {
    await details.answer('Cancel');
    await details.field('Priority').fill(priority);
    await expect(details.banner).toBeHidden();
    await details.save();
  }

  await details.button(/^Work orders/).tap();
  await details.button(/^New/).tap();
  await details.field('Summary').fill('Sump alarm');
  await details.field('Priority').fill('2');
  await loseNextReply(page, 'POST');
  await details.button('Save').tap();
  await saveAgainWith('4');
  expect(await stored()).toEqual([4]);

  await details.field('Priority').fill('5');
  await loseNextReply(page, 'PATCH');
  await details.button('Save').tap();
  await saveAgainWith('4');
  expect(await stored()).toEqual([4]);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Tongatapu']) {
  test(`days and numbers keep their value on a small German phone in ${timezoneId}`, async ({
    site,
    openPhone,
  }) => {
    const api = await site.phoneOf('tech');
    const asset = await api.create('assets', {
      name: 'Wärmerückgewinnungsanlage '.repeat(5).slice(0, 120),
    });
    const job = await api.create('work-orders', {
      summary: 'Filter',
      asset: asset.id,
      due: '2027-03-15',
    });
    const page = await openPhone('tech', {
      timezoneId,
      locale: 'de-DE',
      viewport: { width: 320, height: 568 },
    });
    const details = new DetailsPage(page);
    await details.open('Work orders', job.id);

    // A title of 120 characters leaves the scan button on the screen, and in reach.
    await details.button('Scan Asset').tap({ trial: true });
    await expect(details.button('Scan Asset')).toBeInViewport({ ratio: 1 });

    await details.pickDay('Due', '2027-03-01');
    await details.field('Hours worked').fill('2,5');
    await details.field('Priority').fill('1250');
    for (const description of ['eins', 'zwei', 'drei']) {
      await details.field('Description').fill(description);
      await details.save();
    }

    await expect(details.picker('Due')).toContainText('1. März 2027');
    await expect(details.field('Hours worked')).toHaveValue('2,5');
    const filter = [{ field: 'due', op: 'eq', value: '2027-03-01' }];
    expect(await api.list('work-orders', { filter, search: job.id })).toMatchObject([
      { values: { hours: 2.5, priority: 1250, description: 'drei' } },
    ]);
  });
}
