import { routes } from '@pindocket/contract';
import { AttachmentsPage } from '../pages/AttachmentsPage';
import { ChecklistPage } from '../pages/ChecklistPage';
import { CommentsPage } from '../pages/CommentsPage';
import { DetailsPage } from '../pages/DetailsPage';
import { countTaps, recordApiCalls } from '../support/browser/meters';
import { expect, test } from '../support/journey';

test('a job is ticked, photographed, commented on and signed off in 10 taps and 6 calls', async ({
  site,
  openPhone,
}) => {
  const api = await site.phoneOf('tech');
  const { id } = await api.create('work-orders', { summary: 'Loose handrail', assignee: 'tech' });
  const [last, ...others] = (await api.details(id)).checklist.reverse();
  for (const { id: entryId } of others) {
    await api.ok(routes.setChecklistEntry, { params: { id, entryId }, body: { done: true } });
  }
  const page = await openPhone('tech');
  const details = new DetailsPage(page);
  const comments = new CommentsPage(page);
  await expect(page.getByText(/^Ready offline/)).toBeVisible();
  const listed = page.waitForResponse(/work-orders\/items/);
  await details.button(/^Work orders/).tap();
  await listed;

  const taps = await countTaps(page);
  const calls = recordApiCalls(page);
  await details.card(id).tap();
  await new ChecklistPage(page).todo(last.text).tap();
  await details.button('Photo').tap();
  await details.button('Take photo').tap();
  await comments.open();
  await expect(comments.box).toBeFocused();
  await comments.post('Bracket refixed');
  await details.back();
  await details.act('Complete');
  await new AttachmentsPage(page).sign();
  await details.button('Save').tap();
  await expect(details.heading).toContainText('Completed');

  await expect
    .poll(() => api.details(id))
    .toMatchObject({
      item: { status: 'Completed' },
      comments: [{ text: 'Bracket refixed' }],
      attachments: [{ type: 'photo' }, { type: 'signature' }],
    });
  expect(await taps()).toBe(10);
  expect(calls).toHaveLength(6);
});

test('offline, a passed door takes 10 taps from one scan to the next, and a failed one drafts its remedial job', async ({
  site,
  openPhone,
  setOffline,
  camera,
}) => {
  const api = await site.phoneOf('inspector');
  async function inspectionOf(tag: string) {
    const [door] = await api.list('assets', { filter: [{ field: 'tag', op: 'eq', value: tag }] });
    const filter = [
      { field: 'asset', op: 'eq', value: door.id },
      { field: 'status', op: 'eq', value: 'Open' },
    ];
    return (await api.list('inspections', { filter }))[0];
  }
  const [passed, failed] = [await inspectionOf('FD-108'), await inspectionOf('FD-109')];
  const page = await openPhone('inspector');
  const details = new DetailsPage(page);
  const checklist = new ChecklistPage(page);
  await expect(page.getByText(/^Ready offline/)).toBeVisible();

  async function passAndComplete(checks: number) {
    for (let check = 0; check < checks; check += 1) await checklist.result('Pass').tap();
    await expect(details.button('Checklist, 5 of 5')).toBeVisible();
    await details.act('Complete');
    await details.answer('Keep as draft');
  }

  camera.show('FD-108');
  await page.getByRole('tab', { name: 'Scan' }).tap();
  await expect(details.heading).toContainText('FD-108');
  await setOffline(page, true);
  const taps = await countTaps(page);
  await details.card(passed.id).tap();
  camera.show('FD-109');
  await passAndComplete(5);
  await details.button('Scan next').tap();
  await expect(details.card(failed.id)).toBeVisible();
  expect(await taps()).toBe(10);

  await details.card(failed.id).tap();
  await checklist.fail('Closer is broken', 'Raise remedial job');
  await expect(details.field('Description')).toHaveValue(/Closer is broken/);
  await expect(details.picker('Asset')).toContainText(failed.lookupTitles.asset);
  await details.button('Save').tap();
  await details.answer('Keep as draft');
  await passAndComplete(4);

  await setOffline(page, false);
  await details.banner.tap();
  await details.button('Send all 3 drafts').tap();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  for (const { id } of [passed, failed])
    expect((await api.details(id)).item.status).toBe('Completed');
  const filter = [{ field: 'inspection', op: 'eq', value: failed.id }];
  expect(await api.list('work-orders', { filter })).toMatchObject([
    {
      title: 'Failed check: Closes and latches from any angle',
      values: { asset: failed.values.asset },
    },
  ]);
});
