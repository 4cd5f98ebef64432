import * as Notifications from 'expo-notifications';
import { LogBox, Platform } from 'react-native';

import { i18n } from '@/lib/i18n';

import type { Notifier } from './types';

const CHANNEL_ID = 'reminders';

// Importing it in Expo Go warns about push, which the app never uses.
LogBox.ignoreLogs([/expo-notifications.* Expo Go/]);

// Without a handler, a reminder that falls due while the app is open shows nothing.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs the channel before it asks or schedules. Setting it again updates its name. */
async function setUpChannel() {
  if (Platform.OS !== 'android') return;
  try {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('reminders.title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  } catch {
    // Expo Go cannot make one. An alert whose channel is missing takes the library's own.
  }
}

export const notifier: Notifier = {
  schedule: ({ id, petId, petName, title, dueAt }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title: petName, body: title, data: { petId }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAt,
        channelId: CHANNEL_ID,
      },
    }),

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async list() {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    const showing = await Notifications.getPresentedNotificationsAsync();
    return [...scheduled, ...showing.map(({ request }) => request)].map(
      ({ identifier }) => identifier,
    );
  },

  async permissionStatus() {
    await setUpChannel();
    // Android 13 says "denied" before it has asked, and sets `granted` even when the app's
    // notifications are switched off, so neither field can be read alone.
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain && !granted ? 'askable' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { identifier, content } = response.notification.request;
      const petId = content.data?.petId;
      if (typeof petId === 'string') listener(petId, identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
