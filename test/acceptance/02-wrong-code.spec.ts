import { RegisterPage } from '../pages/RegisterPage';
import { expect, httpStatus, test } from '../support/journey';

test('a wrong code shows an inline error, and the user stays on Register', async ({
  openPhone,
  allowErrors,
}) => {
  allowErrors(httpStatus(401));
  const page = await openPhone();
  const form = new RegisterPage(page);
  await form.register('harbour', 'tech', 'K7QD-2M9X-4TRB');

  await expect(form.error).toHaveText('Code not recognised');
  await expect(form.heading).toBeVisible();
  await expect(form.field('Registration code')).toHaveValue('K7QD-2M9X-4TRB');
  await expect(page.getByRole('tab')).toHaveCount(0);
});
