import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BreedPortrait } from '@/components/portrait/BreedPortrait';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { PhotoBackdrop, WholePhoto } from '@/components/ui/WholePhoto';
import { useResultText } from '@/hooks/identify/useResultText';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';
import type { PhotoFrame } from '@/hooks/photo/usePhotoFrame';
import { openBreed } from '@/lib/navigation';
import { articleOf } from '@/lib/rules/candidates';
import { isSure, type SureVerdict, type Verdict } from '@/lib/rules/verdict';

const PORTRAIT_SIZE = 76;

interface ResultHeroProps {
  verdict: Verdict;
  photoUri: string | undefined;
  frame: PhotoFrame;
}

/** The photo and the verdict. The words sit on its blurred copy, never on the animal. */
export function ResultHero({ verdict, photoUri, frame }: ResultHeroProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <PhotoBackdrop uri={photoUri} />
      <WholePhoto
        uri={photoUri}
        label={t('identify.yourPhoto')}
        fit={frame.fit}
        style={{ height: frame.height }}
      />
      <View role="status" testID="verdict" style={styles.verdict}>
        {isSure(verdict) ? <Sure verdict={verdict} /> : <Doubt verdict={verdict} />}
      </View>
    </View>
  );
}

/** The percentage never stands without its meaning, so a screenshot cannot pass for a DNA test. */
function Sure({ verdict }: { verdict: SureVerdict }) {
  const styles = useStyles();
  const text = useResultText();
  const { largeText } = useRoom();
  const { species, best, percent } = verdict;
  const lead = text.lead(verdict);
  const article = articleOf(best);
  const figure = (
    <AppText variant="hero" color="accent">
      {text.percent(percent)}
    </AppText>
  );

  return (
    <>
      {article && !largeText && (
        <BreedPortrait
          breedId={best.breedId}
          species={species}
          size={PORTRAIT_SIZE}
          style={styles.portrait}
        />
      )}
      <View style={styles.overline}>
        {/* Large text pushes all that follows a long name out of view. */}
        {largeText && figure}
        <SpeciesLabel species={species} />
        {lead && !largeText && (
          <AppText variant="label" color="accent">
            {lead}
          </AppText>
        )}
      </View>
      {article ? (
        <Touchable role="link" onPress={() => openBreed(article)} style={styles.link}>
          <Headline verdict={verdict} />
          <Icon name="chevron-forward" size={22} />
        </Touchable>
      ) : (
        <Headline verdict={verdict} />
      )}
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <View accessible style={styles.score}>
        {!largeText && figure}
        <View style={styles.shrink}>
          <AppText variant="label">{text.resemblance(percent)}</AppText>
          <AppText variant="caption">{text.caveat(verdict)}</AppText>
        </View>
      </View>
    </>
  );
}

function Doubt({ verdict }: { verdict: Exclude<Verdict, SureVerdict> }) {
  const text = useResultText();
  const { largeText } = useRoom();
  // At large text the explanation would push an unsure result's breeds out of view.
  const brief = largeText && verdict.kind === 'unsure';
  return (
    <>
      {verdict.kind === 'unsure' && <SpeciesLabel species={verdict.species} />}
      <Headline verdict={verdict} />
      {!brief && <AppText>{text.caveat(verdict)}</AppText>}
    </>
  );
}

function Headline({ verdict }: { verdict: Verdict }) {
  return (
    <AppText role="heading" variant="hero" style={useStyles().shrink}>
      {useResultText().headline(verdict)}
    </AppText>
  );
}

function SpeciesLabel({ species }: Pick<SureVerdict, 'species'>) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().species}>
      <Icon name="paw" size={14} color="text" />
      <AppText variant="label">{t(`common.species.${species}`)}</AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  verdict: { gap: space.xs, padding: space.lg, backgroundColor: colors.scrim },
  // It straddles the photo's edge, where the eye can go from one to the other.
  portrait: {
    position: 'absolute',
    top: space.xxl - PORTRAIT_SIZE,
    right: space.lg,
    borderWidth: 2,
    borderColor: colors.page,
  },
  overline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  species: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // A thumb-sized target that takes only the room of its text.
    marginVertical: -6,
    paddingVertical: 6,
  },
  track: { marginVertical: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
  score: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  shrink: { flexShrink: 1 },
}));
