import { Problem, routes } from '@pindocket/contract';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { outbox } from '@/offline/outbox/outbox';
import { isOnline } from '@/store/connection.store';
import { oweRevocation, settleRevocations } from '@/store/revocations';
import { unregister } from '@/store/session.store';
import { stubRoute } from '../../test/api';
import { createAdapters } from '../../test/adapters';
import { aConfig } from '../../test/fixtures';
import { aRegisteredPhone, launchApp } from '../../test/launch';
import { navigationRef } from './navigationRef';

const home = () => screen.findByRole('button', { name: 'Jobs' });
const register = () => screen.findByText('Register this device');
const press = async (text: string) =>
  fireEventAsync.press((await screen.findAllByText(text)).at(-1)!);

async function storedText({ storage }: ReturnType<typeof createAdapters>) {
  const values = (await storage.getAllKeys()).map((key) => storage.getItem(key));
  return (await Promise.all(values)).join();
}

async function aPhoneWithUnsentWork() {
  const phone = await aRegisteredPhone();
  await outbox.queueComment('JOB-1', 'Belt replaced');
  return phone;
}

test('a start reaches Home while the server has not answered', async () => {
  const phone = await aRegisteredPhone();
  stubRoute(routes.getConfig, () => new Promise(() => undefined));
  stubRoute(routes.getHomeCounts, () => new Promise(() => undefined));
  await launchApp(phone);
  expect(await home()).toBeOnTheScreen();
});

test('a user with no services is told whom to ask', async () => {
  await launchApp(await aRegisteredPhone(aConfig({ services: [] })));
  expect(await screen.findByText('Ask your administrator to assign services')).toBeOnTheScreen();
});

test('a token that outlived a reinstall is removed, and Register shows', async () => {
  const phone = createAdapters();
  await phone.token.write('from-the-last-install');
  await launchApp(phone);
  await register();
  expect(await phone.token.read()).toBeNull();
});

test('a locked keychain is read again, and costs neither the session nor unsent work', async () => {
  const phone = await aPhoneWithUnsentWork();
  jest
    .spyOn(phone.token, 'read')
    .mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await launchApp(phone);
  expect(screen.queryByText('Register this device')).toBeNull();
  await home();
  expect(await storedText(phone)).toContain('Belt replaced');
});

test('a 401 returns to Register with the IDs filled in, and keeps unsent work', async () => {
  const phone = await launchApp(await aPhoneWithUnsentWork());
  stubRoute(routes.getConfig, () => Promise.reject(new Problem('session_ended')));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Refresh' }));

  await register();
  expect(screen.getByLabelText('User ID')).toHaveDisplayValue('tech7');
  expect(await phone.token.read()).toBeNull();
  expect(await storedText(phone)).toContain('Belt replaced');
});

test('Clear cache keeps unsent work, and Unregister warns of it and then wipes all', async () => {
  const revoke = stubRoute(routes.endSession, () => ({ ok: true as const }));
  const phone = await launchApp(await aPhoneWithUnsentWork());
  await press('Settings');
  await press('Clear cache');
  await press('Clear cache');
  await screen.findByText('Cache cleared');
  expect(await storedText(phone)).toContain('Belt replaced');

  await press('Unregister');
  expect(screen.getByText(/1 unsent item will be lost/)).toBeOnTheScreen();
  await press('Unregister');
  await register();
  await waitFor(async () => expect(await phone.storage.getAllKeys()).toEqual([]));
  expect(await phone.token.read()).toBeNull();
  expect(revoke.mock.calls[0]?.[0].headers.Authorization).toBe('Bearer token-1');
});

test('after an Unregister with no signal, the next start ends the session on the server', async () => {
  const phone = await aRegisteredPhone();
  await unregister();
  await settleRevocations();
  expect(await phone.token.read()).toBeNull();

  const revoke = stubRoute(routes.endSession, () => ({ ok: true as const }));
  await launchApp(phone);
  await register();
  await waitFor(async () => expect(await phone.revocations.read()).toBeNull());
  expect(revoke.mock.calls).toMatchObject([[{ headers: { Authorization: 'Bearer token-1' } }]]);
});

test("an earlier installation's silence or refusal does nothing to the present session", async () => {
  const phone = await aRegisteredPhone();
  await oweRevocation({ origin: 'https://plant-b.test', token: 'token-0' });
  await settleRevocations();
  expect(isOnline()).toBe(true);
  expect(await phone.revocations.read()).toContain('token-0');

  stubRoute(routes.endSession, () => Promise.reject(new Problem('session_ended')));
  await settleRevocations();
  expect(await phone.revocations.read()).toBeNull();
  expect(await phone.token.read()).toBe('token-1');
});

test("a list opens on a phone that does not know the installation's time zone", async () => {
  const installation = { ...aConfig().installation, timeZone: 'Europe/Renamed' };
  await launchApp(await aRegisteredPhone(aConfig({ installation })));
  await fireEventAsync.press(await home());
  expect(await screen.findByText('Custom filter')).toBeOnTheScreen();
});

test('a screen that crashes shows a way back and keeps unsent work', async () => {
  const phone = await launchApp(await aPhoneWithUnsentWork());
  await home();
  const logged = jest.spyOn(console, 'error').mockImplementation();
  await act(async () => navigationRef.navigate('ServiceList', undefined as never));
  logged.mockRestore();

  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  await press('Go back');
  await home();
  expect(await storedText(phone)).toContain('Belt replaced');
});
