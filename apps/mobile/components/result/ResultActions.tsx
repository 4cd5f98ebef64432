import type { Species } from '@petbreed/catalog';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSaveToHistory } from '@/hooks/identify/useResult';
import { useSheet } from '@/hooks/layout/useSheet';
import { petRoutes } from '@/lib/petRoutes';
import { breedOf, breedsOf } from '@/lib/rules/candidates';
import { MAX_PETS } from '@/lib/rules/limits';
import type { Identification } from '@/lib/storedFormat';
import { useAppStore } from '@/store/appStore';

import { AssignSheet } from './AssignSheet';

export function ResultActions({ record, species }: { record: Identification; species: Species }) {
  const { t } = useTranslation();
  const { saved, setSaved } = useSaveToHistory(record);
  const pets = useAppStore((state) => state.pets);
  const assignSheet = useSheet();
  const [refused, setRefused] = useState(false);
  const assignedTo = pets.find(({ id }) => id === record.petId);
  const breeds = breedsOf(record.candidates);

  function createPet() {
    const full = pets.length >= MAX_PETS;
    setRefused(full);
    if (full) return;
    const breed = breedOf(record.candidates[0]);
    router.navigate(
      petRoutes.editor({
        species,
        photo: record.photoUri,
        identificationId: record.id,
        ...(breed && { breedId: breed.id }),
      }),
    );
  }

  return (
    <>
      <Card flush>
        <SwitchRow icon="time-outline" title={t('result.save')} value={saved} onChange={setSaved} />
        <Divider />
        {breeds.length > 0 && (
          <>
            <Row
              icon="pricetag-outline"
              title={t('result.assign.action')}
              subtitle={assignedTo && t('result.assign.assignedTo', { pet: assignedTo.name })}
              onPress={() => assignSheet.open()}
            />
            <Divider />
          </>
        )}
        <Row icon="add" title={t('result.createPet')} onPress={createPet} />
      </Card>
      {refused && <Notice tone="danger" message={t('result.tooManyPets', { max: MAX_PETS })} />}
      <AssignSheet
        sheet={assignSheet}
        identificationId={record.id}
        breeds={breeds}
        pets={pets.filter((pet) => pet.species === species)}
        species={species}
        onCreatePet={createPet}
      />
    </>
  );
}
