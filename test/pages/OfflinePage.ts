import { type Page, expect } from '@playwright/test';

/** What the app shows of working with no signal: Home's line, the banner and Unsent work. */
export class OfflinePage {
  constructor(readonly page: Page) {}

  get banner() {
    return this.page.getByRole('button').and(this.page.getByTestId('offline-banner'));
  }

  get readyLine() {
    return this.page.getByRole('button', { name: /^Ready offline/ });
  }

  /** From Home, waits until the phone says that it holds this much of a service. */
  async expectHeld(serviceName: string, amount: string) {
    await this.readyLine.click();
    const sheet = this.page.getByRole('dialog', { name: 'On this phone' });
    await expect(sheet.getByRole('group', { name: serviceName })).toContainText(amount);
    await expect(sheet.getByRole('progressbar')).toBeHidden();
    await sheet.getByRole('button', { name: 'Close' }).click();
  }

  /** An operation's card in Unsent work. */
  change = (text: string) => this.page.getByTestId('unsent-op').filter({ hasText: text });

  press = (text: string, name: 'Retry' | 'Share' | 'Discard') =>
    this.change(text).getByRole('button', { name, exact: true }).click();

  async discard(text: string) {
    await this.press(text, 'Discard');
    await this.page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();
  }

  /** Kills the app and starts it again. A phone has its bundle with it, whatever the network does. */
  async restart() {
    const { page } = this;
    const isOffline = await page.evaluate(() => !navigator.onLine);
    await page.goto('about:blank');
    if (isOffline) {
      // The empty document loads as usual, and the network is gone before any of the app runs.
      await page.context().setOffline(false);
      await page.route(`${process.env.PREVIEW_URL}/**`, async (route) => {
        if (route.request().isNavigationRequest()) return route.continue();
        await page.context().setOffline(true);
        await route.fulfill({ response: await route.fetch() });
      });
    }
    await page.goto(`${process.env.PREVIEW_URL}/`);
    await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
  }
}
