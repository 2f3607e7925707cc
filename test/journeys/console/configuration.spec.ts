import { readFile } from 'node:fs/promises';
import { routes } from '@pindocket/contract';
import { ConsolePage } from '../../pages/ConsolePage';
import { expect, httpStatus, test } from '../../support/journey';
import { plainPng } from '../../support/mediaFixtures';

const stored = async (site) =>
  (await (await site.consoleOf('admin')).ok(routes.getConfiguration)).configuration;

async function editWorkOrders(openConsole) {
  const desk = new ConsolePage(await openConsole('admin'));
  await desk.go('Services');
  await desk.row('Work orders').follow('Work orders');
  return desk;
}

test('a field and a preset added to a service reach phones, and a harmful change is refused', async ({
  openConsole,
  site,
  allowErrors,
}) => {
  allowErrors(httpStatus(400));
  const desk = await editWorkOrders(openConsole);

  await desk.openTab('Fields');
  await desk.press('Add field');
  await desk.fill({ Label: 'Next visit' });
  await desk.choose('Type', 'Date');
  await desk.openTab('Presets');
  await desk.press('Add preset');
  await desk.fill({ Name: 'Revisit' });
  await desk.press('Add condition');
  await desk.choose('Field', 'Next visit');
  await desk.choose('Comparison', 'is before');
  await desk.pick('Fill in automatically', 'In 7 days');
  await desk.choose('Sort by', 'Next visit, ascending');

  await desk.follow('People');
  await desk.dialog('Leave without saving?').submit('Keep editing');
  await desk.submit();

  const [service] = (await (await site.phoneOf('tech')).ok(routes.getConfig)).services;
  expect(service.fields.at(-1)).toMatchObject({ key: 'next-visit', type: 'date' });
  expect(service.presetFilters.at(-1)).toEqual({
    id: 'revisit',
    name: 'Revisit',
    conditions: [{ field: 'next-visit', op: 'lt', value: '$today+7' }],
    sort: 'next-visit',
  });

  const before = await stored(site);
  await desk.openTab('Fields');
  await desk.press('Remove field Next visit');
  await desk.press('Save');
  await expect(desk.text('Work orders › Presets › Revisit › Sort')).toBeVisible();
  await desk.openTab('Presets needs attention');
  await expect(desk.input('Sort by')).toHaveAccessibleDescription('There is no field "next-visit"');

  await desk.press('Discard');
  await desk.openTab('Fields');
  await desk.press(/^Trade/);
  await desk.choose('Type', 'Number');
  await desk.press('Save');
  await expect(desk.entry('field Trade').root).toContainText('its type cannot change');
  expect(await stored(site)).toEqual(before);
});

test('two administrators keep each other’s changes, and are asked where they collide', async ({
  openConsole,
  site,
}) => {
  const desk = await editWorkOrders(openConsole);
  async function colleagueDescribes(serviceId: string, description: string) {
    const { services } = await stored(site);
    await site.configure({
      services: services.map((one) => (one.id === serviceId ? { ...one, description } : one)),
    });
  }
  const descriptions = async () =>
    (await stored(site)).services.slice(0, 2).map(({ description }) => description);

  await desk.fill({ Description: 'Mine' });
  await colleagueDescribes('inspections', 'Theirs');
  await desk.submit();
  expect(await descriptions()).toEqual(['Mine', 'Theirs']);

  await desk.fill({ Description: 'Mine again' });
  await colleagueDescribes('work-orders', 'Theirs too');
  await desk.press('Save');
  await desk.dialog('Someone else changed this').submit('Keep editing');
  await expect(desk.input('Description')).toHaveValue('Mine again');
  await desk.press('Discard');
  await expect(desk.input('Description')).toHaveValue('Theirs too');
});

test('a schedule, a plan, a message and the configuration file each take effect', async ({
  openConsole,
  site,
}) => {
  const desk = new ConsolePage(await openConsole('admin'));
  const tech = await site.phoneOf('tech');

  await desk.go('Schedules');
  await desk.follow('New schedule');
  await desk.fill({ Name: 'Room check', Every: '3', 'First day': '2099-03-01' });
  await desk.choose('In', 'Locations');
  await desk.choose('Create it in', 'Work orders');
  await desk.submit();
  expect((await stored(site)).schedules.at(-1)).toMatchObject({
    every: 3,
    startsOn: '2099-03-01',
    job: { serviceId: 'work-orders', values: { summary: '$item.title', location: '$item.id' } },
  });

  await desk.go('Plans');
  await desk.press('New plan');
  await desk.upload(/^Picture/, {
    name: 'Annex.png',
    mimeType: 'image/png',
    buffer: await plainPng(),
  });
  await desk.submit();
  await expect(desk.link('Annex')).toBeVisible();

  await desk.go('Messages');
  await desk.choose('Role', 'Technician');
  await desk.fill({ Subject: 'Water off at noon' });
  await desk.press('Send');
  await expect(desk.text('Sent to 2 people')).toBeVisible();
  expect((await tech.ok(routes.listInbox)).messages[0].title).toBe('Water off at noon');

  await desk.go('Settings');
  const [download] = await Promise.all([
    desk.page.waitForEvent('download'),
    desk.press('Download'),
  ]);
  const file = JSON.parse(await readFile(await download.path(), 'utf8'));
  const { plans, ...sections } = file;
  expect(sections).toEqual(await stored(site));
  const { layouts } = await tech.ok(routes.getConfig);
  await (await site.consoleOf('admin')).ok(routes.removePlan, { params: { id: plans.at(-1).id } });
  const upload = (parts: object) =>
    desk.upload('Upload', {
      name: 'site.json',
      mimeType: 'application/json',
      buffer: Buffer.from(JSON.stringify({ ...file, ...parts })),
    });
  await upload({ timeZone: 'Mars' });
  await expect(desk.text('Time zone: Use a time zone')).toBeVisible();
  await upload({ timeZone: 'Europe/Oslo' });
  await desk.dialog().submit('Apply');
  await expect(desk.input('Time zone')).toHaveValue('Europe/Oslo');
  await expect(desk.text('The configuration is applied')).toBeVisible();
  expect((await tech.ok(routes.getConfig)).layouts).toEqual(layouts);
});
