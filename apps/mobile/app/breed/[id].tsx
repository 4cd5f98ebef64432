import { getBreed, mixedBreed } from '@petbreed/catalog';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BreedArticle } from '@/components/breed/BreedArticle';
import { BREED_PICTURE_HEIGHT, BreedHero } from '@/components/breed/BreedHero';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { Screen } from '@/components/ui/Screen';
import { useBreedText } from '@/hooks/useBreedText';

export default function BreedDetailScreen() {
  const { t } = useTranslation();
  const textOf = useBreedText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const article = id === mixedBreed.id ? mixedBreed : getBreed(id);

  if (!article) {
    return (
      <Screen back title={t('common.tabs.encyclopedia')}>
        <EmptyState
          art="search"
          title={t('breed.unknown')}
          action={{ label: t('breed.browse'), onPress: () => router.dismissTo('/encyclopedia') }}
        />
      </Screen>
    );
  }
  return (
    <HeroScreen
      title={textOf(article).name}
      hero={<BreedHero article={article} />}
      pictureHeight={BREED_PICTURE_HEIGHT}
    >
      <BreedArticle article={article} />
    </HeroScreen>
  );
}
