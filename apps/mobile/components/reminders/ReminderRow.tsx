import { router } from 'expo-router';
import { memo } from 'react';

import { TYPE_ICONS } from '@/components/health/typeIcons';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/SwitchRow';
import { useCareText } from '@/hooks/care/useCareText';
import { themedStyles } from '@/hooks/layout/useTheme';
import { petRoutes } from '@/lib/petRoutes';
import type { Reminder } from '@/lib/storedFormat';
import { isOverdue } from '@/lib/rules/reminders';
import { showSaveFailure } from '@/lib/toast';
import { setReminderEnabled } from '@/store/reminders';

export const ReminderRow = memo(function ReminderRow(props: { reminder: Reminder; now: number }) {
  const { reminder, now } = props;
  const styles = useStyles();
  const text = useCareText();
  const { id, petId, type, enabled } = reminder;
  const title = text.title(reminder);
  const lines = [text.status(reminder, now), text.repeat(reminder)];

  return (
    <Card flush style={styles.card}>
      <Row
        icon={TYPE_ICONS[type]}
        title={title}
        subtitle={lines.filter(Boolean).join('\n')}
        subtitleColor={isOverdue(reminder, now) ? 'danger' : 'quiet'}
        trailing={false}
        onPress={() => router.navigate(petRoutes.reminderEditor(petId, { recordId: id }))}
        style={styles.row}
      />
      <Toggle
        label={title}
        value={enabled}
        onChange={(on) => void setReminderEnabled(id, on).catch(showSaveFailure)}
      />
    </Card>
  );
});

const useStyles = themedStyles(({ space }) => ({
  card: { flexDirection: 'row', paddingRight: space.lg },
  row: { flex: 1, paddingRight: space.sm },
}));
