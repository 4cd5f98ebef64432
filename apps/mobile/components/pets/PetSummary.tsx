import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '@/components/photo/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/Row';
import { useCareText } from '@/hooks/care/useCareText';
import { useRoom } from '@/hooks/layout/useRoom';
import { useToday } from '@/hooks/care/useNow';
import { themedStyles } from '@/hooks/layout/useTheme';
import type { Pet } from '@/lib/storedFormat';

function Figure({ label, value }: { label: string; value: string | undefined }) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <AppText variant="caption" color="quiet">
        {label}
      </AppText>
      <AppText variant={value ? 'section' : 'row'} color={value ? 'text' : 'quiet'}>
        {value ?? t('pets.profile.notRecorded')}
      </AppText>
    </View>
  );
}

export function PetSummary({ pet, weightKg }: { pet: Pet; weightKg: number | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useCareText();
  const today = useToday();
  return (
    <Card flush style={!useRoom().largeText && styles.sideBySide}>
      <Thumbnail of={pet} style={styles.photo} />
      <View style={styles.figures}>
        <Figure label={t('pets.profile.age')} value={text.age(pet, today)} />
        <Divider />
        <Figure
          label={t('pets.profile.latestWeight')}
          value={weightKg === undefined ? undefined : text.weight(weightKg)}
        />
      </View>
    </Card>
  );
}

export function PetDetails({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  const text = useCareText();
  return (
    <Card>
      <FactRow label={t('pets.editor.species')} value={t(`common.species.${pet.species}`)} />
      {pet.birthday && (
        <FactRow label={t('pets.profile.birthday')} value={text.date(pet.birthday)} />
      )}
      <FactRow label={t('pets.editor.sex')} value={t(`pets.sex.${pet.sex}`)} />
      <FactRow label={t('pets.editor.neutered')} value={t(`pets.neutered.${pet.neutered}`)} />
      {pet.notes !== '' && (
        <>
          <Divider />
          <AppText selectable>{pet.notes}</AppText>
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  sideBySide: { flexDirection: 'row' },
  photo: { minWidth: '46%', minHeight: 156 },
  figures: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
}));
