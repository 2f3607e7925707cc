import { HomePage } from '../pages/HomePage';
import { idsWhere } from '../support/idsWhere';
import { expect, test } from '../support/journey';

test('a preset chip is highlighted, and only matching items show', async ({ site, openPhone }) => {
  const mine = await idsWhere(
    site,
    'work-orders',
    ({ status, values }) => values.assignee === 'tech' && status !== 'Completed',
  );
  const list = await new HomePage(await openPhone('tech')).openService('Work orders');
  await expect(list.chip('Mine')).not.toBeChecked();
  await list.togglePreset('Mine');

  await expect(list.chip('Mine')).toBeChecked();
  await expect(list.chip('Mine').locator('> div')).toHaveCSS('background-color', 'rgb(38, 65, 60)');
  await expect.poll(() => list.allIds()).toEqual(mine);
});
