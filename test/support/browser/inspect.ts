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

async function paint(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await comeToRest(page);
}

async function seriousFaults(axe: AxeBuilder, scheme: string) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id} in ${scheme}: ${node.html} ${node.failureSummary}`),
    );
}

/** A browser has no setting for type size that reaches the app, so a style sheet stands in for it. */
async function enlargeType(page: Page) {
  const content = await page.evaluate((scale) => {
    const texts = document.querySelectorAll<HTMLElement>('[dir=auto]');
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

/** Holds what is on a small phone to the rules of access. With TOUR_PICTURES, saves it there too. */
export async function inspect(page: Page, name: string, { leastTarget = 48 } = {}) {
  const folder = process.env.TOUR_PICTURES;
  const save = (variant: string) =>
    comeToRest(page).then(() => page.screenshot({ path: join(folder, variant, `${name}.png`) }));

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await comeToRest(page);
  // What lies under the scrim of a sheet or dialog is dimmed on purpose.
  const front = (await page.locator(MODAL).count()) > 0 ? MODAL : 'html';
  const axe = () =>
    new AxeBuilder({ page }).include(front).options({ resultTypes: ['violations'] });
  const faults = await page.evaluate(layoutFaults, leastTarget);
  faults.push(...(await seriousFaults(axe(), 'light')));
  if (folder) {
    await save('320-light');
    const restoreType = await enlargeType(page);
    await save('320-large-type');
    await restoreType();
  }

  await paint(page, 'dark');
  faults.push(...(await seriousFaults(axe().withRules('color-contrast'), 'dark')));
  if (folder) {
    await page.setViewportSize(LARGE_PHONE.viewport);
    await save('430-dark');
    await page.setViewportSize(SMALL_PHONE.viewport);
  }
  await paint(page, 'light');
  expect.soft(faults, name).toEqual([]);
}
