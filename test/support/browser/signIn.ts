import { invitationLink, pathOf, routes } from '@pindocket/contract';
import { DEMO_DOMAIN } from '@pindocket/dev/demo/configuration';
import { type Page, expect } from '@playwright/test';
import { codeIn } from '../testServer';
import type { Site } from './demoSite';

/** The address of the preview as an app that talks to the given server. */
export const appAddress = (origin: string) => `${process.env.PREVIEW_URL}/?api=${origin}`;

export async function registerPhone(page: Page, site: Site, userId: string, origin: string) {
  const invitation = { domainId: DEMO_DOMAIN, userId, code: await site.invite(userId) };
  await page.goto(invitationLink(invitation, appAddress(origin)));
  await page.getByRole('button', { name: 'Register', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
}

export async function signInToConsole(page: Page, { origin, mailbox }: Site, userId: string) {
  const earlier = new Set(mailbox);
  const arrived = () =>
    mailbox.find((mail) => !earlier.has(mail) && mail.text.includes('Sign-in code'));
  await page.request.post(origin + pathOf(routes.requestConsoleCode), { data: { userId } });
  await expect.poll(arrived).toBeTruthy();
  await page.request.post(origin + pathOf(routes.signInToConsole), {
    data: { userId, code: codeIn(arrived()?.text) },
    failOnStatusCode: true,
  });
}
