import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useAppStore } from '@/store/appStore';

export function DataNotices() {
  const { t } = useTranslation();
  const count = useAppStore((state) => state.unreadable);
  return (
    <>
      <Card title={t('launch.local.title')} icon="phone-portrait-outline">
        <AppText>{t('launch.local.message')}</AppText>
        <AppText>{t('settings.galleryAdvice')}</AppText>
      </Card>
      {count > 0 && (
        <Notice
          tone="warning"
          title={t('settings.unreadable.title', { count })}
          message={t('settings.unreadable.message')}
        />
      )}
    </>
  );
}
