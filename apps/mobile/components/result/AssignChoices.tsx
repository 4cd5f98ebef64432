import type { Species } from '@petbreed/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '@/components/photo/Thumbnail';
import { BreedPortrait } from '@/components/portrait/BreedPortrait';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, type RowProps } from '@/components/ui/Row';
import { useCareText } from '@/hooks/care/useCareText';
import { useResultText } from '@/hooks/identify/useResultText';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';
import { breedChoices } from '@/lib/rules/candidates';
import { percentOf } from '@/lib/rules/verdict';
import type { Candidate, Pet } from '@/lib/storedFormat';

const PICTURE_SIZE = 40;

interface BreedChoicesProps {
  species: Species;
  candidates: Candidate[];
  chosenId: string | null;
  onChoose: (breedId: string | null) => void;
}

export function BreedChoices({ species, candidates, chosenId, onChoose }: BreedChoicesProps) {
  const { t } = useTranslation();
  const text = useResultText();
  return (
    <ChoiceGroup label={t('result.assign.whichBreed')}>
      {breedChoices(candidates).map(({ breedId, candidate }) => (
        <Choice
          key={breedId}
          title={breedId && candidate ? text.name(candidate) : t('pets.mixed')}
          subtitle={candidate && text.figure(percentOf(candidate))}
          picture={<BreedPortrait breedId={breedId} species={species} size={PICTURE_SIZE} />}
          chosen={breedId === chosenId}
          onPress={() => onChoose(breedId)}
        />
      ))}
    </ChoiceGroup>
  );
}

interface PetChoicesProps {
  pets: Pet[];
  chosenId: string | undefined;
  onChoose: (petId: string) => void;
}

export function PetChoices({ pets, chosenId, onChoose }: PetChoicesProps) {
  const { t } = useTranslation();
  const petText = useCareText();
  return (
    <ChoiceGroup label={t('result.assign.whichPet')}>
      {pets.map((pet) => (
        <Choice
          key={pet.id}
          title={pet.name}
          subtitle={petText.breed(pet)}
          picture={<Thumbnail of={pet} size={PICTURE_SIZE} round />}
          chosen={pet.id === chosenId}
          onPress={() => onChoose(pet.id)}
        />
      ))}
    </ChoiceGroup>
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

function Choice({ chosen, picture, ...row }: RowProps & { chosen: boolean; picture: ReactNode }) {
  const styles = useStyles();
  const { largeText } = useRoom();
  return (
    <Row
      role="radio"
      aria-checked={chosen}
      leading={!largeText && picture}
      trailing={<Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} size={22} />}
      style={styles.choice}
      {...row}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  choice: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));
