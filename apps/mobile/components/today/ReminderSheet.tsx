import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { dotted, useCareText } from '@/hooks/care/useCareText';
import type { useSheet } from '@/hooks/layout/useSheet';
import { petRoutes } from '@/lib/petRoutes';
import type { Reminder } from '@/lib/storedFormat';
import { isOverdue, type PetReminder } from '@/lib/rules/reminders';
import { showSaveFailure, showToast } from '@/lib/toast';
import { completeReminder, snoozeReminder } from '@/store/reminders';

interface ReminderSheetProps {
  sheet: ReturnType<typeof useSheet<PetReminder>>;
  now: number;
}

export function ReminderSheet({ sheet, now }: ReminderSheetProps) {
  const { t } = useTranslation();
  const text = useCareText();
  if (!sheet.subject) return null;
  const { reminder, pet } = sheet.subject;

  const answer = (action: (seen: Reminder) => Promise<void>, confirmation: string) =>
    sheet.close(() => action(reminder).then(() => showToast(confirmation), showSaveFailure));

  return (
    <Sheet {...sheet.props} title={reminder.title}>
      <View>
        <AppText variant="row">{dotted(pet.name, text.repeat(reminder))}</AppText>
        <AppText color={isOverdue(reminder, now) ? 'danger' : 'quiet'}>
          {text.due(reminder, now)}
        </AppText>
      </View>
      <Button
        label={t('today.sheet.done')}
        icon="checkmark"
        onPress={() => answer(completeReminder, t('today.sheet.logged', { name: pet.name }))}
      />
      <Button
        label={t('today.sheet.snooze')}
        variant="secondary"
        icon="alarm-outline"
        onPress={() => answer(snoozeReminder, t('today.sheet.snoozed'))}
      />
      <Button
        label={t('today.sheet.openPet')}
        variant="plain"
        onPress={() => sheet.close(() => router.navigate(petRoutes.profile(pet.id)))}
      />
    </Sheet>
  );
}
