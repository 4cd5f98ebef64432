import { systemNotifications } from '../../doubles/systemNotifications';

import { setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { notifier } from '@/lib/notifier';

jest.mock('expo-notifications/build/setNotificationChannelAsync');

// What NotificationPermissionsModule answers in each case.
test.each([
  ['iOS, before asking', 'undetermined', false, true, 'askable'],
  ['iOS, refused', 'denied', false, false, 'denied'],
  ['Android 13, before asking', 'denied', false, true, 'askable'],
  ['Android 13, refused twice', 'denied', false, false, 'denied'],
  ['Android 13, permitted but switched off', 'denied', true, true, 'denied'],
  ['either, allowed', 'granted', true, true, 'granted'],
])('permission on %s', async (_, status, granted, canAskAgain, expected) => {
  systemNotifications.permission = { status, granted, canAskAgain };
  expect(await notifier.permissionStatus()).toBe(expected);
});

test('on Android, the channel that the trigger names is created first', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await notifier.permissionStatus();
  await notifier.schedule({ id: 'a', petId: 'rex', petName: 'Rex', title: 'Bath', dueAt: 4e12 });
  const { channelId } = systemNotifications.scheduled.get('a').trigger;
  expect(setNotificationChannelAsync).toHaveBeenCalledWith(
    channelId,
    expect.objectContaining({ name: 'Reminders' }),
  );
});

test('Android’s Expo Go, which cannot make a channel, still gets its alerts', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .mocked(setNotificationChannelAsync)
    .mockRejectedValue(new Error('null cannot be cast to NotificationsChannelsProvider'));
  systemNotifications.reset();
  expect(await notifier.permissionStatus()).toBe('granted');
});
