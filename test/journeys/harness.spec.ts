import { createWatchdog } from '../support/browser/watchdog';
import { expect, test } from '../support/journey';

test('a console error or a crash counts against a journey, unless it is allowed', async ({
  browser,
}) => {
  const watchdog = createWatchdog(browser);
  watchdog.allow(/Foreseen/);
  const page = await watchdog.openPage({});
  await page.setContent(
    '<script>console.error("Foreseen"); console.error("Logged"); throw new Error("Thrown")</script>',
  );
  await expect
    .poll(watchdog.faults)
    .toEqual([expect.stringContaining('Thrown'), expect.stringContaining('Logged')]);
  await watchdog.closePages();
});

test('a request beyond loopback counts against a journey', async ({ browser }) => {
  const watchdog = createWatchdog(browser);
  const page = await watchdog.openPage({ offline: true });
  // Playwright answers every request itself, so none reaches a network.
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  const inside = ['http://localhost:4000/', 'http://127.0.0.1/', 'http://[::1]/', 'data:,'];
  const beyond = ['https://tiles.invalid/', 'http://localhost.invalid/'];
  for (const address of [...inside, ...beyond]) await page.goto(address);
  expect(watchdog.faults()).toEqual(beyond.map((url) => `Request beyond loopback: ${url}`));
  await watchdog.closePages();
});
