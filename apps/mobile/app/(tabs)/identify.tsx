import { useTranslation } from 'react-i18next';

import { Analysing } from '@/components/identify/Analysing';
import { HistoryButton } from '@/components/identify/HistoryButton';
import { IdentifyActions } from '@/components/identify/IdentifyActions';
import { Viewfinder } from '@/components/identify/Viewfinder';
import { PhotoProblemNotice } from '@/components/photo/PhotoProblemNotice';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { useIdentify } from '@/hooks/identify/useIdentify';

export default function IdentifyScreen() {
  const { t } = useTranslation();
  const { photoUri, hasPhoto, progress, problem, error, pick, send, cancel, discard } =
    useIdentify();

  return (
    <Screen title={t('common.tabs.identify')} action={<HistoryButton />}>
      <PhotoProblemNotice
        problem={problem}
        note={hasPhoto ? t('identify.earlierPhoto') : undefined}
      />
      <Viewfinder
        photoUri={photoUri}
        empty={!hasPhoto && !progress}
        compact={problem !== undefined}
        onDiscard={hasPhoto && !progress ? discard : undefined}
      />
      {progress ? (
        <Analysing progress={progress} onCancel={cancel} />
      ) : (
        <IdentifyActions hasPhoto={hasPhoto} error={error} onSend={send} onPick={pick} />
      )}
      <AppText variant="caption" color="quiet" centered>
        {t('identify.privacy')}
      </AppText>
    </Screen>
  );
}
