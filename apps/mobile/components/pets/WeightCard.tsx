import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { themedStyles } from '@/hooks/layout/useTheme';
import { petRoutes } from '@/lib/petRoutes';
import type { Weighing } from '@/lib/rules/log';

import { WeightChart } from './WeightChart';

/** `weighings` is oldest first. */
export function WeightCard({ petId, weighings }: { petId: string; weighings: Weighing[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const addWeight = () => router.navigate(petRoutes.entryEditor(petId, { type: 'weight' }));
  return (
    <Card flush>
      <Row
        icon="scale-outline"
        title={t('health.types.weight')}
        trailing={<IconButton icon="add" label={t('pets.chart.add')} onPress={addWeight} />}
      />
      <View style={styles.body}>
        {weighings.length > 0 ? (
          <WeightChart weighings={weighings} />
        ) : (
          <AppText color="quiet">{t('pets.chart.empty')}</AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
