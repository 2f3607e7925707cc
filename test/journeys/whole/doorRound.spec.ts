import { dayIn, routes } from '@pindocket/contract';
import { ChecklistPage } from '../../pages/ChecklistPage';
import { ConsolePage } from '../../pages/ConsolePage';
import { DetailsPage } from '../../pages/DetailsPage';
import { HomePage } from '../../pages/HomePage';
import { InboxPage } from '../../pages/InboxPage';
import { OfflinePage } from '../../pages/OfflinePage';
import { countTaps } from '../../support/browser/meters';
import { printedPages } from '../../support/browser/printedPages';
import { listAll, storeItems } from '../../support/bulk';
import { expect, test } from '../../support/journey';

const DOORS = 80;
const CHECKS = 5;
const WALKED = Number(process.env.DOORS_WALKED ?? 6);
/** A capture time is its arrival less its age, so it is late by the time that its request took. */
const TRAVEL_MS = 10_000;

const tags = Array.from({ length: DOORS }, (_, index) => `WING-${101 + index}`);
/** Spread evenly from the first door to the last. */
const walk = Array.from(
  { length: WALKED },
  (_, stop) => tags[Math.round((stop * (DOORS - 1)) / (WALKED - 1))],
);
const FAILURES = {
  [tags[0]]: { check: 0, note: 'Closer has lost its oil' },
  [tags[DOORS - 1]]: { check: 2, note: 'Smoke seal is painted over' },
};

test('a scheduled round of 80 doors is walked offline by scanning, sent from one list and printed', async ({
  site,
  openPhone,
  openConsole,
  setOffline,
  camera,
}) => {
  test.setTimeout(180_000 + WALKED * 20_000);
  const doors = tags.map((tag) => ({ name: `Wing door ${tag}`, tag, category: 'Fire door' }));
  await storeItems(site, 'assets', doors);
  const api = await site.phoneOf('inspector');
  const phone = await openPhone('inspector');
  const desk = new ConsolePage(await openConsole('admin'));
  const [details, checklist] = [new DetailsPage(phone), new ChecklistPage(phone)];
  const offline = new OfflinePage(phone);
  await expect(offline.readyLine).toBeVisible();

  const jobOf = await test.step('the schedule makes one inspection for each door', async () => {
    await desk.go('Schedules');
    await desk.follow('Quarterly fire door round');
    await desk.press('Add condition');
    await desk.entry('condition 3').choose('Field', 'Tag');
    await desk.entry('condition 3').fill({ Value: 'WING-' });
    await expect(desk.text('Matches 80 today')).toBeVisible();
    await desk.fill({ 'First day': dayIn('Europe/London') });
    await desk.submit();

    const made = () => listAll(api, 'inspections', { search: 'wing door' });
    await expect.poll(made).toHaveLength(DOORS);
    const jobs = await made();
    return (tag: string) => jobs.find(({ title }) => title.endsWith(tag));
  });

  await test.step('the phone hears of the round once, and holds it unasked', async () => {
    const inbox = new InboxPage(phone);
    await inbox.open();
    await expect(inbox.unread('Inspections: 80 assigned to you')).toHaveCount(1);
    await new HomePage(phone).openTab('Home');
    const filter = [{ field: 'status', op: 'eq', value: 'Open' }];
    const { length: open } = await listAll(api, 'inspections', { filter });
    await offline.expectHeld('Inspections', `${open} with checklist and comments`);
    await setOffline(phone, true);
  });

  /** When each piece of work was done, by the test's own clock. */
  const moments = new Map<string, { from: number; to: number }>();
  async function timed(name: string, work: () => Promise<void>) {
    const from = Date.now();
    await work();
    moments.set(name, { from, to: Date.now() });
  }

  async function inspect(tag: string) {
    const failure = FAILURES[tag];
    await details.card(jobOf(tag).id).tap();
    for (let check = 0; check < CHECKS; check += 1) {
      await timed(`${tag} ${check}`, async () => {
        if (check === failure?.check) {
          await checklist.fail(failure.note, 'Raise remedial job');
          await expect(details.picker('Asset')).toContainText(tag);
          await details.button('Save').tap();
          await details.answer('Keep as draft');
        } else await checklist.result('Pass').tap();
        await expect(details.button(`Checklist, ${check + 1} of ${CHECKS}`)).toBeVisible();
      });
    }
    if (failure) await timed(`${tag} photo`, () => details.takePhoto());
    await details.act('Complete');
    await details.answer('Keep as draft');
  }

  const taps = await countTaps(phone);
  for (const tag of walk) {
    await test.step(`${tag} is scanned and inspected`, async () => {
      const tapsBefore = await taps();
      camera.show(jobOf(tag).values.asset);
      if (tag === walk[0]) await new HomePage(phone).openTab('Scan');
      else await details.button('Scan next').tap();
      await inspect(tag);
      if (!FAILURES[tag]) expect((await taps()) - tapsBefore).toBeLessThanOrEqual(12);
    });
  }

  await test.step('a door that is scanned again shows that it is done', async () => {
    const { id, values } = jobOf(walk[0]);
    camera.show(values.asset);
    await details.button('Scan next').tap();
    await expect(details.card(id)).toContainText('Draft: Complete');
  });

  const reconnectedAt = Date.now();
  await test.step('back online, one list sends the remedial jobs and the completions', async () => {
    expect((await api.details(jobOf(walk[0]).id)).checklist[0].done).toBe(false);
    await setOffline(phone, false);
    await details.banner.tap();
    await expect(details.draft('New work order')).toHaveCount(2);
    await details.button(`Send all ${WALKED + 2} drafts`).tap();
    const timeout = 30_000 + WALKED * 3000;
    await expect(phone.getByText('Everything is sent')).toBeVisible({ timeout });
    const { messages } = await (await site.phoneOf('duty')).ok(routes.listInbox);
    expect(messages.slice(0, 2).map(({ body }) => body)).toEqual([
      'Failed check: Seals are whole and unpainted',
      'Failed check: Closes and latches from any angle',
    ]);
  });

  function expectTrueTime(name: string, capturedAt: string, arrivedAt: string) {
    const { from, to } = moments.get(name);
    expect(Date.parse(capturedAt), name).toBeGreaterThanOrEqual(from);
    expect(Date.parse(capturedAt), name).toBeLessThan(to + TRAVEL_MS);
    // Travel drops out of the difference, which must cover the whole wait for a signal.
    const waited = Date.parse(arrivedAt) - Date.parse(capturedAt);
    expect(waited, name).toBeGreaterThanOrEqual(reconnectedAt - to);
  }

  await test.step('every result and photo is on the server once, with its true time', async () => {
    for (const tag of walk) {
      const [{ id }, failure] = [jobOf(tag), FAILURES[tag]];
      const { item, checklist: entries, attachments } = await api.details(id);
      expect(item.status).toBe('Completed');
      expect(entries).toHaveLength(CHECKS);
      for (const [check, entry] of entries.entries()) {
        const answer =
          check === failure?.check ? { result: 'fail', note: failure.note } : { result: 'pass' };
        expect(entry).toMatchObject({ ...answer, doneBy: 'inspector', late: false });
        expectTrueTime(`${tag} ${check}`, entry.doneAt, entry.receivedAt);
      }
      expect(attachments).toMatchObject(failure ? [{ type: 'photo', late: false }] : []);
      for (const { capturedAt, createdAt } of attachments)
        expectTrueTime(`${tag} photo`, capturedAt, createdAt);

      const history = (await api.ok(routes.getHistory, { params: { id } })).entries;
      expect(history.map(({ kind }) => kind).sort()).toEqual([
        'action',
        // A failure is recorded at once, and its note follows as a change of its own.
        ...(failure ? ['attachment', 'checklist'] : []),
        ...Array(CHECKS).fill('checklist'),
        'created',
      ]);

      const filter = [{ field: 'inspection', op: 'eq', value: id }];
      const description = expect.stringContaining(failure?.note ?? '');
      expect(await api.list('work-orders', { filter })).toMatchObject(
        failure ? [{ values: { asset: item.values.asset, description } }] : [],
      );
    }
  });

  await test.step('the printed batch shows the two failures', async () => {
    await desk.go('Inspections');
    await desk.page.getByRole('searchbox').fill('wing door');
    await expect(desk.text('80 items')).toBeVisible();
    await desk.pick('Whole list', 'Print job sheets');
    const sheets = desk.page.getByRole('article');
    await expect(sheets).toHaveCount(DOORS);
    await expect(sheets.filter({ hasText: '5 of 5 done' })).toHaveCount(WALKED);
    const failed = sheets.filter({ has: desk.page.getByText('Fail', { exact: true }) });
    await expect(failed).toHaveCount(2);
    const cover = desk.section('Failed checks').root;
    await expect(cover.getByRole('listitem')).toHaveCount(2);
    for (const [tag, { note }] of Object.entries(FAILURES)) {
      await expect(cover).toContainText(new RegExp(`${tag}.*Fail.*${note}`));
      const sheet = failed.filter({ hasText: tag });
      await expect(sheet).toContainText(new RegExp(`1 failed.*${note}`));
      await expect(sheet.getByRole('link', { name: 'Photo' }).locator('img')).not.toHaveJSProperty(
        'naturalWidth',
        0,
      );
    }
    expect(await printedPages(desk.page)).toHaveLength(1 + DOORS);
  });
});
