import type { Page } from '@playwright/test';

/** Restarts the app, counting each call that could prompt for location and each open watch. */
export async function spyOnLocation(page: Page) {
  await page.addInitScript(() => {
    const use = { requests: 0, watches: 0 };
    const { geolocation } = navigator;
    const count = (name: keyof Geolocation, requests: number, watches: number) => {
      const real = geolocation[name].bind(geolocation);
      geolocation[name] = (...input) => {
        use.requests += requests;
        use.watches += watches;
        return real(...input);
      };
    };
    count('getCurrentPosition', 1, 0);
    count('watchPosition', 1, 1);
    count('clearWatch', 0, -1);
    Object.assign(window, { locationUse: use });
  });
  await page.reload();
  return () => page.evaluate<{ requests: number; watches: number }>('locationUse');
}
