import { useTranslation } from 'react-i18next';

import { PhotoProblemNotice } from '@/components/photo/PhotoProblemNotice';
import { Notice } from '@/components/ui/Notice';
import { problemOf } from '@/lib/photoPicker';
import { RecognitionError } from '@/lib/recognizer/types';

/** Why a photo that was sent, or was about to be, got no answer. */
export function FailureNotice({ error }: { error: Error }) {
  const { t } = useTranslation();
  if (!(error instanceof RecognitionError))
    return <PhotoProblemNotice problem={problemOf(error)} />;
  const lost = error.reason === 'photoLost';
  return (
    <Notice
      tone="danger"
      icon={lost ? undefined : 'cloud-offline-outline'}
      title={t(lost ? 'identify.lost' : 'identify.failed')}
      message={t(`identify.reason.${error.reason}`)}
    />
  );
}
