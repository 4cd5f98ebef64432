import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  message?: string;
  title?: string;
  /** `danger` is for something that just went wrong, and is announced. */
  tone?: 'info' | 'warning' | 'danger';
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

const TONES = {
  info: { icon: 'information-circle-outline', color: 'quiet' },
  warning: { icon: 'warning-outline', color: 'accent' },
  danger: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

/** An inline message or banner. */
export function Notice({ title, message, tone = 'info', icon, action }: NoticeProps) {
  const styles = useStyles();
  const { largeText } = useRoom();
  const alert = tone === 'danger';

  useEffect(() => {
    if (alert)
      AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
  }, [alert, title, message]);

  return (
    <View role={alert ? 'alert' : undefined} style={[styles.notice, styles[tone]]}>
      {!largeText && <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />}
      <View style={styles.texts}>
        {title && <AppText variant="row">{title}</AppText>}
        {message && <AppText>{message}</AppText>}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="row" color="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  info: { backgroundColor: colors.card, borderColor: colors.hairline },
  warning: { backgroundColor: colors.accentWash, borderColor: colors.accentEdge },
  danger: { backgroundColor: colors.dangerWash, borderColor: colors.dangerEdge },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -space.sm },
}));
