import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useNotificationStatus } from '@/hooks/care/useNotificationStatus';

const ANDROID_12 = 31;

/** Android has no call to ask for exact alarms, only a page of its settings. */
const openAlarmSettings = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(Linking.openSettings);

export function NotificationsCard() {
  const { t } = useTranslation();
  const notifications = useNotificationStatus();
  if (!notifications) return null;
  const { status, title, message, action } = notifications;
  const granted = status === 'granted';

  return (
    <Card flush>
      <Row
        icon={granted ? 'notifications-outline' : 'notifications-off-outline'}
        title={title}
        subtitle={message}
      />
      {action && (
        <>
          <Divider />
          <Row title={action.label} onPress={action.onPress} />
        </>
      )}
      {granted && Platform.OS === 'android' && Platform.Version >= ANDROID_12 && (
        <>
          <Divider />
          <Row
            icon="alarm-outline"
            title={t('settings.exactAlarms.title')}
            subtitle={t('settings.exactAlarms.message')}
            onPress={() => void openAlarmSettings()}
          />
        </>
      )}
    </Card>
  );
}
