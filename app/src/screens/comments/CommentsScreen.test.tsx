import { Problem, routes } from '@pindocket/contract';
import {
  act,
  cleanupAsync,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { getAdapters } from '@/device/adapters';
import { currentWorkspace } from '@/store/workspace.store';
import { stubRoute } from '../../../test/api';
import { restart } from '../../../test/details';
import { registerPhone, renderScreen } from '../../../test/render';
import { stubItem } from '../../../test/talk';
import { CommentsScreen } from './CommentsScreen';

const AT = '2027-01-04T09:00:00.000Z';
const aComment = (id: string, text: string, authorId = 'tech7') => ({
  id,
  text,
  authorId,
  authorName: 'Ana Reyes',
  itemId: 'JOB-1',
  createdAt: AT,
  capturedAt: AT,
  late: false,
  pending: false,
});

const open = () => renderScreen('Comments', CommentsScreen, { itemId: 'JOB-1' });
const box = () => screen.findByLabelText('Write a comment');
const send = () => screen.getByRole('button', { name: 'Send' });

test('a double tap posts one comment, which shows a clock until the server has it', async () => {
  stubItem();
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  const posted = stubRoute(routes.postComment, ({ body }) =>
    answered.then(() => aComment(body.id, body.text)),
  );
  await open();
  fireEvent.changeText(await box(), ' Belt replaced\n');
  fireEvent.press(send());
  await fireEventAsync.press(send());
  await screen.findByLabelText('Waiting to send');
  answer();
  await screen.findByLabelText('Sent');
  expect(posted.mock.calls.map(([{ body }]) => body.text)).toEqual(['Belt replaced']);
  expect(await box()).toHaveDisplayValue('');
});

test('words that could not be stored stay in the box', async () => {
  stubItem();
  await open();
  fireEvent.changeText(await box(), 'Belt replaced');
  jest.spyOn(getAdapters().storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await fireEventAsync.press(send());
  await screen.findByText(/went wrong|not be (saved|stored)|storage/);
  expect(await box()).toHaveDisplayValue('Belt replaced');
});

test('opens ready to type, with a keyboard that a drag closes and no sending of blank lines', async () => {
  stubItem({ comments: [{ ...aComment('1', 'Photo to follow', 'ana'), late: true }] });
  await open();
  expect((await box()).props).toMatchObject({ autoFocus: true, maxLength: 2000 });
  expect(screen.UNSAFE_getByType(FlatList).props.keyboardDismissMode).toBe('on-drag');
  expect(screen.getByText(/Arrived after closing/)).toBeOnTheScreen();
  fireEvent.changeText(await box(), '\n\n');
  expect(send()).toBeDisabled();
});

test('a reader has no box to write in', async () => {
  stubItem({ rights: { edit: false, contribute: false, actions: [] } });
  await open();
  await screen.findByText('No comments yet');
  expect(screen.queryByLabelText('Write a comment')).toBeNull();
});

test('says when the item is gone', async () => {
  stubRoute(routes.getItem, () => Promise.reject(new Problem('item_unavailable')));
  await open();
  expect(await screen.findByText('Item unavailable')).toBeOnTheScreen();
});

test('a half-written comment outlives the end of the session, but not leaving the screen', async () => {
  stubItem();
  const adapters = await registerPhone();
  async function reopen() {
    await restart({ adapters });
    await act(() => new Promise<void>((resolve) => setTimeout(resolve)));
    await open();
  }
  await open();
  await fireEventAsync.changeText(await box(), 'Belt repl');
  await act(async () => currentWorkspace().close());
  await reopen();
  expect(await box()).toHaveDisplayValue('Belt repl');

  await cleanupAsync();
  await reopen();
  expect(await box()).toHaveDisplayValue('');
});
