import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useCareText } from '@/hooks/care/useCareText';
import { useNow } from '@/hooks/care/useNow';
import type { useSheet } from '@/hooks/layout/useSheet';
import { petRoutes } from '@/lib/petRoutes';
import { remindersToMove } from '@/lib/rules/reminders';
import type { HealthEntry } from '@/lib/storedFormat';
import { useAppStore } from '@/store/appStore';

import { TYPE_ICONS } from './typeIcons';

/** Offered once a dose is saved. Which reminder is the user's choice, and the date their vet's. */
export function ScheduleNextSheet({ sheet }: { sheet: ReturnType<typeof useSheet<HealthEntry>> }) {
  const { t } = useTranslation();
  const text = useCareText();
  const now = useNow();
  const reminders = useAppStore((state) => state.reminders);
  const entry = sheet.subject;
  if (!entry) return null;
  const movable = remindersToMove(entry, reminders, text.title);
  const offer = movable.length > 0 ? 'moveOrAdd' : 'add';

  const openEditor = (params?: Record<string, string>) =>
    sheet.close(() =>
      router.replace(petRoutes.reminderEditor(entry.petId, { follows: entry.id, ...params })),
    );

  return (
    <Sheet {...sheet.props} title={t('health.next.title')}>
      <AppText color="quiet">{t(`health.next.${offer}.message`)}</AppText>
      {movable.length > 0 && (
        <Card flush>
          {movable.map((reminder, index) => (
            <Fragment key={reminder.id}>
              {index > 0 && <Divider />}
              <Row
                icon={TYPE_ICONS[reminder.type]}
                title={t('health.next.move', { title: text.title(reminder) })}
                subtitle={text.status(reminder, now)}
                onPress={() => openEditor({ recordId: reminder.id })}
              />
            </Fragment>
          ))}
        </Card>
      )}
      <Button
        label={t(`health.next.${offer}.button`)}
        variant={movable.length > 0 ? 'secondary' : 'primary'}
        onPress={() => openEditor()}
      />
      <Button label={t('health.next.notNow')} variant="plain" onPress={sheet.props.onClose} />
    </Sheet>
  );
}
