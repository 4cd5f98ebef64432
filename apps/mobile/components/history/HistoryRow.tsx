import { router, useNavigation } from 'expo-router';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Thumbnail } from '@/components/photo/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { deleteWithUndo } from '@/hooks/identify/useHistory';
import { useResultText } from '@/hooks/identify/useResultText';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';
import { useFormats } from '@/hooks/useFormats';
import type { Identification } from '@/lib/storedFormat';

/** A drag to the right is left to iOS, whose swipe back it is. */
const NEVER = Number.MAX_SAFE_INTEGER;

export const HistoryRow = memo(function HistoryRow({ record }: { record: Identification }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { largeText } = useRoom();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, the mouse drag that swipes a row also ends in a click.
  const dragged = useRef(false);
  const text = useResultText();
  const summary = text.summary(record);
  const date = useFormats().date(record.createdAt);

  const open = () => {
    if (!dragged.current)
      router.navigate({ pathname: '/result', params: { id: record.id, from: 'history' } });
  };
  const remove = async () => {
    if (!(await deleteWithUndo(record, () => navigation.isFocused()))) swipeable.current?.close();
  };

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.container}
      rightThreshold={96}
      dragOffsetFromLeftEdge={NEVER}
      renderRightActions={() => (
        <View aria-hidden style={styles.delete}>
          <Icon name="trash-outline" color="danger" />
          <AppText variant="row" color="danger">
            {t('common.delete')}
          </AppText>
        </View>
      )}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableOpen={remove}
    >
      <Card flush>
        <Row
          role="link"
          title={text.title(record)}
          subtitle={summary ? `${summary}\n${date}` : date}
          leading={<Thumbnail of={{ photoUri: record.photoUri }} size={largeText ? 40 : 56} />}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && remove()
          }
          onPress={open}
          style={styles.row}
        />
      </Card>
    </Swipeable>
  );
});

const useStyles = themedStyles(({ colors, radius, space }) => ({
  container: { marginBottom: 10, borderRadius: radius.card },
  row: { paddingLeft: space.md },
  delete: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.dangerWash,
  },
}));
