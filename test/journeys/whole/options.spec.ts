import { routes } from '@pindocket/contract';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { ChecklistPage } from '../../pages/ChecklistPage';
import { ConsolePage } from '../../pages/ConsolePage';
import { DetailsPage } from '../../pages/DetailsPage';
import { HomePage } from '../../pages/HomePage';
import { expect, test } from '../../support/journey';

/** No more than a service must have, with one action, one page link and one to-do. */
const PLAIN = {
  id: 'tasks',
  name: 'Tasks',
  kind: 'transaction',
  idPrefix: 'TASK',
  titleField: 'summary',
  fields: [{ key: 'summary', label: 'Summary', type: 'text', required: true }],
  statuses: [{ name: 'Open' }, { name: 'Done' }],
  actions: [{ id: 'finish', label: 'Finish', allowedStatuses: ['Open'], toStatus: 'Done' }],
  pageLinks: [{ label: 'Every task', targetServiceId: 'tasks', filterTemplate: [] }],
  checklists: [{ entries: [{ text: 'Sweep up' }] }],
};
const RIGHTS = {
  read: true,
  create: true,
  edit: true,
  contribute: true,
  actions: { finish: true },
};

test('a service is plain until its options are set in the console', async ({
  site,
  openPhone,
  openConsole,
}) => {
  test.slow();
  const { services, roles } = (await loadInstallation(site.backend.stores)).configuration;
  await site.configure({
    services: [PLAIN, ...services],
    roles: roles.map((role) => ({ ...role, services: { ...role.services, tasks: RIGHTS } })),
  });
  const page = await openPhone('tech');
  const [details, checklist] = [new DetailsPage(page), new ChecklistPage(page)];
  const duty = await site.phoneOf('duty');
  const heard = async () => [(await duty.ok(routes.listInbox)).unread, site.mailbox.length];
  const heardBefore = await heard();

  async function startTask(summary: string) {
    await (await new HomePage(page).openService('Tasks')).create();
    await details.field('Summary').fill(summary);
  }

  await test.step('with none set, it has ticks, links and actions, and nothing closes', async () => {
    await startTask('Clear the yard');
    await expect(details.button('Camera')).toBeHidden();
    await details.save();
    await expect(page.getByRole('group', { name: 'Every task' })).toBeHidden();

    await details.act('Finish');
    await expect(details.heading).toContainText('Done');
    await expect(details.button('Scan next')).toBeHidden();

    await checklist.todo('Sweep up').tap();
    await details.field('Summary').fill('Clear the north yard');
    await details.save();
    const [{ id }] = await duty.list('tasks');
    await expect
      .poll(() => duty.details(id))
      .toMatchObject({
        item: { status: 'Done', title: 'Clear the north yard' },
        checklist: [{ done: true, late: false }],
      });

    await details.followLink('Every task');
    await expect(details.card(id)).toBeVisible();
    expect(await heard()).toEqual(heardBefore);
  });

  await test.step('the administrator sets each of them', async () => {
    const desk = new ConsolePage(await openConsole('admin'));
    await desk.go('Services');
    await desk.row('Tasks').follow('Tasks');
    await desk.checkbox('Take photos with a new item').check();
    await desk.openTab('Statuses');
    await desk.checkbox('Final').last().check();
    await desk.openTab('Actions');
    await desk.press(/^Finish/);
    await desk.checkbox('Then offers “Scan next”').check();
    await desk.openTab('Links');
    await desk.press(/^Every task/);
    await desk.checkbox('List them on the item itself').check();
    await desk.openTab('Checklists');
    await desk.press(/^Any item/);
    await desk.choose('Answered with', 'Pass, Fail or N/A');
    await desk.page.getByRole('switch', { name: 'Offer one' }).check();
    await desk.choose('Create it in', 'Work orders');
    await desk.openTab('Notifications');
    await desk.press('Add rule');
    await desk.choose('Tell', 'Duty manager');
    await desk.choose('Urgent', 'Also by e-mail');
    await desk.submit();
  });

  await test.step('the same phone then shows each of them', async () => {
    await page.reload();
    await startTask('Check the gate');
    await expect(details.button('Camera')).toBeVisible();
    await details.save();
    await expect(page.getByRole('group', { name: 'Every task' })).toContainText('north yard');
    await expect
      .poll(() => site.mailbox[0])
      .toMatchObject({
        to: 'duty@harbour.example',
        subject: expect.stringMatching(/^Urgent: TASK-/),
      });

    await checklist.fail('The broom is broken', 'Raise remedial job');
    await expect(page.getByRole('heading', { name: 'New work order' })).toBeVisible();
    await expect(details.field('Summary')).toHaveValue('Check the gate');
    await details.save();
    await details.act('Finish');
    await expect(details.button('Scan next')).toBeVisible();
    await expect(details.readOnly('Summary')).toContainText('Check the gate');
  });
});
