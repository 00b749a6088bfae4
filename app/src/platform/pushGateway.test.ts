import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import type { Me } from '@social-commerce/domain/accounts/schemas';
import { Platform } from 'react-native';

import { noteServerTime } from '@/api/serverClock';
import { signedIn } from '@/redux/sessionSlice';
import { store } from '@/redux/store';

import { pushGateway } from './pushGateway';

jest.useFakeTimers();

const target = { type: 'listing', id: '0194b1a0-0000-7000-8000-000000000001' } as const;
const alert = { id: 'a', title: 'Ann', body: '<b>hi</b> & bye', target };
const at = (hour: number, minute = 0) => new Date(2027, 0, 6, hour, minute).getTime();
const hearSystem = jest.mocked(notifee.onForegroundEvent).mock.calls[0]![0];

function signIn(getNightNotifications: boolean) {
  store.dispatch(signedIn({ id: 'ann', abilities: { getNightNotifications } } as Me));
}

function setClocks(now: number, serverLeadMs = 0) {
  jest.setSystemTime(now);
  noteServerTime(now + serverLeadMs, now);
}

beforeEach(() => {
  jest.clearAllMocks();
  setClocks(at(12));
});

test('registering gives one token for the device, and none without permission', async () => {
  const token = await pushGateway.register();
  expect(token).toMatch(/^local:./);
  expect(await pushGateway.register()).toBe(token);
  jest
    .mocked(notifee.requestPermission)
    .mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.DENIED } as never);
  expect(await pushGateway.register()).toBeNull();
});

test("a teen's device shows and schedules nothing for the night", async () => {
  signIn(false);
  await pushGateway.schedule({ ...alert, at: at(22) });
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  await pushGateway.schedule({ ...alert, at: at(21, 59) });
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);

  setClocks(at(23));
  await pushGateway.show(alert);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  signIn(true);
  await pushGateway.show(alert);
  const body = Platform.OS === 'android' ? '&lt;b>hi&lt;/b> &amp; bye' : alert.body;
  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ body, data: target }));
});

test("a reminder follows the server's clock on a phone that is 5 minutes slow", async () => {
  signIn(true);
  setClocks(at(12), 5 * 60_000);
  await pushGateway.schedule({ ...alert, at: at(12, 3) });
  await pushGateway.schedule({ ...alert, at: at(13) });
  expect(jest.mocked(notifee.createTriggerNotification).mock.calls).toMatchObject([
    [{}, { timestamp: at(12, 55) }],
  ]);
});

test('a reminder is an exact alarm where that is allowed, and is still scheduled where it is not', async () => {
  signIn(true);
  await pushGateway.schedule({ ...alert, at: at(13) });
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValueOnce({ android: { alarm: AndroidNotificationSetting.DISABLED } } as never);
  await pushGateway.schedule({ ...alert, at: at(13) });
  expect(jest.mocked(notifee.createTriggerNotification).mock.calls).toMatchObject([
    [
      { android: { smallIcon: 'notification_icon' } },
      { alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } },
    ],
    [{}, { alarmManager: false }],
  ]);
});

test('a tap that started the app is heard once', () => {
  hearSystem({ type: EventType.PRESS, detail: { notification: { id: 'a', data: target } } });
  const listener = jest.fn();
  pushGateway.onNotification(listener)();
  pushGateway.onNotification(listener)();
  expect(listener.mock.calls).toEqual([[{ id: 'a', target }]]);
});
