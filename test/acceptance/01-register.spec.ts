import { HomePage } from '../pages/HomePage';
import { RegisterPage } from '../pages/RegisterPage';
import { expect, test } from '../support/journey';

test('after registering, Home lists exactly the configured services', async ({
  site,
  openPhone,
}) => {
  const page = await openPhone();
  await new RegisterPage(page).register('harbour', 'tech', await site.invite('tech'));

  await expect(new HomePage(page).tiles).toHaveText([
    /Work orders/,
    /Inspections/,
    /Assets/,
    /Locations/,
    /Requests/,
    /Parts/,
  ]);
});
