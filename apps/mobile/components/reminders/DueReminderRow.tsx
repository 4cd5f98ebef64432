import { memo } from 'react';

import { TYPE_ICONS } from '@/components/health/typeIcons';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { dotted, useCareText } from '@/hooks/care/useCareText';
import { themedStyles } from '@/hooks/layout/useTheme';
import { isOverdue, type PetReminder } from '@/lib/rules/reminders';

interface DueReminderRowProps extends PetReminder {
  now: number;
  namesPet?: boolean;
  onOpen: (due: PetReminder) => void;
}

export const DueReminderRow = memo(function DueReminderRow(props: DueReminderRowProps) {
  const { reminder, pet, now, namesPet, onOpen } = props;
  const styles = useStyles();
  const text = useCareText();
  const overdue = isOverdue(reminder, now);
  return (
    <Card flush style={overdue && styles.overdue}>
      <Row
        testID="due-reminder"
        icon={TYPE_ICONS[reminder.type]}
        title={dotted(namesPet && pet.name, text.title(reminder))}
        subtitle={text.due(reminder, now)}
        subtitleColor={overdue ? 'danger' : 'quiet'}
        onPress={() => onOpen({ reminder, pet })}
      />
    </Card>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  overdue: { backgroundColor: colors.dangerWash, borderColor: colors.dangerEdge },
}));
