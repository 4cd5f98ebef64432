import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PetEditor } from '@/components/pets/PetEditor';
import { Missing } from '@/components/pets/PetRoute';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/navigation';
import { petOriginParams } from '@/lib/rules/forms/petForm';
import { MAX_PETS } from '@/lib/rules/limits';
import { all, find } from '@/store/appStore';

export default function PetEditorScreen() {
  const { t } = useTranslation();
  const { recordId, ...origin } = useLocalSearchParams<Record<string, string>>();
  // Read once: saving the last pet that fits, or deleting this one, must not change the screen.
  const [saved] = useState(() => find('pets', recordId));
  const [full] = useState(() => all('pets').length >= MAX_PETS);

  if (recordId) return saved ? <PetEditor saved={saved} /> : <Missing />;
  if (!full) return <PetEditor origin={petOriginParams.parse(origin)} />;
  return (
    <Screen>
      <EmptyState
        art="pair"
        title={t('pets.full.title', { max: MAX_PETS })}
        message={t('pets.full.message')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Screen>
  );
}
