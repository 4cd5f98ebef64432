import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { ArtName } from '@/components/ui/Art';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useContentStyle } from '@/hooks/layout/useContentStyle';
import { useTheme } from '@/hooks/layout/useTheme';
import type { Pet } from '@/lib/storedFormat';

interface RecordListProps<Item> {
  pet: Pet;
  title: string;
  records: Item[];
  renderRecord: (record: Item, index: number) => ReactElement;
  /** About how many fill a screen. Only those are drawn at first. */
  perScreen: number;
  add: { label: string; onPress: () => void };
  empty: { art: ArtName; title: string; message: string };
  notice?: ReactElement;
  footer?: ReactNode;
}

/** The screen that Health Log, Reminders and Growth share: one pet's records, and Add. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { pet, title, records, renderRecord, perScreen, add, empty, notice, footer } = props;
  const { space } = useTheme();
  return (
    <Screen
      back
      layout="fixed"
      title={title}
      subtitle={pet.name}
      action={records.length > 0 && <IconButton primary icon="add" {...add} />}
      footer={footer}
    >
      <FlatList
        data={records}
        renderItem={({ item, index }) => renderRecord(item, index)}
        initialNumToRender={perScreen}
        windowSize={5}
        contentContainerStyle={[useContentStyle(), { gap: space.md }]}
        ListHeaderComponent={notice}
        ListEmptyComponent={<EmptyState {...empty} action={{ ...add, icon: 'add' }} />}
      />
    </Screen>
  );
}
