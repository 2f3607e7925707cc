import type { Page } from '@playwright/test';

export class InboxPage {
  constructor(readonly page: Page) {}

  get tab() {
    return this.page.getByRole('tab', { name: 'Inbox' });
  }

  message = (text: string) => this.page.getByRole('button', { name: text });

  unread = (text: string) =>
    this.message(text).and(this.page.getByRole('button', { name: /^Unread, / }));

  /** The number on the tab, which is there only while something is unread. */
  badge = async () => Number(/\d+/.exec(await this.tab.innerText())?.[0] ?? 0);

  open = () => this.tab.click();

  markAllRead = () => this.page.getByRole('button', { name: 'Mark all read' }).click();

  async openItemOf(text: string) {
    await this.message(text).click();
    await this.page.getByRole('button', { name: 'Open item' }).click();
  }
}
