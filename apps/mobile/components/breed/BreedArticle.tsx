import { isBreed, type Article } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Bullet } from '@/components/ui/Bullet';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/Row';
import { Tags } from '@/components/ui/Tags';
import { useBreedFacts } from '@/hooks/useBreedFacts';
import { useBreedText } from '@/hooks/useBreedText';

import { BreedTraits } from './BreedTraits';

const FACTS = ['weight', 'height', 'lifespan', 'exercise', 'coat'] as const;

export function BreedArticle({ article }: { article: Article }) {
  const { t } = useTranslation();
  const factsOf = useBreedFacts();
  const { temperament, careTips } = useBreedText()(article);
  const facts = isBreed(article) && factsOf(article);
  return (
    <>
      {facts && (
        <Card icon="resize-outline" title={t('breed.typicalAdult')}>
          {FACTS.map((fact) => (
            <FactRow key={fact} label={t(`breed.facts.${fact}`)} value={facts[fact]} />
          ))}
        </Card>
      )}
      <BreedTraits article={article} />
      <Card icon="heart-outline" title={t('breed.temperament')}>
        {isBreed(article) ? (
          <>
            <Tags labels={temperament} />
            <AppText color="quiet">{t('breed.individualsDiffer')}</AppText>
          </>
        ) : (
          <AppText>{t('breed.mixed.temperament')}</AppText>
        )}
      </Card>
      <Card icon="paw-outline" title={t('breed.careTips')}>
        {careTips.map((tip) => (
          <Bullet key={tip}>
            <AppText>{tip}</AppText>
          </Bullet>
        ))}
      </Card>
    </>
  );
}
