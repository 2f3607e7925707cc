import { ConsolePage } from '../../pages/ConsolePage';
import { NO_CONNECTION, expect, httpStatus, test } from '../../support/journey';
import { smallPdf } from '../../support/mediaFixtures';

const MARKUP = 'Gasket <img src=x> & "<b>seal</b>"';

test('a record is created once, edited through a conflict, deleted and restored', async ({
  openConsole,
  site,
  allowErrors,
}) => {
  allowErrors(NO_CONNECTION, httpStatus(400), httpStatus(409));
  const desk = new ConsolePage(await openConsole('admin', { timezoneId: 'Pacific/Honolulu' }));
  const tech = await site.phoneOf('tech');
  const stored = () => tech.list('work-orders', { search: 'gasket' });

  await desk.go('Work orders');
  await desk.follow('New work order');
  await desk.fill({ Summary: MARKUP, Priority: '2', Due: '2027-03-01' });
  await desk.choose('Asset', 'Air handler 3', 'AHU-3');
  const dropAnswer = (route) => route.fetch().then(() => route.abort());
  await desk.page.route('**/work-orders/items', dropAnswer, { times: 1 });
  await desk.press('Save');
  await expect(desk.text('The server did not answer')).toBeVisible();
  await desk.fill({ Priority: '4' });
  await desk.submit();
  await expect(desk.title).toHaveText(MARKUP);
  expect(await stored()).toMatchObject([
    { values: { priority: 4 }, lookupTitles: { asset: 'Air handler 3' } },
  ]);

  await desk.fill({ 'Hours worked': '2,5' });
  await desk.input('Due').press('Backspace');
  await desk.press('Save');
  await expect(desk.input('Hours worked')).toHaveAccessibleDescription('Must be a number');
  await expect(desk.input('Due')).toHaveAccessibleDescription('Enter a real day');
  await desk.fill({ 'Hours worked': '2.5', Due: '2027-03-01' });
  await tech.save((await stored())[0], { hours: 1, priority: 1 });
  await desk.press('Save');
  await expect(desk.dialog().rows).toHaveText(['Hours worked12.5']);
  await desk.dialog().submit('Overwrite');
  await expect(desk.input('Priority')).toHaveValue('1');
  await expect(desk.section('History').root).toContainText('Hours worked: 2.5, was 1');

  await desk.upload('Upload a document', {
    name: 'Manual.pdf',
    mimeType: 'application/pdf',
    buffer: smallPdf(),
  });
  await expect(desk.link('Manual.pdf')).toBeVisible();
  await desk.fill({ 'Write a comment': MARKUP });
  await desk.submit('Post');
  await expect(desk.section('Comments').text(MARKUP)).toBeVisible();

  await desk.pick('More', 'Delete');
  await desk.dialog().submit('Delete');
  await desk.search('gasket', 0);
  await desk.press('Deleted');
  await desk.checkbox('Select all shown').check();
  await desk.submit('Restore');
  await desk.press('Deleted');
  await expect(desk.row('Gasket').root).toContainText('1 Mar 2027');
});

test('a dispatcher raises a job for each door, assigns them and starts one, with no administration', async ({
  openConsole,
  site,
}) => {
  await site.configure({
    users: [{ id: 'sue', name: 'Sue', email: 'sue@harbour.example', roles: ['supervisor'] }],
  });
  const desk = new ConsolePage(await openConsole('sue'));

  await desk.go('Assets');
  await expect(desk.link('People')).toBeHidden();
  await desk.press('Custom filter');
  await desk.choose('Field', 'Tag');
  await desk.fill({ Value: 'fd-10' });
  await desk.submit('Apply');
  await expect(desk.rows).toHaveCount(9);
  await desk.checkbox('Select all shown').check();
  await expect(desk.button('Delete')).toBeHidden();
  await desk.press('Create a job for each');
  await desk.fill({ Summary: 'Repaint $item.tag' });
  await desk.submit('Create 9 jobs');

  await desk.go('Work orders');
  await desk.search('repaint', 9);
  await desk.checkbox('Select all shown').check();
  await desk.press('Set a field');
  await desk.choose('Assignee', 'Marco Silva', 'marco');
  await desk.submit('Set on all');
  await expect(desk.row('Marco Silva').root).toHaveCount(9);

  await desk.follow('Repaint FD-101');
  await desk.pick('Actions', 'Start');
  await desk.dialog().submit('Start');
  await expect(desk.section('History').root).toContainText('Status: In progress, was Open');

  await desk.page.goto('/people');
  await expect(desk.title).toHaveText('Page not found');
});
