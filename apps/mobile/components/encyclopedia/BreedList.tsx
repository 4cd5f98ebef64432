import type { Breed } from '@petbreed/catalog';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItem } from 'react-native';

import { openBreed } from '@/lib/navigation';
import { Thumbnail } from '@/components/photo/Thumbnail';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { useContentStyle } from '@/hooks/layout/useContentStyle';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';

const BreedRow = memo(function BreedRow({ breed }: { breed: Breed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useRoom();
  return (
    <Card flush style={styles.card}>
      <Row
        role="link"
        title={breed.name}
        subtitle={`${t(`common.species.${breed.species}`)} · ${t(`breed.sizes.${breed.sizeClass}`)}`}
        leading={!largeText && <Thumbnail fallback={breed.species} size={42} />}
        onPress={() => openBreed(breed)}
      />
    </Card>
  );
});

const renderBreed: ListRenderItem<Breed> = ({ item }) => <BreedRow breed={item} />;

export const BreedList = memo(function BreedList({ breeds }: { breeds: readonly Breed[] }) {
  const { t } = useTranslation();
  const list = useRef<FlatList<Breed>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [breeds]);

  return (
    <FlatList
      ref={list}
      data={breeds}
      renderItem={renderBreed}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentStyle()}
      ListEmptyComponent={
        // Kept at the top, clear of the keyboard.
        <View>
          <EmptyState
            art="search"
            title={t('breed.noMatch.title')}
            message={t('breed.noMatch.message')}
          />
        </View>
      }
    />
  );
});

const useStyles = themedStyles(() => ({
  card: { marginBottom: 10 },
}));
