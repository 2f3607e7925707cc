import AxeBuilder from '@axe-core/playwright';
import { ConsolePage } from '../../pages/ConsolePage';
import { ImportPage } from '../../pages/ImportPage';
import { expect, httpStatus, test } from '../../support/journey';

const FORMS = [
  '/records/work-orders/new',
  '/people/tech/edit',
  '/roles/requester/edit',
  '/schedules/new',
];

async function expectClean(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect.soft(violations, page.url()).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing in the console's table, item page and editor in ${colorScheme}`, async ({
    openConsole,
  }) => {
    const page = await openConsole('admin', { colorScheme, reducedMotion: 'reduce' });
    const desk = new ConsolePage(page);
    await expect(desk.text('Overdue').first()).toBeVisible();
    await expectClean(page);

    await desk.go('Work orders');
    await desk.search('squeal', 1);
    await desk.checkbox('Select all shown').check();
    await expectClean(page);

    await desk.follow('Belt squeal on supply fan');
    await expect(desk.section('History').text('Commented').first()).toBeVisible();
    await expectClean(page);

    await page.goto('/services/work-orders/edit');
    await desk.openTab('Presets');
    await desk.press(/^Overdue/);
    await expectClean(page);
  });
}

test("axe finds nothing on the console's other pages", async ({ openConsole, allowErrors }) => {
  test.slow();
  const page = await openConsole('admin', { reducedMotion: 'reduce' });
  const desk = new ConsolePage(page);

  const menu = 'People,Devices,Roles,Services,Schedules,Plans,QR routes,Messages,Settings,Import';
  for (const name of menu.split(',')) {
    await desk.go(name);
    await expectClean(page);
  }
  const register = { name: 'register.csv', content: 'Name,Cost\nAir handler 3,12\nFan,dear' };
  await new ImportPage(page).choose('assets', register);
  await expect(desk.text('Assets already holds “Air handler 3”')).toBeVisible();
  await expectClean(page);

  for (const address of FORMS) {
    await page.goto(address);
    await expect(page.getByRole('textbox').first()).toBeVisible();
    await expectClean(page);
  }

  await page.goto('/services/work-orders/edit');
  await expect(page.getByRole('tabpanel')).toBeVisible();
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    await expectClean(page);
  }

  allowErrors(httpStatus(401));
  await page.context().clearCookies();
  await page.goto('/');
  await expect(desk.input('User ID')).toBeVisible();
  await expectClean(page);
});
