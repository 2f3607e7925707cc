import { type DataItem, Problem, type ScanTarget, routes } from '@pindocket/contract';
import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';
import { useLookupScan } from '@/hooks/useLookupScan';
import { useScanner } from '@/hooks/useScanner';
import { Button } from '@/components/ui/Button';
import { navigationRef } from '@/navigation/navigationRef';
import { rememberItem } from '@/offline/items';
import { useConnectionStore } from '@/store/connection.store';
import { stubRoute } from '../../../test/api';
import { setAppState } from '../../../test/appState';
import { aConfig, aService, anItem } from '../../../test/fixtures';
import { registerPhone, renderPart } from '../../../test/render';
import { ScanTabScreen } from './ScanTabScreen';

const NO_MATCH = 'No item for this code';
const tagged = (id: string, idPrefix: string) => aService({ id, idPrefix, tagField: 'summary' });
const config = aConfig({
  services: [aService(), tagged('assets', 'AS'), tagged('rooms', 'RM')],
  qrRoutes: [
    { pattern: 'https://fm.example/a/{tag}', kind: 'openItem', params: { serviceId: 'assets' } },
    { pattern: 'start/{id}', kind: 'runAction', params: { actionId: 'start' } },
    { pattern: 'stores', kind: 'openService', params: { serviceId: 'assets' } },
  ],
});
const asset = (n: number) =>
  anItem({ id: `AS-${n}`, sequence: n, serviceId: 'assets', title: `AHU-${n}` });

const allowCamera = (granted: boolean) => {
  const answer = { granted } as PermissionResponse;
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(answer);
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(answer);
};
const serverFinds = (target: ScanTarget | null) =>
  stubRoute(routes.resolveScan, () => ({ target }));
const camera = () => screen.queryByTestId('scanner-camera', { includeHiddenElements: true });
const opened = () =>
  navigationRef
    .getRootState()
    ?.routes.slice(1)
    .map(({ params }) => params);
const hold = (...items: DataItem[]) => act(async () => items.forEach(rememberItem));

/** Each report has its own corners, as when a hand shakes, so expo-camera passes them all on. */
async function sight(data: string, times = 1) {
  const { onBarcodeScanned } = (await screen.findByTestId('scanner-camera')).props;
  await act(async () => {
    for (let x = 0; x < times; x++) {
      onBarcodeScanned({ nativeEvent: { type: 'qr', data, cornerPoints: [{ x, y: times }] } });
      await new Promise((resolve) => setTimeout(resolve));
    }
  });
}

let adapters: Awaited<ReturnType<typeof registerPhone>>;
beforeEach(async () => {
  allowCamera(true);
  useConnectionStore.setState({ hasNetwork: true, isReachable: true });
  adapters = await registerPhone({ config });
});

describe('the Scan tab', () => {
  const openTab = () => renderPart(<ScanTabScreen />, { reaches: ['Details', 'ServiceList'] });

  test("thirty sightings of an action's label lead to its item once", async () => {
    const asked = serverFinds({ kind: 'runAction', item: anItem(), actionId: 'start' });
    await openTab();
    await sight('start/JOB-1', 30);
    await waitFor(() => expect(opened()).toEqual([{ itemId: 'JOB-1', actionId: 'start' }]));
    expect(asked).toHaveBeenCalledTimes(1);
  });

  test('thirty sightings of an unknown code give one message, and the next label works', async () => {
    const asked = serverFinds(null);
    await openTab();
    await sight('MYSTERY', 30);
    expect(await screen.findAllByText(NO_MATCH)).toHaveLength(1);
    expect(asked).toHaveBeenCalledTimes(1);
    await sight('stores');
    await waitFor(() => expect(opened()).toEqual([{ serviceId: 'assets' }]));
  });

  test('holds the camera only while in front, and scans again on return', async () => {
    const asked = serverFinds(null);
    await hold(asset(1), asset(2));
    await openTab();
    for (const n of [1, 2]) {
      await sight(`https://fm.example/a/AHU-${n}`);
      await waitFor(() => expect(opened()).toEqual([{ itemId: `AS-${n}` }]));
      expect(camera()).toBeNull();
      await act(async () => navigationRef.goBack());
    }
    expect(asked).not.toHaveBeenCalled();
    await screen.findByTestId('scanner-camera');
    await setAppState('background');
    expect(camera()).toBeNull();
  });

  test.each([
    [true, 'AS-9'],
    [false, 'RM-5'],
  ])(
    'a held room yields to an asset with its tag only if that can be known (online: %s)',
    async (hasNetwork, itemId) => {
      serverFinds({ kind: 'openItem', item: asset(9) });
      useConnectionStore.setState({ hasNetwork });
      await hold(anItem({ id: 'RM-5', sequence: 5, serviceId: 'rooms', title: 'AHU-9' }));
      await openTab();
      await sight('AHU-9');
      await waitFor(() => expect(opened()).toEqual([{ itemId }]));
    },
  );

  test("a server's failure is not passed off as an unknown code", async () => {
    stubRoute(routes.resolveScan, () => Promise.reject(new Problem('database_unavailable')));
    await openTab();
    await sight('AHU-1');
    expect(await screen.findByText(/cannot reach its database/)).toBeOnTheScreen();
  });

  test('without the camera it explains, links to settings, and takes a typed code', async () => {
    allowCamera(false);
    await hold(asset(1));
    await openTab();
    await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
    expect(adapters.openSettings).toHaveBeenCalled();
    await userEvent.press(screen.getByRole('button', { name: 'Type the code' }));
    await fireEventAsync.changeText(screen.getByLabelText('Code'), ' ahu-1 ');
    await userEvent.press(screen.getByRole('button', { name: 'Use this code' }));
    await waitFor(() => expect(opened()).toEqual([{ itemId: 'AS-1' }]));
  });
});

describe('a scan for a field', () => {
  const result = jest.fn();
  afterEach(() => result.mockClear());

  function Fields() {
    const { scanLookup } = useLookupScan();
    const { scan } = useScanner();
    const check = (text: string) => (text.startsWith('SN') ? undefined : 'Not a serial number');
    return (
      <>
        <Button label="asset" onPress={() => void scanLookup('assets').then(result)} />
        <Button label="person" onPress={() => void scanLookup('people').then(result)} />
        <Button label="serial" onPress={() => void scan({ check }).then(result)} />
      </>
    );
  }

  async function scanInto(name: string) {
    await renderPart(<Fields />);
    await userEvent.press(screen.getByRole('button', { name }));
  }

  test("refuses another service's item, and reads an address as the Scan tab does", async () => {
    serverFinds(null);
    await hold(anItem(), asset(2));
    await scanInto('asset');
    await sight('JOB-1');
    await screen.findByText(NO_MATCH);
    expect(result).not.toHaveBeenCalled();
    await sight('https://fm.example/a/AHU-2');
    await waitFor(() => expect(result.mock.calls).toEqual([[{ id: 'AS-2', title: 'AHU-2' }]]));
    expect(camera()).toBeNull();
  });

  test('finds a person by the user ID on their badge', async () => {
    stubRoute(routes.listPeople, () => ({ people: [{ userId: 'mate', name: 'Émile', role: '' }] }));
    await scanInto('person');
    await sight('MATE');
    await waitFor(() => expect(result).toHaveBeenCalledWith({ id: 'mate', title: 'Émile' }));
  });

  test('gives plain text once it passes the check', async () => {
    await scanInto('serial');
    await sight('AHU-1');
    await screen.findByText('Not a serial number');
    await sight('SN-0042\r\n');
    await waitFor(() => expect(result).toHaveBeenCalledWith('SN-0042'));
  });

  test('has a torch, and gives nothing when it is closed', async () => {
    await scanInto('asset');
    await userEvent.press(await screen.findByRole('switch', { name: 'Torch' }));
    expect(camera()).toHaveProp('enableTorch', true);
    await userEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(result).toHaveBeenCalledWith(null);
  });
});
