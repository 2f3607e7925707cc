import type { Page } from '@playwright/test';

export class ScannerPage {
  constructor(private readonly page: Page) {}

  /** Every camera view in the document, on whichever screen. */
  get cameras() {
    return this.page.locator('video');
  }

  get refusal() {
    return this.page.getByRole('alert').filter({ hasText: 'No item for this code' });
  }

  async type(code: string) {
    await this.page.getByRole('button', { name: 'Type the code' }).tap();
    await this.page.getByRole('textbox', { name: 'Code', exact: true }).fill(code);
    await this.page.getByRole('button', { name: 'Use this code' }).tap();
  }
}
