import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Disclaimer } from '@/components/disclaimer/Disclaimer';
import { AlertsBanner } from '@/components/reminders/AlertsBanner';
import { DueReminderRow } from '@/components/reminders/DueReminderRow';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/Header';
import { useContentStyle } from '@/hooks/layout/useContentStyle';
import { useNotificationStatus } from '@/hooks/care/useNotificationStatus';
import { useSheet } from '@/hooks/layout/useSheet';
import { themedStyles } from '@/hooks/layout/useTheme';
import { toIsoDate } from '@/lib/rules/dates';
import type { Pet } from '@/lib/storedFormat';
import { dueWithin, type PetReminder } from '@/lib/rules/reminders';
import { useAppStore } from '@/store/appStore';

import { TipCard } from './TipCard';

type Item = PetReminder | 'tipsHeading' | Pet;

const keyOf = (item: Item) =>
  typeof item === 'string' ? item : 'reminder' in item ? `due ${item.reminder.id}` : item.id;

const DAYS_AHEAD = 7;
const ROWS_PER_SCREEN = 8;

/** The reminders that are due, then a tip card for each pet. */
export function TodayList({ pets, now }: { pets: Pet[]; now: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet<PetReminder>();
  const reminders = useAppStore((state) => state.reminders);
  const due = useMemo(() => dueWithin(DAYS_AHEAD, reminders, pets, now), [reminders, pets, now]);
  // A browser can never alert. Reminders and Settings say so, and Today need not every day.
  const canMend = useNotificationStatus()?.action !== undefined;
  const items: Item[] = [...due, 'tipsHeading', ...pets];

  function renderItem({ item }: { item: Item }) {
    if (item === 'tipsHeading') {
      return (
        <View style={styles.stack}>
          <SectionTitle title={t('today.tips')} />
          <Disclaimer />
        </View>
      );
    }
    if ('reminder' in item) {
      return <DueReminderRow {...item} now={now} namesPet onOpen={sheet.open} />;
    }
    return <TipCard pet={item} today={toIsoDate(now)} />;
  }

  const header = (
    <View style={styles.stack}>
      <SectionTitle title={t('today.due')} />
      {canMend && reminders.some(({ enabled }) => enabled) && <AlertsBanner />}
      {due.length === 0 && <AppText color="quiet">{t('today.nothingDue')}</AppText>}
    </View>
  );

  return (
    <>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        // A screenful: the reminders, then the heading and two of the tall tip cards at most.
        initialNumToRender={Math.min(due.length + 3, ROWS_PER_SCREEN)}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={[useContentStyle(), styles.stack]}
        ListHeaderComponent={header}
      />
      <ReminderSheet sheet={sheet} now={now} />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ stack: { gap: space.md } }));
