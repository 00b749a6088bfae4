import { createSignal } from '@/api/signal';

import type { AlertTap, AlertTray, DeviceAlert } from './deviceAlert';

const taps = createSignal<AlertTap>();
const showing = new Map<string, Notification>();
// A page can't leave a reminder with the browser, so these last as long as the tab.
const waiting = new Map<string, ReturnType<typeof setTimeout>>();

// Safari on an iPhone has no notifications outside an installed app.
const hasNotifications = (): boolean => 'Notification' in window;
const isAllowed = (): boolean => hasNotifications() && Notification.permission === 'granted';

function cancel(id: string): void {
  clearTimeout(waiting.get(id));
  waiting.delete(id);
  showing.get(id)?.close();
  showing.delete(id);
}

function show({ id, title, body, target }: DeviceAlert): void {
  cancel(id);
  if (!isAllowed()) return;
  try {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = (): void => {
      window.focus();
      cancel(id);
      taps.emit({ id, target });
    };
    showing.set(id, notification);
  } catch {
    // Chrome on Android allows them only from a service worker. The list in the app still has it.
  }
}

export const alertTray: AlertTray = {
  isAllowed: () => Promise.resolve(isAllowed()),
  async askPermission(): Promise<boolean> {
    // Browsers want the question to follow a press, never a page load.
    if (hasNotifications() && navigator.userActivation?.isActive) await Notification.requestPermission();
    return isAllowed();
  },
  show: (alert) => Promise.resolve(show(alert)),
  showAt(alert, deviceTime): Promise<void> {
    cancel(alert.id);
    waiting.set(alert.id, setTimeout(show, deviceTime - Date.now(), alert));
    return Promise.resolve();
  },
  cancel: (id) => Promise.resolve(cancel(id)),
  cancelAll: () => Promise.resolve([...waiting.keys(), ...showing.keys()].forEach(cancel)),
  waitingIds: () => Promise.resolve([...waiting.keys()]),
  onTap: taps.listen,
};
