import { FlatList, View } from 'react-native';

import { useContentStyle } from '@/hooks/layout/useContentStyle';
import { useRoom } from '@/hooks/layout/useRoom';
import { useToday } from '@/hooks/care/useNow';
import { themedStyles } from '@/hooks/layout/useTheme';
import type { Pet } from '@/lib/storedFormat';

import { PetCard } from './PetCard';

export function PetGrid({ pets }: { pets: Pet[] }) {
  const styles = useStyles();
  const today = useToday();
  const columns = useRoom().largeText ? 1 : 2;
  return (
    <FlatList
      key={columns}
      data={pets}
      numColumns={columns}
      initialNumToRender={3}
      windowSize={3}
      contentContainerStyle={useContentStyle()}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, columns === 2 && (index % 2 ? styles.right : styles.left)]}>
          <PetCard pet={item} today={today} />
        </View>
      )}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  cell: { paddingBottom: space.md },
  left: { width: '50%', paddingRight: space.md / 2 },
  right: { width: '50%', paddingLeft: space.md / 2 },
}));
