import { routes } from '@pindocket/contract';
import { DetailsPage } from '../pages/DetailsPage';
import { HomePage } from '../pages/HomePage';
import { ScannerPage } from '../pages/ScannerPage';
import { expect, test } from '../support/journey';

test('with no signal, one label after another opens its item', async ({
  openPhone,
  camera,
  setOffline,
}) => {
  const page = await openPhone('tech');
  const [details, scanner] = [new DetailsPage(page), new ScannerPage(page)];
  await expect(page.getByText(/Ready offline/)).toBeVisible();
  await setOffline(page, true);

  camera.show('AHU-1');
  await new HomePage(page).openTab('Scan');
  await expect(details.heading).toContainText('Air handler 1');
  await expect(scanner.cameras).toHaveCount(0);

  camera.show('UNKNOWN-9');
  await details.back();
  await expect(scanner.refusal).toContainText('only the items on this phone');
  camera.show('pindocket://asset/AHU-2');
  await expect(details.heading).toContainText('Air handler 2');

  camera.clear();
  await details.back();
  await scanner.type('ahu-3');
  await expect(details.heading).toContainText('Air handler 3');
});

test("an action's label asks first, and runs once", async ({ site, openPhone, camera }) => {
  const tech = await site.phoneOf('tech');
  const job = await tech.create('work-orders', { summary: 'Descale the urn', assignee: 'tech' });
  const page = await openPhone('tech');
  const details = new DetailsPage(page);

  camera.show(`pindocket://start/${job.id}`);
  await new HomePage(page).openTab('Scan');
  const question = page.getByRole('alertdialog', { name: /Start/ });
  await expect(question).toContainText(job.title);
  expect((await tech.details(job.id)).item.status).toBe('Open');

  await question.getByRole('button', { name: /Start/ }).tap();
  await expect(details.heading).toContainText(/In progress/i);
  await expect(question).toBeHidden();
  const { entries } = await tech.ok(routes.getHistory, { params: { id: job.id } });
  expect(entries.map(({ kind }) => kind)).toEqual(['action', 'created']);
});
