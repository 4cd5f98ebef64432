import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Progress } from '@/hooks/identify/useRecognition';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';

export function Analysing({ progress, onCancel }: { progress: Progress; onCancel: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const status = t(`identify.progress.${progress}`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(status), [status]);

  return (
    <>
      <View role="status" style={styles.status}>
        <ActivityIndicator color={colors.accent} aria-label={status} />
        <AppText variant="row" style={styles.text}>
          {status}
        </AppText>
      </View>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        disabled={progress === 'preparing'}
        onPress={onCancel}
      />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    minHeight: 52,
  },
  text: { flexShrink: 1 },
}));
