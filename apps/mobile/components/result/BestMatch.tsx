import type { Species } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';
import { openBreed } from '@/lib/navigation';
import { breedOf } from '@/lib/rules/candidates';
import type { Candidate } from '@/lib/storedFormat';

import { ResemblanceBar } from './ResemblanceBar';
import { percentText, resemblanceText } from './verdictText';

/** The percentage never stands without its meaning, so a screenshot cannot pass for a DNA test. */
export function BestMatch({ candidate, species }: { candidate: Candidate; species: Species }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useRoom();
  const breed = breedOf(candidate);
  const name = (
    <AppText role="heading" variant="hero" style={styles.shrink}>
      {candidate.name}
    </AppText>
  );

  return (
    <>
      {breed ? (
        <Touchable role="link" onPress={() => openBreed(breed)} style={styles.link}>
          {name}
          <Icon name="chevron-forward" size={22} />
        </Touchable>
      ) : (
        name
      )}
      <View style={styles.bar}>
        <ResemblanceBar confidence={candidate.confidence} lead />
      </View>
      <View accessible style={!largeText && styles.score}>
        <AppText variant="hero" color="accent">
          {percentText(t, candidate)}
        </AppText>
        <View style={styles.shrink}>
          <AppText variant="label">{resemblanceText(t, candidate)}</AppText>
          <AppText variant="caption">{t(`result.caveat.${species}`)}</AppText>
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // A thumb-sized target that takes only the room of its text.
    marginVertical: -6,
    paddingVertical: 6,
  },
  bar: { marginVertical: 6 },
  score: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  shrink: { flexShrink: 1 },
}));
