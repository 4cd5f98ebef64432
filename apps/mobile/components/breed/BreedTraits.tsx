import { linkedTraits, lookalikesOf, type Article } from '@petbreed/catalog';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { themedStyles } from '@/hooks/layout/useTheme';
import { openBreed } from '@/lib/navigation';

import { BreedRow } from './BreedRow';

/** How to recognize a breed. Each lookalike is a link in the text, and a portrait below it. */
export const BreedTraits = memo(function BreedTraits({ article }: { article: Article }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const lookalikes = lookalikesOf(article);
  return (
    <Card icon="eye-outline" title={t('breed.traits')}>
      <AppText>
        {linkedTraits(article, i18n.language).map(({ text, breed }, position) =>
          breed ? (
            <AppText
              key={position}
              role="link"
              color="accent"
              style={styles.link}
              onPress={() => openBreed(breed)}
            >
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
      {lookalikes.length > 0 && (
        <View>
          <AppText role="heading" aria-level={3} variant="captionBold" color="quiet">
            {t('breed.lookalikes')}
          </AppText>
          <View style={styles.rows}>
            {lookalikes.map((breed) => (
              <BreedRow key={breed.id} article={breed} />
            ))}
          </View>
        </View>
      )}
    </Card>
  );
});

const useStyles = themedStyles(({ space }) => ({
  link: { textDecorationLine: 'underline' },
  // The rows bring their own padding.
  rows: { marginLeft: -space.sm, marginRight: -space.lg, marginBottom: -space.sm },
}));
