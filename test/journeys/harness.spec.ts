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
