import { Problem, routes } from '@pindocket/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { capturesFor } from '@/offline/media/captures';
import { sweepUnsentFiles } from '@/offline/media/sweep';
import { outbox } from '@/offline/outbox/outbox';
import { allDrafts, keepDraft } from '@/store/drafts.store';
import { startNew } from '@/utils/drafts/draft';
import { stubRoute } from '../../../test/api';
import { press, restart } from '../../../test/details';
import { aService } from '../../../test/fixtures';
import { registerPhone, renderScreen } from '../../../test/render';
import { SignatureScreen } from '../media/SignatureScreen';
import { UnsentWorkScreen } from './UnsentWorkScreen';

const show = () => renderScreen('UnsentWork', UnsentWorkScreen, undefined);

async function phoneWithDraft() {
  const adapters = await registerPhone();
  const draft = startNew('jobs', aService().fields, { values: { summary: 'Leak' }, titles: {} });
  await keepDraft(draft);
  const photo = { uri: 'file:///cache/leak.jpg', width: 4, height: 3 };
  await capturesFor({ draftId: draft.id }).savePhoto(photo);
  return adapters;
}

test.each(['drafts', 'draftPhotos'])(
  'a record among the %s that cannot be read is listed, and keeps its file',
  async (folder) => {
    const adapters = await phoneWithDraft();
    const { storage, files, shareText } = adapters;
    const key = (await storage.getAllKeys()).find((name) => name.includes(`/${folder}/`))!;
    await storage.setItem(key, '{"summary":"Le');
    await restart({ adapters });
    await sweepUnsentFiles();
    expect(files.stored.size).toBe(1);

    await show();
    expect(await screen.findByText('A change that cannot be read')).toBeOnTheScreen();
    await press('Share');
    expect(shareText).toHaveBeenCalledWith('{"summary":"Le');
    await press('Discard');
    await screen.findByText('Discard this change?');
    await press('Discard');
    await waitFor(() => expect(screen.queryByText('A change that cannot be read')).toBeNull());
    expect(await storage.getItem(key)).toBeNull();
  },
);

test('a refused draft and its photo can be shared out', async () => {
  const { files, shareText } = await phoneWithDraft();
  stubRoute(routes.createItem, () => Promise.reject(new Problem('not_allowed')));
  await show();
  await press('Send');
  await press('Share');
  expect(shareText).toHaveBeenCalledWith('New job\nSummary: Leak');
  await press('Share photo 1');
  await waitFor(() => expect(files.share).toHaveBeenCalledTimes(1));
});

test("a draft's refusal outlives a restart, and goes once its values change", async () => {
  const adapters = await phoneWithDraft();
  const refusal = new Problem('not_allowed');
  stubRoute(routes.createItem, () => Promise.reject(refusal));
  await show();
  await press('Send');
  await screen.findByText(refusal.message);

  await restart({ adapters });
  await show();
  expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
  await act(() => keepDraft({ ...allDrafts()[0]!, values: { summary: 'Leak in the lab' } }));
  expect(screen.queryByText(refusal.message)).toBeNull();
});

test('a screen without the banner still tells of failed work, and leads to it', async () => {
  await registerPhone();
  stubRoute(routes.postComment, () => Promise.reject(new Problem('item_unavailable')));
  await outbox.queueComment('JOB-2', 'Belt replaced');
  await renderScreen(
    'Signature',
    SignatureScreen,
    { itemId: 'JOB-1' },
    { reaches: ['UnsentWork'] },
  );
  await press('1 change not sent');
  expect(navigationRef.getCurrentRoute()?.name).toBe('UnsentWork');
});
