import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { type Page, expect } from '@playwright/test';
import { layoutFaults } from './layoutFaults';

export const SMALL_PHONE = { viewport: { width: 320, height: 640 } };
const LARGE_PHONE = { viewport: { width: 430, height: 860 } };
const MODAL = '[aria-modal=true]';
const LARGE_TYPE = 1.35;

/** Sheets, labels and dialogs move by writing styles, so a quiet document is a still screen. */
const comeToRest = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        let stillFrames = 0;
        const observer = new MutationObserver(() => (stillFrames = 0));
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        (function watch() {
          if (stillFrames++ < 6) return void requestAnimationFrame(watch);
          observer.disconnect();
          resolve();
        })();
      }),
  );

async function seriousFaults(page: Page, runOnly?: string[]) {
  const { hasAxe, hasModal } = await page.evaluate(
    (modal) => ({ hasAxe: 'axe' in window, hasModal: !!document.querySelector(modal) }),
    MODAL,
  );
  // Sending axe to the page takes longer than running it, so it goes once.
  const { violations } = await new AxeBuilder({ page, axeSource: hasAxe ? ';' : undefined })
    .setLegacyMode()
    // What lies under the scrim of a sheet or dialog is dimmed on purpose.
    .include(hasModal ? MODAL : 'html')
    .options({ runOnly, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** A browser has no setting for type size that reaches the app, so a style sheet stands in for it. */
async function enlargeType(page: Page) {
  const content = await page.evaluate((scale) => {
    const texts = document.querySelectorAll<HTMLElement>('[dir=auto], span');
    return [...texts]
      .map((text) => ({ text, style: getComputedStyle(text) }))
      .filter(({ style }) => style.fontFamily.includes('Poppins'))
      .map(({ text, style: { fontSize, lineHeight } }) => {
        text.dataset.type = fontSize + lineHeight;
        return `[data-type="${text.dataset.type}"] {
          font-size: calc(${fontSize} * ${scale}) !important;
          line-height: calc(${lineHeight} * ${scale}) !important;
        }`;
      })
      .join('');
  }, LARGE_TYPE);
  const sheet = await page.addStyleTag({ content });
  return () => sheet.evaluate((element: Element) => element.remove());
}

const isDark = (page: Page) =>
  page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);

async function savePictures(page: Page, name: string) {
  const folder = process.env.TOUR_PICTURES;
  if (!folder) return;
  const scheme = (await isDark(page)) ? 'dark' : 'light';
  async function save(variant: string) {
    await comeToRest(page);
    await page.screenshot({ path: join(folder, variant, `${name}.png`) });
  }

  await save(`320-${scheme}`);
  if (scheme === 'light') {
    const restoreType = await enlargeType(page);
    await save('320-large-type');
    await restoreType();
  }
  await page.setViewportSize(LARGE_PHONE.viewport);
  await save(`430-${scheme}`);
  await page.setViewportSize(SMALL_PHONE.viewport);
}

/** Holds what is on a small phone to the rules of access. With TOUR_PICTURES, saves it there too. */
export async function inspect(page: Page, name: string, { leastTarget = 48 } = {}) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await comeToRest(page);
  const faults = await page.evaluate(layoutFaults, leastTarget);
  faults.push(...(await seriousFaults(page)));
  await savePictures(page, name);

  // Light and dark differ only in colour. The next screen starts in the scheme that this one ends in.
  await page.emulateMedia({ colorScheme: (await isDark(page)) ? 'light' : 'dark' });
  await comeToRest(page);
  faults.push(...(await seriousFaults(page, ['color-contrast'])));
  await savePictures(page, name);
  expect.soft(faults, name).toEqual([]);
}
