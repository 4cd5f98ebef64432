import type { TipCategory } from '@petbreed/catalog';
import { tipText } from '@petbreed/catalog/tips';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '@/components/photo/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { dotted, useCareText } from '@/hooks/care/useCareText';
import { useLatestWeightKg } from '@/hooks/care/usePetRecords';
import { themedStyles } from '@/hooks/layout/useTheme';
import { petRoutes } from '@/lib/petRoutes';
import { dailyTips } from '@/lib/rules/dailyTips';
import type { Pet } from '@/lib/storedFormat';

const ICONS: Record<TipCategory, IconName> = {
  feeding: 'restaurant-outline',
  grooming: 'cut-outline',
  exercise: 'tennisball-outline',
  coat: 'sparkles-outline',
};

export const TipCard = memo(function TipCard({ pet, today }: { pet: Pet; today: string }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const text = useCareText();
  const weightKg = useLatestWeightKg(pet.id);
  return (
    <Card flush>
      <Row
        leading={<Thumbnail of={pet} size={44} round />}
        title={pet.name}
        subtitle={dotted(text.breed(pet), text.age(pet, today))}
        onPress={() => router.navigate(petRoutes.profile(pet.id))}
      />
      <Divider />
      <View style={styles.tips}>
        {dailyTips(pet, weightKg, today).map((tip) => (
          <View key={tip.id} accessible style={styles.tip}>
            <View style={styles.category}>
              <Icon name={ICONS[tip.category]} size={16} />
              <AppText variant="label" color="accent">
                {t(`today.categories.${tip.category}`)}
              </AppText>
            </View>
            <AppText testID="tip">{tipText(tip, i18n.language)}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
});

const useStyles = themedStyles(({ space }) => ({
  tips: { padding: space.lg, gap: space.lg },
  tip: { gap: space.xs },
  category: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
