import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BreedPortrait } from '@/components/portrait/BreedPortrait';
import { AppText } from '@/components/ui/AppText';
import { useBreedFacts } from '@/hooks/useBreedFacts';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';
import { useBreedText } from '@/hooks/useBreedText';
import { differencesOf, type Difference, type Pair } from '@/lib/rules/differences';

/** More would add little. */
const MOST_SHOWN = 5;

/** Two breeds side by side, so that someone who can see the animal can judge. */
export function Comparison({ pair }: { pair: Pair }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const textOf = useBreedText();
  const { largeText, short } = useRoom();
  const portraitSize = largeText ? 64 : short ? 88 : 128;
  const differences = differencesOf(pair).slice(0, MOST_SHOWN);

  return (
    <View testID="comparison" style={styles.comparison}>
      <View style={!largeText && styles.columns}>
        {pair.map((breed) => (
          <View key={breed.id} style={[styles.breed, largeText ? styles.beside : styles.column]}>
            <BreedPortrait breedId={breed.id} species={breed.species} size={portraitSize} />
            <AppText variant="row" centered={!largeText} style={styles.name}>
              {textOf(breed).name}
            </AppText>
          </View>
        ))}
      </View>
      <View>
        {differences.map((difference) => (
          <DifferenceRow key={difference.aspect} pair={pair} difference={difference} />
        ))}
      </View>
      <AppText variant="caption" color="quiet" centered>
        {t(differences.length > 0 ? 'result.compare.typical' : 'result.compare.alike')}
      </AppText>
    </View>
  );
}

function DifferenceRow({ pair, difference }: { pair: Pair; difference: Difference }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const textOf = useBreedText();
  const factsOf = useBreedFacts();
  const { largeText } = useRoom();
  const label = t(`result.compare.aspects.${difference.aspect}`);
  const cells = ([0, 1] as const).map((side) => ({
    name: textOf(pair[side]).name,
    value:
      'traits' in difference
        ? t(`result.compare.traits.${difference.traits[side]}`)
        : factsOf(pair[side])[difference.aspect],
  }));
  const named = cells.map(({ name, value }) => `${name}: ${value}`);

  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...named].join('. ')}
      testID="difference"
      style={styles.difference}
    >
      <AppText variant="caption" color="quiet" centered={!largeText}>
        {label}
      </AppText>
      {/* Large text leaves no room for two columns, so each value is named and they stack. */}
      {largeText ? (
        named.map((line) => <AppText key={line}>{line}</AppText>)
      ) : (
        <View style={styles.columns}>
          {cells.map(({ name, value }) => (
            <AppText key={name} variant="row" centered style={styles.column}>
              {value}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  comparison: { gap: space.sm },
  columns: { flexDirection: 'row', gap: space.lg },
  column: { flex: 1 },
  breed: { alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
  beside: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  difference: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
}));
