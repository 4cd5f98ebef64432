import type { Breed } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '@/components/photo/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { Pet } from '@/lib/rules/records';

interface AssignChoicesProps {
  breeds: Breed[];
  breed: Breed;
  pets: Pet[];
  breedNameOf: (pet: Pet) => string;
  onBreed: (breed: Breed) => void;
  onPet: (pet: Pet) => void;
}

export function AssignChoices({
  breeds,
  breed,
  pets,
  breedNameOf,
  onBreed,
  onPet,
}: AssignChoicesProps) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="label" color="quiet">
        {t('result.assign.whichBreed')}
      </AppText>
      <Card flush role="radiogroup" aria-label={t('result.assign.whichBreed')}>
        {breeds.map((option) => (
          <Row
            key={option.id}
            role="radio"
            aria-checked={option === breed}
            title={option.name}
            trailing={
              <Icon name={option === breed ? 'radio-button-on' : 'radio-button-off'} size={22} />
            }
            onPress={() => onBreed(option)}
          />
        ))}
      </Card>
      <AppText variant="label" color="quiet">
        {t('result.assign.whichPet')}
      </AppText>
      <Card flush>
        {pets.map((pet) => (
          <Row
            key={pet.id}
            title={pet.name}
            subtitle={breedNameOf(pet)}
            leading={<Thumbnail name={pet.photoUri} fallback={pet.species} size={44} />}
            onPress={() => onPet(pet)}
          />
        ))}
      </Card>
    </>
  );
}
