import type { Browser, BrowserContextOptions } from '@playwright/test';

/** What Chromium logs by itself for a request that gets no answer. */
export const NO_CONNECTION = /net::ERR_|WebSocket connection to .* failed/;

/** What Chromium logs by itself for an answer with this status. */
export const httpStatus = (status: number) => new RegExp(`responded with a status of ${status} `);

const isBeyondLoopback = (url: string) =>
  /^(http|ws)s?:/.test(url) && !['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);

/** Opens pages, and collects what fails any journey: a console error, a crash, or a request beyond loopback. */
export function createWatchdog(browser: Browser) {
  const faults: string[] = [];
  const logged: string[] = [];
  const allowed: RegExp[] = [];
  const checkAddress = (target: { url(): string }) => {
    if (isBeyondLoopback(target.url())) faults.push(`Request beyond loopback: ${target.url()}`);
  };

  return {
    async openPage(options: BrowserContextOptions) {
      const context = await browser.newContext(options);
      context.on('request', checkAddress);
      context.on('page', (page) => page.on('websocket', checkAddress));
      context.on('weberror', (thrown) =>
        faults.push(`Uncaught: ${thrown.error().stack || thrown.error().message}`),
      );
      context.on('console', (message) => {
        if (message.type() === 'error')
          logged.push(`${message.text()} (${message.location().url})`);
      });
      return context.newPage();
    },
    closePages: () => Promise.all(browser.contexts().map((context) => context.close())),
    allow: (...patterns: RegExp[]) => void allowed.push(...patterns),
    faults: () => [
      ...faults,
      ...logged.filter((text) => !allowed.some((pattern) => pattern.test(text))),
    ],
  };
}
