import { Problem, routes } from '@pindocket/contract';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api';
import { aConfig } from '../../../test/fixtures';
import { launchApp } from '../../../test/launch';

const CODE = 'K7QD-2M9X-4TRB';

function anInstallation() {
  const getInstallation = stubRoute(routes.getInstallation, () => ({
    domainId: 'plant-a',
    name: 'Plant A',
  }));
  const getConfig = stubRoute(routes.getConfig, () => aConfig());
  const register = stubRoute(routes.register, ({ body }) => {
    if (body.code !== CODE) throw new Problem('code_not_recognised');
    return { sessionToken: 'secret-token' };
  });
  return { getInstallation, getConfig, register };
}

async function submit(domainId: string, userId: string, code: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Domain ID'), domainId);
  await fireEventAsync.changeText(screen.getByLabelText('User ID'), userId);
  await fireEventAsync.changeText(screen.getByLabelText('Registration code'), code);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Register' }));
}

test("the keyboard's capitals and spaces, and a pasted line break, do not spoil a registration", async () => {
  const { register } = anInstallation();
  const { token, storage } = await launchApp();
  await submit('Plant-a ', 'Tech7 ', `${CODE}\n`);

  expect(await screen.findByRole('button', { name: 'Jobs' })).toBeOnTheScreen();
  expect(register.mock.calls[0]?.[0].body).toMatchObject({ domainId: 'plant-a', userId: 'tech7' });
  expect(await token.read()).toBe('secret-token');
  for (const key of await storage.getAllKeys())
    expect(await storage.getItem(key)).not.toContain('secret-token');
});

test('empty fields are named, and nothing is sent', async () => {
  const { getInstallation } = anInstallation();
  await launchApp();
  await submit(' ', '', '');
  expect(await screen.findAllByText(/^Enter /)).toHaveLength(3);
  expect(getInstallation).not.toHaveBeenCalled();
});

test('a wrong code is refused beside its field, and what was typed stays', async () => {
  anInstallation();
  await launchApp();
  await submit('plant-a', 'tech7', 'AAAA-BBBB-CCCC');
  expect(await screen.findByText('Code not recognised')).toBeOnTheScreen();
  expect(screen.getByLabelText('User ID')).toHaveDisplayValue('tech7');
});

test.each(['plant-b', 'plant-a/other', 'http://plant-a'])(
  'the code is not sent for the domain %s',
  async (domainId) => {
    const { register } = anInstallation();
    await launchApp();
    await submit(domainId, 'tech7', CODE);
    expect(await screen.findByText('Installation not found')).toBeOnTheScreen();
    expect(register).not.toHaveBeenCalled();
  },
);

test('no signal is not blamed on the domain', async () => {
  await launchApp();
  jest.mocked(NetInfo.fetch).mockResolvedValueOnce({ isConnected: false } as NetInfoState);
  await submit('plant-a', 'tech7', CODE);
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Installation not found')).toBeNull();
});

test('losing the signal just after registering does not cost a second code', async () => {
  const { getConfig, register } = anInstallation();
  getConfig.mockRejectedValueOnce(new Error('Network Error'));
  await launchApp();
  await submit('plant-a', 'tech7', CODE);
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('button', { name: 'Jobs' })).toBeOnTheScreen();
  expect(register).toHaveBeenCalledTimes(1);
});
