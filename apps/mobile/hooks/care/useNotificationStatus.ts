import { useTranslation } from 'react-i18next';

import { openSettingsAction } from '@/lib/openSettings';
import {
  askForNotifications,
  rescheduleNotifications,
  useNotificationState,
} from '@/store/notifications';

/** Whether reminders can alert, in words, with the way to mend it if there is one. */
export function useNotificationStatus() {
  const { t } = useTranslation();
  const { permission, failed } = useNotificationState();
  const status = failed && (permission ?? 'granted') === 'granted' ? 'failed' : permission;
  if (!status) return undefined;

  const actions = {
    granted: undefined,
    unsupported: undefined,
    askable: { label: t('reminders.alerts.allow'), onPress: askForNotifications },
    denied: openSettingsAction(),
    failed: { label: t('common.retry'), onPress: rescheduleNotifications },
  };
  return {
    status,
    title: t(`reminders.alerts.${status}.title`),
    message: t(`reminders.alerts.${status}.message`),
    action: actions[status],
  };
}
