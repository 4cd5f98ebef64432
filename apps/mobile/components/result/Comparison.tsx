import type { Breed } from '@petbreed/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArticleText } from '@/components/breed/ArticleText';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { useBreedFacts } from '@/hooks/identify/useBreedFacts';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';

type Pair = [Breed, Breed];

/** Two close matches side by side, so that someone who can see the animal can judge. */
export function Comparison({ pair }: { pair: Pair }) {
  const { t } = useTranslation();
  const factsOf = useBreedFacts();
  const names = !useRoom().largeText && (
    <Columns pair={pair} cell={({ name }) => <BreedName name={name} />} />
  );

  const factText = (text: (facts: ReturnType<typeof factsOf>) => string) => (breed: Breed) => (
    <AppText>{text(factsOf(breed))}</AppText>
  );

  return (
    <Card icon="git-compare-outline" title={t('result.compare')} testID="comparison">
      {names}
      <Aspect
        label={t('breed.facts.size')}
        pair={pair}
        cell={factText(({ size, weight, height }) => [size, weight, height].join('\n'))}
      />
      <Aspect label={t('breed.facts.coat')} pair={pair} cell={factText(({ coat }) => coat)} />
      <Aspect
        label={t('breed.traits')}
        names={names}
        pair={pair}
        cell={({ traits }) => <ArticleText variant="caption">{traits}</ArticleText>}
      />
    </Card>
  );
}

interface ColumnsProps {
  pair: Pair;
  cell: (breed: Breed) => ReactNode;
}

interface AspectProps extends ColumnsProps {
  label: string;
  /** Repeats the column headings over long cells, since the first ones scroll away. */
  names?: ReactNode;
}

function Aspect({ label, names, ...columns }: AspectProps) {
  const styles = useStyles();
  return (
    <>
      <Divider />
      <View style={styles.aspect}>
        <AppText variant="captionBold" color="quiet">
          {label}
        </AppText>
        {names}
        <Columns {...columns} />
      </View>
    </>
  );
}

/** Large text leaves no room for two columns, so each cell is named and they stack. */
function Columns({ pair, cell }: ColumnsProps) {
  const styles = useStyles();
  const { largeText } = useRoom();
  return (
    <View style={[styles.cells, !largeText && styles.sideBySide]}>
      {pair.map((breed) => (
        <View
          key={breed.id}
          accessible
          accessibilityHint={breed.name}
          style={!largeText && styles.column}
        >
          {largeText && <BreedName name={breed.name} />}
          {cell(breed)}
        </View>
      ))}
    </View>
  );
}

function BreedName({ name }: { name: string }) {
  return (
    <AppText variant="label" color="accent">
      {name}
    </AppText>
  );
}

const useStyles = themedStyles(({ space }) => ({
  aspect: { gap: space.xs },
  cells: { gap: space.lg },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
}));
