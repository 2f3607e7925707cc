import { HomePage } from '../pages/HomePage';
import { idsWhere } from '../support/idsWhere';
import { expect, test } from '../support/journey';

test('the results of status = Open AND priority > 2 satisfy both', async ({ site, openPhone }) => {
  const tech = await site.phoneOf('tech');
  const twoDigits = await tech.create('work-orders', { summary: 'Lift stuck', priority: 10 });
  const wanted = await idsWhere(
    site,
    'work-orders',
    ({ status, values }) => status === 'Open' && Number(values.priority) > 2,
  );
  expect(wanted).toContain(twoDigits.id);

  const list = await new HomePage(await openPhone('tech')).openService('Work orders');
  const filter = await list.openCustomFilter();
  await filter.pick('Field', 'Status');
  await filter.pick('Value', 'Open');
  await filter.press('Add condition');
  await filter.pick('Field', 'Priority');
  await filter.pick('Operator', 'more than');
  await filter.type('Value', '2');
  await filter.press('Apply');

  await expect.poll(() => list.allIds()).toEqual(wanted);
});
