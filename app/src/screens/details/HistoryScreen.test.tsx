import { type HistoryEntry, routes } from '@pindocket/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api';
import { press } from '../../../test/details';
import { ITEM } from '../../../test/media';
import { renderScreen } from '../../../test/render';
import { stubItem } from '../../../test/talk';
import { HistoryScreen } from './HistoryScreen';

const LABELS = ['Step 3', 'Step 2', 'Step 1'];
const anAction = (label: string): HistoryEntry => ({
  id: label,
  kind: 'action',
  at: '2027-01-04T09:00:00.000Z',
  label,
  changes: [],
});
const shownLabels = () => screen.getAllByText(/^Step/).map(({ props }) => props.children);

test('Show older adds each earlier page once, outlasts a failure, and goes at the end', async () => {
  stubItem();
  const getHistory = stubRoute(routes.getHistory, ({ query: { cursor = '0' } }) => ({
    entries: [anAction(LABELS[Number(cursor)] ?? '')],
    nextCursor: cursor === '2' ? null : String(Number(cursor) + 1),
  }));
  await renderScreen('History', HistoryScreen, ITEM);
  await screen.findByText('Step 3');
  await press('Show older');
  await screen.findByText('Step 2');

  getHistory.mockRejectedValueOnce(new Error('Network Error'));
  await press('Show older');
  await screen.findByText(/cannot be reached/);
  expect(shownLabels()).toEqual(['Step 3', 'Step 2']);

  await screen.findByRole('button', { name: 'Show older', disabled: false });
  await press('Show older');
  await waitFor(() => expect(shownLabels()).toEqual(LABELS));
  expect(screen.queryByRole('button', { name: 'Show older' })).toBeNull();
});
