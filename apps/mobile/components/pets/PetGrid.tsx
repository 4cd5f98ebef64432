import { FlatList, View } from 'react-native';

import { useContentStyle } from '@/hooks/useContentStyle';
import { useLargeText } from '@/hooks/useLargeText';
import { useToday } from '@/hooks/useNow';
import { themedStyles } from '@/hooks/useTheme';
import type { Pet } from '@/lib/rules/records';

import { PetCard } from './PetCard';

export function PetGrid({ pets }: { pets: Pet[] }) {
  const styles = useStyles();
  const today = useToday();
  const columns = useLargeText() ? 1 : 2;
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
