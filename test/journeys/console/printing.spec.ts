import { routes } from '@pindocket/contract';
import { ConsolePage } from '../../pages/ConsolePage';
import { printedPages } from '../../support/browser/printedPages';
import { expect, test } from '../../support/journey';
import { formOf, plainJpeg, plainPng } from '../../support/mediaFixtures';
import { readQrCodes } from '../../support/readQrCodes';

test('job sheets print for a whole filter, with failures, late work, the pin and the signature', async ({
  openConsole,
  site,
}) => {
  const inspector = await site.phoneOf('inspector');
  const admin = await site.consoleOf('admin');
  const inspect = (summary) =>
    admin.create('inspections', { summary, type: 'Fire door', assignee: 'inspector' });
  const [door] = [await inspect('Audit east door'), await inspect('Audit west door')];
  const attach = (parts) =>
    inspector.ok(routes.uploadAttachment, { params: door, body: formOf(parts) });

  const { checklist } = await inspector.details(door.id);
  for (const { id: entryId, order } of checklist) {
    const answer = order === 0 ? { result: 'fail', note: 'Gap of <6> mm' } : { result: 'pass' };
    await inspector.ok(routes.setChecklistEntry, {
      params: { id: door.id, entryId },
      body: { done: true, ...answer },
    });
  }
  const [plan] = (await inspector.ok(routes.getConfig)).layouts;
  await inspector.ok(routes.setPin, {
    params: door,
    body: { layoutId: plan.id, x: 0.25, y: 0.75 },
  });
  await attach({
    id: 'signed',
    type: 'signature',
    signerName: 'R. Lindqvist',
    file: await plainPng(),
  });
  expect((await inspector.act(door, 'complete')).status).toBe(200);
  await attach({ id: 'late', type: 'photo', ageMs: '7200000', file: await plainJpeg() });

  const desk = new ConsolePage(await openConsole('admin', { colorScheme: 'dark' }));
  await desk.go('Inspections');
  await desk.search('audit', 2);
  await desk.pick('Whole list', 'Print job sheets');
  await expect(desk.page.getByRole('article')).toHaveCount(2);

  const sheet = desk.page.getByRole('article', { name: door.id });
  const line = (hasText) => sheet.getByRole('listitem').filter({ hasText });
  await expect(line('Gap of <6> mm')).toContainText(/Fail.*Ivan Petrov/);
  await expect(line('Photo')).toContainText(/Ivan Petrov · .+ · arrived .+ Late/);
  await expect(line('Signed by R. Lindqvist').locator('img')).toHaveJSProperty('naturalWidth', 64);
  await expect(sheet.getByRole('heading', { name: 'Audit east door' })).toHaveCSS(
    'color',
    'rgb(15, 23, 42)',
  );

  const picture = await sheet.getByAltText(`Plan of ${plan.name}`).boundingBox();
  const pin = await sheet
    .getByRole('img', { name: 'Pin' })
    .locator('path')
    .evaluate((path) => path.getBoundingClientRect().toJSON());
  expect((pin.x + pin.width / 2 - picture.x) / picture.width).toBeCloseTo(0.25);
  expect((pin.bottom - picture.y) / picture.height).toBeCloseTo(0.75);
  await expect(desk.section('Failed checks').root).toContainText(/Audit east door.*Gap of <6> mm/);
  expect(await printedPages(desk.page)).toHaveLength(3);
});

test('labels fill whole sheets of A4 and Letter, and each scans to its item', async ({
  openConsole,
  site,
}) => {
  const tech = await site.phoneOf('tech');
  const ids = (await tech.list('assets', { limit: 200 })).map(({ id }) => id);
  const desk = new ConsolePage(await openConsole('admin'));
  await desk.go('Assets');
  await desk.pick('Whole list', 'Print QR labels');

  const scanned = await readQrCodes(await desk.section('Sheet 1').root.screenshot());
  expect(scanned.toSorted()).toEqual(ids.slice(0, 24).toSorted());
  expect(await printedPages(desk.page)).toEqual(
    Array(Math.ceil(ids.length / 24)).fill('595 x 842'),
  );

  await desk.text('Letter, 30 labels').click();
  expect(await printedPages(desk.page)).toEqual(
    Array(Math.ceil(ids.length / 30)).fill('612 x 792'),
  );
});
