import type { Breed } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Bullet } from '@/components/ui/Bullet';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/Row';
import { PillTags } from '@/components/ui/Tag';
import { useBreedFacts } from '@/hooks/identify/useBreedFacts';

import { ArticleText, EnglishOnlyNote } from './ArticleText';

const FACTS = ['weight', 'height', 'lifespan', 'exercise', 'coat'] as const;

export function BreedArticle({ breed }: { breed: Breed }) {
  const { t } = useTranslation();
  const facts = useBreedFacts()(breed);
  return (
    <>
      <EnglishOnlyNote />
      <Card icon="eye-outline" title={t('breed.traits')}>
        <ArticleText>{breed.traits}</ArticleText>
      </Card>
      <Card icon="heart-outline" title={t('breed.temperament')}>
        <PillTags labels={breed.temperament} />
        <AppText color="quiet">{t('breed.individualsDiffer')}</AppText>
      </Card>
      <Card icon="resize-outline" title={t('breed.typicalAdult')}>
        {FACTS.map((fact) => (
          <FactRow key={fact} label={t(`breed.facts.${fact}`)} value={facts[fact]} />
        ))}
      </Card>
      <Card icon="paw-outline" title={t('breed.careTips')}>
        {breed.careTips.map((tip) => (
          <Bullet key={tip}>
            <ArticleText>{tip}</ArticleText>
          </Bullet>
        ))}
      </Card>
    </>
  );
}
