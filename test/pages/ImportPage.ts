import { type Page, expect } from '@playwright/test';

export class ImportPage {
  constructor(readonly page: Page) {}

  get button() {
    return this.page.getByRole('button', { name: /^Import( [\d,]+ rows?)?$/ });
  }

  count(outcome: 'created' | 'changed' | 'unchanged' | 'refused') {
    return this.page.getByRole('group', { name: outcome, exact: true }).getByRole('paragraph');
  }

  async choose(serviceId: string, { name, content }: { name: string; content: string | Buffer }) {
    await this.page.goto(new URL(`/import?service=${serviceId}`, this.page.url()).href);
    await this.page
      .locator('input[type=file]')
      .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  /** Picks in the list of a column, or in that of the key. */
  async select(label: string, option: string) {
    await this.page.getByRole('combobox', { name: label, exact: true }).click();
    await this.page
      .getByRole('listbox', { name: label, exact: true })
      .getByRole('option', { name: option, exact: true })
      .click();
  }

  async run() {
    await this.button.click();
    await expect(this.page.getByRole('heading', { name: 'Import finished' })).toBeVisible();
  }
}
