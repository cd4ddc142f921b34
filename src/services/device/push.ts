import { ANDROID_CHANNEL_ID, pushDataSchema, type PushData } from '@kvist/contract/notifications';
import { once } from 'es-toolkit/function';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface PushService {
  /** Asks for permission if needed. Resolves to the APNs or FCM token, or to null when denied. */
  register(): Promise<string | null>;
  hasPermission(): Promise<boolean>;
  /** Calls `handler` when a push arrives in the foreground. Returns an unsubscribe function. */
  onReceive(handler: () => void): () => void;
  /** Calls `handler` when the user taps a push. Returns an unsubscribe function. */
  onTap(handler: (data: PushData) => void): () => void;
  /** The latest tap, including one that started the app, until `clearLastTap` is called. */
  getLastTap(): PushData | undefined;
  clearLastTap(): void;
}

function parseTap(response: Notifications.NotificationResponse | null): PushData | undefined {
  return pushDataSchema.safeParse(response?.notification.request.content.data).data;
}

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

// Once per launch: on Android the prompt backgrounds the app, whose return registers again.
const requestPermissionOnce = once(async () => {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android 13 shows the prompt only when a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Kvist',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  if (!(await hasPermission())) await Notifications.requestPermissionsAsync();
});

export const expoPush: PushService = {
  hasPermission,
  async register() {
    await requestPermissionOnce();
    return (await hasPermission()) ? (await Notifications.getDevicePushTokenAsync()).data : null;
  },
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(() => handler());
    return () => subscription.remove();
  },
  onTap(handler) {
    const subscription = Notifications.addNotificationResponseReceivedListener(response => {
      const data = parseTap(response);
      if (data) handler(data);
    });
    return () => subscription.remove();
  },
  getLastTap: () => parseTap(Notifications.getLastNotificationResponse()),
  clearLastTap: () => Notifications.clearLastNotificationResponse(),
};
