import { Notice } from '@/components/ui/Notice';
import { useNotificationStatus } from '@/hooks/care/useNotificationStatus';

/** Explains why reminders will not alert. Draws nothing while they will. */
export function AlertsBanner() {
  const notifications = useNotificationStatus();
  if (!notifications || notifications.status === 'granted') return null;
  const { status, ...notice } = notifications;
  return (
    <Notice
      tone={status === 'unsupported' ? 'info' : 'warning'}
      icon="notifications-off-outline"
      {...notice}
    />
  );
}
