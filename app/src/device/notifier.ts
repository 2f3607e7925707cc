import type { InboxMessage } from '@pindocket/contract';
import * as Notifications from 'expo-notifications';

export interface Notifier {
  /** Asks for permission while the system still allows asking. `channelName` is what Android's settings call these. */
  prepare(channelName: string): Promise<void>;
  isRefused(): Promise<boolean>;
  show(message: Pick<InboxMessage, 'id' | 'title' | 'body'>): Promise<void>;
  /** The number on the app's icon. At nought, the notifications go too. */
  setUnread(count: number): Promise<void>;
  /** Also hears the tap that started the app. */
  onTap(handler: (messageId: string) => void): () => void;
}

const CHANNEL_ID = 'messages';

/** Local notifications only. No push token is ever asked for, so no vendor learns of this phone. */
export const systemNotifier: Notifier = {
  async prepare(name) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android shows its prompt only once a channel exists.
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  isRefused: async () =>
    (await Notifications.getPermissionsAsync()).status === Notifications.PermissionStatus.DENIED,

  async show({ id, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async setUnread(count) {
    await Notifications.setBadgeCountAsync(count);
    if (count === 0) await Notifications.dismissAllNotificationsAsync();
  },

  onTap(handler) {
    function open(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.identifier);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
