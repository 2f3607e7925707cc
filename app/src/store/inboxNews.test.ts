import { routes } from '@pindocket/contract';
import { messagesOf, unreadCountOf } from '@/utils/inboxState';
import { stubRoute } from '../../test/api';
import { aConfig } from '../../test/fixtures';
import { registerPhone } from '../../test/render';
import { aMessage, stubInbox } from '../../test/talk';
import { currentInbox, markRead } from './inbox.store';
import { checkInbox, checkInboxInBackground } from './inboxNews';
import { currentWorkspace } from './workspace.store';

test('the background check notifies only what is new, and fetches newly assigned work', async () => {
  const { notifier } = await registerPhone();
  const refreshHeld = jest.spyOn(currentWorkspace().held, 'refresh');
  const messages = [aMessage('old')];
  stubInbox(messages);
  await checkInboxInBackground();
  expect(refreshHeld).not.toHaveBeenCalled();

  messages.unshift(aMessage('new', { kind: 'assignment' }));
  await checkInboxInBackground();
  await checkInboxInBackground();
  expect(notifier.show.mock.calls).toMatchObject([[{ id: 'new' }]]);
  expect(notifier.setUnread).toHaveBeenLastCalledWith(2);
  expect(refreshHeld).toHaveBeenCalledTimes(1);
});

test('a message read with no signal stays read through a restart, and the server hears later', async () => {
  const adapters = await registerPhone();
  stubInbox([aMessage('b'), aMessage('a')]);
  await checkInbox();
  await markRead('a');

  await registerPhone({ adapters });
  const marks = stubRoute(routes.markRead, () => ({ unread: 1 }));
  await checkInbox();
  await checkInbox();
  expect(marks.mock.calls).toMatchObject([[{ body: { ids: ['a'] } }]]);
  expect(unreadCountOf(currentInbox())).toBe(1);
});

test('the badge counts unread messages beyond those held, and older ones raise no notification', async () => {
  const { notifier } = await registerPhone();
  stubInbox(Array.from({ length: 70 }, (_, index) => aMessage(`${index}`)));
  await checkInbox();
  expect([messagesOf(currentInbox()).length, unreadCountOf(currentInbox())]).toEqual([50, 70]);
  await checkInbox(100);
  await checkInbox();
  expect([messagesOf(currentInbox()).length, unreadCountOf(currentInbox())]).toEqual([70, 70]);
  expect(notifier.show).not.toHaveBeenCalled();
});

test("words that the server has withdrawn leave the phone's copy too", async () => {
  await registerPhone();
  stubInbox([aMessage('a', { body: 'The code is 4711' })]);
  await checkInbox();
  stubInbox([aMessage('a', { body: 'Item unavailable' })]);
  await checkInbox();
  expect(JSON.stringify(currentInbox())).not.toContain('4711');
});

test("a slow answer to one user never lands in the next user's inbox", async () => {
  const adapters = await registerPhone();
  const config = aConfig({ user: { id: 'ana', name: 'Ana Reyes', role: '', admin: false } });
  stubRoute(routes.listInbox, async () => {
    await registerPhone({ adapters, config });
    return { messages: [aMessage('private')], nextCursor: null, unread: 1 };
  });
  await Promise.allSettled([checkInbox()]);
  expect(messagesOf(currentInbox())).toEqual([]);
});
