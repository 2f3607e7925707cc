import { aFreshJob } from '../pages/AttachmentsPage';
import { ChecklistPage } from '../pages/ChecklistPage';
import { DetailsPage } from '../pages/DetailsPage';
import { OfflinePage } from '../pages/OfflinePage';
import { expect, test } from '../support/journey';

const MINUTE = 60_000;

const MEANWHILE = [
  { name: 'straight away', minutes: 0, pass: async () => undefined },
  { name: 'after an hour', minutes: 60, pass: (page) => page.clock.fastForward(60 * MINUTE) },
  { name: 'after a restart', minutes: 0, pass: (page) => new OfflinePage(page).restart() },
];

for (const { name, minutes, pass } of MEANWHILE) {
  test(`a tick made offline is sent on coming back online ${name}, and persists`, async ({
    site,
    openPhone,
    setOffline,
  }) => {
    const { id, api } = await aFreshJob(site);
    const firstEntry = async () => (await api.details(id)).checklist[0];
    const { text } = await firstEntry();
    const page = await openPhone('tech');
    if (minutes > 0) {
      await page.clock.install();
      await page.reload();
    }
    const [checklist, offline] = [new ChecklistPage(page), new OfflinePage(page)];
    const openChecklist = () => new DetailsPage(page).open('Work orders', id).then(checklist.open);
    await openChecklist();
    await expect(checklist.todo(text)).not.toBeChecked();

    await setOffline(page, true);
    await expect(offline.banner).toContainText('Offline');
    const attempts = [];
    page.on('request', (request) => request.method() === 'PUT' && attempts.push(request.url()));
    await checklist.todo(text).click();
    await expect(checklist.todo(text)).toBeChecked();
    await expect(offline.banner).toContainText(/Offline\s*1 change waiting/);
    const tickedAt = Date.now() - minutes * MINUTE;
    await pass(page);
    await expect(offline.banner).toContainText('1 change waiting');
    expect([attempts, (await firstEntry()).done]).toEqual([[], false]);

    await setOffline(page, false);
    await expect.poll(firstEntry).toMatchObject({ done: true, doneBy: 'tech' });
    const { doneAt } = await firstEntry();
    expect(Math.abs(Date.parse(doneAt) - tickedAt)).toBeLessThan(MINUTE);

    await offline.restart();
    await openChecklist();
    await expect(checklist.todo(text)).toBeChecked();
    await expect(checklist.todo(text)).toContainText(/You · \w/);
    await expect(offline.banner).toBeHidden();
  });
}
