import { Problem, routes } from '@pindocket/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { allDrafts } from '@/store/drafts.store';
import { stubRoute } from '../../../test/api';
import { press, restart, type } from '../../../test/details';
import { aConfig, aService, anItem } from '../../../test/fixtures';
import { registerPhone, renderScreen } from '../../../test/render';
import { NewItemScreen } from './NewItemScreen';

const openNew = (service = aService(), draftId?: string) =>
  renderScreen(
    'NewItem',
    NewItemScreen,
    { serviceId: service.id, draftId },
    { config: aConfig({ services: [service] }), reaches: ['Details'] },
  );
const untilShown = () =>
  waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Details',
      params: { itemId: 'JOB-1' },
    }),
  );
const stubCreate = () => stubRoute(routes.createItem, () => ({ item: anItem() }));

test('blank lines are no answer, while 0 and No are', async () => {
  const create = stubCreate();
  const fields = [
    { key: 'summary', label: 'Summary', type: 'text', required: true, multiline: true },
    { key: 'leaks', label: 'Leaks', type: 'number', required: true },
    { key: 'safe', label: 'Safe', type: 'bool', required: true },
  ] as const;
  await openNew(aService({ fields: [...fields] }));
  await type('Summary', '\n\n');
  await type('Leaks', '0');
  await press('Safe');
  await press('No', 'radio');
  await press('Save');
  expect(await screen.findByText('Not saved yet. Check: Summary')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Required' })).toBeOnTheScreen();
  expect(create).not.toHaveBeenCalled();

  await type('Summary', 'Dry');
  await press('Save');
  await untilShown();
  expect(create.mock.calls[0]?.[0].body.values).toEqual({ summary: 'Dry', leaks: 0, safe: false });
});

test('a double tap on Save makes one item, and leaves no draft', async () => {
  const create = stubCreate();
  await openNew();
  await type('Summary', 'Belt squeal');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await untilShown();
  expect(create).toHaveBeenCalledTimes(1);
  expect(allDrafts()).toEqual([]);
});

test('initial values are filled in, and one that is cleared stays cleared', async () => {
  const create = stubCreate();
  const fields = [
    { key: 'summary', label: 'Summary', type: 'text', initial: 'Fault' },
    { key: 'priority', label: 'Priority', type: 'number', initial: 3 },
    {
      key: 'assignee',
      label: 'Assignee',
      type: 'lookup',
      lookupServiceId: 'people',
      initial: '$me',
    },
    { key: 'raised', label: 'Raised', type: 'date', editable: false, initial: '$today' },
  ] as const;
  await openNew(aService({ fields: [...fields] }));
  expect(screen.getByRole('button', { name: 'Assignee, Sam Okafor' })).toBeOnTheScreen();
  await type('Priority', '');
  await press('Save');
  await untilShown();
  expect(create.mock.calls[0]?.[0].body.values).toEqual({
    summary: 'Fault',
    priority: null,
    assignee: 'tech7',
  });
});

test("the server's refusal names the field, and the form keeps what was typed", async () => {
  stubRoute(routes.getConfig, () => aConfig());
  stubRoute(routes.createItem, () =>
    Promise.reject(Problem.inFields('invalid_values', { summary: 'Already used' })),
  );
  await openNew();
  await type('Summary', 'Belt squeal');
  await press('Save');
  expect(await screen.findByRole('alert', { name: 'Already used' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Belt squeal');
});

test('after a kill in the middle of sending, the draft is sent under the same key', async () => {
  const create = stubCreate().mockImplementationOnce(() => new Promise(() => undefined));
  const adapters = await registerPhone();
  await openNew();
  await type('Summary', 'Belt squeal');
  await press('Save');
  await waitFor(() => expect(create).toHaveBeenCalled());

  await restart({ adapters });
  await waitFor(() => expect(allDrafts()).toHaveLength(1));
  await openNew(aService(), allDrafts()[0]?.id);
  await press('Save');
  await untilShown();
  const [first, second] = create.mock.calls.map(([{ headers }]) => headers['Idempotency-Key']);
  expect(first).toEqual(expect.any(String));
  expect(second).toBe(first);
});
