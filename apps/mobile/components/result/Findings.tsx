import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { breedOf } from '@/lib/rules/candidates';
import type { Identification } from '@/lib/storedFormat';
import { verdictOf } from '@/lib/rules/verdict';

import { AtAGlance } from './AtAGlance';
import { CandidateList } from './CandidateList';
import { PhotoTips } from './Guidance';

/** What lies between the verdict and the actions, for a cat or a dog. */
export function Findings({ record }: { record: Identification }) {
  const { t } = useTranslation();
  const { kind } = verdictOf(record);
  const [best, ...others] = record.candidates;
  const article = breedOf(best);
  const runnersUp = kind !== 'unsure' && (
    <CandidateList title={t('result.alsoLooksLike')} candidates={others} />
  );

  return (
    <>
      {kind === 'unsure' && (
        <CandidateList title={t('result.looksMostLike')} candidates={record.candidates} leading />
      )}
      {article && <AtAGlance breed={article} />}
      {kind === 'match' && !article && (
        <Notice icon="book-outline" message={t('result.noArticle.long')} />
      )}
      {runnersUp}

      {kind !== 'match' && <PhotoTips />}
    </>
  );
}
