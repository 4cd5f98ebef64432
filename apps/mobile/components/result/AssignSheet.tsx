import type { Breed, Species } from '@petbreed/catalog';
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
import type { Pet } from '@/lib/storedFormat';
import { showToast } from '@/lib/toast';
import { assignToPet } from '@/store/identifications';

import { AssignChoices } from './AssignChoices';

interface AssignSheetProps {
  sheet: ReturnType<typeof useSheet<void>>;
  identificationId: string;
  species: Species;
  /** Best first. */
  breeds: Breed[];
  pets: Pet[];
  onCreatePet: () => void;
}

/** Choose, then confirm. Both steps share one sheet, because iOS cannot chain two. */
export function AssignSheet(props: AssignSheetProps) {
  const { sheet, identificationId, species, breeds, pets, onCreatePet } = props;
  const { t } = useTranslation();
  const petText = useCareText();
  const [chosenBreed, setBreed] = useState<Breed>();
  const [chosenPet, setPet] = useState<Pet>();
  // The pet as it was before the change, so that its old breed stays put while the sheet closes.
  const [confirming, setConfirming] = useState<Pet>();
  const [failed, setFailed] = useState(false);
  const breed = chosenBreed ?? breeds[0];
  const pet = chosenPet ?? (pets.length === 1 ? pets[0] : undefined);
  if (!breed) return null;

  const confirm = ({ id, name }: Pet) =>
    assignToPet({ identificationId, petId: id, breedId: breed.id }).then(
      () => sheet.close(() => showToast(t('result.assign.done', { pet: name, breed: breed.name }))),
      () => setFailed(true),
    );

  const finish = () => {
    setBreed(undefined);
    setPet(undefined);
    setConfirming(undefined);
    setFailed(false);
    sheet.props.onClosed();
  };

  return (
    <Sheet
      {...sheet.props}
      title={
        confirming
          ? t('result.assign.question', { pet: confirming.name })
          : t('result.assign.action')
      }
      onClosed={finish}
    >
      {pets.length === 0 && (
        <>
          <AppText color="quiet">{t(`result.assign.noPets.${species}`)}</AppText>
          <Button label={t('result.createPet')} onPress={() => sheet.close(onCreatePet)} />
        </>
      )}
      {pets.length > 0 && !confirming && (
        <>
          <AssignChoices
            breeds={breeds}
            breed={breed}
            pets={pets}
            pet={pet}
            onBreed={setBreed}
            onPet={setPet}
          />
          <Button
            label={t('result.assign.next')}
            disabled={!pet}
            onPress={() => setConfirming(pet)}
          />
        </>
      )}
      {confirming && (
        <>
          <Card>
            <FactRow label={t('result.assign.oldBreed')} value={petText.breed(confirming)} />
            <FactRow label={t('result.assign.newBreed')} value={breed.name} />
          </Card>
          <AppText color="quiet">{t('result.assign.effect')}</AppText>
          {failed && <Notice tone="danger" message={t('common.saveFailed')} />}
          <Button label={t('result.assign.confirm')} onPress={() => confirm(confirming)} />
          <Button label={t('common.cancel')} variant="plain" onPress={sheet.props.onClose} />
        </>
      )}
    </Sheet>
  );
}
