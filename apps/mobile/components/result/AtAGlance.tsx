import { mixedBreed, type Breed } from '@petbreed/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useBreedFacts } from '@/hooks/useBreedFacts';
import { themedStyles } from '@/hooks/layout/useTheme';
import { useBreedText } from '@/hooks/useBreedText';
import { openBreed } from '@/lib/navigation';
import { breedOf } from '@/lib/rules/candidates';
import type { SureVerdict } from '@/lib/rules/verdict';

/** What is typical of the answer, and the way to its article. A guess gets none of this. */
export function AtAGlance({ verdict }: { verdict: SureVerdict }) {
  const { t } = useTranslation();
  const textOf = useBreedText();
  const breed = breedOf(verdict.best);

  if (verdict.kind === 'mix')
    return (
      <ArticleCard title={t('result.mix.about')} article={mixedBreed}>
        <AppText>
          {t(verdict.listed.length > 0 ? 'result.mix.looks' : 'result.mix.noBreed')}
        </AppText>
      </ArticleCard>
    );
  if (!breed) return <Notice icon="book-outline" message={t('result.noArticle.long')} />;

  const { name, temperament } = textOf(breed);
  const houseCat = verdict.kind === 'houseCat';
  return (
    <ArticleCard
      title={houseCat ? t('result.houseCat.about') : t('result.about', { breed: name })}
      article={breed}
    >
      <Figures breed={breed} />
      <AppText>{houseCat ? t('result.houseCat.meaning') : temperament.join(' · ')}</AppText>
    </ArticleCard>
  );
}

interface ArticleCardProps {
  title: string;
  article: { id: string };
  children: ReactNode;
}

function ArticleCard({ title, article, children }: ArticleCardProps) {
  return (
    <Card flush testID="facts">
      <Row role="link" title={title} onPress={() => openBreed(article)} />
      <View style={useStyles().body}>{children}</View>
    </Card>
  );
}

const FIGURES = ['size', 'weight', 'lifespan'] as const;

function Figures({ breed }: { breed: Breed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const facts = useBreedFacts()(breed);
  return (
    <View style={styles.figures}>
      {FIGURES.map((figure) => (
        <View key={figure} accessible style={styles.figure}>
          <AppText variant="caption" color="quiet">
            {t(`breed.facts.${figure}`)}
          </AppText>
          <AppText variant="row">{facts[figure]}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  body: { gap: space.md, padding: space.lg, paddingTop: 0 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, maxWidth: '100%', gap: 2 },
}));
