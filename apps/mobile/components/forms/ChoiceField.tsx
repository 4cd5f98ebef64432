import { Segmented } from '@/components/ui/Segmented';

import { Field, useField, type Cautioned, type FieldProps } from './Field';
import { PickerControl } from './PickerControl';
import type { Option } from './controls';

interface ChoiceFieldProps<Value> extends FieldProps, Cautioned {
  options: Option<Value>[];
  /** Runs after the field has changed, for fields that depend on this one. */
  onChosen?: (value: Value, before: Value) => void;
  /** Two or three short options fit side by side; more go in a picker. */
  control: 'segments' | 'picker';
}

export function ChoiceField<Value extends string>(props: ChoiceFieldProps<Value>) {
  const { name, label, hint, caution, options, onChosen, control } = props;
  const field = useField(name);
  const value = field.value as Value;
  const Control = control === 'picker' ? PickerControl : Segmented;

  function choose(chosen: Value) {
    field.onChange(chosen);
    onChosen?.(chosen, value);
  }

  return (
    <Field label={label} hint={hint} caution={caution}>
      <Control label={label} options={options} value={value} onChange={choose} />
    </Field>
  );
}
