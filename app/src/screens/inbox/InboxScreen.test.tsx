import { routes } from '@pindocket/contract';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { TalkListeners } from '@/listeners/TalkListeners';
import { navigationRef } from '@/navigation/navigationRef';
import { checkInbox } from '@/store/inboxNews';
import { abandonSession } from '@/store/session.store';
import { stubRoute } from '../../../test/api';
import { registerPhone, renderPart, renderScreen } from '../../../test/render';
import { aMessage, stubInbox } from '../../../test/talk';
import { InboxScreen } from './InboxScreen';
import { MessageScreen } from './MessageScreen';

const open = () =>
  renderPart(
    <>
      <InboxScreen />
      <TalkListeners />
    </>,
    { reaches: ['Message'] },
  );
const press = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

test('a pushed message is listed unread and notified once, and a tap on that opens it', async () => {
  const { push, notifier } = await registerPhone();
  stubInbox([]);
  await open();
  await screen.findByText('No messages yet');
  await act(async () => [1, 2].forEach(() => push.emit(aMessage('a'))));
  await screen.findByRole('button', { name: /^Unread, Message a/ });
  await act(async () => push.emit(aMessage('a')));
  expect(notifier.show).toHaveBeenCalledTimes(1);
  expect(notifier.setUnread).toHaveBeenLastCalledWith(1);

  await act(async () => notifier.tap('a'));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Message',
    params: { messageId: 'a' },
  });
});

test('marking all read clears the rows and the badge', async () => {
  const { notifier } = await registerPhone();
  stubInbox([aMessage('b'), aMessage('a')]);
  const marks = stubRoute(routes.markRead, () => ({ unread: 0 }));
  await open();
  await screen.findByText('Message a');
  await press('Mark all read');
  await waitFor(() => expect(marks.mock.calls).toMatchObject([[{ body: { throughId: 'b' } }]]));
  expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
  expect(notifier.setUnread).toHaveBeenLastCalledWith(0);
});

test('an inbox that never loaded offers another try, and says when notifications are off', async () => {
  const { notifier } = await registerPhone();
  notifier.isRefused.mockResolvedValue(true);
  await open();
  await screen.findByText('This could not be loaded');
  stubInbox([aMessage('a')]);
  await press('Try again');
  expect(await screen.findByText('Message a')).toBeOnTheScreen();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('reading a message marks it read, and "Open item" leads to its item', async () => {
  await registerPhone();
  stubInbox([aMessage('a')]);
  const marks = stubRoute(routes.markRead, () => ({ unread: 0 }));
  await checkInbox();
  await renderScreen('Message', MessageScreen, { messageId: 'a' }, { reaches: ['Details'] });
  await waitFor(() => expect(marks.mock.calls).toMatchObject([[{ body: { ids: ['a'] } }]]));
  await press('Open item');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Details',
    params: { itemId: 'JOB-1' },
  });
});

test('the end of a session clears its notifications and stops the background check', async () => {
  const { notifier, backgroundCheck } = await registerPhone();
  await abandonSession();
  expect(notifier.setUnread).toHaveBeenCalledWith(0);
  expect(backgroundCheck.stop).toHaveBeenCalled();
});
