import type { Breed } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EnglishOnlyNote } from '@/components/breed/ArticleText';
import { openBreed } from '@/lib/navigation';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { PillTags } from '@/components/ui/Tag';
import { useBreedFacts } from '@/hooks/identify/useBreedFacts';
import { themedStyles } from '@/hooks/layout/useTheme';

const FACTS = ['size', 'weight', 'lifespan'] as const;

/** What is typical of the best match's breed, and the way to its article. */
export function AtAGlance({ breed }: { breed: Breed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const facts = useBreedFacts()(breed);
  return (
    <Card flush>
      <Row
        role="link"
        title={t('result.about', { breed: breed.name })}
        onPress={() => openBreed(breed)}
      />
      <Divider />
      <View style={styles.body}>
        <View style={styles.facts}>
          {FACTS.map((fact) => (
            <View key={fact} accessible style={styles.fact}>
              <AppText variant="caption" color="quiet">
                {t(`breed.facts.${fact}`)}
              </AppText>
              <AppText variant="row">{facts[fact]}</AppText>
            </View>
          ))}
        </View>
        <PillTags labels={breed.temperament} />
        <EnglishOnlyNote />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  body: { gap: space.md, padding: space.lg, paddingTop: space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: { flexGrow: 1, maxWidth: '100%', gap: 2 },
}));
