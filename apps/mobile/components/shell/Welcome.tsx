import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Art } from '@/components/ui/Art';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';
import { showSaveFailure } from '@/lib/toast';
import { updateSettings } from '@/store/settings';

const POINTS = [
  { id: 'reference', icon: 'medkit-outline' },
  { id: 'local', icon: 'phone-portrait-outline' },
] as const;

/** The first-launch card. Its button scrolls with it, so that neither point can be skipped unseen. */
export function Welcome() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { short, largeText } = useRoom();
  const accept = () => updateSettings({ onboarded: true }).catch(showSaveFailure);

  return (
    <Screen>
      <View style={styles.brand}>
        {!largeText && <Art name="pair" size={short ? 64 : 140} />}
        <AppText role="heading" variant="wordmark" color="accent">
          {t('common.appName')}
        </AppText>
        {!short && (
          <AppText variant="input" color="quiet" centered>
            {t('launch.tagline')}
          </AppText>
        )}
      </View>
      <Card>
        {POINTS.map(({ id, icon }) => (
          <View key={id} style={styles.point}>
            {!largeText && <Icon name={icon} />}
            <View style={styles.texts}>
              <AppText variant="row">{t(`launch.${id}.title`)}</AppText>
              <AppText color="quiet">{t(`launch.${id}.message`)}</AppText>
            </View>
          </View>
        ))}
      </Card>
      <Button label={t('launch.gotIt')} onPress={accept} />
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  point: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1 },
}));
