import type { Species } from '@petbreed/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { FactRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useCareText } from '@/hooks/care/useCareText';
import type { useSheet } from '@/hooks/layout/useSheet';
import { suggestedBreedId, verdictOf } from '@/lib/rules/verdict';
import type { Identification, Pet } from '@/lib/storedFormat';
import { showToast } from '@/lib/toast';
import { assignToPet } from '@/store/identifications';

import { BreedChoices, PetChoices } from './AssignChoices';

interface AssignSheetProps {
  sheet: ReturnType<typeof useSheet<void>>;
  record: Identification;
  species: Species;
  /** Those of this species. */
  pets: Pet[];
  onCreatePet: () => void;
}

interface Selection {
  breedId?: string | null;
  petId?: string;
  /** The pet as it was before the change, so that its old breed stays put while the sheet closes. */
  confirming?: Pet;
  failed?: boolean;
}

/** Choose, then confirm. Both steps share one sheet, because iOS cannot chain two. */
export function AssignSheet({ sheet, record, species, pets, onCreatePet }: AssignSheetProps) {
  const { t } = useTranslation();
  const petText = useCareText();
  const [selection, setSelection] = useState<Selection>({});
  const update = (change: Selection) => setSelection((before) => ({ ...before, ...change }));

  const { breedId = suggestedBreedId(verdictOf(record)), confirming, failed } = selection;
  const petId = selection.petId ?? record.petId;
  const pet = pets.length === 1 ? pets[0] : pets.find(({ id }) => id === petId);
  const newBreed = (of: Pet) => petText.breed({ ...of, breedId });

  function assign(to: Pet) {
    const outcome = to.breedId === breedId ? 'result.assign.same' : 'result.assign.done';
    const message = t(outcome, { pet: to.name, breed: newBreed(to) });
    assignToPet({ identificationId: record.id, petId: to.id, breedId }).then(
      () => sheet.close(() => showToast(message)),
      () => update({ failed: true }),
    );
  }

  // A pet that already has this breed leaves nothing to confirm.
  const proceed = (to: Pet) => (to.breedId === breedId ? assign(to) : update({ confirming: to }));

  const footer = (
    <>
      {failed && <Notice tone="danger" message={t('common.saveFailed')} />}
      {confirming ? (
        <>
          <Button label={t('result.assign.confirm')} onPress={() => assign(confirming)} />
          <Button label={t('common.cancel')} variant="plain" onPress={sheet.props.onClose} />
        </>
      ) : (
        <Button
          label={t('result.assign.next')}
          disabled={!pet}
          onPress={() => pet && proceed(pet)}
        />
      )}
    </>
  );

  return (
    <Sheet
      {...sheet.props}
      title={t(confirming ? 'result.assign.question' : 'result.assign.action')}
      footer={pets.length > 0 && footer}
      onClosed={() => {
        setSelection({});
        sheet.props.onClosed();
      }}
    >
      {pets.length === 0 && (
        <>
          <AppText color="quiet">{t(`result.assign.noPets.${species}`)}</AppText>
          <Button label={t('result.createPet')} onPress={() => sheet.close(onCreatePet)} />
        </>
      )}
      {pets.length > 0 && !confirming && (
        <>
          <BreedChoices
            species={species}
            candidates={record.candidates}
            chosenId={breedId}
            onChoose={(id) => update({ breedId: id })}
          />
          <PetChoices pets={pets} chosenId={pet?.id} onChoose={(id) => update({ petId: id })} />
        </>
      )}
      {confirming && (
        <>
          <Card title={confirming.name}>
            <FactRow label={t('result.assign.oldBreed')} value={petText.breed(confirming)} />
            <FactRow label={t('result.assign.newBreed')} value={newBreed(confirming)} />
          </Card>
          <AppText color="quiet">{t('result.assign.effect')}</AppText>
        </>
      )}
    </Sheet>
  );
}
