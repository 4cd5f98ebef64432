import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Disclaimer } from '@/components/disclaimer/Disclaimer';
import { Button } from '@/components/ui/Button';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { Tag } from '@/components/ui/Tag';
import { useAfterFirstFrame } from '@/hooks/layout/useAfterFirstFrame';
import { usePhotoFrame } from '@/hooks/photo/usePhotoFrame';
import { useStoredPhoto } from '@/hooks/photo/useStoredPhoto';
import { backToIdentify } from '@/lib/navigation';
import { formatDate } from '@/lib/rules/dates';
import type { Identification } from '@/lib/storedFormat';
import { verdictOf } from '@/lib/rules/verdict';

import { Findings } from './Findings';
import { HowToRead, PhotoTips } from './Guidance';
import { ResultActions } from './ResultActions';
import { ResultHero } from './ResultHero';
import { headline, spokenResult } from './verdictText';

export function ResultView({ record, reopened }: { record: Identification; reopened: boolean }) {
  const { t, i18n } = useTranslation();
  const photoUri = useStoredPhoto(record.photoUri);
  const verdict = verdictOf(record);
  const frame = usePhotoFrame(photoUri, verdict.kind === 'unsure');
  const drawn = useAfterFirstFrame();
  const species = verdict.kind === 'none' ? undefined : verdict.species;

  const spoken = spokenResult(t, record);
  // Browsers lack this call, and read the verdict as a live region.
  useEffect(
    () => AccessibilityInfo.announceForAccessibilityWithOptions?.(spoken, { queue: true }),
    [spoken],
  );

  return (
    <HeroScreen
      title={headline(t, verdict)}
      hero={<ResultHero verdict={verdict} photoUri={photoUri} frame={frame} />}
      pictureHeight={frame.height}
      footer={<Disclaimer pinned species={species} />}
    >
      {reopened && (
        <Tag
          tone="quiet"
          icon="time-outline"
          label={t('result.fromHistory', { date: formatDate(record.createdAt, i18n.language) })}
        />
      )}
      {species ? (
        <>
          <Findings record={record} />
          {drawn && (
            <>
              <ResultActions record={record} species={species} />
              <Button label={t('result.another')} icon="scan" onPress={backToIdentify} />
              <HowToRead species={species} />
            </>
          )}
        </>
      ) : (
        <>
          <Button label={t('common.retry')} icon="refresh" onPress={backToIdentify} />
          <PhotoTips />
        </>
      )}
    </HeroScreen>
  );
}
