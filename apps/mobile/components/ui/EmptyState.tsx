import { View } from 'react-native';

import { themedStyles } from '@/hooks/layout/useTheme';

import { AppText } from './AppText';
import { Art, type ArtName } from './Art';
import { Button } from './Button';
import type { IconName } from './Icon';

interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface EmptyStateProps {
  art: ArtName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({ art, title, message, action, secondaryAction }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <Art name={art} />
      <AppText role="heading" aria-level={2} variant="section" centered>
        {title}
      </AppText>
      {message && (
        <AppText color="quiet" centered style={styles.message}>
          {message}
        </AppText>
      )}
      {action && (
        <View style={styles.actions}>
          <Button {...action} />
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xl,
  },
  message: { maxWidth: 320 },
  actions: { gap: space.md, marginTop: space.lg, minWidth: 220, maxWidth: '100%' },
}));
