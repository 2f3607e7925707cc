import { distanceBetween } from '@pindocket/dev/browser/touch';
import { DetailsPage } from '../pages/DetailsPage';
import { LayoutPage } from '../pages/LayoutPage';
import { expect, test } from '../support/journey';

const SPOT = { x: 0.4, y: 0.55 };

test('10. a saved pin stays on its spot of the plan when zoomed', async ({ site, openPhone }) => {
  const tech = await site.phoneOf('tech');
  const job = await tech.create('work-orders', { summary: 'Damp patch on ceiling' });
  const page = await openPhone('tech');
  const layout = new LayoutPage(page);
  await new DetailsPage(page).open('Work orders', job.id);
  await layout.open();

  await layout.longPress(SPOT);
  await layout.save();
  await expect
    .poll(async () => (await tech.details(job.id)).item.layoutPin)
    .toMatchObject({ x: expect.closeTo(SPOT.x), y: expect.closeTo(SPOT.y) });

  const widthBefore = await layout.planWidth();
  const pinBefore = await layout.ownPin.boundingBox();
  await layout.pinchOpen({ x: 0.5, y: 0.5 });
  await expect.poll(layout.planWidth).toBeGreaterThan(widthBefore * 1.5);
  await expect
    .poll(async () => distanceBetween(await layout.tipOf(layout.ownPin), await layout.spot(SPOT)))
    .toBeLessThanOrEqual(2);
  expect((await layout.ownPin.boundingBox())?.height).toBeCloseTo(pinBefore?.height ?? 0);
});
