import { type DataItem, routes } from '@pindocket/contract';
import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { navigationRef } from '@/navigation/navigationRef';
import { readDetails, rememberItem } from '@/offline/items';
import { holdFilesOf } from '@/offline/media/workFiles';
import { stubRoute } from '../../../test/api';
import { detailsOf } from '../../../test/details';
import { aConfig, aService, anItem } from '../../../test/fixtures';
import { registerPhone, renderScreen } from '../../../test/render';
import { LayoutScreen } from './LayoutScreen';

const layouts = ['Basement', 'Roof'].map((name) => ({
  id: name.toLowerCase(),
  name,
  imageUrl: `/api/layouts/${name}/images/${name}.webp`,
  widthPx: 2000,
  heightPx: 1000,
}));
const jobs = aService({ positionFrom: ['asset'] });
const config = aConfig({ layouts, services: [jobs, aService({ id: 'assets', idPrefix: 'AS' })] });
const fan = anItem({
  id: 'AS-2',
  sequence: 2,
  serviceId: 'assets',
  title: 'Fan',
  layoutPin: { layoutId: 'roof', x: 0.5, y: 0.5 },
});
const jobOnFan = anItem({ values: { asset: fan.id } });

async function open(...items: DataItem[]) {
  await act(async () => items.forEach(rememberItem));
  await renderScreen('Layout', LayoutScreen, { itemId: 'JOB-1' }, { reaches: ['Details'] });
}

/** The plan is then drawn 400 × 200, with its top edge 200 down. */
const layOut = async () =>
  fireEventAsync(await screen.findByTestId('plan-viewer'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });

const touch = (gesture: 'tap' | 'long-press', x: number, y: number) =>
  act(async () =>
    fireGestureHandler(
      getByGestureTestId(`pan-zoom-${gesture}`),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x, y })),
    ),
  );

const saveButton = () => screen.getByRole('button', { name: 'Save' });

test('with no signal, a pin dropped on a chosen plan is saved as fractions of that plan', async () => {
  await registerPhone({ config });
  await open(anItem());
  await userEvent.press(await screen.findByRole('button', { name: 'Choose a plan' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Roof' }));
  await layOut();

  await touch('long-press', 100, 50);
  expect(saveButton()).toBeDisabled();
  await touch('long-press', 100, 350);
  await userEvent.press(saveButton());

  await screen.findByText('The pin is waiting to send');
  expect(screen.getByLabelText('Pin of JOB-1')).toHaveStyle({ left: '25%', top: '75%' });
  expect((await readDetails('JOB-1'))?.item.layoutPin).toEqual({
    layoutId: 'roof',
    x: 0.25,
    y: 0.75,
  });
});

test('a tap opens the nearest of two pins that overlap', async () => {
  const pin = (itemId: string, x: number) => ({ itemId, title: 'Fan', closed: false, x, y: 0.5 });
  stubRoute(routes.listPins, () => ({
    pins: [pin('AS-2', 0.5), pin('AS-3', 0.53)],
    hasMore: false,
  }));
  await registerPhone({ config });
  await open(anItem());
  await layOut();
  await screen.findByLabelText('Fan, AS-3');

  await touch('tap', 40, 282);
  expect(navigationRef.getCurrentRoute()?.name).toBe('Layout');
  await touch('tap', 203, 282);
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.params).toEqual({ itemId: 'AS-2' }));
});

test("a job opens on its asset's plan, which is on the phone with its pins", async () => {
  const { files } = await registerPhone({ config });
  await act(async () => rememberItem(fan));
  await holdFilesOf([detailsOf(jobOnFan)]);
  expect(files.download).toHaveBeenCalledTimes(1);

  files.download.mockRejectedValue(new Error('No signal'));
  await open(jobOnFan);
  await layOut();
  expect(screen.getByRole('heading', { name: 'Roof' })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Fan, AS-2')).toBeOnTheScreen();
});

test('someone who may only read sees the pin and cannot move it', async () => {
  const services = [aService({ grants: { ...jobs.grants, contribute: [] } })];
  await registerPhone({ config: { ...config, services } });
  await open(anItem({ layoutPin: fan.layoutPin }));
  await layOut();
  await touch('long-press', 100, 350);
  expect(screen.getByLabelText('Pin of JOB-1')).toHaveStyle({ left: '50%', top: '50%' });
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a plan that cannot be fetched offers another try', async () => {
  const { files } = await registerPhone({ config });
  files.download.mockRejectedValueOnce(new Error('No signal'));
  await open(anItem());
  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByTestId('plan-viewer')).toBeOnTheScreen();
});

test('an installation with no plans says whom to ask', async () => {
  await registerPhone();
  await open(anItem());
  expect(await screen.findByText(/Ask your administrator to upload/)).toBeOnTheScreen();
});

test('the pin of a closed item cannot be moved', async () => {
  await registerPhone({ config });
  await open(anItem({ layoutPin: fan.layoutPin, closedAt: '2026-03-01T10:00:00.000Z' }));
  await screen.findByText('This item is closed. Reopen it to change its pin');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
