import { useTranslation } from 'react-i18next';

import { DataNotices } from '@/components/settings/DataNotices';
import { EraseAllButton } from '@/components/settings/EraseAllButton';
import { NotificationsCard } from '@/components/settings/NotificationsCard';
import { Preferences } from '@/components/settings/Preferences';
import { Screen } from '@/components/ui/Screen';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.settings')}>
      <NotificationsCard />
      <Preferences />
      <DataNotices />
      <EraseAllButton />
    </Screen>
  );
}
