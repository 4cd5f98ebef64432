import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { petRoutes } from '@/lib/petRoutes';

export function NoPets({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const action = {
    label: t('pets.addFirst'),
    onPress: () => router.navigate(petRoutes.editor()),
  };
  return <EmptyState art="pair" title={title} message={message} action={action} />;
}
