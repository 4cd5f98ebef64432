import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import { Disclaimer } from '@/components/disclaimer/Disclaimer';
import { Button } from '@/components/ui/Button';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { Tag } from '@/components/ui/Tag';
import { useLargeText } from '@/hooks/useLargeText';
import { usePhotoShape } from '@/hooks/usePhotoShape';
import { useStoredPhoto } from '@/hooks/useStoredPhoto';
import { useTheme } from '@/hooks/useTheme';
import { backToIdentify } from '@/lib/navigation';
import { formatDate } from '@/lib/rules/dates';
import type { Identification } from '@/lib/rules/records';
import { verdictOf } from '@/lib/rules/verdict';

import { Findings } from './Findings';
import { HowToRead, PhotoTips } from './Guidance';
import { ResultActions } from './ResultActions';
import { ResultHero } from './ResultHero';
import { headline, spokenResult } from './verdictText';

export function ResultView({ record, reopened }: { record: Identification; reopened: boolean }) {
  const { t, i18n } = useTranslation();
  const photoUri = useStoredPhoto(record.photoUri);
  const photoHeight = usePhotoHeight(photoUri);
  const verdict = verdictOf(record);
  const species = verdict.kind === 'none' ? undefined : verdict.species;

  const spoken = spokenResult(t, record);
  useEffect(
    () => AccessibilityInfo.announceForAccessibilityWithOptions?.(spoken, { queue: true }),
    [spoken],
  );

  return (
    <HeroScreen
      title={headline(t, verdict)}
      hero={<ResultHero verdict={verdict} photoUri={photoUri} photoHeight={photoHeight} />}
      pictureHeight={photoHeight}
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
          <ResultActions record={record} species={species} />
          <Button label={t('result.another')} icon="scan" onPress={backToIdentify} />
          <HowToRead />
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

/** The photo fills the width if it can, while the verdict and the disclaimer stay in view. */
function usePhotoHeight(uri: string | undefined) {
  const window = useWindowDimensions();
  const width = Math.min(window.width, useTheme().size.content);
  const tallest = window.height * (useLargeText() ? 0.22 : 0.42);
  const fullWidth = width / (usePhotoShape(uri) ?? 1);
  return Math.round(Math.min(tallest, Math.max(fullWidth, width / 2)));
}
