import type { Breed } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Art } from '@/components/ui/Art';
import { themedStyles } from '@/hooks/layout/useTheme';

export const BREED_PICTURE_HEIGHT = 132;

export function BreedHero({ breed }: { breed: Breed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.picture}>
        <Art name={breed.species} size={112} />
      </View>
      <AppText role="heading" variant="hero" centered>
        {breed.name}
      </AppText>
      <AppText variant="label" color="accent" centered>
        {t(`common.species.${breed.species}`)} · {t(`breed.sizes.${breed.sizeClass}`)}
      </AppText>
      {breed.aliases.length > 0 && (
        <AppText variant="caption" color="quiet" centered>
          {t('breed.aliases', { names: breed.aliases.join(', ') })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  hero: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  picture: { height: BREED_PICTURE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
}));
