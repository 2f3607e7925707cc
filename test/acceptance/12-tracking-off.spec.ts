import { CommentsPage } from '../pages/CommentsPage';
import { DetailsPage } from '../pages/DetailsPage';
import { HomePage } from '../pages/HomePage';
import { spyOnLocation } from '../support/browser/locationSpy';
import { expect, test } from '../support/journey';

test('12. with tracking off, search, edit and comments never ask for location', async ({
  site,
  openPhone,
}) => {
  const tech = await site.phoneOf('tech');
  const job = await tech.create('work-orders', { summary: 'Rattling skylight' });
  const page = await openPhone('tech');
  const locationUse = await spyOnLocation(page);
  const home = new HomePage(page);
  await home.openTab('Settings');
  await expect(page.getByRole('switch', { name: 'Background tracking' })).not.toBeChecked();

  await home.openTab('Home');
  const list = await home.openService('Work orders');
  await list.search('rattling skylight');
  await expect.poll(() => list.ids()).toEqual([job.id]);
  await list.open(job.title);

  const details = new DetailsPage(page);
  await details.field('Description').fill('Loose in high wind');
  await details.save();
  const comments = new CommentsPage(page);
  await comments.open();
  await comments.post('Needs the tower');

  await expect
    .poll(() => tech.details(job.id))
    .toMatchObject({
      item: { values: { description: 'Loose in high wind' } },
      comments: [{ text: 'Needs the tower' }],
    });
  expect(await locationUse()).toEqual({ requests: 0, watches: 0 });
});
