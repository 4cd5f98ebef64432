import { nameKey, type Article } from '@petbreed/catalog';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { BreedRow } from '@/components/breed/BreedRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useContentStyle } from '@/hooks/layout/useContentStyle';
import { themedStyles } from '@/hooks/layout/useTheme';
import { useBreedText } from '@/hooks/useBreedText';

const Entry = memo(function Entry({ article, letter }: { article: Article; letter?: string }) {
  const styles = useStyles();
  return (
    <>
      {letter && (
        <AppText
          role="heading"
          aria-level={2}
          variant="section"
          color="quiet"
          style={styles.letter}
        >
          {letter}
        </AppText>
      )}
      <Card flush style={styles.card}>
        <BreedRow article={article} />
      </Card>
    </>
  );
});

interface BreedListProps {
  articles: readonly Article[];
  /** Heads each letter's names, for a list that runs A to Z. */
  lettered: boolean;
}

export const BreedList = memo(function BreedList({ articles, lettered }: BreedListProps) {
  const { t } = useTranslation();
  const textOf = useBreedText();
  const list = useRef<FlatList<Article>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [articles]);

  function letterAbove(index: number) {
    const [before, own] = [articles[index - 1], articles[index]].map(
      (article) => article && nameKey(textOf(article).name).charAt(0).toUpperCase(),
    );
    return own === before ? undefined : own;
  }

  return (
    <FlatList
      ref={list}
      data={articles}
      renderItem={({ item, index }) => (
        <Entry article={item} letter={lettered ? letterAbove(index) : undefined} />
      )}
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

const useStyles = themedStyles(({ space }) => ({
  letter: { marginVertical: space.xs, marginLeft: space.sm },
  card: { marginBottom: space.sm },
}));
