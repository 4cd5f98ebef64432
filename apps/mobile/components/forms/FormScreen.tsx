import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSheet } from '@/hooks/layout/useSheet';
import { themedStyles } from '@/hooks/layout/useTheme';
import { goBack } from '@/lib/navigation';

import { SaveGate } from './saveGate';
import { useBrowserLeaveGuard } from './useBrowserLeaveGuard';

/** Where to go once the work is stored. Left out, the form goes back. */
type Exit = (() => void) | undefined;

interface FormScreenProps<Values extends FieldValues, Fields> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Fields>;
  onSave: (fields: Fields) => Promise<Exit> | Promise<void>;
  deletion?: {
    label: string;
    question: string;
    message: string;
    onDelete: () => Promise<Exit> | Promise<void>;
  };
  children: ReactNode;
}

/** An editor's frame: Save, Delete, a failed save shown in place, and a question before leaving. */
export function FormScreen<Values extends FieldValues, Fields>(
  props: FormScreenProps<Values, Fields>,
) {
  const { title, subtitle, form, onSave, deletion, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [failed, setFailed] = useState(false);
  const [waiting, setWaiting] = useState(false);
  const [finished, setFinished] = useState<{ exit: () => void }>();
  const discarding = useSheet<NavigationAction>();
  const deleting = useSheet();

  const unsaved = isDirty && !finished;
  useBrowserLeaveGuard(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    Keyboard.dismiss();
    discarding.open(data.action);
  });
  // Leaves only after the render that lifts the guard above.
  useEffect(() => finished?.exit(), [finished]);

  async function store(work: () => Promise<Exit> | Promise<void>) {
    Keyboard.dismiss();
    setFailed(false);
    try {
      const exit = (await work()) || goBack;
      setFinished((first) => first ?? { exit });
    } catch {
      setFailed(true);
    }
  }

  const footer = (
    <View style={styles.footer}>
      {failed && <Notice tone="danger" message={t('common.saveFailed')} />}
      <Button
        label={t('common.save')}
        busy={isSubmitting || waiting}
        disabled={finished !== undefined}
        onPress={() => void form.handleSubmit((fields) => store(() => onSave(fields)))()}
      />
    </View>
  );

  return (
    <FormProvider {...form}>
      <Screen back title={title} subtitle={subtitle} layout="form" footer={footer}>
        <SaveGate value={setWaiting}>{children}</SaveGate>
        {deletion && (
          <Button
            label={deletion.label}
            variant="danger"
            icon="trash-outline"
            onPress={() => deleting.open()}
            style={styles.delete}
          />
        )}
      </Screen>
      {deletion && (
        <ConfirmDialog
          {...deleting.props}
          destructive
          title={deletion.question}
          message={deletion.message}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleting.close(() => store(deletion.onDelete))}
        />
      )}
      <ConfirmDialog
        {...discarding.props}
        destructive
        title={t('forms.discard.question')}
        message={t('forms.discard.message')}
        confirmLabel={t('forms.discard.confirm')}
        cancelLabel={t('forms.discard.cancel')}
        onConfirm={() =>
          discarding.close(() => discarding.subject && navigation.dispatch(discarding.subject))
        }
      />
    </FormProvider>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  footer: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  delete: { marginTop: space.md },
}));
