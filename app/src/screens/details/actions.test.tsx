import { Problem, routes } from '@pindocket/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { getAdapters } from '@/device/adapters';
import { navigationRef } from '@/navigation/navigationRef';
import { outbox } from '@/offline/outbox/outbox';
import { allDrafts } from '@/store/drafts.store';
import { stubRoute } from '../../../test/api';
import { detailsOf, openDetails, press, setOnline, type } from '../../../test/details';
import { aService, anItem } from '../../../test/fixtures';
import { queuedPayloads } from '../../../test/media';
import { anEntry } from '../../../test/talk';

const all = [[]];
const reason = { key: 'reason', label: 'Reason', type: 'text', required: true } as const;
const service = aService({
  statuses: [
    { name: 'Open' },
    { name: 'Started' },
    { name: 'On hold' },
    { name: 'Completed', final: true },
  ],
  actions: [
    { id: 'start', label: 'Start', allowedStatuses: ['Open'], toStatus: 'Started', confirm: true },
    { id: 'hold', label: 'Hold', allowedStatuses: ['Open'], toStatus: 'On hold', inputs: [reason] },
    {
      id: 'finish',
      label: 'Finish',
      allowedStatuses: ['Started'],
      toStatus: 'Completed',
      requiresChecklist: true,
      scanNext: true,
    },
  ],
  grants: {
    read: all,
    create: all,
    edit: all,
    contribute: all,
    actions: { start: all, hold: all, finish: all },
  },
});

function stubActions(start = anItem()) {
  let item = start;
  return stubRoute(routes.runAction, ({ params, body }) => {
    if (body.version !== item.version) throw new Problem('version_conflict', { item });
    const status = service.actions.find(({ id }) => id === params.actionId)?.toStatus ?? '';
    item = { ...item, status, version: item.version + 1, revision: item.revision + 1 };
    return detailsOf(item, service);
  });
}

async function choose(action: string) {
  await press('Actions');
  await press(new RegExp(`^${action}`));
}

afterEach(() => setOnline(true));

test('only the actions of the current status are listed, and one that confirms asks first', async () => {
  const run = stubActions();
  await openDetails({ service });
  await press('Actions');
  expect(screen.queryByText('Finish')).toBeNull();
  await press(/^Start/);
  await press('Cancel');
  expect(run).not.toHaveBeenCalled();

  await choose('Start');
  await press('Start');
  expect(await screen.findByText('Started')).toBeOnTheScreen();
  expect(run).toHaveBeenCalledTimes(1);
});

test('inputs are checked, and outlive a stray dismissal and a refusal', async () => {
  const run = stubActions().mockRejectedValueOnce(
    Problem.inFields('invalid_values', { reason: 'Say more' }),
  );
  await openDetails({ service });
  await choose('Hold');
  await press('Hold');
  expect(await screen.findByRole('alert', { name: 'Required' })).toBeOnTheScreen();

  await type('Reason', 'Parts');
  await press('Close');
  await press('Keep editing');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Parts');
  await press('Hold');
  expect(await screen.findByRole('alert', { name: 'Say more' })).toBeOnTheScreen();

  await type('Reason', 'Waiting for parts');
  await press('Hold');
  expect(await screen.findByText('JOB-1 is now On hold')).toBeOnTheScreen();
  expect(run.mock.lastCall?.[0].body).toEqual({
    version: 1,
    inputs: { reason: 'Waiting for parts' },
  });
  expect(allDrafts()).toEqual([]);
});

test('an action that needs the checklist says what is missing, and leads there', async () => {
  const run = stubActions();
  await openDetails({
    service,
    item: anItem({ status: 'Started' }),
    checklist: [anEntry('Refit the guard')],
  });
  await press('Actions');
  await press(/Finish 1 to-do first: Refit the guard/);
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Checklist'));
  expect(run).not.toHaveBeenCalled();
});

test('a scanned action names itself and the item, and runs once agreed', async () => {
  const run = stubActions();
  await openDetails({ service, item: anItem({ status: 'Started' }), actionId: 'finish' });
  expect(await screen.findByText('Finish: JOB-1?')).toBeOnTheScreen();
  expect(run).not.toHaveBeenCalled();

  await press('Finish');
  expect(await screen.findByRole('button', { name: 'Scan next' })).toBeOnTheScreen();
  expect(run).toHaveBeenCalledTimes(1);
});

test.each([
  ['finish', '“Finish” is not available while JOB-1 is Open'],
  ['reopen', 'You cannot run this action on JOB-1'],
])('a scanned %s obeys status and rights', async (actionId, refusal) => {
  const run = stubActions();
  await openDetails({ service, actionId });
  expect(await screen.findByText(refusal)).toBeOnTheScreen();
  expect(run).not.toHaveBeenCalled();
});

async function draftStartAndFinish() {
  await openDetails({ service });
  await setOnline(false);
  for (const action of ['Start', 'Finish']) {
    await choose(action);
    await press('Keep as draft');
    await screen.findByLabelText(`Draft: ${action} JOB-1`);
  }
  await setOnline(true);
}

test('actions drafted offline go in order, each on the version that the one before it made', async () => {
  const run = stubActions();
  await draftStartAndFinish();
  expect(run).not.toHaveBeenCalled();

  await press('Send all 2 drafts');
  expect(await screen.findByText('2 drafts sent')).toBeOnTheScreen();
  const sent = run.mock.calls.map(([{ params, body }]) => [params.actionId, body.version]);
  expect(sent).toEqual([
    ['start', 1],
    ['finish', 2],
  ]);
});

test("a draft is held back by a colleague's change, and holds back those after it", async () => {
  const run = stubActions(
    anItem({ values: { summary: 'Belt squeal', priority: 5 }, version: 2, revision: 2 }),
  );
  await draftStartAndFinish();
  await press('Send all 2 drafts');
  expect(await screen.findByText('2 drafts were not sent')).toBeOnTheScreen();
  expect(run).toHaveBeenCalledTimes(1);

  await press('Send');
  expect(await screen.findByLabelText('On the server, Priority: 5')).toBeOnTheScreen();
  await press('Go ahead');
  expect(await screen.findByText('Started')).toBeOnTheScreen();
  await waitFor(() => expect(allDrafts()).toHaveLength(1));
});

test("an action's first input is ready to type in", async () => {
  await openDetails({ service });
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  await choose('Hold');
  await waitFor(() =>
    expect(focus.mock.contexts).toMatchObject([{ props: { 'aria-label': 'Reason' } }]),
  );
});

test('an action that waits for an upload can be cancelled, and the upload goes on', async () => {
  const run = stubActions();
  const whileOpen = [[{ field: 'status', op: 'eq', value: 'Open' } as const]];
  await openDetails({
    service: { ...service, grants: { ...service.grants, contribute: whileOpen } },
  });
  const { files } = getAdapters();
  const sizeBytes = await files.adopt('file:///cache/belt.jpg', 'belt.jpg');
  const photo = { type: 'photo', file: 'belt.jpg', mimeType: 'image/jpeg', sizeBytes } as const;
  await act(() => outbox.queueUpload('JOB-1', photo));
  await choose('Start');
  await press('Start');
  await screen.findByRole('progressbar', { name: /0 of 1/ });

  await press('Cancel');
  await screen.findByRole('button', { name: 'Actions', disabled: false });
  expect(screen.queryByRole('progressbar', { name: /0 of 1/ })).toBeNull();
  expect(screen.queryByText('Keep as draft')).toBeNull();
  expect([run.mock.calls, allDrafts()]).toEqual([[], []]);
  expect(await queuedPayloads()).toMatchObject([photo]);
  expect(jest.mocked(files.upload).mock.lastCall?.[2].signal.aborted).toBe(false);
});

test("a drafted action's inputs can be edited, and go as they were last kept", async () => {
  const run = stubActions();
  await openDetails({ service });
  await setOnline(false);
  await choose('Hold');
  await type('Reason', 'Parts');
  await press('Hold');
  await press('Keep as draft');

  await press('Edit');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Parts');
  await type('Reason', 'Waiting for a belt');
  await press('Keep as draft');
  await screen.findByText('Reason: Waiting for a belt');
  await press('Edit');
  await type('Reason', 'Second thoughts');
  await press('Close');
  await press('Discard');
  await waitFor(() =>
    expect(allDrafts()).toMatchObject([{ values: { reason: 'Waiting for a belt' } }]),
  );

  await setOnline(true);
  await press('Send');
  await screen.findByText('On hold');
  expect(run.mock.calls).toMatchObject([[{ body: { inputs: { reason: 'Waiting for a belt' } } }]]);
});
