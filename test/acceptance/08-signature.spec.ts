import { AttachmentsPage, aFreshJob } from '../pages/AttachmentsPage';
import { expect, test } from '../support/journey';
import { isDark, readPixels } from '../support/mediaFixtures';

test('a drawn signature is listed with its date', async ({ site, openPhone }) => {
  const job = await aFreshJob(site);
  const page = await openPhone('tech');
  const attachments = new AttachmentsPage(page);
  await attachments.open(job.id);
  await attachments.add('Signature');
  await expect(attachments.button('Save')).toBeDisabled();
  await attachments.sign([
    [0.05, 0.1],
    [0.3, 0.1],
  ]);
  await attachments.button('Clear').tap();
  await expect(attachments.button('Save')).toBeDisabled();

  await attachments.sign([
    [0.25, 0.6],
    [0.4, 0.3],
    [0.75, 0.6],
  ]);
  await page.getByRole('textbox', { name: "Signer's name" }).fill('Dr Patel');
  await attachments.button('Save').tap();
  await expect(attachments.tiles('Signature')).toContainText('Dr Patel');

  const [signature] = await job.attachments();
  expect(signature).toMatchObject({ type: 'signature', mimeType: 'image/png', widthPx: 1200 });
  const day = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'Europe/London' });
  await expect(attachments.tiles('Signature')).toContainText(
    day.format(new Date(signature.capturedAt)),
  );
  const pixels = await readPixels(await job.bytesOf(signature));
  const { left, right } = pixels.boundsOf(isDark);
  expect(Math.max(Math.abs(left - 300), Math.abs(right - 900))).toBeLessThan(12);
  expect(pixels.at(10, 10)).toEqual([255, 255, 255]);
});
