import { type Page, expect } from '@playwright/test';

/** Details in all three modes, with its sheets and dialogs. */
export class DetailsPage {
  constructor(readonly page: Page) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });

  /** The status, title and place at the top of the page. */
  get heading() {
    return this.page.getByTestId('item-heading').filter({ visible: true });
  }

  get banner() {
    return this.page.getByTestId('offline-banner').filter({ visible: true });
  }

  /** A text or number field. */
  field = (label: string) => this.page.getByRole('textbox', { name: label, exact: true });

  /** A day, choice or lookup field. */
  picker = (label: string) => this.button(new RegExp(`^${label}(, |$)`));

  readOnly = (label: string) => this.page.getByRole('group', { name: label, exact: true });

  sheet = (name: string | RegExp) => this.page.getByRole('dialog', { name });

  /** The card of a draft, here or in Unsent work. */
  draft = (name: string) => this.page.getByRole('group', { name: `Draft: ${name}` });

  /** An item's card, in a list or under an inline page link. */
  card = (itemId: string) => this.page.getByTestId(`item-${itemId}`).filter({ visible: true });

  /** From Home, for an item near the top of its list. */
  async open(serviceName: string, itemId: string) {
    await this.button(new RegExp(`^${serviceName}`)).tap();
    await this.card(itemId).tap();
    await expect(this.heading).toBeVisible();
  }

  back = () => this.button('Back').tap();

  /** Answers the open dialog. */
  answer = (name: string) =>
    this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).tap();

  async choose(label: string, option: string) {
    await this.picker(label).tap();
    await this.sheet(label).getByRole('radio', { name: option, exact: true }).tap();
  }

  async lookUp(label: string, search: string, title: string) {
    await this.picker(label).tap();
    await this.sheet(label).getByRole('searchbox').fill(search);
    await this.sheet(label).getByRole('button', { name: title }).tap();
  }

  /** `YYYY-MM-DD`, in the month on which the calendar opens. */
  async pickDay(label: string, day: string) {
    await this.picker(label).tap();
    await this.sheet(label)
      .getByRole('radio')
      .nth(Number(day.slice(8)) - 1)
      .tap();
  }

  async save() {
    await this.button('Save').tap();
    await expect(this.button('Actions')).toBeVisible();
  }

  /** From the toolbar, for an item that has no attachment yet. */
  async takePhoto() {
    await this.button('Photo').tap();
    await this.button('Take photo').tap();
    await expect(this.button(/^Attachments, 1/)).toBeVisible();
  }

  async act(action: string) {
    await this.button('Actions').tap();
    await this.sheet('Actions')
      .getByRole('button', { name: new RegExp(`^${action}`) })
      .tap();
  }

  async followLink(label: string) {
    await this.button('Links').tap();
    await this.sheet('Page links').getByRole('button', { name: label }).tap();
  }
}
