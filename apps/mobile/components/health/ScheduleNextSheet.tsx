import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useCareText } from '@/hooks/care/useCareText';
import type { useSheet } from '@/hooks/layout/useSheet';
import { petRoutes } from '@/lib/petRoutes';
import type { HealthEntry } from '@/lib/storedFormat';
import { matchingReminder } from '@/lib/rules/reminders';
import { useAppStore } from '@/store/appStore';

/** Offered once a vaccination or deworming is saved. The date is left to the user's vet. */
export function ScheduleNextSheet({ sheet }: { sheet: ReturnType<typeof useSheet<HealthEntry>> }) {
  const { t } = useTranslation();
  const text = useCareText();
  const reminders = useAppStore((state) => state.reminders);
  const entry = sheet.subject;
  const existing = entry && matchingReminder(entry, reminders);

  const openEditor = (params?: Record<string, string>) =>
    entry &&
    sheet.close(() =>
      router.replace(petRoutes.reminderEditor(entry.petId, { follows: entry.id, ...params })),
    );

  return (
    <Sheet {...sheet.props} title={t('health.next.title')}>
      <AppText color="quiet">
        {existing
          ? t('health.next.existing', { title: existing.title, date: text.date(existing.dueAt) })
          : t('health.next.message')}
      </AppText>
      {existing && (
        <Button
          label={t('health.next.move')}
          onPress={() => openEditor({ recordId: existing.id })}
        />
      )}
      <Button
        label={t(existing ? 'health.next.addAnother' : 'health.next.schedule')}
        variant={existing ? 'secondary' : 'primary'}
        onPress={() => openEditor()}
      />
      <Button label={t('health.next.notNow')} variant="plain" onPress={sheet.props.onClose} />
    </Sheet>
  );
}
