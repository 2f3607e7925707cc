import AxeBuilder from '@axe-core/playwright';
import { ConsolePage } from '../../pages/ConsolePage';
import { expect, test } from '../../support/journey';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing in the console's table, item page and editor in ${colorScheme}`, async ({
    openConsole,
  }) => {
    const page = await openConsole('admin', { colorScheme, reducedMotion: 'reduce' });
    const desk = new ConsolePage(page);
    const expectClean = async () =>
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

    await desk.go('Work orders');
    await desk.search('squeal', 1);
    await desk.checkbox('Select all shown').check();
    await expectClean();

    await desk.follow('Belt squeal on supply fan');
    await expect(desk.section('History').text('Commented').first()).toBeVisible();
    await expectClean();

    await page.goto('/services/work-orders/edit');
    await desk.openTab('Presets');
    await desk.press(/^Overdue/);
    await expectClean();
  });
}
