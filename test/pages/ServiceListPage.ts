import type { Page } from '@playwright/test';
import { CustomFilterPage } from './CustomFilterPage';

export class ServiceListPage {
  constructor(private readonly page: Page) {}

  get list() {
    return this.page.getByTestId('item-list').filter({ visible: true });
  }

  get rows() {
    return this.list.getByTestId(/^item-/);
  }

  get newButton() {
    return this.page.getByRole('button', { name: 'New', exact: true });
  }

  row(text: string) {
    return this.rows.filter({ hasText: text }).first();
  }

  chip(name: string) {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  /** The IDs of the rows that are drawn, from the top. A recycled row may be anywhere in the DOM. */
  ids(): Promise<string[]> {
    return this.rows.evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => String(row.dataset.testid).replace('item-', '')),
    );
  }

  /** Scrolls from the top to the end, page after page, and gives the ID of every row passed. */
  allIds(): Promise<string[]> {
    return this.list.evaluate(async (list) => {
      const pause = () =>
        new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 40)));
      const seen = new Set<string>();
      list.scrollTop = 0;
      for (let restsAtEnd = 0; restsAtEnd < 3; list.scrollTop += list.clientHeight * 0.8) {
        await pause();
        for (const row of list.querySelectorAll<HTMLElement>('[data-testid^="item-"]')) {
          seen.add(String(row.dataset.testid).replace('item-', ''));
        }
        const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
        restsAtEnd = isAtEnd && !list.querySelector('[role="progressbar"]') ? restsAtEnd + 1 : 0;
      }
      return [...seen].sort();
    });
  }

  search(text: string) {
    return this.page.getByRole('searchbox').fill(text);
  }

  togglePreset(name: string) {
    return this.chip(name).click();
  }

  open(text: string) {
    return this.row(text).click();
  }

  create() {
    return this.newButton.click();
  }

  async openCustomFilter() {
    await this.page.getByRole('button', { name: 'Custom filter' }).click();
    return new CustomFilterPage(this.page);
  }
}
