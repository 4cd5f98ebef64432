import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { PhotoBackdrop, WholePhoto } from '@/components/ui/WholePhoto';
import { themedStyles } from '@/hooks/useTheme';
import type { Candidate } from '@/lib/rules/records';
import type { Verdict } from '@/lib/rules/verdict';

import { ResemblanceBar } from './ResemblanceBar';
import { headline, percentText, resemblanceText } from './verdictText';

interface ResultHeroProps {
  verdict: Verdict;
  photoUri: string | undefined;
  photoHeight: number;
}

/** The whole photo and the verdict. The words sit on its blurred copy, never on the animal. */
export function ResultHero({ verdict, photoUri, photoHeight }: ResultHeroProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <PhotoBackdrop uri={photoUri} />
      <WholePhoto uri={photoUri} label={t('identify.yourPhoto')} style={{ height: photoHeight }} />
      {verdict.kind !== 'none' && (
        <View style={styles.species}>
          <Tag tone="text" icon="paw" label={t(`common.species.${verdict.species}`)} />
        </View>
      )}
      <View role="status" testID="verdict" style={styles.verdict}>
        {verdict.kind === 'match' ? (
          <BestMatch candidate={verdict.best} />
        ) : (
          <>
            <AppText role="heading" variant="hero">
              {headline(t, verdict)}
            </AppText>
            <AppText>{t(`result.${verdict.kind}.message`)}</AppText>
          </>
        )}
      </View>
    </View>
  );
}

function BestMatch({ candidate }: { candidate: Candidate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <AppText variant="label" color="accent">
        {t('result.looksMostLike')}
      </AppText>
      <View style={styles.nameLine}>
        <AppText role="heading" variant="hero" style={styles.name}>
          {candidate.name}
        </AppText>
        <AppText variant="hero" color="accent">
          {percentText(t, candidate)}
        </AppText>
      </View>
      <ResemblanceBar confidence={candidate.confidence} lead />
      <View style={styles.words}>
        <AppText variant="label">{resemblanceText(t, candidate)}</AppText>
        <AppText variant="caption">{t('result.notAncestry')}</AppText>
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  species: { position: 'absolute', top: space.lg, right: space.lg },
  verdict: { gap: space.xs, padding: space.lg, backgroundColor: colors.scrim },
  nameLine: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md, marginBottom: space.sm },
  name: { flex: 1 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginTop: space.xs,
  },
}));
