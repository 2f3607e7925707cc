import { routes } from '@pindocket/contract';
import { ConsolePage } from '../../pages/ConsolePage';
import { expect, httpStatus, test } from '../../support/journey';
import { codeIn } from '../../support/testServer';

test('an administrator signs in by code, and loses no edit when the session ends', async ({
  openConsole,
  site,
  allowErrors,
}) => {
  allowErrors(httpStatus(401));
  const desk = new ConsolePage(await openConsole());

  async function askForCode() {
    const earlier = site.mailbox.length;
    await desk.fill({ 'User ID': 'Admin ' });
    await desk.press('Send code');
    await expect.poll(() => site.mailbox.length).toBeGreaterThan(earlier);
    return codeIn(site.mailbox[0].text);
  }

  const code = await askForCode();
  await desk.fill({ 'Sign-in code': 'AAAA-BBBB-CCCC' });
  await desk.press('Sign in');
  await expect(desk.text('Code not recognised')).toBeVisible();
  await desk.fill({ 'Sign-in code': code });
  await desk.press('Sign in');

  await desk.go('Settings');
  await desk.fill({ Name: 'Harbour North' });
  await desk.page.context().clearCookies();
  await desk.press('Save');
  await desk.fill({ 'Sign-in code': await askForCode() });
  await desk.submit('Sign in');
  await desk.submit();
  await expect(desk.page.getByRole('navigation')).toContainText('Harbour North');

  const policy = (await desk.page.request.get('/people')).headers()['content-security-policy'];
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toContain('unsafe');

  await desk.press('Sign out');
  await expect(desk.title).toHaveText('Sign in to the console');
});

test('a new person gets a limited role and an invitation, and is then cut off', async ({
  openConsole,
  site,
  allowErrors,
}) => {
  allowErrors(httpStatus(400));
  const desk = new ConsolePage(await openConsole('admin'));

  await desk.go('Roles');
  await desk.follow('New role');
  await desk.fill({ Name: 'Contractor' });
  const rights = desk.section('Work orders');
  await rights.root.getByRole('switch', { name: 'Has access' }).check();
  await rights.press('Limit “Read”');
  await rights.choose('Value', 'On hold');
  await desk.submit();

  await desk.go('People');
  await desk.follow('New person');
  await desk.fill({ Name: 'Cora Vance', 'User ID': 'Tech', 'E-mail': 'cora' });
  await desk.choose('Roles', 'Contractor');
  await desk.press('Save');
  await expect(desk.input('User ID')).toHaveAccessibleDescription(
    /Tess Okafor already has this ID/,
  );
  await desk.fill({ 'User ID': 'cora' });
  await desk.press('Save');
  await expect(desk.input('E-mail')).toHaveAccessibleDescription(/Invalid email/);
  await desk.fill({ 'E-mail': 'cora@harbour.example' });
  await desk.submit();

  await desk.pick('Invite Cora Vance', 'By e-mail');
  await expect(desk.text('Invitation sent to cora@harbour.example')).toBeVisible();
  expect(site.mailbox[0].text).toContain('User ID: cora');

  const [lost, spare] = [await site.phoneOf('cora'), await site.phoneOf('cora')];
  expect((await lost.list('work-orders')).map(({ status }) => status)).toEqual([
    'On hold',
    'On hold',
  ]);
  const answers = async () =>
    (await Promise.all([lost, spare].map((phone) => phone.send(routes.getConfig))))
      .map(({ status }) => status)
      .sort();

  await desk.page.goto('/devices');
  await desk.row('Cora Vance').button('Revoke').first().click();
  await desk.dialog().submit('Revoke');
  await expect.poll(answers).toEqual([200, 401]);

  await desk.link('Cora Vance').first().click();
  await desk.checkbox('Disabled').check();
  await desk.submit();
  expect(await answers()).toEqual([401, 401]);
});
