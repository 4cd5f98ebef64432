import type { Species } from '@petbreed/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Bullet } from '@/components/ui/Bullet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/hooks/layout/useTheme';

import { ActionRow } from './ActionRow';

const PHOTO_TIPS = [
  { id: 'alone', icon: 'scan-outline' },
  { id: 'level', icon: 'eye-outline' },
  { id: 'light', icon: 'sunny-outline' },
] as const;

export function PhotoTips() {
  const { t } = useTranslation();
  return (
    <Card title={t('result.photoTips.title')} style={useStyles().tips}>
      {PHOTO_TIPS.map(({ id, icon }) => (
        <Bullet key={id} icon={icon} color="quiet">
          <AppText>{t(`result.photoTips.${id}`)}</AppText>
        </Bullet>
      ))}
    </Card>
  );
}

export function HowToRead({ species }: { species: Species }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <Card flush>
      <ActionRow
        icon="help-circle-outline"
        title={t('result.howToRead.title')}
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View style={styles.points}>
          {(['ancestry', species, 'young'] as const).map((point) => (
            <View key={point} accessible>
              <AppText variant="row">{t(`result.howToRead.${point}.title`)}</AppText>
              <AppText color="quiet">{t(`result.howToRead.${point}.message`)}</AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  tips: { gap: space.sm },
  points: { gap: space.md, padding: space.lg, paddingTop: 0 },
}));
