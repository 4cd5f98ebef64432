import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/Field';
import { TextBox } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSheet } from '@/hooks/layout/useSheet';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { eraseAllData } from '@/store/eraseAll';

/** The same in every language. */
const WORD = 'DELETE';

function eraseAll() {
  // The first-launch card comes back, and should lead on to Today as it did the first time.
  router.navigate('/');
  eraseAllData().then(
    () => showToast(i18n.t('settings.erase.done')),
    () => showToast(i18n.t('settings.erase.failed'), { tone: 'error' }),
  );
}

export function EraseAllButton() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [typed, setTyped] = useState('');
  const prompt = t('settings.erase.prompt', { word: WORD });

  return (
    <>
      <Button
        label={t('settings.erase.button')}
        variant="danger"
        icon="trash-outline"
        onPress={() => {
          setTyped('');
          sheet.open();
        }}
      />
      <ConfirmDialog
        {...sheet.props}
        destructive
        title={t('settings.erase.question')}
        message={t('settings.erase.message')}
        confirmLabel={t('settings.erase.confirm')}
        confirmDisabled={typed.trim() !== WORD}
        onConfirm={() => sheet.close(eraseAll)}
      >
        <Field label={prompt}>
          <TextBox
            label={prompt}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Field>
      </ConfirmDialog>
    </>
  );
}
