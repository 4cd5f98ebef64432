import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';

import type { FieldProps } from './Field';

export function SwitchField({ name, label, hint, icon }: FieldProps & { icon: IconName }) {
  const { field } = useController<Record<string, boolean>>({ name });
  return (
    <Card flush>
      <SwitchRow
        title={label}
        subtitle={hint}
        icon={icon}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
