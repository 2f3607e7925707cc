import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { aRegisteredPhone, launchApp } from '../../test/launch';
import { aMessage, stubInbox } from '../../test/talk';
import { systemNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  getLastNotificationResponse: () => ({ notification: { request: { identifier: 'a' } } }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

test('the tap that starts the app opens its message, and is then forgotten', async () => {
  const phone = await aRegisteredPhone();
  phone.notifier.onTap = systemNotifier.onTap as typeof phone.notifier.onTap;
  stubInbox([aMessage('a')]);
  await launchApp(phone);
  expect(await screen.findByRole('button', { name: 'Open item' })).toBeOnTheScreen();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
