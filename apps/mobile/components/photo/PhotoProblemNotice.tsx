import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { PhotoProblem } from '@/lib/photoPicker';

export function PhotoProblemNotice({ problem }: { problem: PhotoProblem | undefined }) {
  const { t } = useTranslation();
  if (!problem) return null;
  // A web page cannot open the browser's settings.
  const inSettings = problem.endsWith('Denied') && Platform.OS !== 'web';
  const openSettings = {
    label: t('common.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <Notice
      tone="danger"
      title={t(`photo.${problem}.title`)}
      message={t(`photo.${problem}.message`)}
      action={inSettings ? openSettings : undefined}
    />
  );
}
