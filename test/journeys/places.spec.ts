import { routes } from '@pindocket/contract';
import { DetailsPage } from '../pages/DetailsPage';
import { LayoutPage } from '../pages/LayoutPage';
import { SettingsPage } from '../pages/SettingsPage';
import { spyOnLocation } from '../support/browser/locationSpy';
import { expect, test } from '../support/journey';

test("a plan zooms on a double tap, and another item's pin opens it", async ({
  site,
  openPhone,
}) => {
  const tech = await site.phoneOf('tech');
  const [{ id: layoutId }] = (await tech.ok(routes.getConfig)).layouts;
  async function pinnedJob(summary: string, x: number) {
    const { id } = await tech.create('work-orders', { summary });
    await tech.ok(routes.setPin, { params: { id }, body: { layoutId, x, y: 0.98 } });
    return id;
  }
  const [own, neighbour] = [
    await pinnedJob('Loose slab', 0.45),
    await pinnedJob('Blocked gully', 0.55),
  ];
  const page = await openPhone('tech');
  const [details, layout] = [new DetailsPage(page), new LayoutPage(page)];
  await details.open('Work orders', own);
  await layout.open();

  const widthBefore = await layout.planWidth();
  const { x, y } = await layout.spot({ x: 0.5, y: 0.9 });
  await page.mouse.dblclick(x, y);
  await expect.poll(layout.planWidth).toBeCloseTo(widthBefore * 3);

  await layout.pinOf(neighbour).tap({ force: true });
  await expect(details.heading).toContainText('Blocked gully');
});

test('the map shows both positions, and tracking shares one only while it is on', async ({
  site,
  openPhone,
}) => {
  const tech = await site.phoneOf('tech');
  const [job] = await tech.list('work-orders', { search: 'Belt squeal on supply fan' });
  const { item, borrowedLocation } = await tech.details(job.id);
  const { lat, lng } = item.location ?? borrowedLocation;
  const page = await openPhone('tech', {
    permissions: ['geolocation'],
    geolocation: { latitude: lat + 0.001, longitude: lng, accuracy: 20 },
  });
  const locationUse = await spyOnLocation(page);
  const shared = () => site.backend.stores.positions.list();
  const [details, settings] = [new DetailsPage(page), new SettingsPage(page)];
  const tracking = page.getByRole('switch', { name: 'Background tracking' });
  async function turnOn() {
    await tracking.tap();
    await expect(settings.question).toContainText('drains the battery');
    await details.answer('Turn on');
    await expect.poll(shared).toMatchObject([{ userId: 'tech', lng, accuracy: 20 }]);
  }
  async function expectNoTracking() {
    await expect.poll(shared).toEqual([]);
    await expect.poll(locationUse).toMatchObject({ watches: 0 });
  }

  await details.open('Work orders', job.id);
  await details.button(/^Map, /).tap();
  await expect(page.getByText('111 m from you · Accurate to 20 m')).toBeVisible();
  for (const name of ['Position of the item', 'Your position']) {
    await expect(page.getByRole('img', { name })).toBeInViewport();
  }
  await expect(tracking).not.toBeChecked();
  await details.back();
  await expectNoTracking();

  await details.back();
  await settings.open();
  await turnOn();
  await tracking.tap();
  await expectNoTracking();

  await turnOn();
  await settings.unregister();
  await expectNoTracking();
});
