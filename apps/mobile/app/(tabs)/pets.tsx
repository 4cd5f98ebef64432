import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NoPets } from '@/components/pets/NoPets';
import { PetGrid } from '@/components/pets/PetGrid';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePets } from '@/hooks/care/usePetRecords';
import { petRoutes } from '@/lib/petRoutes';

export default function PetsScreen() {
  const { t } = useTranslation();
  const pets = usePets();
  const title = t('common.tabs.pets');

  if (pets.length === 0) {
    return (
      <Screen title={title}>
        <NoPets title={t('pets.empty.title')} message={t('pets.empty.message')} />
      </Screen>
    );
  }

  const add = () => router.navigate(petRoutes.editor());
  return (
    <Screen
      layout="fixed"
      title={title}
      subtitle={t('pets.count', { count: pets.length })}
      action={<IconButton primary icon="add" label={t('pets.add')} onPress={add} />}
    >
      <PetGrid pets={pets} />
    </Screen>
  );
}
