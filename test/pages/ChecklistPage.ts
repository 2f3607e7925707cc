import type { Page } from '@playwright/test';

/** The Checklist screen. `todo` and `result` also find the next to-do on Details. */
export class ChecklistPage {
  constructor(readonly page: Page) {}

  /** From Details. */
  open = () => this.page.getByRole('button', { name: /^Checklist, / }).click();

  todo = (text: string) => this.page.getByRole('checkbox', { name: text });

  result = (name: 'Pass' | 'Fail' | 'N/A', check?: string) =>
    this.page.getByRole('radiogroup', { name: check }).getByRole('radio', { name });

  async fail(note: string, then: 'Done' | 'Raise remedial job', check?: string) {
    await this.result('Fail', check).click();
    const sheet = this.page.getByRole('dialog', { name: 'Check failed' });
    await sheet.getByRole('textbox').fill(note);
    await sheet.getByRole('button', { name: then }).click();
  }
}
