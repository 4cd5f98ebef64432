import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Art } from '@/components/ui/Art';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useShortScreen } from '@/hooks/useShortScreen';
import { themedStyles } from '@/hooks/useTheme';
import { showSaveFailure } from '@/lib/toast';
import { updateSettings } from '@/store/settings';

/** The first-launch card. */
export function Welcome() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const short = useShortScreen();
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
      <Card flush>
        <Row
          icon="phone-portrait-outline"
          title={t('launch.local.title')}
          subtitle={t('launch.local.message')}
        />
        <Divider />
        <Row
          icon="medkit-outline"
          title={t('launch.reference.title')}
          subtitle={t('launch.reference.message')}
        />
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
