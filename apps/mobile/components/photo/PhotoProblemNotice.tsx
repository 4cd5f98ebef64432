import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { openSettingsAction } from '@/lib/openSettings';
import type { PhotoProblem } from '@/lib/photoPicker';

interface PhotoProblemNoticeProps {
  problem: PhotoProblem | undefined;
  /** Ends the message. */
  note?: string;
}

export function PhotoProblemNotice({ problem, note }: PhotoProblemNoticeProps) {
  const { t } = useTranslation();
  if (!problem) return null;
  // A web page cannot open the browser's settings.
  const inSettings = problem.endsWith('Denied') && Platform.OS !== 'web';
  return (
    <Notice
      tone="danger"
      title={t(`photo.${problem}.title`)}
      message={[t(`photo.${problem}.message`), note].filter(Boolean).join(' ')}
      action={inSettings ? openSettingsAction() : undefined}
    />
  );
}
