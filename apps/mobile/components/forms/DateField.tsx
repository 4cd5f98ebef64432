import { Button } from '@/components/ui/Button';
import { themedStyles } from '@/hooks/useTheme';

import type { DateControlProps } from './controls';
import { DateControl } from './DateControl';
import { Field, useField, type FieldProps } from './Field';

interface DateFieldProps
  extends FieldProps, Partial<Pick<DateControlProps, 'mode' | 'earliest' | 'latest'>> {
  /** Makes the date optional, and names the button that empties it. */
  clearLabel?: string;
}

export function DateField({ name, label, hint, clearLabel, ...control }: DateFieldProps) {
  const styles = useStyles();
  const { ref, value, onChange, error } = useField(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <DateControl
        mode="date"
        label={label}
        value={value}
        onChange={onChange}
        invalid={error !== undefined}
        focusRef={ref}
        {...control}
      />
      {clearLabel && value !== '' && error === undefined && (
        <Button
          label={clearLabel}
          variant="plain"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </Field>
  );
}

const useStyles = themedStyles(({ space }) => ({
  clear: { alignSelf: 'flex-end', marginTop: -space.xs, marginBottom: -space.lg },
}));
