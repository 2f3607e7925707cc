import { type BrowserContextOptions, type Page, test as base, expect } from '@playwright/test';
import { DESKTOP, PHONE, chromiumOptions } from '@pindocket/dev/browser/chromium';
import { type Site, startDemoSite } from './browser/demoSite';
import { appAddress, registerPhone, signInToConsole } from './browser/signIn';
import { NO_CONNECTION, createWatchdog } from './browser/watchdog';
import { type FakeCamera, createFakeCamera } from './camera';

export { appAddress } from './browser/signIn';
export { NO_CONNECTION, httpStatus } from './browser/watchdog';
export { expect };

interface Fixtures {
  site: Site;
  camera: FakeCamera;
  watchdog: ReturnType<typeof createWatchdog>;
  /** Lets console errors that match pass in this test. Any other fails it. */
  allowErrors(...patterns: RegExp[]): void;
  /** Cuts or restores a page's network, and allows the errors that Chromium logs for it. */
  setOffline(page: Page, offline: boolean): Promise<void>;
  /** A watched, blank page with storage of its own. It starts no server. */
  openPage(options: BrowserContextOptions): Promise<Page>;
  /** A new phone on Home as this user, or on Register with none. */
  openPhone(userId?: string, options?: BrowserContextOptions & { origin?: string }): Promise<Page>;
  /** The console signed in as this user, or on its sign-in page with none. */
  openConsole(userId?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { workerCamera: FakeCamera }>({
  workerCamera: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it.
    async ({}, provide) => {
      const camera = createFakeCamera();
      await provide(camera);
      camera.remove();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ workerCamera }, provide) => provide(chromiumOptions(workerCamera.chromiumArgs)),
    { scope: 'worker' },
  ],

  camera: async ({ workerCamera }, provide) => {
    await provide(workerCamera);
    workerCamera.clear();
  },

  watchdog: async ({ browser }, provide) => {
    const watchdog = createWatchdog(browser);
    await provide(watchdog);
    await watchdog.closePages();
    expect(watchdog.faults()).toEqual([]);
  },

  site: async ({ watchdog }, provide) => {
    const site = await startDemoSite();
    await provide(site);
    await watchdog.closePages();
    await site.stop();
  },

  allowErrors: ({ watchdog }, provide) => provide(watchdog.allow),
  openPage: ({ watchdog }, provide) => provide(watchdog.openPage),

  setOffline: ({ allowErrors }, provide) =>
    provide((page, offline) => {
      allowErrors(NO_CONNECTION);
      return page.context().setOffline(offline);
    }),

  openPhone: ({ site, openPage }, provide) =>
    provide(async (userId, { origin = site.origin, ...options } = {}) => {
      const page = await openPage({ ...PHONE, ...options });
      if (userId) await registerPhone(page, site, userId, origin);
      else await page.goto(appAddress(origin));
      return page;
    }),

  openConsole: ({ site, openPage }, provide) =>
    provide(async (userId, options) => {
      const page = await openPage({ ...DESKTOP, baseURL: site.origin, ...options });
      if (userId) await signInToConsole(page, site, userId);
      await page.goto('/');
      return page;
    }),
});
