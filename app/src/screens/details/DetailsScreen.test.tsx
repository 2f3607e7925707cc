import { Problem, type ValueChanges, applyChanges, routes } from '@pindocket/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import * as fieldInput from '@/components/fields/FieldInput';
import { refreshItem } from '@/offline/items';
import { lightTheme } from '@/theme/palettes';
import { stubRoute } from '../../../test/api';
import { detailsOf, openDetails, press, restart, type } from '../../../test/details';
import { aConfig, aService, anItem } from '../../../test/fixtures';
import { registerPhone } from '../../../test/render';

const item = anItem({ values: { summary: 'Belt squeal', priority: 2, costCentre: 'Estates' } });
const summary = {
  key: 'summary',
  label: 'Summary',
  type: 'text',
  required: true,
  maxLength: 20,
} as const;
const priority = { key: 'priority', label: 'Priority', type: 'number' } as const;
const notes = { key: 'notes', label: 'Notes', type: 'text', multiline: true } as const;
const costCentre = {
  key: 'costCentre',
  label: 'Cost centre',
  type: 'text',
  editable: false,
} as const;
const service = aService({ fields: [summary, priority, notes, costCentre] });

const stubSave = (stored = item) =>
  stubRoute(routes.saveItem, ({ body: { version, values } }) => {
    if (version !== stored.version) throw new Problem('version_conflict', { item: stored });
    const saved = applyChanges(stored.values, values as ValueChanges);
    return { item: { ...stored, values: saved, version: version + 1, revision: version + 1 } };
  });
const bodiesOf = (stub: ReturnType<typeof stubSave>) => stub.mock.calls.map(([{ body }]) => body);
const untilSaved = () => screen.findByRole('button', { name: 'Actions' });

test('Save replaces Actions, and sends only what changed, with the version', async () => {
  const save = stubSave();
  await openDetails({ service, item });
  await type('Priority', '');
  await type('Notes', 'Loud at start-up');
  expect(screen.queryByRole('button', { name: 'Actions' })).toBeNull();

  await press('Save');
  await untilSaved();
  expect(bodiesOf(save)).toEqual([
    { version: 1, values: { priority: null, notes: 'Loud at start-up' } },
  ]);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Loud at start-up');
});

test('a field is grey unless both its definition and the right allow an edit', async () => {
  const grey = { backgroundColor: lightTheme.colors.readOnly };
  await openDetails({ service, item });
  expect(await screen.findByLabelText('Cost centre')).toHaveStyle(grey);
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Belt squeal');

  const closed = {
    ...item,
    status: 'Completed',
    closedAt: item.updatedAt,
    version: 2,
    revision: 2,
  };
  stubRoute(routes.getItem, () => detailsOf(closed, service));
  await press('Refresh');
  expect(await screen.findByText(/locked until it is reopened/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Summary')).toHaveStyle(grey);
});

test('faults show beside their fields, and nothing is sent or cut', async () => {
  const save = stubSave();
  await openDetails({ service, item });
  await type('Summary', 'x'.repeat(21));
  await type('Priority', '1,250');
  await press('Save');

  expect(await screen.findByText('At most 20 characters')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number such as 1250.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('x'.repeat(21));
  expect(save).not.toHaveBeenCalled();
});

test('a refresh while typing keeps the typing, and does not hide the conflict', async () => {
  const theirs = { ...item, values: { ...item.values, priority: 4 }, version: 2, revision: 2 };
  const save = stubSave(theirs);
  await openDetails({ service, item });
  await type('Priority', '3');
  stubRoute(routes.getItem, () => detailsOf(theirs, service));
  await act(() => refreshItem(item.id));
  await press('Save');

  expect(await screen.findByLabelText('On the server, Priority: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Yours, Priority: 3')).toBeOnTheScreen();
  await press('Discard');
  await untilSaved();
  expect(screen.getByLabelText('Priority')).toHaveDisplayValue('4');
  expect(save).toHaveBeenCalledTimes(1);
});

test('a keystroke in a form of 100 fields repaints only its own', async () => {
  const fields = Array.from({ length: 99 }, (_, n) => ({
    key: `f${n}`,
    label: `Field ${n}`,
    type: 'text' as const,
  }));
  const painted = jest.spyOn(fieldInput, 'FieldInput');
  await openDetails({ service: aService({ fields: [summary, ...fields] }) });
  await screen.findByLabelText('Field 98');

  painted.mockClear();
  await type('Field 50', 'a');
  await type('Field 50', 'ab');
  expect(new Set(painted.mock.calls.map(([{ field }]) => field.key))).toEqual(new Set(['f50']));
  painted.mockRestore();
});

test('typing survives a kill, also when its field has since been removed', async () => {
  const save = stubSave();
  const adapters = await registerPhone({ config: aConfig({ services: [service] }) });
  await openDetails({ service, item });
  await type('Notes', 'Guard is cracked');

  const changed = aService({ fields: [summary, priority] });
  await restart({ adapters, config: aConfig({ services: [changed] }) });
  await openDetails({ service: changed, item });
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Guard is cracked');
  expect(save).not.toHaveBeenCalled();

  await press('Send draft');
  await untilSaved();
  expect(bodiesOf(save)).toEqual([{ version: 1, values: { notes: 'Guard is cracked' } }]);
});

test('a field that has turned read-only does not trap the rest of the edit', async () => {
  const save = stubSave().mockImplementationOnce(() => {
    throw Problem.inFields('not_allowed', { priority: 'Read-only' });
  });
  await openDetails({ service, item });
  await type('Priority', '5');
  await type('Notes', 'Guard is cracked');
  await press('Save');
  await press('Save the rest');
  await untilSaved();
  expect(bodiesOf(save).at(-1)).toEqual({ version: 1, values: { notes: 'Guard is cracked' } });
});

test('an item that is deleted while being edited says so, and shows what was typed', async () => {
  await openDetails({ service, item });
  await type('Notes', 'Guard is cracked');
  stubRoute(routes.getItem, () => Promise.reject(new Problem('item_unavailable')));
  await act(() => refreshItem(item.id));

  expect(await screen.findByText('Item unavailable')).toBeOnTheScreen();
  expect(await screen.findByText('Notes: Guard is cracked')).toBeOnTheScreen();
});

test('with the keyboard open, Save stays and the keyboard can be closed', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await jest.mocked(useKeyboardState).withImplementation(
    () => true,
    async () => {
      await openDetails({ service, item });
      await type('Notes', '1\n2\n3\n4\n5\n6');
      expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
      dismiss.mockClear();
      await press('Hide keyboard');
      await waitFor(() => expect(dismiss).toHaveBeenCalled());
    },
  );
});

test.each([
  ['the offline question', new Error('Network Error'), 'Keep as draft'],
  [
    'the conflict sheet',
    new Problem('version_conflict', { item: anItem({ version: 2 }) }),
    'Overwrite',
  ],
])('Save does not spin behind %s', async (_, failure, answer) => {
  let fail = () => {};
  const save = stubRoute(
    routes.saveItem,
    () => new Promise((_, reject) => (fail = () => reject(failure))),
  );
  const saveButton = () => screen.getByLabelText('Save', { includeHiddenElements: true });
  await openDetails();
  await type('Priority', '4');
  await press('Save');
  await waitFor(() => expect(save).toHaveBeenCalled());
  expect(saveButton()).toBeBusy();
  await act(async () => fail());
  await screen.findByRole('button', { name: answer });
  expect(saveButton()).not.toBeBusy();
});
