import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { dotted, useCareText } from '@/hooks/care/useCareText';
import { useSheet } from '@/hooks/layout/useSheet';
import { petRoutes } from '@/lib/petRoutes';
import { isOverdue, type PetReminder } from '@/lib/rules/reminders';
import { wasDoneToday } from '@/lib/rules/turns';
import { showSaveFailure, showToast } from '@/lib/toast';
import { completeReminder, snoozeReminder } from '@/store/reminders';

interface ReminderSheetProps {
  sheet: ReturnType<typeof useSheet<PetReminder>>;
  now: number;
  /** The pet's own page needs no Open pet, and has Back and Edit where a toast would lie. */
  onProfile?: boolean;
}

/** Done or Snooze, for a reminder that is due. */
export function ReminderSheet({ sheet, now, onProfile }: ReminderSheetProps) {
  const { t } = useTranslation();
  const text = useCareText();
  const again = useSheet();
  if (!sheet.subject) return null;
  const { reminder, pet } = sheet.subject;
  const title = text.title(reminder);
  const overdue = isOverdue(reminder, now);
  const position = onProfile ? 'bottom' : 'top';

  const complete = () =>
    completeReminder(reminder).then((undo) => {
      if (!undo) return;
      showToast(t('reminders.sheet.logged', { name: pet.name }), {
        position,
        action: { label: t('common.undo'), onPress: () => void undo().catch(showSaveFailure) },
      });
    }, showSaveFailure);

  const snooze = () =>
    snoozeReminder(reminder).then((snoozed) => {
      if (!snoozed) return;
      const when = text.due(snoozed, Date.now());
      showToast(t('reminders.sheet.snoozed', { when }), { position });
    }, showSaveFailure);

  return (
    <>
      <Sheet {...sheet.props} title={title}>
        <View>
          <AppText variant="row">{dotted(pet.name, text.repeat(reminder))}</AppText>
          <AppText color={overdue ? 'danger' : 'quiet'}>{text.due(reminder, now)}</AppText>
        </View>
        {overdue && reminder.repeatUnit !== 'none' && (
          <AppText variant="caption" color="quiet">
            {t('reminders.sheet.waitsForDone')}
          </AppText>
        )}
        <Button
          label={t('reminders.sheet.done')}
          icon="checkmark"
          onPress={() => sheet.close(wasDoneToday(reminder, Date.now()) ? again.open : complete)}
        />
        <Button
          label={t('reminders.sheet.snooze')}
          variant="secondary"
          icon="alarm-outline"
          onPress={() => sheet.close(snooze)}
        />
        {!onProfile && (
          <Button
            label={t('reminders.sheet.openPet')}
            variant="plain"
            onPress={() => sheet.close(() => router.navigate(petRoutes.profile(pet.id)))}
          />
        )}
      </Sheet>
      <ConfirmDialog
        {...again.props}
        title={t('reminders.again.question')}
        message={t('reminders.again.message', {
          title,
          time: text.time(reminder.lastDoneAt ?? now),
        })}
        confirmLabel={t('reminders.again.confirm')}
        onConfirm={() => again.close(complete)}
      />
    </>
  );
}
