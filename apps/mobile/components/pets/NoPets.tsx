import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { petRoutes } from '@/lib/petRoutes';

export function NoPets(props: Omit<ComponentProps<typeof EmptyState>, 'art' | 'action'>) {
  const { t } = useTranslation();
  const action = {
    label: t('pets.addFirst'),
    onPress: () => router.navigate(petRoutes.editor()),
  };
  return <EmptyState art="pair" action={action} {...props} />;
}
