import type { Page } from '@playwright/test';

export class CustomFilterPage {
  constructor(private readonly page: Page) {}

  private get lastCondition() {
    return this.page.getByRole('group', { name: /^Condition/ }).last();
  }

  press(name: string) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async pick(input: 'Field' | 'Operator' | 'Value', option: string) {
    await this.lastCondition.getByRole('button', { name: new RegExp(`^${input}`) }).click();
    await this.page.getByRole('radio', { name: option, exact: true }).click();
  }

  type(input: 'Value' | 'From' | 'To', text: string) {
    return this.lastCondition.getByRole('textbox', { name: input }).fill(text);
  }

  async saveAs(name: string) {
    await this.press('Save filter');
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.press('Save');
  }

  async deleteSaved(name: string) {
    await this.press(`Delete ${name}`);
    await this.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  }
}
