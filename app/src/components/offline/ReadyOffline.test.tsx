import { routes } from '@pindocket/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { refreshHeld } from '@/offline/items';
import { MediaListeners } from '@/listeners/MediaListeners';
import { stubRoute } from '../../../test/api';
import { detailsOf, restart } from '../../../test/details';
import { anItem } from '../../../test/fixtures';
import { anAttachment } from '../../../test/media';
import { registerPhone, renderPart } from '../../../test/render';
import { ReadyOffline } from './ReadyOffline';

const show = () =>
  renderPart(
    <>
      <ReadyOffline />
      <MediaListeners />
    </>,
  );
const refresh = () => act(refreshHeld);

/** A phone whose user has one job, with one photo. */
async function phoneWithWork(photo = anAttachment()) {
  const holding = { serviceId: 'jobs', depth: 'work', tag: 't', stamp: 's', isCut: false } as const;
  stubRoute(routes.getManifest, () => ({
    holdings: [{ ...holding, contents: { sequences: [1], revisions: [1] } }],
    unavailable: [],
    configVersion: 1,
    now: new Date().toISOString(),
  }));
  stubRoute(routes.getHeldWork, () => ({
    details: [{ ...detailsOf(anItem()), attachments: [photo] }],
  }));
  const adapters = await registerPhone();
  await show();
  return adapters;
}

test('Ready offline waits for the files of own work', async () => {
  const { files } = await phoneWithWork();
  const download = files.download.getMockImplementation()!;
  let finish = () => {};
  files.download.mockImplementationOnce(
    (from, path) => new Promise((resolve) => (finish = () => resolve(download(from, path)))),
  );
  await refresh();
  await waitFor(() => expect(files.download).toHaveBeenCalled());
  expect(screen.queryByText(/^Ready offline/)).toBeNull();
  expect(screen.getByText('Fetching files…')).toBeOnTheScreen();

  await act(async () => finish());
  expect(await screen.findByText(/^Ready offline/)).toBeOnTheScreen();
});

test('files that did not arrive are told of, also after a restart, until a refresh brings them', async () => {
  const adapters = await phoneWithWork();
  adapters.files.download.mockRejectedValueOnce(new Error('No signal'));
  await refresh();
  await screen.findByText(/^Some files are missing/);

  await restart({ adapters });
  await show();
  await screen.findByText(/^Some files are missing/);
  await refresh();
  expect(await screen.findByText(/^Ready offline/)).toBeOnTheScreen();
});

test('files beyond the budget are told of', async () => {
  await phoneWithWork(anAttachment({ sizeBytes: 201 * 2 ** 20 }));
  await refresh();
  expect(await screen.findByText(/^Not all files fit/)).toBeOnTheScreen();
});

test('a file that the server no longer has is not waited for', async () => {
  const { files } = await phoneWithWork();
  files.download.mockResolvedValue({ status: 404 });
  await refresh();
  await waitFor(() => expect(files.download).toHaveBeenCalled());
  expect(await screen.findByText(/^Ready offline/)).toBeOnTheScreen();
});
