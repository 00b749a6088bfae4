import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { notificationTargetSchema } from '@social-commerce/domain/notifications/kinds';
import { Linking, Platform } from 'react-native';

import { palettes } from '@/theme/palettes';

import type { AlertTap, AlertTray, DeviceAlert } from './deviceAlert';

let tapListener: ((tap: AlertTap) => void) | undefined;
/** A tap that started the app comes before anything can act on it. */
let earlyTap: AlertTap | undefined;

function tapped(notification: Notification | undefined): void {
  const target = notificationTargetSchema.safeParse(notification?.data).data;
  if (!notification?.id || !target) return;
  if (tapListener) tapListener({ id: notification.id, target });
  else earlyTap = { id: notification.id, target };
}

function hear({ type, detail }: Event): void {
  if (type === EventType.PRESS) tapped(detail.notification);
}

notifee.onForegroundEvent(hear);
notifee.onBackgroundEvent((event) => Promise.resolve(hear(event)));
// iOS reports the tap that started the app as an event too.
if (Platform.OS === 'android') {
  void notifee.getInitialNotification().then((initial) => tapped(initial?.notification));
}

function allows({ authorizationStatus }: { authorizationStatus: AuthorizationStatus }): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, Notifee reads a title and a body as HTML. */
function asText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function toNotification({ id, title, body, target }: DeviceAlert): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'activity',
    name: 'Bids, orders and messages',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: target,
    android: {
      channelId,
      // Android draws only an icon's outline, so the launcher's would be a blank disc.
      smallIcon: 'notification_icon',
      color: palettes.light.button,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function mayUseExactAlarms(): Promise<boolean> {
  return (await notifee.getNotificationSettings()).android.alarm === AndroidNotificationSetting.ENABLED;
}

export const alertTray: AlertTray = {
  isAllowed: async () => allows(await notifee.getNotificationSettings()),
  askPermission: async () => allows(await notifee.requestPermission()),
  openSettings: () => Linking.openSettings(),
  async show(alert): Promise<void> {
    await notifee.displayNotification(await toNotification(alert));
  },
  async showAt(alert, timestamp): Promise<void> {
    await notifee.createTriggerNotification(await toNotification(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Without the permission Notifee drops an alarm silently. Its default always works, but waits out a doze.
      alarmManager: (await mayUseExactAlarms()) && { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  },
  exactAlarms:
    Platform.OS === 'android'
      ? { isAllowed: mayUseExactAlarms, openSettings: () => notifee.openAlarmPermissionSettings() }
      : undefined,
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  waitingIds: () => notifee.getTriggerNotificationIds(),
  onTap(listener): () => void {
    tapListener = listener;
    if (earlyTap) listener(earlyTap);
    earlyTap = undefined;
    return () => (tapListener = undefined);
  },
};
