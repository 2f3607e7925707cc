import { HomePage } from '../pages/HomePage';
import { ServiceListPage } from '../pages/ServiceListPage';
import { idsWhere } from '../support/idsWhere';
import { expect, test } from '../support/journey';

test("a count on Home opens its preset's items", async ({ openPhone }) => {
  const page = await openPhone('tech');
  const count = new HomePage(page).count('Due today');
  await expect(count).toHaveText(/^[1-9]/);
  const promised = parseInt(await count.innerText());
  await count.click();

  const list = new ServiceListPage(page);
  await expect(list.chip('Due today')).toBeChecked();
  await expect(list.chip('Due today')).toBeInViewport({ ratio: 0.9 });
  await expect.poll(() => list.allIds()).toHaveLength(promised);
});

test('a list pages to its end, and a filter then starts afresh', async ({ site, openPhone }) => {
  const page = await openPhone('tech');
  const list = await new HomePage(page).openService('Assets');
  const all = await idsWhere(site, 'assets', () => true);
  expect(all.length).toBeGreaterThan(100);
  await expect.poll(() => list.allIds(), { timeout: 60_000 }).toEqual(all);

  await list.togglePreset('Fire doors');
  await list.search('FD-10');
  const doors = await idsWhere(site, 'assets', ({ values }) =>
    String(values.tag).includes('FD-10'),
  );
  await expect(list.row('FD-101')).toBeInViewport();
  await expect.poll(() => list.allIds()).toEqual(doors);

  await list.search('no such thing');
  await expect(page.getByText('No results')).toBeVisible();
  await page.getByRole('button', { name: 'Clear search and filters' }).click();
  await expect(list.chip('Fire doors')).not.toBeChecked();
  await expect(list.rows.first()).toBeVisible();
});

test('a saved filter outlives a restart, until it is deleted', async ({ site, openPhone }) => {
  const page = await openPhone('tech');
  const home = new HomePage(page);
  const list = await home.openService('Work orders');
  const filter = await list.openCustomFilter();
  await filter.pick('Field', 'Summary');
  await filter.type('Value', 'CAFE');
  await filter.saveAs('Café jobs');
  await expect(list.chip('Café jobs')).toBeChecked();

  await page.reload();
  await home.openService('Work orders');
  await list.togglePreset('Café jobs');
  const wanted = await idsWhere(site, 'work-orders', ({ title }) => /caf[eé]/i.test(title));
  await expect.poll(() => list.allIds()).toEqual(wanted);

  await list.openCustomFilter();
  await filter.deleteSaved('Café jobs');
  await filter.press('Clear filter');
  await expect(list.row('Belt squeal')).toBeVisible();
  await expect(list.chip('Café jobs')).toHaveCount(0);
});
