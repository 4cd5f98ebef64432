import type { Species } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Bullet } from '@/components/ui/Bullet';
import { Card } from '@/components/ui/Card';

const PHOTO_TIPS = [
  { id: 'alone', icon: 'scan-outline' },
  { id: 'level', icon: 'eye-outline' },
  { id: 'light', icon: 'sunny-outline' },
] as const;

export function PhotoTips() {
  const { t } = useTranslation();
  return (
    <Card title={t('result.photoTips.title')}>
      {PHOTO_TIPS.map(({ id, icon }) => (
        <Bullet key={id} icon={icon}>
          <AppText>{t(`result.photoTips.${id}`)}</AppText>
        </Bullet>
      ))}
    </Card>
  );
}

export function HowToRead({ species }: { species: Species }) {
  const { t } = useTranslation();
  const points = [
    { id: 'ancestry', icon: 'git-network-outline' },
    { id: species, icon: 'paw-outline' },
    { id: 'photo', icon: 'camera-outline' },
  ] as const;
  return (
    <Card title={t('result.howToRead.title')}>
      {points.map(({ id, icon }) => (
        <Bullet key={id} icon={icon}>
          <AppText variant="row">{t(`result.howToRead.${id}.title`)}</AppText>
          <AppText color="quiet">{t(`result.howToRead.${id}.message`)}</AppText>
        </Bullet>
      ))}
    </Card>
  );
}
