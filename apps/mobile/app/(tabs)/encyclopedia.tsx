import { prepareSearch, searchBreeds, type Species } from '@petbreed/catalog';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BreedList } from '@/components/encyclopedia/BreedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SpeciesFilter } from '@/components/ui/SpeciesFilter';
import { themedStyles } from '@/hooks/layout/useTheme';

export default function EncyclopediaScreen() {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [species, setSpecies] = useState<Species>();
  // The field shows each key at once, and the list follows.
  const settledQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchBreeds(settledQuery, species, i18n.language),
    [settledQuery, species, i18n.language],
  );

  return (
    <Screen title={t('common.tabs.encyclopedia')} layout="fixed">
      <View style={styles.controls}>
        <SearchField
          label={t('breed.search')}
          value={query}
          onChange={setQuery}
          onFocus={prepareSearch}
        />
        <SpeciesFilter value={species} onChange={setSpecies} />
      </View>
      <BreedList articles={matches} lettered={settledQuery.trim() === ''} />
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
}));
