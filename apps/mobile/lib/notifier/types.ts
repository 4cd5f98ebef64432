import type { ReminderAlert } from '@/lib/rules/alerts';

/** "askable" is not granted, though the system will still show its question. */
export type NotificationPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface Notifier {
  /** Returns the notification's id. Scheduling the same alert again replaces it. */
  schedule(reminder: ReminderAlert): Promise<string>;
  /** Removes the notification, whether it is still to come or already showing. */
  cancel(id: string): Promise<void>;
  /** The ids of the notifications that are still to come or showing. */
  list(): Promise<string[]>;
  permissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that stops listening. */
  onTap(listener: (petId: string, alertId: string) => void): () => void;
}
