import type { Page } from '@playwright/test';
import { ServiceListPage } from './ServiceListPage';

export class HomePage {
  constructor(private readonly page: Page) {}

  get tiles() {
    return this.page.getByTestId('service-tile');
  }

  count(preset: string) {
    return this.page.getByRole('button', { name: `${preset} in ` });
  }

  async openService(name: string) {
    await this.page.getByRole('button', { name, exact: true }).click();
    return new ServiceListPage(this.page);
  }

  openTab(name: 'Home' | 'Inbox' | 'Scan' | 'Settings') {
    return this.page.getByRole('tab', { name }).click();
  }

  refresh() {
    return this.page.getByRole('button', { name: 'Refresh', exact: true }).click();
  }
}
