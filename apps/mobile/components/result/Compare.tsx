import type { Breed } from '@petbreed/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BreedPortrait } from '@/components/portrait/BreedPortrait';
import { Divider } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useSheet } from '@/hooks/layout/useSheet';
import { themedStyles } from '@/hooks/layout/useTheme';
import { useBreedText } from '@/hooks/useBreedText';
import { pairsOf, type Pair } from '@/lib/rules/differences';

import { ActionRow } from './ActionRow';
import { Comparison } from './Comparison';

/** The row that opens a comparison of any two of these breeds, starting with the best two. */
export function Compare({ breeds }: { breeds: Breed[] }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [chosen, setChosen] = useState(0);
  const pairs = pairsOf(breeds);
  const pair = pairs[chosen];
  if (!pair) return null;

  return (
    <>
      <Divider />
      <ActionRow
        icon="git-compare-outline"
        title={t('result.compare.open')}
        onPress={() => sheet.open()}
      />
      <Sheet
        {...sheet.props}
        title={t('result.compare.title')}
        footer={
          pairs.length > 1 && <PairChoices pairs={pairs} chosen={chosen} onChoose={setChosen} />
        }
      >
        <Comparison pair={pair} />
      </Sheet>
    </>
  );
}

interface PairChoicesProps {
  pairs: Pair[];
  chosen: number;
  onChoose: (index: number) => void;
}

function PairChoices({ pairs, chosen, onChoose }: PairChoicesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const textOf = useBreedText();
  return (
    <View role="radiogroup" aria-label={t('result.compare.whichPair')} style={styles.pairs}>
      {pairs.map(([first, second], index) => (
        <Touchable
          key={`${first.id} ${second.id}`}
          role="radio"
          aria-checked={index === chosen}
          aria-label={t('result.compare.pair', {
            first: textOf(first).name,
            second: textOf(second).name,
          })}
          onPress={() => onChoose(index)}
          style={[styles.pair, index === chosen && styles.chosen]}
        >
          {[first, second].map(({ id, species }) => (
            <BreedPortrait key={id} breedId={id} species={species} size={36} />
          ))}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  pairs: { flexDirection: 'row', gap: space.sm },
  pair: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
}));
