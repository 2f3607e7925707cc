import { routes } from '@pindocket/contract';
import { AttachmentsPage, aFreshJob } from '../pages/AttachmentsPage';
import { NO_CONNECTION, expect, test } from '../support/journey';
import {
  ORIENTATIONS,
  formOf,
  isRed,
  isUpright,
  mediaContainer,
  orientedJpeg,
  plainJpeg,
  plainPng,
  readPixels,
  smallPdf,
} from '../support/mediaFixtures';

test('gallery photos are stored upright in every EXIF orientation, and annotated upright', async ({
  site,
  openPhone,
}) => {
  const job = await aFreshJob(site);
  const sideways = formOf({ id: 'sideways', type: 'photo', file: await orientedJpeg(6) });
  await job.api.ok(routes.uploadAttachment, { params: { id: job.id }, body: sideways });
  const page = await openPhone('tech');
  const attachments = new AttachmentsPage(page);
  await attachments.open(job.id);
  await attachments.tiles('Photo').tap();
  await attachments.button('Annotate').tap();
  await attachments.mark('Arrow', 'Yellow', [0.8, 0.9], [0.6, 0.6]);
  await attachments.button('Save as new photo').tap();
  await expect(page.getByRole('img', { name: 'Annotated photo' })).toBeVisible();
  await attachments.button('Back').tap();

  const photos = await Promise.all(
    ORIENTATIONS.map(async (each) => [`${each}.jpg`, await orientedJpeg(each)]),
  );
  await attachments.pick({ ...Object.fromEntries(photos), 'IMG_1.heic': mediaContainer('heic') });
  await expect(page.getByText(/8 of 9 added\. IMG_1\.heic: .*Save it as a JPEG/)).toBeVisible();
  await expect.poll(job.attachments).toHaveLength(10);

  const [, annotated, ...picked] = await Promise.all((await job.attachments()).map(job.bytesOf));
  for (const bytes of [annotated, ...picked]) expect(await isUpright(bytes)).toBe(true);
});

test('a queued photo is annotated at full size, and both outlive a restart', async ({
  site,
  openPhone,
  allowErrors,
}) => {
  allowErrors(NO_CONNECTION);
  const job = await aFreshJob(site);
  const page = await openPhone('tech', { deviceScaleFactor: 3 });
  const attachments = new AttachmentsPage(page);
  await attachments.open(job.id);
  await expect(page.getByText('No attachments yet')).toBeVisible();
  await site.stopServer();

  await attachments.pick({ 'wide.jpg': await plainJpeg(3840, 2160, '#335577') });
  await attachments.tiles('Photo', 'Queued').tap();
  await attachments.button('Annotate').tap();
  await attachments.mark('Pen', 'Yellow', [0.5, 0.2], [0.9, 0.3]);
  await attachments.button('Undo').tap();
  await attachments.mark('Circle', 'Red', [0.25, 0.75], [0.33, 0.75]);
  await attachments.button('Save as new photo').tap();
  await expect(page.getByRole('img', { name: 'Annotated photo' })).toBeVisible();
  await site.startServer();
  await page.reload();
  await expect.poll(job.attachments).toHaveLength(2);

  const [original, annotated] = await job.attachments();
  expect(original).toMatchObject({ widthPx: 2560, heightPx: 1440 });
  const copy = await readPixels(await job.bytesOf(annotated));
  expect(copy).toMatchObject({ width: 2560, height: 1440 });
  const { left, top, right, bottom } = copy.boundsOf(isRed);
  expect(Math.hypot((left + right) / 2 - 640, (top + bottom) / 2 - 1080)).toBeLessThan(8);
  // No bar, seam or undone stroke: all of those are far greener than the photo and the circle.
  expect(copy.boundsOf(([, green]) => green > 0x55 + 30)).toBeUndefined();
  expect(copy.boundsOf((colour) => Math.max(...colour) < 40)).toBeUndefined();
});

test('a voice clip and a video are recorded, sent and played', async ({ site, openPhone }) => {
  const job = await aFreshJob(site);
  const page = await openPhone('tech');
  const attachments = new AttachmentsPage(page);
  async function recordASecond() {
    await attachments.button('Start recording').tap();
    await expect(page.getByRole('timer')).not.toContainText('0:00');
    await attachments.button('Stop recording').tap();
  }
  await attachments.open(job.id);
  await attachments.add('Record voice');
  await recordASecond();
  await attachments.button('Save').tap();
  await attachments.add('Camera');
  await page.getByRole('radio', { name: 'Video' }).tap();
  await recordASecond();
  await expect
    .poll(job.attachments)
    .toMatchObject([{ mimeType: 'audio/webm' }, { mimeType: 'video/webm' }]);
  await attachments.button('Close').tap();

  await attachments.tiles('Video').tap();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
  await attachments.button('Next attachment').tap();
  await attachments.button('Play').tap();
  await expect(page.getByRole('progressbar', { name: 'Played' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
});

test("a job's photo and document open offline without having been opened before", async ({
  site,
  openPhone,
  setOffline,
}) => {
  const job = await aFreshJob(site);
  const upload = (parts) =>
    job.api.ok(routes.uploadAttachment, { params: { id: job.id }, body: formOf(parts) });
  await upload({ id: 'last', type: 'signature', file: await plainPng() });
  await upload({ id: 'manual', type: 'document', file: smallPdf(), fileName: 'Manual.pdf' });
  await upload({ id: 'basin', type: 'photo', file: await plainJpeg(800, 600) });
  const page = await openPhone('tech');
  // Files are fetched one at a time, from the newest.
  await expect
    .poll(async () => (await page.requests()).some((sent) => sent.url().endsWith('/last/file')))
    .toBe(true);
  await setOffline(page, true);

  const attachments = new AttachmentsPage(page);
  await attachments.open(job.id);
  await attachments.tiles('Photo').tap();
  await expect(page.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 800);
  await attachments.button('Next attachment').tap();
  const [opened] = await Promise.all([
    page.waitForEvent('download'),
    attachments.button('Open document').tap(),
  ]);
  expect(opened.suggestedFilename()).toBe('Manual.pdf');
});

test("a new item's photo stays with its draft, and is sent once the item is saved", async ({
  site,
  openPhone,
}) => {
  const page = await openPhone('tech');
  const { button } = new AttachmentsPage(page);
  await button(/^Work orders/).tap();
  await button(/^New/).tap();
  await page.getByRole('textbox', { name: 'Summary' }).fill('Ceiling tile is stained');
  await button('Camera').tap();
  await button('Take photo').tap();
  await expect(button('Annotate photo 1')).toBeVisible();
  await button('Save').tap();

  const tech = await site.phoneOf('tech');
  const attached = async () => {
    const [item] = await tech.list('work-orders', { search: 'Ceiling tile is stained' });
    return item && (await tech.details(item.id)).attachments;
  };
  await expect.poll(attached).toMatchObject([{ type: 'photo', createdBy: 'tech' }]);
});
