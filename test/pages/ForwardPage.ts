import type { Page } from '@playwright/test';

export class ForwardPage {
  constructor(readonly page: Page) {}

  /** From Details, and back to it. */
  async send(name: string, message: string) {
    await this.page.getByRole('button', { name: 'Forward', exact: true }).click();
    await this.page.getByRole('searchbox', { name: 'Search people' }).fill(name);
    await this.page.getByRole('button', { name }).click();
    await this.page.getByRole('textbox', { name: 'Message' }).fill(message);
    await this.page.getByRole('button', { name: 'Send', exact: true }).click();
  }
}
