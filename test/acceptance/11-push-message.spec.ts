import { routes } from '@pindocket/contract';
import { InboxPage } from '../pages/InboxPage';
import { expect, test } from '../support/journey';

const message = { title: 'Pump alarm', body: 'Please look today' };

const CHANNELS = {
  local: ({ page, item }) =>
    page.evaluate((push) => window.postMessage(push), {
      type: 'pindocket:test-push',
      ...message,
      itemRef: { serviceId: item.serviceId, itemId: item.id },
    }),
  real: async ({ site, item }) =>
    (await site.consoleOf('admin')).ok(routes.sendAnnouncement, {
      body: { to: { userId: 'tech' }, ...message, itemId: item.id },
    }),
};

for (const [name, push] of Object.entries(CHANNELS)) {
  test(`a message on the ${name} channel is listed unread, and "Open item" opens its item`, async ({
    site,
    openPhone,
  }) => {
    const item = await (
      await site.phoneOf('mate')
    ).create('work-orders', { summary: 'Sump pump trips' });
    const page = await openPhone('tech');
    const inbox = new InboxPage(page);
    await inbox.open();
    await inbox.markAllRead();
    await expect.poll(inbox.badge).toBe(0);

    await push({ site, page, item });
    await expect(inbox.unread(message.title)).toBeVisible();
    await expect.poll(inbox.badge).toBe(1);

    await inbox.openItemOf(message.title);
    await expect(page.getByRole('heading', { name: item.id })).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Summary' })).toHaveValue('Sump pump trips');

    await page.reload();
    await inbox.open();
    await expect(inbox.message(message.title)).toHaveCount(1);
    await expect(inbox.unread(message.title)).toHaveCount(0);
  });
}
