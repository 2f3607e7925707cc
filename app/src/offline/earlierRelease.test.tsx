import { screen } from '@testing-library/react-native';
import { allDrafts } from '@/store/drafts.store';
import { currentInbox } from '@/store/inbox.store';
import { currentWorkspace } from '@/store/workspace.store';
import { createAdapters } from '../../test/adapters';
import { launchApp } from '../../test/launch';
import storedByRelease1 from '../../test/offline/phone-1.0.json';
import { findHeldItems, readDetails } from './items';

test("release 1.0's storage opens with no server, and nothing in it is lost", async () => {
  const adapters = createAdapters();
  await adapters.token.write('token-1');
  for (const [key, value] of Object.entries(storedByRelease1)) {
    await adapters.storage.setItem(key, value);
  }
  await launchApp(adapters);

  await screen.findByText(/Tess/);
  await screen.findByText(/^Ready offline/);
  await screen.findByText('5 changes waiting · 3 drafts');
  const { ops, unreadable } = currentWorkspace().queue.state.getState();
  expect(ops.map(({ kind }) => kind)).toEqual(['pin', 'tick', 'comment', 'upload', 'forward']);
  expect(unreadable).toEqual([]);
  expect(allDrafts()).toMatchObject([
    { kind: 'edit', values: { description: 'Hairline crack by the waste' } },
    { kind: 'new', values: { summary: 'Reseal the lab worktop' } },
    { kind: 'action', action: { id: 'start' } },
  ]);
  expect(currentInbox().listed.filter(({ read }) => !read)).toHaveLength(5);

  expect(await findHeldItems('assets', { tag: 'AHU-3' })).toMatchObject([
    { title: 'Air handler 3' },
  ]);
  const [job] = await findHeldItems('work-orders', { search: 'belt squeal' });
  const { comments, checklist, attachments } = (await readDetails(job?.id ?? '')) ?? {};
  expect([comments?.length, checklist?.length, attachments?.length]).toEqual([2, 5, 2]);
});
