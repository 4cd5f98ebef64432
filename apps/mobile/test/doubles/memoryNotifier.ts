import type { NotificationPermission, Notifier } from '@/lib/notifier/types';
import type { ReminderAlert } from '@/lib/rules/alerts';

/** Records its calls. `answer` is what the user says when they are asked. */
export function createMemoryNotifier(permission: NotificationPermission = 'granted') {
  const alerts = new Map<string, ReminderAlert>();
  const calls: string[] = [];

  const notifier = {
    alerts,
    calls,
    permission,
    answer: 'granted' as NotificationPermission,

    async schedule(alert: ReminderAlert) {
      calls.push(`schedule ${alert.id}`);
      alerts.set(alert.id, alert);
      return alert.id;
    },
    async cancel(id: string) {
      calls.push(`cancel ${id}`);
      alerts.delete(id);
    },
    list: async () => [...alerts.keys()],
    permissionStatus: async (): Promise<NotificationPermission> => notifier.permission,
    async requestPermission() {
      calls.push('ask');
      notifier.permission = notifier.answer;
    },
    onTap: () => () => undefined,
  };
  return notifier satisfies Notifier;
}
