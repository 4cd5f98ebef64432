import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Art } from '@/components/ui/Art';
import { Bullet } from '@/components/ui/Bullet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';
import { showSaveFailure } from '@/lib/toast';
import { updateSettings } from '@/store/settings';

const POINTS = [
  { id: 'local', icon: 'phone-portrait-outline' },
  { id: 'reference', icon: 'medkit-outline' },
] as const;

/** The first-launch card. */
export function Welcome() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { short } = useRoom();
  const accept = () => updateSettings({ onboarded: true }).catch(showSaveFailure);

  return (
    <Screen
      footer={
        <View style={[styles.footer, { marginBottom: bottom }]}>
          <Button label={t('launch.gotIt')} onPress={accept} />
        </View>
      }
    >
      <View style={styles.brand}>
        <Art name="pair" size={short ? 64 : 140} />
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
          <Bullet key={id} icon={icon}>
            <AppText variant="row">{t(`launch.${id}.title`)}</AppText>
            <AppText color="quiet">{t(`launch.${id}.message`)}</AppText>
          </Bullet>
        ))}
      </Card>
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  footer: { padding: space.lg, paddingTop: space.sm },
}));
