import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEPS = 20;

/** A point given as fractions of an element, in the page's own coordinates. */
export async function pointIn(element: Locator, { x, y }: Point): Promise<Point> {
  const box = await element.boundingBox();
  if (!box) throw new Error('The element is not drawn');
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export const distanceBetween = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

// Opening or closing a session is work for the page, which a timed touch must not pay for.
const sessions = new WeakMap<Page, CDPSession>();

/** Puts real fingers on the screen, and lifts them once `during` has finished. */
export async function touch(
  page: Page,
  fingers: Point[],
  during: (moveTo: (fingers: Point[]) => Promise<unknown>) => Promise<unknown>,
): Promise<void> {
  const browser = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, browser);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  await send('touchStart', fingers);
  await during((points) => send('touchMove', points));
  await send('touchEnd', []);
}

/** Moves two fingers, one on each side of a point, from one gap to another. */
export function pinch(page: Page, { x, y }: Point, fromGap: number, toGap: number) {
  const apart = (gap: number) => [-1, 1].map((side) => ({ x: x + (side * gap) / 2, y }));
  return touch(page, apart(fromGap), async (moveTo) => {
    for (let step = 1; step <= STEPS; step++) {
      await moveTo(apart(fromGap + ((toGap - fromGap) * step) / STEPS));
    }
  });
}
