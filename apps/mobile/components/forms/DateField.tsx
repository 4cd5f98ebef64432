import { IconButton } from '@/components/ui/IconButton';

import type { DateControlProps } from './controls';
import { DateControl } from './DateControl';
import { Field, useField, type Cautioned, type FieldProps } from './Field';

interface DateFieldProps
  extends FieldProps, Cautioned, Partial<Pick<DateControlProps, 'mode' | 'earliest' | 'latest'>> {
  /** For an optional date: names the button that empties it. */
  clearLabel?: string;
  /** Runs after the field has changed, for fields that depend on this one. */
  onChosen?: () => void;
}

export function DateField(props: DateFieldProps) {
  const { name, label, hint, caution, clearLabel, onChosen, ...control } = props;
  const { ref, value, onChange, error } = useField(name);
  const clear = clearLabel !== undefined && value !== '' && (
    <IconButton icon="close" label={clearLabel} onPress={() => onChange('')} />
  );
  return (
    <Field label={label} hint={hint} caution={caution} error={error}>
      <DateControl
        mode="date"
        label={label}
        value={value}
        onChange={(chosen) => {
          onChange(chosen);
          onChosen?.();
        }}
        invalid={error !== undefined}
        focusRef={ref}
        beside={clear}
        {...control}
      />
    </Field>
  );
}
