import { routes } from '@pindocket/contract';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { NextTodoCard } from '@/components/checklist/NextTodoCard';
import { useItemDetails } from '@/hooks/useItemDetails';
import { navigationRef } from '@/navigation/navigationRef';
import { stubRoute } from '../../../test/api';
import { aConfig, aService, anItem } from '../../../test/fixtures';
import { renderPart, renderScreen } from '../../../test/render';
import { anEntry, stubItem } from '../../../test/talk';
import { ChecklistScreen } from './ChecklistScreen';

const checklist = [anEntry('Isolate'), anEntry('Repair'), anEntry('Latches', 'result')];
const remedial = { serviceId: 'jobs', values: { summary: '$check.text: $check.note' } };

const open = () =>
  renderScreen(
    'Checklist',
    ChecklistScreen,
    { itemId: 'JOB-1' },
    { config: aConfig({ services: [aService({ remedial })] }), reaches: ['NewItem'] },
  );
const press = async (role: string, name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

function stubTicks() {
  const stub = stubRoute(routes.setChecklistEntry, ({ params, body }) => ({
    ...checklist.find(({ id }) => id === params.entryId)!,
    ...body,
    ...(body.done && { doneBy: 'tech7', doneAt: new Date().toISOString() }),
  }));
  return () => stub.mock.calls.map(([{ body }]) => body);
}

beforeEach(() => stubItem({ checklist }));

test('a tick counts at once and waits while the server is away', async () => {
  await open();
  await press('checkbox', /Isolate/);
  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Waiting to send/);
});

test('a tick that has arrived says who did it, and can be undone', async () => {
  const sent = stubTicks();
  await open();
  await press('checkbox', /Isolate/);
  await screen.findByText(/^You · /);
  await press('checkbox', /Isolate/);
  await waitFor(() => expect(sent()).toMatchObject([{ done: true }, { done: false }]));
});

test('a failure takes a note and offers a remedial job filled in from it', async () => {
  const sent = stubTicks();
  await open();
  await press('radio', 'Fail');
  fireEvent.changeText(await screen.findByLabelText('What is wrong?'), 'Closer leaks');
  await press('button', 'Raise remedial job');
  await waitFor(() =>
    expect(sent().at(-1)).toMatchObject({ result: 'fail', note: 'Closer leaks' }),
  );
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'NewItem',
    params: { values: { summary: 'Latches: Closer leaks' } },
  });
});

test('closing the note sheet keeps what was typed', async () => {
  await open();
  await press('radio', 'Fail');
  fireEvent.changeText(await screen.findByLabelText('What is wrong?'), 'Sticks');
  await press('button', 'Close');
  expect(await screen.findByText('Sticks')).toBeOnTheScreen();
  expect(screen.getByText('1 failed')).toBeOnTheScreen();
});

test('a closed item says why nothing can be changed', async () => {
  stubItem({
    checklist,
    item: anItem({ status: 'Completed', closedAt: '2027-01-04T10:00:00.000Z' }),
  });
  await open();
  await screen.findByText(/Reopen it/);
  expect(screen.getByRole('checkbox', { name: /Isolate/ })).toBeDisabled();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a double tap on the next to-do leaves the one after it open', async () => {
  function OnDetails() {
    const { details } = useItemDetails('JOB-1');
    return details && <NextTodoCard details={details} />;
  }
  await renderPart(<OnDetails />);
  const card = await screen.findByRole('checkbox', { name: 'Isolate' });
  jest.useFakeTimers();
  await fireEventAsync.press(card);
  await fireEventAsync.press(card);
  jest.useRealTimers();
  expect(await screen.findByRole('checkbox', { name: 'Repair' })).toBeOnTheScreen();
});
