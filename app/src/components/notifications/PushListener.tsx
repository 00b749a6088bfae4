import type { MemberNotification } from '@social-commerce/domain/notifications/schemas';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useReadNotificationMutation } from '@/api/notifications';
import { useFrame } from '@/hooks/useSocket';
import { pushGateway } from '@/platform/pushGateway';
import { store } from '@/redux/store';

import { isTargetOpen, openTarget } from './openTarget';
import { registerDevice } from './registerDevice';

const ALERT_PREFIX = 'notification:';

function deservesAlert({ kind, target }: MemberNotification): boolean {
  // The device has a reminder of its own for this, which works with the app closed.
  if (kind === 'auction_ending') return false;
  return AppState.currentState !== 'active' || !isTargetOpen(target);
}

/** Turns the server's notifications into the device's, and a tap on one into its screen. */
export function PushListener(): null {
  const [markRead] = useReadNotificationMutation();

  useFrame('notification.new', ({ notification, quiet }) => {
    if (quiet || !deservesAlert(notification)) return;
    const { id, kind, title, body, target } = notification;
    void pushGateway.show({ id: kind === 'message' ? target.id : ALERT_PREFIX + id, title, body, target });
  });
  // A thread has one alert, under its own id, which goes when it is read here or on another device.
  useFrame('thread.unread', ({ threadId, count }) => {
    if (count === 0) void pushGateway.cancel(threadId);
  });

  useEffect(() => {
    // Offline, the next start saves the token.
    registerDevice().catch(() => undefined);
    const stopListening = pushGateway.onNotification(({ id, target }) => {
      openTarget(target);
      if (id.startsWith(ALERT_PREFIX)) void markRead({ params: { id: id.slice(ALERT_PREFIX.length) } });
    });
    return () => {
      stopListening();
      // Android also unmounts the app when it is swiped away, and reminders must outlive that.
      if (!store.getState().session.me) void pushGateway.cancelAll();
    };
  }, [markRead]);

  return null;
}
