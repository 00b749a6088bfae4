import { notificationEndpoints } from '@social-commerce/domain/notifications/endpoints';

import { call } from '@/api/client';
import { pushGateway } from '@/platform/pushGateway';
import { store } from '@/redux/store';

/** Saves this device's token as the member's `pushToken`. False when notifications are not allowed here. */
export async function registerDevice(): Promise<boolean> {
  const pushToken = await pushGateway.register();
  if (pushToken && pushToken !== store.getState().session.me?.pushToken) {
    await call(notificationEndpoints.savePushToken, { body: { pushToken } });
  }
  return pushToken !== null;
}
