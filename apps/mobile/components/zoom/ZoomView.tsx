import { useTranslation } from 'react-i18next';

import { Analysing } from '@/components/identify/Analysing';
import { FailureNotice } from '@/components/identify/FailureNotice';
import { WithNotice } from '@/components/identify/WithNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useZoom } from '@/hooks/identify/useZoom';
import { useRoom } from '@/hooks/layout/useRoom';
import type { FreshResult } from '@/store/identifyFlow';

import { FrameButtons } from './FrameButtons';
import { FramedPhoto } from './FramedPhoto';

export function ZoomView({ result }: { result: FreshResult }) {
  const { t } = useTranslation();
  const { largeText } = useRoom();
  const { region, setRegion, progress, error, foundNothing, send, cancel } = useZoom(result);
  const frame = { region, onChange: setRegion, disabled: progress !== undefined };

  return (
    <Screen back title={t(largeText ? 'identify.zoom.short' : 'identify.zoom.open')}>
      <WithNotice
        notice={
          error ? <FailureNotice error={error} /> : <FramingHint foundNothing={foundNothing} />
        }
      >
        <FramedPhoto photo={result.photo} {...frame} />
        {progress ? (
          <Analysing progress={progress} onCancel={cancel} />
        ) : (
          <>
            <FrameButtons {...frame} />
            <Button
              label={
                error
                  ? t('common.retry')
                  : t(largeText ? 'identify.sendShort' : 'identify.zoom.send')
              }
              icon={error ? 'refresh' : 'scan'}
              onPress={send}
            />
          </>
        )}
      </WithNotice>
      <AppText variant="caption" color="quiet" centered>
        {t('identify.zoom.effect')}
      </AppText>
    </Screen>
  );
}

function FramingHint({ foundNothing }: { foundNothing: boolean }) {
  const { t } = useTranslation();
  if (!foundNothing) return <Notice icon="crop-outline" message={t('identify.zoom.hint')} />;
  return (
    <Notice
      tone="danger"
      title={t('identify.zoom.nothing.title')}
      message={t('identify.zoom.nothing.message')}
    />
  );
}
