import type { Notifier } from './types';

/** A browser cannot raise an alert for a closed page, so reminders show only inside the app. */
export const notifier: Notifier = {
  schedule: () => Promise.reject(new Error('Alerts need the phone app.')),
  cancel: async () => undefined,
  list: async () => [],
  permissionStatus: async () => 'unsupported',
  requestPermission: async () => undefined,
  onTap: () => () => undefined,
};
