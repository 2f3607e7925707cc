import { type Page, expect } from '@playwright/test';

export class SettingsPage {
  constructor(private readonly page: Page) {}

  get question() {
    return this.page.getByRole('alertdialog');
  }

  open() {
    return this.page.getByRole('tab', { name: 'Settings' }).click();
  }

  private async pressAndConfirm(name: string, warning = '') {
    await this.page.getByRole('button', { name }).click();
    await expect(this.question).toContainText(warning);
    await this.question.getByRole('button', { name }).click();
  }

  async clearCache() {
    await this.pressAndConfirm('Clear cache');
    await expect(this.page.getByText('Cache cleared')).toBeVisible();
  }

  unregister(expectedWarning?: string) {
    return this.pressAndConfirm('Unregister', expectedWarning);
  }
}
