import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useLargeText } from '@/hooks/useLargeText';

export function HistoryButton() {
  const { t } = useTranslation();
  const button = {
    label: t('history.title'),
    icon: 'time-outline' as const,
    onPress: () => router.navigate('/history'),
  };
  return useLargeText() ? <IconButton {...button} /> : <Button {...button} variant="plain" />;
}
