import { HomePage } from '../pages/HomePage';
import { expect, test } from '../support/journey';

test('New appears only for a user who may create', async ({ openPhone }) => {
  const viewed = await new HomePage(await openPhone('viewer')).openService('Work orders');
  await expect(viewed.rows.first()).toBeVisible();
  await expect(viewed.newButton).toHaveCount(0);

  const worked = await new HomePage(await openPhone('tech')).openService('Work orders');
  await expect(worked.newButton).toBeVisible();
});
