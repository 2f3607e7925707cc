import { AttachmentsPage, aFreshJob } from '../pages/AttachmentsPage';
import { expect, test } from '../support/journey';
import { isRed, readPixels } from '../support/mediaFixtures';

test('a circled photo is attached as done, and its original is kept', async ({
  site,
  openPhone,
}) => {
  const job = await aFreshJob(site);
  const attachments = new AttachmentsPage(await openPhone('tech'));
  await attachments.open(job.id);
  await attachments.add('Camera');
  await attachments.button('Take photo').tap();
  await attachments.button('Annotate').tap();
  await attachments.mark('Circle', 'Red', [0.25, 0.75], [0.35, 0.75]);
  await attachments.button('Save as new photo').tap();

  await expect(attachments.tiles('Annotated photo', 'Done')).toBeVisible();
  await expect(attachments.tiles('Photo', 'Done')).toBeVisible();

  const [original, annotated] = await job.attachments();
  expect(annotated).toMatchObject({ annotatedFrom: original.id, widthPx: 640, heightPx: 480 });
  const before = await readPixels(await job.bytesOf(original));
  const after = await readPixels(await job.bytesOf(annotated));
  expect(before.boundsOf(isRed)).toBeUndefined();
  const { left, top, right, bottom } = after.boundsOf(isRed);
  expect(Math.hypot((left + right) / 2 - 160, (top + bottom) / 2 - 360)).toBeLessThan(3);
  expect(Math.abs((right - left) / 2 - 64)).toBeLessThan(6);
  expect(Math.abs(after.at(160, 360)[0] - before.at(160, 360)[0])).toBeLessThan(5);
});
