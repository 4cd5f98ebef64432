import type { Species } from '@petbreed/catalog';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSaveToHistory, useZoomEntry } from '@/hooks/identify/useResult';
import { useSheet } from '@/hooks/layout/useSheet';
import { useFormats } from '@/hooks/useFormats';
import { petRoutes } from '@/lib/petRoutes';
import { MAX_PETS } from '@/lib/rules/limits';
import { suggestedBreedId, verdictOf } from '@/lib/rules/verdict';
import type { Identification } from '@/lib/storedFormat';
import { useAppStore } from '@/store/appStore';

import { ActionRow, RowIcon } from './ActionRow';
import { AssignSheet } from './AssignSheet';

interface ResultActionsProps {
  record: Identification;
  species: Species;
  reopened: boolean;
}

export function ResultActions({ record, species, reopened }: ResultActionsProps) {
  const { t } = useTranslation();
  const { saved, setSaved } = useSaveToHistory(record);
  const openZoom = useZoomEntry(record);
  const pets = useAppStore((state) => state.pets);
  const assignSheet = useSheet();
  const [refused, setRefused] = useState(false);
  const assignedTo = pets.find(({ id }) => id === record.petId);
  const date = useFormats().date(record.createdAt);

  function createPet() {
    const full = pets.length >= MAX_PETS;
    setRefused(full);
    if (full) return;
    const breedId = suggestedBreedId(verdictOf(record)) ?? '';
    router.navigate(
      petRoutes.editor({ species, breedId, photo: record.photoUri, identificationId: record.id }),
    );
  }

  return (
    <>
      <Card flush testID="actions">
        {openZoom && (
          <>
            <ActionRow icon="crop-outline" title={t('identify.zoom.open')} onPress={openZoom} />
            <Divider />
          </>
        )}
        <ActionRow
          icon="pricetag-outline"
          title={t('result.assign.action')}
          subtitle={assignedTo && t('result.assign.assignedTo', { pet: assignedTo.name })}
          onPress={() => assignSheet.open()}
        />
        <Divider />
        <ActionRow icon="add-circle-outline" title={t('result.createPet')} onPress={createPet} />
        <Divider />
        <SwitchRow
          leading={<RowIcon name="time-outline" />}
          title={t('result.save')}
          subtitle={reopened ? t('result.identifiedOn', { date }) : undefined}
          value={saved}
          onChange={setSaved}
        />
      </Card>
      {refused && <Notice tone="danger" message={t('result.tooManyPets', { max: MAX_PETS })} />}
      <AssignSheet
        sheet={assignSheet}
        record={record}
        species={species}
        pets={pets.filter((pet) => pet.species === species)}
        onCreatePet={createPet}
      />
    </>
  );
}
