import { getBreed } from '@petbreed/catalog';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BreedArticle } from '@/components/breed/BreedArticle';
import { BREED_PICTURE_HEIGHT, BreedHero } from '@/components/breed/BreedHero';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { Screen } from '@/components/ui/Screen';

export default function BreedDetailScreen() {
  const { t } = useTranslation();
  const breed = getBreed(useLocalSearchParams<{ id: string }>().id);

  if (!breed) {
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
      title={breed.name}
      hero={<BreedHero breed={breed} />}
      pictureHeight={BREED_PICTURE_HEIGHT}
    >
      <BreedArticle breed={breed} />
    </HeroScreen>
  );
}
