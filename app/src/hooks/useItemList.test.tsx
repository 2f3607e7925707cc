import { type ItemPage, routes } from '@pindocket/contract';
import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import { OfflineProvider } from '@/context/OfflineProvider';
import { rememberItem } from '@/offline/items';
import { useConnectionStore } from '@/store/connection.store';
import { stubRoute } from '../../test/api';
import { anItem } from '../../test/fixtures';
import { registerPhone } from '../../test/render';
import { useItemList } from './useItemList';

const job = (sequence: number, title: string) => anItem({ id: `JOB-${sequence}`, sequence, title });
const [belt, leak] = [job(1, 'Belt'), job(2, 'Leak')];

async function showOpenJobs() {
  await registerPhone();
  const { result } = await renderHookAsync(
    () => useItemList('jobs', { conditions: [{ field: 'status', op: 'eq', value: 'Open' }] }),
    { wrapper: OfflineProvider },
  );
  const shows = (...titles: string[]) =>
    waitFor(() => expect(result.current.items.map(({ title }) => title)).toEqual(titles));
  return { result, shows };
}

test('a list shows an edit, a new item and a change of status without asking again', async () => {
  const listItems = stubRoute(routes.listItems, () => ({ items: [leak, belt], nextCursor: null }));
  const { shows } = await showOpenJobs();
  await shows('Leak', 'Belt');

  await act(async () => {
    rememberItem({ ...belt, title: 'Fan belt', revision: 2 });
    rememberItem({ ...leak, status: 'Completed', revision: 2 });
    rememberItem(job(3, 'Door'));
  });
  await shows('Door', 'Fan belt');
  expect(listItems).toHaveBeenCalledTimes(1);
});

test('a page that was asked for before a save does not undo it', async () => {
  let answer = (_page: ItemPage) => undefined as void;
  const listItems = stubRoute(
    routes.listItems,
    () => new Promise<ItemPage>((resolve) => (answer = resolve)),
  );
  const { shows } = await showOpenJobs();
  await waitFor(() => expect(listItems).toHaveBeenCalled());

  await act(async () => {
    rememberItem({ ...belt, title: 'Fan belt', revision: 2 });
    rememberItem(job(3, 'Door'));
    answer({ items: [leak, belt], nextCursor: null });
  });
  await shows('Door', 'Leak', 'Fan belt');
});

test('with no signal a list stays as it was last seen, and says that it may be partial', async () => {
  const listItems = stubRoute(routes.listItems, () => ({ items: [leak, belt], nextCursor: null }));
  const { result, shows } = await showOpenJobs();
  await shows('Leak', 'Belt');
  listItems.mockReturnValue({ items: [belt], nextCursor: null });
  await act(() => result.current.refresh());

  await act(async () => useConnectionStore.setState({ isReachable: false }));
  await shows('Belt');
  expect(result.current).toMatchObject({ isPartial: true, error: null });
});
