import AsyncStorage from '@react-native-async-storage/async-storage';
import { isNight } from '@social-commerce/domain/age/policy';

import { newClientId } from '@/api/clientId';
import { serverNow } from '@/api/serverClock';
import { store } from '@/redux/store';

import { alertTray } from './alertTray';
import type { AlertTap, DeviceAlert, Reminder } from './deviceAlert';

const TOKEN_KEY = 'push-token';

/** Notifications on the device. A push vendor's version would replace `register` and add its own deliveries. */
interface PushGateway {
  /** Asks for permission, and gives this device's token, or null without it. */
  register: () => Promise<string | null>;
  /** Hears taps on notifications, including one that started the app. Returns how to stop. */
  onNotification: (listener: (tap: AlertTap) => void) => () => void;
  show: (alert: DeviceAlert) => Promise<void>;
  /** Replaces any reminder with the same id. One that is past, or falls in a teen's night, is dropped. */
  schedule: (reminder: Reminder) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  scheduledIds: () => Promise<string[]>;
}

function mayAlertAt(deviceTime: number): boolean {
  const { me } = store.getState().session;
  return me !== null && (me.abilities.getNightNotifications || !isNight(new Date(deviceTime).getHours()));
}

export const pushGateway: PushGateway = {
  async register(): Promise<string | null> {
    if (!(await alertTray.askPermission())) return null;
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${newClientId()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  onNotification: alertTray.onTap,
  async show(alert): Promise<void> {
    if (mayAlertAt(Date.now()) && (await alertTray.isAllowed())) await alertTray.show(alert);
  },
  schedule({ at, ...alert }): Promise<void> {
    const deviceTime = at + Date.now() - serverNow();
    // Notifee refuses a time that has passed by when it looks.
    const isAhead = deviceTime > Date.now() + 1000;
    return isAhead && mayAlertAt(deviceTime)
      ? alertTray.showAt(alert, deviceTime)
      : alertTray.cancel(alert.id);
  },
  cancel: alertTray.cancel,
  cancelAll: alertTray.cancelAll,
  scheduledIds: alertTray.waitingIds,
};
