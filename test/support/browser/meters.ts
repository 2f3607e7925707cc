import type { Page } from '@playwright/test';

const STROKE_PX = 10;

/** Counts, in the page itself, each touch that ends where it began. Gives the count so far. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  const meter = await page.evaluateHandle((strokePx) => {
    const counted = { taps: 0 };
    let down: PointerEvent;
    addEventListener('pointerdown', (event) => (down = event), true);
    addEventListener(
      'pointerup',
      ({ x, y }) => (counted.taps += Number(Math.hypot(x - down.x, y - down.y) < strokePx)),
      true,
    );
    return counted;
  }, STROKE_PX);
  return () => meter.evaluate(({ taps }) => taps);
}

/** Collects the page's API calls from now on, leaving out the loading of pictures. */
export function recordApiCalls(page: Page): string[] {
  const calls: string[] = [];
  page.on('response', (response) => {
    const { pathname } = new URL(response.url());
    const isPicture = response.headers()['content-type']?.startsWith('image/');
    if (pathname.startsWith('/api/') && !isPicture)
      calls.push(`${response.request().method()} ${pathname}`);
  });
  return calls;
}
