import notifee, { AndroidStyle, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNativeNotifications } from './createNativeNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const TAP = { id: 'notification-1', data: { type: 'selfie_request' } };
const NOTIFICATION = { ...TAP, title: 'Selfie', body: 'Send one', channelName: 'Updates' };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: TAP } };

const emitForegroundEvent = (event) => notifee.onForegroundEvent.mock.lastCall[0](event);
const emitBackgroundEvent = (event) => notifee.onBackgroundEvent.mock.lastCall[0](event);

async function collectTaps(notifications) {
  const taps = [];
  notifications.subscribeToTaps((tap) => taps.push(tap));
  await notifee.getInitialNotification();
  return taps;
}

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
});

it.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('delivers a tap from the %s', async (_state, emitEvent) => {
  const taps = await collectTaps(createNativeNotifications());

  await emitEvent(PRESS_EVENT);

  expect(taps).toEqual([TAP]);
});

it('delivers the tap that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: TAP });

  expect(await collectTaps(createNativeNotifications())).toEqual([TAP]);
});

it('delivers once a launch tap that also arrives as an event', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: TAP });
  const notifications = createNativeNotifications();

  await emitBackgroundEvent(PRESS_EVENT);

  expect(await collectTaps(notifications)).toEqual([TAP]);
});

it('ignores a dismissal', async () => {
  const taps = await collectTaps(createNativeNotifications());

  await emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(taps).toEqual([]);
});

it('shows a notification whose tap opens the app', async () => {
  await createNativeNotifications().show(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...TAP,
    android: { channelId: 'default', pressAction: { id: 'default' } },
  });
});

it('lets Android expand a long body', async () => {
  await createNativeNotifications().show(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0].android.style).toEqual({
    type: AndroidStyle.BIGTEXT,
    text: 'Send one',
  });
});

it('keeps markup in a message as text', async () => {
  await createNativeNotifications().show({ ...NOTIFICATION, body: '<b>A & B' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ android: '&lt;b&gt;A &amp; B', ios: '<b>A & B' }),
  );
});

it('reports a denied permission as blocked only on iOS', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await createNativeNotifications().getPermission()).toBe(
    Platform.select({ android: 'denied', ios: 'blocked' }),
  );
});
