import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Disclaimer } from '@/components/disclaimer/Disclaimer';
import { Button } from '@/components/ui/Button';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { useZoomEntry } from '@/hooks/identify/useResult';
import { useResultText } from '@/hooks/identify/useResultText';
import { useAfterFirstFrame } from '@/hooks/layout/useAfterFirstFrame';
import { usePhotoFrame } from '@/hooks/photo/usePhotoFrame';
import { useStoredPhoto } from '@/hooks/photo/useStoredPhoto';
import { backToIdentify } from '@/lib/navigation';
import { breedsOf } from '@/lib/rules/candidates';
import { isSure, verdictOf } from '@/lib/rules/verdict';
import type { Identification } from '@/lib/storedFormat';

import { AtAGlance } from './AtAGlance';
import { CandidateList } from './CandidateList';
import { Compare } from './Compare';
import { HowToRead, PhotoTips } from './Guidance';
import { ResultActions } from './ResultActions';
import { ResultHero } from './ResultHero';
import { ShareButton } from './ShareButton';

export function ResultView({ record, reopened }: { record: Identification; reopened: boolean }) {
  const { t } = useTranslation();
  const text = useResultText();
  const photoUri = useStoredPhoto(record.photoUri);
  const verdict = verdictOf(record);
  const frame = usePhotoFrame(photoUri);
  const drawn = useAfterFirstFrame();
  const species = verdict.kind === 'none' ? undefined : verdict.species;

  const spoken = text.spoken(verdict);
  // Browsers lack this call, and read the verdict as a live region.
  useEffect(
    () => AccessibilityInfo.announceForAccessibilityWithOptions?.(spoken, { queue: true }),
    [spoken],
  );

  return (
    <HeroScreen
      title={text.headline(verdict)}
      hero={<ResultHero verdict={verdict} photoUri={photoUri} frame={frame} />}
      pictureHeight={frame.height}
      action={verdict.kind !== 'none' && <ShareButton verdict={verdict} photoUri={photoUri} />}
      footer={<Disclaimer pinned aboutPhoto species={species} />}
    >
      {!species && <WaysOn record={record} />}
      {'listed' in verdict && (
        <CandidateList verdict={verdict}>
          <Compare breeds={breedsOf(record.candidates)} />
        </CandidateList>
      )}
      {isSure(verdict) ? <AtAGlance verdict={verdict} /> : <PhotoTips />}
      {species && drawn && (
        <>
          <ResultActions record={record} species={species} reopened={reopened} />
          <HowToRead species={species} />
          <Button label={t('result.another')} icon="scan" onPress={backToIdentify} />
        </>
      )}
    </HeroScreen>
  );
}

/** When nothing was found. A small animal is the likeliest cause, so zooming comes first. */
function WaysOn({ record }: { record: Identification }) {
  const { t } = useTranslation();
  const openZoom = useZoomEntry(record);
  return (
    <>
      {openZoom && (
        <Button label={t('identify.zoom.open')} icon="crop-outline" onPress={openZoom} />
      )}
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant={openZoom ? 'secondary' : 'primary'}
        onPress={backToIdentify}
      />
    </>
  );
}
