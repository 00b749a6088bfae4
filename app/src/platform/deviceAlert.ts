import type { NotificationTarget } from '@social-commerce/domain/notifications/kinds';

/** A notification on the device. A later one with the same id replaces it. */
export interface DeviceAlert {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Reminder extends DeviceAlert {
  /** Milliseconds by the server's clock. */
  at: number;
}

export type AlertTap = Pick<DeviceAlert, 'id' | 'target'>;

/** What a phone or a browser does with notifications. `pushGateway` adds the product's rules. */
export interface AlertTray {
  isAllowed: () => Promise<boolean>;
  askPermission: () => Promise<boolean>;
  /** For when the system no longer asks. A browser has no such page to open. */
  openSettings?: () => Promise<void>;
  show: (alert: DeviceAlert) => Promise<void>;
  /** `deviceTime` is in milliseconds by the device's own clock. */
  showAt: (alert: DeviceAlert, deviceTime: number) => Promise<void>;
  /** Only Android needs a permission of its own to show a reminder on time. */
  exactAlarms?: { isAllowed: () => Promise<boolean>; openSettings: () => Promise<void> };
  /** Whether it is showing or still waiting. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  waitingIds: () => Promise<string[]>;
  /** Returns how to stop. */
  onTap: (listener: (tap: AlertTap) => void) => () => void;
}
