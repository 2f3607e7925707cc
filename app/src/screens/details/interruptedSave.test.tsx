import { Problem, routes } from '@pindocket/contract';
import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { submitDraft } from '@/hooks/details/submitDraft';
import { sendDraft } from '@/offline/drafts/sendDraft';
import { findHeldItem } from '@/offline/items';
import { outbox } from '@/offline/outbox/outbox';
import { useDialogStore } from '@/store/dialog.store';
import { allDrafts } from '@/store/drafts.store';
import { startAction, startEdit } from '@/utils/drafts/draft';
import { stubRoute } from '../../../test/api';
import { openDetails, press, restart, setOnline, type } from '../../../test/details';
import { aConfig, aService, anItem } from '../../../test/fixtures';
import { registerPhone } from '../../../test/render';
import { anEntry } from '../../../test/talk';

const theirs = anItem({ values: { summary: 'Belt squeal', priority: 5 }, version: 2, revision: 2 });
const mate = aConfig({ user: { id: 'mate', name: 'Émile', role: 'Technician', admin: false } });

const settle = () => act(() => new Promise<void>((resolve) => setTimeout(resolve)));

/** Saves an edit, and gives the means to answer it later. */
async function startSlowSave() {
  let answer = (_reply: Promise<{ item: typeof theirs }>) => {};
  const save = stubRoute(routes.saveItem, () => new Promise((resolve) => (answer = resolve)));
  await openDetails();
  await type('Summary', 'Belt snapped');
  await press('Save');
  await waitFor(() => expect(save).toHaveBeenCalled());
  return async (reply: Parameters<typeof answer>[0]) => {
    answer(reply);
    await settle();
  };
}

afterEach(() => setOnline(true));

test("saving again after an Overwrite that failed leaves the colleague's edit alone", async () => {
  const save = stubRoute(routes.saveItem, () => ({ item: theirs }))
    .mockRejectedValueOnce(new Problem('version_conflict', { item: theirs }))
    .mockRejectedValueOnce(Problem.inFields('invalid_values', { summary: 'Say more' }));
  await openDetails();
  await type('Summary', 'Belt');
  await press('Save');
  await press('Overwrite');
  await screen.findByRole('alert', { name: 'Say more' });
  await type('Summary', 'Belt snapped');
  await press('Save');
  await waitFor(() => expect(save).toHaveBeenCalledTimes(3));
  expect(save.mock.lastCall?.[0].body).toEqual({ version: 2, values: { summary: 'Belt snapped' } });
  await settle();
});

test("repeating an Overwrite whose reply was lost leaves the colleague's edit alone", async () => {
  await registerPhone();
  const written = anItem({ values: { summary: 'Belt snapped', priority: 5 }, version: 3 });
  const save = stubRoute(routes.saveItem, () => ({ item: written })).mockRejectedValueOnce(
    new Problem('key_reused', { item: written }),
  );
  await sendDraft({ ...startEdit(anItem(), []), values: { summary: 'Belt snapped' } });
  expect(save.mock.lastCall?.[0].body).toEqual({ version: 3, values: {} });
});

test('a save that is refused after its form has gone is listed as a draft', async () => {
  const answer = await startSlowSave();
  await cleanupAsync();
  await answer(Promise.reject(new Problem('item_unavailable')));
  expect(allDrafts()).toMatchObject([{ values: { summary: 'Belt snapped' } }]);
});

test.each([
  ['answer', () => Promise.resolve({ item: theirs })],
  ['refusal', () => Promise.reject(new Problem('item_closed'))],
  ['timeout', () => Promise.reject(new Error('Timed out'))],
])("a save's late %s reaches nothing of the next user's", async (_, reply) => {
  const adapters = await registerPhone();
  const answer = await startSlowSave();
  await restart({ adapters, config: mate });
  await answer(reply());
  expect(allDrafts()).toEqual([]);
  expect(await findHeldItem('JOB-1')).toBeUndefined();
  expect(useDialogStore.getState().question).toBeUndefined();

  await restart({ adapters });
  await waitFor(() => expect(allDrafts()).toMatchObject([{ values: { summary: 'Belt snapped' } }]));
});

test('an action whose ticks meet a 401 asks nothing over Register', async () => {
  const service = aService({ actions: [{ id: 'go', label: 'Go', allowedStatuses: ['Open'] }] });
  await registerPhone({ config: aConfig({ services: [service] }) });
  stubRoute(routes.setChecklistEntry, () =>
    Promise.reject(new Problem('session_ended')),
  ).mockRejectedValueOnce(new Error('Timed out'));
  await outbox.queueTick(anEntry('Isolate'), { done: true });
  await settle();
  await setOnline(true);
  const draft = startAction(anItem(), service.actions[0]!, { values: {}, titles: {} });
  const submission = submitDraft(draft);
  await settle();
  expect(useDialogStore.getState().question).toBeUndefined();
  expect(await submission).toEqual({ end: 'stopped', draft });
});
