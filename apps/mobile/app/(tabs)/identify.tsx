import { useTranslation } from 'react-i18next';

import { Analysing } from '@/components/identify/Analysing';
import { FailureNotice } from '@/components/identify/FailureNotice';
import { HistoryButton } from '@/components/identify/HistoryButton';
import { IdentifyActions } from '@/components/identify/IdentifyActions';
import { Viewfinder } from '@/components/identify/Viewfinder';
import { WithNotice } from '@/components/identify/WithNotice';
import { PhotoProblemNotice } from '@/components/photo/PhotoProblemNotice';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { useIdentify } from '@/hooks/identify/useIdentify';

export default function IdentifyScreen() {
  const { t } = useTranslation();
  const { photoUri, hasPhoto, progress, problem, error, pick, send, cancel, discard } =
    useIdentify();
  const note = hasPhoto ? t('identify.earlierPhoto') : undefined;

  return (
    <Screen title={t('common.tabs.identify')} action={<HistoryButton />}>
      <WithNotice
        notice={
          error ? (
            <FailureNotice error={error} />
          ) : (
            <PhotoProblemNotice problem={problem} note={note} />
          )
        }
      >
        <Viewfinder
          photoUri={photoUri}
          empty={!hasPhoto && !progress}
          onDiscard={hasPhoto && !progress ? discard : undefined}
        />
        {progress ? (
          <Analysing progress={progress} onCancel={cancel} />
        ) : (
          <IdentifyActions hasPhoto={hasPhoto} failed={!!error} onSend={send} onPick={pick} />
        )}
      </WithNotice>
      <AppText variant="caption" color="quiet" centered>
        {t('identify.privacy')}
      </AppText>
    </Screen>
  );
}
