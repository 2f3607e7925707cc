import { invitationLink, routes } from '@pindocket/contract';
import type { Page } from '@playwright/test';
import { AttachmentsPage, aFreshJob } from '../pages/AttachmentsPage';
import { DetailsPage } from '../pages/DetailsPage';
import { HomePage } from '../pages/HomePage';
import { RegisterPage } from '../pages/RegisterPage';
import { SettingsPage } from '../pages/SettingsPage';
import { apiClient } from '../support/apiClient';
import { appAddress, expect, httpStatus, test } from '../support/journey';

/** Calls the server with the very session that the phone holds. */
async function sessionOf(page: Page, origin: string) {
  const asked = page.waitForRequest('**/api/config');
  await new HomePage(page).refresh();
  return apiClient(origin, { authorization: await (await asked).headerValue('authorization') });
}

test('an invitation link fills in Register, and the session outlives a restart', async ({
  site,
  openPhone,
}) => {
  const page = await openPhone();
  const form = new RegisterPage(page);
  const code = await site.invite('requester');
  await form.register('elsewhere', 'requester', code);
  await expect(form.error).toHaveText('Installation not found');

  await page.goto(
    invitationLink({ domainId: 'harbour', userId: 'requester', code }, appAddress(site.origin)),
  );
  await expect(form.field('Registration code')).toHaveValue(code);
  await form.submit();
  const { tiles } = new HomePage(page);
  await expect(tiles).toHaveText([/Assets/, /Locations/, /Requests/]);

  await page.reload();
  await expect(tiles).toHaveCount(3);
});

test('a newcomer scans their invitation, and is told whom to ask for services', async ({
  site,
  openPhone,
  camera,
}) => {
  const page = await openPhone();
  const form = new RegisterPage(page);
  await camera.show(
    invitationLink({
      domainId: 'harbour',
      userId: 'newcomer',
      code: await site.invite('newcomer'),
    }),
  );
  await page.getByRole('button', { name: 'Scan invitation' }).click();
  await expect(form.field('User ID')).toHaveValue('newcomer');
  await form.submit();
  await expect(page.getByText('Ask your administrator to assign services')).toBeVisible();
});

test('a revoked session returns to Register, and a new code is all that it takes', async ({
  site,
  openPhone,
  allowErrors,
}) => {
  allowErrors(httpStatus(401));
  const page = await openPhone('tech');
  const session = await sessionOf(page, site.origin);
  await page.goto('about:blank');
  await session.ok(routes.endSession);
  await page.goto(appAddress(site.origin));

  const form = new RegisterPage(page);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await form.field('Registration code').fill(await site.invite('tech'));
  await form.submit();
  await expect(new HomePage(page).tiles).toHaveCount(6);
});

test('a session that ends under the pen loses neither the signature nor its action', async ({
  site,
  openPhone,
  setOffline,
  allowErrors,
}) => {
  allowErrors(httpStatus(401));
  const { id, api, attachments } = await aFreshJob(site);
  for (const { id: entryId } of (await api.details(id)).checklist) {
    await api.ok(routes.setChecklistEntry, { params: { id, entryId }, body: { done: true } });
  }
  const page = await openPhone('tech');
  const session = await sessionOf(page, site.origin);
  const details = new DetailsPage(page);
  await details.open('Work orders', id);
  await details.act('Complete');
  await new AttachmentsPage(page).sign();

  // Coming back online makes the requests that meet the 401.
  await setOffline(page, true);
  await session.ok(routes.endSession);
  await setOffline(page, false);
  await expect(page.getByText('Save or discard this')).toBeVisible();
  await details.button('Save').tap();

  const form = new RegisterPage(page);
  await expect(form.heading).toBeVisible();
  await page.goto(appAddress(site.origin));
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await form.field('Registration code').fill(await site.invite('tech'));
  await form.submit();
  await expect.poll(attachments).toMatchObject([{ type: 'signature' }]);
  await details.open('Work orders', id);
  await details.button('Send').first().tap();
  await expect(details.heading).toContainText('Completed');
});

test('unregistering revokes the session, and a restart does not bring it back', async ({
  site,
  openPhone,
  allowErrors,
}) => {
  // Requests that were under way are refused once the session is gone.
  allowErrors(httpStatus(401));
  const page = await openPhone('tech');
  const session = await sessionOf(page, site.origin);
  const settings = new SettingsPage(page);
  await settings.open();
  await expect(page.getByText('harbour', { exact: true })).toBeVisible();
  await settings.clearCache();
  await settings.unregister();

  const { heading } = new RegisterPage(page);
  await expect(heading).toBeVisible();
  await expect.poll(async () => (await session.send(routes.getConfig)).status).toBe(401);
  await page.reload();
  await expect(heading).toBeVisible();
});
