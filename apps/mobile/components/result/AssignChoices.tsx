import type { Breed } from '@petbreed/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '@/components/photo/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, type RowProps } from '@/components/ui/Row';
import { useCareText } from '@/hooks/care/useCareText';
import { useRoom } from '@/hooks/layout/useRoom';
import type { Pet } from '@/lib/storedFormat';

interface AssignChoicesProps {
  breeds: Breed[];
  breed: Breed;
  pets: Pet[];
  pet: Pet | undefined;

  onBreed: (breed: Breed) => void;
  onPet: (pet: Pet) => void;
}

export function AssignChoices(props: AssignChoicesProps) {
  const { breeds, breed, pets, pet, onBreed, onPet } = props;
  const { t } = useTranslation();
  const { largeText } = useRoom();
  const petText = useCareText();
  return (
    <>
      <ChoiceGroup label={t('result.assign.whichBreed')}>
        {breeds.map((option) => (
          <Choice
            key={option.id}
            title={option.name}
            chosen={option === breed}
            onPress={() => onBreed(option)}
          />
        ))}
      </ChoiceGroup>
      <ChoiceGroup label={t('result.assign.whichPet')}>
        {pets.map((option) => (
          <Choice
            key={option.id}
            title={option.name}
            subtitle={petText.breed(option)}
            leading={
              !largeText && <Thumbnail name={option.photoUri} fallback={option.species} size={40} />
            }
            chosen={option.id === pet?.id}
            onPress={() => onPet(option)}
          />
        ))}
      </ChoiceGroup>
    </>
  );
}

function ChoiceGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <>
      <AppText variant="label" color="quiet">
        {label}
      </AppText>
      <Card flush role="radiogroup" aria-label={label}>
        {children}
      </Card>
    </>
  );
}

function Choice({ chosen, ...row }: RowProps & { chosen: boolean }) {
  const mark = <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} size={22} />;
  return <Row role="radio" aria-checked={chosen} trailing={mark} {...row} />;
}
