import { type Locator, type Page, expect } from '@playwright/test';

type Upload = { name: string; mimeType: string; buffer: Buffer };

/** The console, or one part of it, worked through the names that its controls show. */
export class ConsolePage {
  constructor(
    readonly page: Page,
    readonly root: Locator = page.locator('body'),
  ) {}

  #part(role: 'dialog' | 'region' | 'group' | 'row', name?: string | RegExp) {
    return new ConsolePage(this.page, this.root.getByRole(role, { name }));
  }

  dialog = (title?: string) => this.#part('dialog', title);
  section = (title: string) => this.#part('region', new RegExp(`^${title}$`));
  /** One entry of a list, such as "field Due" or "condition 1". */
  entry = (name: string) => this.#part('group', new RegExp(`^${name}$`));
  row = (text: string) => this.#part('row', text);

  text = (text: string | RegExp) => this.root.getByText(text);
  button = (name: string | RegExp) => this.root.getByRole('button', { name, exact: true });
  link = (name: string) => this.root.getByRole('link', { name, exact: true });
  checkbox = (name: string) => this.root.getByRole('checkbox', { name, exact: true });
  input = (name: string) =>
    this.root
      .getByRole('textbox', { name, exact: true })
      .or(this.root.getByRole('combobox', { name, exact: true }));

  get title() {
    return this.page.getByRole('heading', { level: 1 });
  }

  get rows() {
    return this.root.locator('tbody tr');
  }

  press = (name: string | RegExp) => this.button(name).click();
  follow = (name: string) => this.link(name).click();
  openTab = (name: string) => this.root.getByRole('tab', { name }).click();

  /** Opens a page of the side menu. */
  async go(name: string) {
    await this.page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
    await expect(this.title).toHaveText(name);
  }

  async fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await this.input(name).fill(value);
  }

  /** `search` is typed first, for a lookup. */
  async choose(name: string, option: string, search?: string) {
    await this.input(name).click();
    if (search) await this.input(name).fill(search);
    const list = this.page.locator(
      `[id="${await this.input(name).getAttribute('aria-controls')}"]`,
    );
    await list.getByRole('option', { name: option, exact: !search }).first().click();
    await this.input(name).blur();
  }

  async pick(menu: string, item: string) {
    await this.press(menu);
    await this.page.getByRole('menuitem', { name: item }).click();
  }

  async upload(button: string | RegExp, file: Upload | string) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(button),
    ]);
    await chooser.setFiles(file);
  }

  async search(text: string, matches: number) {
    await this.root.getByRole('searchbox').fill(text);
    await expect(this.rows).toHaveCount(matches);
  }

  /** Presses a form's button, and waits until the form has been accepted. */
  async submit(name = 'Save') {
    await this.press(name);
    await expect(this.button(name)).toBeHidden();
  }
}
