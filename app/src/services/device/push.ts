import { Linking, Platform } from 'react-native';
import { type Backend, Notice, type NoticeSwitches } from '@repfellow/contract';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';

import type { PushHandler, PushPermission, PushService } from '../push';

/** The server names a push's Android channel after its switch. */
const CHANNELS: Record<keyof NoticeSwitches, string> = {
  buddies: 'Buddies',
  messages: 'Messages',
  reminders: 'Reminders',
};

/** Uses the phone's own APNs or FCM token, so no push passes through Expo's servers. */
export function phonePush(api: Backend): PushService {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  // The open app shows its own banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    register: async (token) =>
      void (await api.registerDevice({ token, platform })),
    unregister: async () => void (await api.unregisterDevice()),
    onReceive,

    permission: async () =>
      permissionOf(await Notifications.getPermissionsAsync()),
    async askPermission() {
      await createChannels();
      return permissionOf(await Notifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    async deviceToken() {
      await createChannels();
      return (await Notifications.getDevicePushTokenAsync()).data as string;
    },
    onTokenChange(handler) {
      // Expo Go has no push on Android, and throws at the listener.
      if (platform === 'android' && isRunningInExpoGo()) return () => {};
      const changes = Notifications.addPushTokenListener(({ data }) =>
        handler(data as string)
      );
      return () => changes.remove();
    },
    async clearDelivered() {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}

function onReceive(handler: PushHandler): () => void {
  function pass(
    { request }: Notifications.Notification,
    tapped: boolean
  ): void {
    const { title, body, data } = request.content;
    const notice = Notice.safeParse({ ...data, title, body });
    if (notice.success) handler(notice.data, { tapped });
  }

  function passTap(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    // Left in place, it would open its screen again after the next sign-in.
    Notifications.clearLastNotificationResponse();
    pass(response.notification, true);
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) =>
      pass(notification, false)
    ),
    Notifications.addNotificationResponseReceivedListener(passTap),
  ];
  passTap(Notifications.getLastNotificationResponse());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// Android says "denied" before it has ever asked, so `canAskAgain` decides.
function permissionOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'askable' : 'denied';
}

/** Android 13 asks for permission only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}
