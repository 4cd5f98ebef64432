import { View, type ViewProps } from 'react-native';

import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';

import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';

interface CardProps extends ViewProps {
  title?: string;
  icon?: IconName;
  /** No padding, for a card of rows that bring their own. */
  flush?: boolean;
}

export function Card({ title, icon, flush, style, children, ...props }: CardProps) {
  const styles = useStyles();
  const { largeText } = useRoom();
  return (
    <View style={[styles.card, !flush && styles.padded, style]} {...props}>
      {title && (
        <View style={styles.heading}>
          {icon && !largeText && <IconTile name={icon} />}
          <AppText role="heading" aria-level={2} variant="row" style={styles.title}>
            {title}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
