import { isBreed, type Article } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BreedPortrait } from '@/components/portrait/BreedPortrait';
import { AppText } from '@/components/ui/AppText';
import { useBreedKind } from '@/hooks/useBreedFacts';
import { themedStyles } from '@/hooks/layout/useTheme';
import { useBreedText } from '@/hooks/useBreedText';

/** Leaves the back button clear on a screen 320 points wide. */
export const BREED_PICTURE_HEIGHT = 184;

export function BreedHero({ article }: { article: Article }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, aliases } = useBreedText()(article);
  const kind = useBreedKind(article);
  return (
    <View style={styles.hero}>
      <BreedPortrait
        breedId={article.id}
        species={article.species}
        size={BREED_PICTURE_HEIGHT}
        label={t('breed.portrait', { name })}
      />
      <AppText variant="caption" color="quiet" centered style={styles.caption}>
        {t(isBreed(article) ? 'breed.drawing' : 'breed.mixed.drawing')}
      </AppText>
      <AppText role="heading" variant="hero" centered>
        {name}
      </AppText>
      <AppText variant="label" color="accent" centered>
        {kind}
      </AppText>
      {aliases.length > 0 && (
        <AppText variant="caption" color="quiet" centered>
          {t('breed.aliases', { names: aliases.join(', ') })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  hero: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  caption: { marginTop: space.xs, marginBottom: space.sm },
}));
