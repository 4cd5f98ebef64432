import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useRoom } from '@/hooks/layout/useRoom';
import { useTheme } from '@/hooks/layout/useTheme';

export function HistoryButton() {
  const { t } = useTranslation();
  const button = {
    label: t('history.title'),
    icon: 'time-outline' as const,
    onPress: () => router.navigate('/history'),
  };
  const { space } = useTheme();
  if (useRoom().largeText) return <IconButton {...button} />;
  return <Button {...button} variant="plain" style={{ marginRight: -space.md }} />;
}
