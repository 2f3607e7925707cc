import { DESKTOP, PHONE } from '@pindocket/dev/browser/chromium';
import { linkIn } from '@pindocket/dev/standIns/mailbox';
import { AttachmentsPage } from '../../pages/AttachmentsPage';
import { ChecklistPage } from '../../pages/ChecklistPage';
import { ConsolePage } from '../../pages/ConsolePage';
import { DetailsPage } from '../../pages/DetailsPage';
import { HomePage } from '../../pages/HomePage';
import { ImportPage } from '../../pages/ImportPage';
import { LayoutPage } from '../../pages/LayoutPage';
import { RegisterPage } from '../../pages/RegisterPage';
import { printedPages } from '../../support/browser/printedPages';
import { type ProductionSite, startProductionSite } from '../../support/browser/productionSite';
import { expect, httpStatus, test as base } from '../../support/journey';
import { isDark, plainPng, readPixels } from '../../support/mediaFixtures';
import { readQrCodes } from '../../support/readQrCodes';
import { codeIn } from '../../support/testServer';

const REGISTER = [
  'Name,Tag,Category,Insurer reference',
  'Theatre air handler,AHU-1,Air handling,ZX-1001',
  'Ward booster pump,PMP-7,Pump,ZX-1002',
  'Main boiler,BLR-1,Boiler,ZX-1003',
].join('\r\n');

const test = base.extend<{ production: ProductionSite }>({
  production: async ({ watchdog }, provide) => {
    const production = await startProductionSite();
    await provide(production);
    await watchdog.closePages();
    await production.stop();
  },
});

test('the production build goes from an empty database to a signed job sheet', async ({
  production,
  openPage,
  camera,
  allowErrors,
}) => {
  test.slow();
  allowErrors(httpStatus(401));
  const desk = new ConsolePage(await openPage({ ...DESKTOP, baseURL: production.origin }));
  const phone = await openPage(PHONE);
  const details = new DetailsPage(phone);

  async function mailTo(address: string) {
    const arrived = () => production.mailbox.find(({ to }) => to === address);
    await expect.poll(arrived).toBeTruthy();
    return arrived();
  }

  await test.step('the first administrator is made on the command line, and signs in', async () => {
    const email = 'ada@northgate.example';
    await production.admin('add-admin', 'ada', '--name', 'Ada Brook', '--email', email);
    await desk.page.goto('/');
    await desk.fill({ 'User ID': 'ada' });
    await desk.press('Send code');
    await desk.fill({ 'Sign-in code': codeIn((await mailTo(email)).text) });
    await desk.submit('Sign in');
  });

  await test.step('she takes the starter, adds a field, imports assets and uploads a plan', async () => {
    await desk.submit('Use the starter');
    await desk.go('Services');
    await desk.row('Assets').follow('Assets');
    await desk.openTab('Fields');
    await desk.press('Add field');
    await desk.fill({ Label: 'Insurer reference' });
    await desk.submit();

    const importing = new ImportPage(desk.page);
    await importing.choose('assets', { name: 'register.csv', content: REGISTER });
    await importing.run();
    await expect(importing.count('created')).toHaveText('3');

    await desk.go('Plans');
    await desk.press('New plan');
    const buffer = await plainPng(1200, 800);
    await desk.upload(/^Picture/, { name: 'Basement.png', mimeType: 'image/png', buffer });
    await desk.submit();
  });

  const label = await test.step('she prints labels', async () => {
    await desk.go('Assets');
    await desk.pick('Whole list', 'Print QR labels');
    const labels = desk.section('Sheet 1').root.locator('> div');
    await expect(labels).toHaveCount(3);
    expect(await printedPages(desk.page)).toEqual(['595 x 842']);
    await desk.page.emulateMedia({ media: 'print' });
    const picture = await labels.filter({ hasText: 'PMP-7' }).screenshot();
    await desk.page.emulateMedia({ media: null });
    await desk.press('Back');
    return picture;
  });

  await test.step('she invites a technician, whose app registers from that mail', async () => {
    const email = 'tom@northgate.example';
    await desk.go('People');
    await desk.follow('New person');
    await desk.fill({ Name: 'Tom Reyes', 'User ID': 'tom', 'E-mail': email });
    await desk.choose('Roles', 'Technician');
    await desk.submit();
    await desk.pick('Invite Tom Reyes', 'By e-mail');

    const { searchParams } = new URL(linkIn(await mailTo(email)));
    await phone.goto(`${production.appAddress}&${searchParams}`);
    await new RegisterPage(phone).submit();
    await expect(new HomePage(phone).tiles).toHaveCount(6);
  });

  await test.step('he scans the printed label, and raises a job there', async () => {
    await camera.showPicture(label);
    await new HomePage(phone).openTab('Scan');
    await expect(details.heading).toContainText('Ward booster pump');
    await expect(details.field('Insurer reference')).toHaveValue('ZX-1002');
    await details.button('New work order').tap();
    await expect(details.picker('Asset')).toContainText('Ward booster pump');
    await details.field('Summary').fill('Pump seal weeps');
    await details.save();
  });

  await test.step('he ticks, pins, photographs, signs and completes it', async () => {
    for (let done = 1; done <= 5; done += 1) {
      await new ChecklistPage(phone).todo('').first().tap();
      await expect(details.button(`Checklist, ${done} of 5`)).toBeVisible();
    }
    const layout = new LayoutPage(phone);
    await layout.open();
    await layout.longPress({ x: 0.3, y: 0.6 });
    await layout.save();
    await details.back();
    await details.takePhoto();
    await details.act('Complete');
    await new AttachmentsPage(phone).sign();
    await details.button('Save').tap();
    await expect(details.heading).toContainText('Completed');
  });

  await test.step('the job sheet shows the photo and the signature', async () => {
    await desk.go('Work orders');
    await desk.follow('Pump seal weeps');
    await desk.follow('Job sheet');
    const sheet = desk.page.getByRole('article', { name: /^WO-/ });
    const line = (hasText: string | RegExp) => sheet.getByRole('listitem').filter({ hasText });
    await expect(sheet).toContainText(/Completed.*Ward booster pump.*5 of 5 done/);
    await expect(sheet.getByAltText('Plan of Basement')).toBeVisible();
    await expect(sheet.getByRole('img', { name: 'Pin' })).toBeVisible();

    async function pictureIn(caption: RegExp) {
      const picture = line(caption).locator('img');
      await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
      return (await desk.page.request.get(await picture.getAttribute('src'))).body();
    }
    // The label was still before the camera, so this is the very photo that he took.
    const [assetId] = await readQrCodes(label);
    expect(await readQrCodes(await pictureIn(/Photo.*Tom Reyes/))).toEqual([assetId]);
    const signature = await readPixels(await pictureIn(/Sign.*Tom Reyes/));
    expect(signature.boundsOf(isDark)).toBeDefined();
    expect(await printedPages(desk.page)).toHaveLength(1);
  });
});
