import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '@/components/photo/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useCareText } from '@/hooks/care/useCareText';
import { themedStyles } from '@/hooks/layout/useTheme';
import { petRoutes } from '@/lib/petRoutes';
import type { Pet } from '@/lib/storedFormat';

export const PetCard = memo(function PetCard({ pet, today }: { pet: Pet; today: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useCareText();
  return (
    <Touchable onPress={() => router.navigate(petRoutes.profile(pet.id))} style={styles.fill}>
      <Card flush style={styles.fill}>
        <Thumbnail of={pet} style={styles.photo} />
        <View style={styles.texts}>
          <AppText variant="row" numberOfLines={2}>
            {pet.name}
          </AppText>
          <AppText variant="caption" color="accent">
            {text.breed(pet)}
          </AppText>
          <AppText variant="caption" color="quiet">
            {text.age(pet, today) ?? t('pets.age.unknown')}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = themedStyles(({ space }) => ({
  fill: { flexGrow: 1 },
  photo: { width: '100%', aspectRatio: 1.1 },
  texts: { padding: space.md, gap: 2 },
}));
