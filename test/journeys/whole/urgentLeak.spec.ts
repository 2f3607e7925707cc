import { ConsolePage } from '../../pages/ConsolePage';
import { DetailsPage } from '../../pages/DetailsPage';
import { HomePage } from '../../pages/HomePage';
import { InboxPage } from '../../pages/InboxPage';
import { expect, test } from '../../support/journey';

const LEAK = 'Water is coming through the ceiling';
const ROOM = 'Seminar room 1';

test('an urgent leak is reported, heard of, assigned and completed, and its requester is told', async ({
  site,
  openPhone,
  openConsole,
  camera,
}) => {
  test.slow();
  const api = await site.phoneOf('duty');
  const [room] = await api.list('locations', { search: ROOM });
  const [requester, duty, tech] = await Promise.all(
    ['requester', 'duty', 'tech'].map(async (userId) => {
      const page = await openPhone(userId);
      return { page, details: new DetailsPage(page), inbox: new InboxPage(page) };
    }),
  );
  const texts = () => site.mailbox.filter(({ subject }) => subject === 'SMS').toReversed();

  const { id } =
    await test.step('the requester scans the room and reports it with a photo', async () => {
      const { page, details } = requester;
      camera.show(room.id);
      await new HomePage(page).openTab('Scan');
      await expect(details.heading).toContainText(ROOM);
      camera.clear();
      await details.button('New request').tap();
      await expect(details.picker('Location')).toContainText(ROOM);
      await details.field('Summary').fill(LEAK);
      await details.choose('Urgency', 'Urgent');
      await details.button('Camera').tap();
      await details.button('Take photo').tap();
      await expect(details.button(/^Remove photo/)).toBeVisible();
      await details.save();

      const requests = await api.list('requests', { search: LEAK });
      expect(requests).toMatchObject([{ values: { urgency: 'Urgent', location: room.id } }]);
      await expect
        .poll(async () => (await api.details(requests[0].id)).attachments)
        .toMatchObject([{ type: 'photo', createdBy: 'requester' }]);
      return requests[0];
    });

  const textTo = (to: string, happening: string) => ({
    to,
    text: `Urgent: ${id} ${happening}\n${LEAK}\n${ROOM}`,
  });
  const [toDuty, toTech] = [textTo('+447700900106', 'raised'), textTo('+447700900100', 'assigned')];

  await test.step('the duty role gets an inbox message and an SMS', async () => {
    await duty.inbox.open();
    await expect(duty.inbox.unread(`Urgent: ${id} raised`)).toContainText(LEAK);
    await expect.poll(texts).toMatchObject([toDuty]);
  });

  await test.step('the duty manager sees the photo, and assigns it in the console', async () => {
    const desk = new ConsolePage(await openConsole('duty'));
    await desk.go('Requests');
    await desk.press('Urgent');
    await desk.follow(LEAK);
    await expect(desk.section('Attachments').root.locator('img')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
    await desk.choose('Assignee', 'Tess Okafor', 'tess');
    await desk.submit();
  });

  await test.step('the technician is told, and completes the request itself', async () => {
    const { details, inbox } = tech;
    await expect.poll(texts).toMatchObject([toDuty, toTech]);
    await inbox.open();
    await inbox.openItemOf(`${id} assigned`);
    await expect(details.heading).toContainText(ROOM);
    await details.act('Start');
    await expect(details.heading).toContainText('In progress');
    await details.act('Complete');
    await details.answer('Complete');
    await expect(details.heading).toContainText('Completed');
    await expect(details.button('Scan next')).toBeVisible();
  });

  await test.step('the requester sees it finished, and is told', async () => {
    const { details, inbox } = requester;
    await expect(details.heading).toContainText('Completed');
    await details.back();
    await expect(details.heading).toContainText(room.values.code);
    await expect(details.card(id)).toBeHidden();
    await details.back();
    await inbox.open();
    await expect(inbox.unread(`${id} is now Completed`)).toContainText(LEAK);
    await inbox.openItemOf(`${id} is now Completed`);
    await expect(details.readOnly('Assignee')).toContainText('Tess Okafor');
    expect(texts()).toHaveLength(2);
  });
});
