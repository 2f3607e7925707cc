import type { Page } from '@playwright/test';

/** The size in points of each page that printing gives. */
export async function printedPages(page: Page): Promise<string[]> {
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  return [...pdf.matchAll(/MediaBox \[0 0 ([\d.]+) ([\d.]+)/g)].map((box) =>
    box.slice(1).map(Math.round).join(' x '),
  );
}
