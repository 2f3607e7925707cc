import { DetailsPage } from '../pages/DetailsPage';
import { HomePage } from '../pages/HomePage';
import { ScannerPage } from '../pages/ScannerPage';
import { expect, test } from '../support/journey';

test("6. a QR code scanned into a new transaction's asset field shows the asset's title", async ({
  openPhone,
  camera,
}) => {
  const page = await openPhone('tech');
  const form = new DetailsPage(page);
  await (await new HomePage(page).openService('Work orders')).create();

  camera.show('pindocket://asset/AHU-3');
  await form.button('Scan Asset').tap();
  await expect(form.picker('Asset')).toHaveAccessibleName(/Air handler 3/);

  camera.show('NOT-ONE-OF-OURS');
  await form.button('Scan Asset').tap();
  await expect(new ScannerPage(page).refusal).toBeVisible();
  await form.back();
  await expect(form.picker('Asset')).toHaveAccessibleName(/Air handler 3/);
});
