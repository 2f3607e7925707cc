import type { Page } from '@playwright/test';
import { AttachmentsPage } from '../pages/AttachmentsPage';
import { ChecklistPage } from '../pages/ChecklistPage';
import { CommentsPage } from '../pages/CommentsPage';
import { DetailsPage } from '../pages/DetailsPage';
import { HomePage } from '../pages/HomePage';
import { InboxPage } from '../pages/InboxPage';
import { LayoutPage } from '../pages/LayoutPage';
import { OfflinePage } from '../pages/OfflinePage';
import { RegisterPage } from '../pages/RegisterPage';
import { ScannerPage } from '../pages/ScannerPage';
import { SMALL_PHONE, inspect } from '../support/browser/inspect';
import { expect, httpStatus, test } from '../support/journey';

const LONG_TEXT =
  'Water comes through the ceiling over the Hochspannungsschaltanlagenraum whenever it rains hard from the west';

/** Taps a button, inspects what it opens, and leaves that by another button. */
async function visit(page: Page, way: string | RegExp, name: string, wayOut?: string) {
  const { button } = new DetailsPage(page);
  await button(way).tap();
  await inspect(page, name);
  if (wayOut) await button(wayOut).tap();
}

async function openTheBeltJob(page: Page) {
  await expect(new OfflinePage(page).readyLine).toBeVisible();
  const list = await new HomePage(page).openService('Work orders');
  await list.open('Belt squeal');
  const details = new DetailsPage(page);
  await expect(details.heading).toBeVisible();
  return details;
}

test.describe('every screen is legible, labelled, large enough to tap and fits 320 px', () => {
  test('for a newcomer', async ({ site, openPhone, allowErrors }) => {
    allowErrors(httpStatus(401));
    const page = await openPhone(undefined, SMALL_PHONE);
    const [register, home] = [new RegisterPage(page), new HomePage(page)];
    await register.register('harbour', 'newcomer', 'K7QD-2M9X-4TRB');
    await expect(register.error).toBeVisible();
    await inspect(page, 'register');
    await register.register('harbour', 'newcomer', await site.invite('newcomer'));
    await expect(page.getByText('No services yet')).toBeVisible();
    await inspect(page, 'home-empty');
    await home.openTab('Inbox');
    await inspect(page, 'inbox-empty');
    await home.openTab('Scan');
    await inspect(page, 'scan');
    await new ScannerPage(page).type('NOT-OURS');
    await expect(new ScannerPage(page).refusal).toBeVisible();
    await inspect(page, 'scan-typed');
    await home.openTab('Settings');
    await inspect(page, 'settings');
    await visit(page, /^Unsent work/, 'unsent-empty', 'Back');
    await visit(page, /^Unregister/, 'settings-unregister');
  });

  test('for a technician finding work', async ({ site, openPhone }) => {
    const duty = await site.phoneOf('duty');
    await duty.create('work-orders', { summary: LONG_TEXT, assignee: 'tech' });
    const page = await openPhone('tech', SMALL_PHONE);
    await visit(page, /^Ready offline/, 'home-held', 'Close');
    await inspect(page, 'home');
    const list = await new HomePage(page).openService('Work orders');
    await inspect(page, 'list');
    const filter = await list.openCustomFilter();
    await filter.press('Add condition');
    await filter.pick('Field', 'Due');
    await filter.pick('Operator', 'between');
    await inspect(page, 'list-filter');
    await filter.press('Close');
    await list.search('zeppelin');
    await expect(page.getByText('No results')).toBeVisible();
    await inspect(page, 'list-empty');
    await new InboxPage(page).open();
    await inspect(page, 'inbox');
    await visit(page, /Water comes through/, 'inbox-message');
    await visit(page, 'Open item', 'details-long');
  });

  test('for a technician reading a job', async ({ openPhone }) => {
    const page = await openPhone('tech', SMALL_PHONE);
    const details = await openTheBeltJob(page);
    await inspect(page, 'details');
    await visit(page, 'History', 'history', 'Back');
    await visit(page, 'Links', 'details-links', 'Close');
    await visit(page, 'Actions', 'details-actions');
    await visit(page, /^Put on hold/, 'details-action-inputs', 'Close');
    await visit(page, /^Team, /, 'team', 'Back');
    await visit(page, /^Map, /, 'map', 'Back');
    await new LayoutPage(page).open();
    await inspect(page, 'layout');
    await visit(page, 'Choose a plan', 'layout-plans', 'Close');
    await details.back();
    await visit(page, 'Forward', 'forward');
    await details
      .button(/On the team/)
      .first()
      .tap();
    await inspect(page, 'forward-message');
  });

  test('for a technician editing', async ({ site, openPhone, allowErrors, setOffline }) => {
    allowErrors(httpStatus(409));
    const page = await openPhone('tech', SMALL_PHONE);
    const details = await openTheBeltJob(page);
    await visit(page, /^Asset, /, 'edit-lookup', 'Close');
    await details.picker('Due').tap();
    // Seven days of 48 px do not fit in 320.
    await inspect(page, 'edit-day', { leastTarget: 45 });
    await page.getByRole('button', { expanded: false }).tap();
    await inspect(page, 'edit-year');
    await details.button('Close').tap();
    await details.field('Priority').fill('5');
    await inspect(page, 'edit');
    const mate = await site.phoneOf('mate');
    const [job] = await mate.list('work-orders', { search: 'squeal' });
    await mate.save(job, { priority: 4 });
    await details.button('Save').tap();
    await expect(details.button('Overwrite')).toBeVisible();
    await inspect(page, 'edit-conflict');
    await details.button('Discard').tap();

    await setOffline(page, true);
    const comments = new CommentsPage(page);
    await comments.open();
    await comments.post(LONG_TEXT);
    await inspect(page, 'comments-offline');
    await details.back();
    await visit(page, /^Checklist, /, 'checklist-offline', 'Back');
    await visit(page, 'History', 'history-offline', 'Back');
    await details.field('Priority').fill('1');
    await visit(page, 'Save', 'edit-offline', 'Keep as draft');
    await details.banner.tap();
    await expect(new OfflinePage(page).change(LONG_TEXT)).toBeVisible();
    await expect(page.getByText('Kept as a draft')).toBeHidden();
    await inspect(page, 'unsent');
  });

  test('for a technician adding evidence', async ({ openPhone }) => {
    const page = await openPhone('tech', SMALL_PHONE);
    const details = await openTheBeltJob(page);
    const attachments = new AttachmentsPage(page);
    await visit(page, /^Attachments, /, 'media');
    await visit(page, 'Add attachment', 'media-add', 'Close');
    await visit(page, /^Photo, /, 'media-viewer');
    await visit(page, 'Annotate', 'media-annotate', 'Back');
    await details.back();
    await attachments.add('Record voice');
    await inspect(page, 'media-voice');
    await details.back();
    await attachments.add('Signature');
    await inspect(page, 'media-signature');
    await details.back();
    await attachments.add('Camera');
    await inspect(page, 'media-camera');
  });

  test('for an inspector', async ({ openPhone }) => {
    const page = await openPhone('inspector', SMALL_PHONE);
    const checklist = new ChecklistPage(page);
    await new HomePage(page).openTab('Scan');
    await new ScannerPage(page).type('FD-108');
    await expect(new DetailsPage(page).heading).toBeVisible();
    await inspect(page, 'round-asset');
    await visit(page, /Check Fire door 108/, 'round-inspection');
    await checklist.result('Pass').tap();
    await expect(page.getByText('Check 2 of 5')).toBeVisible();
    await checklist.result('Fail').tap();
    await page.getByRole('dialog').getByRole('textbox').fill('The seal has come away');
    await inspect(page, 'round-failed');
    await new DetailsPage(page).button('Done').tap();
    await visit(page, /^Checklist, /, 'round-checklist');
  });

  test('for a requester', async ({ openPhone }) => {
    const page = await openPhone('requester', SMALL_PHONE);
    await expect(new OfflinePage(page).readyLine).toBeVisible();
    await inspect(page, 'request-home');
    await visit(page, 'Requests', 'request-list');
    await visit(page, 'New', 'request-new');
    await new DetailsPage(page).button('Save').tap();
    await expect(page.getByRole('alert')).toHaveText('Required');
    await inspect(page, 'request-faults');
  });
});
