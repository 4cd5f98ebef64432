import { TYPE_ICONS } from '@/components/health/typeIcons';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { dotted, useCareText } from '@/hooks/useCareText';
import { themedStyles } from '@/hooks/useTheme';
import { isOverdue, type PetReminder } from '@/lib/rules/reminders';

interface DueReminderRowProps extends PetReminder {
  now: number;
  onPress: () => void;
}

export function DueReminderRow({ reminder, pet, now, onPress }: DueReminderRowProps) {
  const styles = useStyles();
  const text = useCareText();
  const overdue = isOverdue(reminder, now);
  return (
    <Card flush style={overdue && styles.overdue}>
      <Row
        testID="due-reminder"
        icon={TYPE_ICONS[reminder.type]}
        title={dotted(pet.name, reminder.title)}
        subtitle={text.due(reminder, now)}
        subtitleColor={overdue ? 'danger' : 'quiet'}
        onPress={onPress}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overdue: { backgroundColor: colors.dangerWash, borderColor: colors.dangerEdge },
}));
