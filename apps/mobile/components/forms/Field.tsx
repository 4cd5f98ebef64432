import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { themedStyles } from '@/hooks/layout/useTheme';
import { useFormats } from '@/hooks/useFormats';
import { weightLimits } from '@/lib/rules/forms/entryForm';
import type { Problem } from '@/lib/rules/forms/fields';
import { MAX_AGE_YEARS, MAX_LENGTH, REPEAT_EVERY } from '@/lib/rules/limits';
import { formatNumber } from '@/lib/rules/units';
import { useSettings } from '@/store/settings';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

export interface Cautioned {
  /** Something about the value that the user may not expect. It does not stop the save. */
  caution?: string | false;
}

/** A text-valued field of the surrounding form, with its error in words. */
export function useField(name: string) {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const { units } = useSettings();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const problem = fieldState.error?.message as Problem | undefined;
  if (!problem) return { ...field, error: undefined };

  const { min, max } = weightLimits(units);
  const limits = {
    ...MAX_LENGTH,
    years: MAX_AGE_YEARS,
    repeats: REPEAT_EVERY.max,
    lightest: formatNumber(min, locale, 2),
    heaviest: formatNumber(max, locale, 2),
    units,
  };
  return { ...field, error: t(`forms.problem.${problem}`, limits) };
}

interface LabelledProps extends Omit<FieldProps, 'name'>, Cautioned {
  error?: string;
  children: ReactNode;
}

function Remark({ hint, caution, error }: Pick<LabelledProps, 'hint' | 'caution' | 'error'>) {
  if (error) {
    return (
      <AppText role="alert" variant="label" color="danger">
        {error}
      </AppText>
    );
  }
  if (caution) return <Notice tone="warning" message={caution} />;
  if (!hint) return null;
  return (
    <AppText variant="caption" color="quiet">
      {hint}
    </AppText>
  );
}

/** A label above a control, and its error, caution or hint below. */
export function Field({ label, children, ...remarks }: LabelledProps) {
  const styles = useFieldStyles();
  const { caution } = remarks;
  useEffect(() => {
    if (caution) AccessibilityInfo.announceForAccessibility(caution);
  }, [caution]);

  return (
    <View style={styles.field}>
      {/* The control carries the same words for screen readers. */}
      <AppText variant="label" color="quiet" aria-hidden>
        {label}
      </AppText>
      {children}
      <Remark {...remarks} />
    </View>
  );
}

export const useFieldStyles = themedStyles(({ colors, radius, space, size }) => ({
  field: { gap: 6, marginBottom: space.xs },
  box: {
    minHeight: size.touch + space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  invalid: { borderColor: colors.danger },
}));
