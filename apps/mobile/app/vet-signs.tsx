import { speciesSchema } from '@petbreed/catalog';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VetSignsCard } from '@/components/disclaimer/VetSignsCard';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SpeciesFilter } from '@/components/ui/SpeciesFilter';

export default function VetSignsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  // The species came from a photo and may be wrong, so it can be changed.
  const [species, setSpecies] = useState(speciesSchema.safeParse(params.species).data);

  return (
    <Screen back title={t('disclaimer.link')}>
      <AppText color="quiet">{t('vet.intro')}</AppText>
      <SpeciesFilter value={species} onChange={setSpecies} />
      <VetSignsCard urgency="now" species={species} />
      <VetSignsCard urgency="today" species={species} />
      <Notice title={t('vet.incomplete.title')} message={t('vet.incomplete.message')} />
      <Notice tone="warning" message={t('vet.noMedicine')} />
    </Screen>
  );
}
