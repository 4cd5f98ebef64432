import type { Species } from '@petbreed/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BreedPortrait } from '@/components/portrait/BreedPortrait';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useResultText } from '@/hooks/identify/useResultText';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';
import { openBreed } from '@/lib/navigation';
import { articleOf, isHouseCat } from '@/lib/rules/candidates';
import { percentOf, type NamedVerdict } from '@/lib/rules/verdict';
import type { Candidate } from '@/lib/storedFormat';

const PORTRAIT_SIZE = 52;

interface CandidateListProps {
  verdict: NamedVerdict;
  /** Closes the card. */
  children: ReactNode;
}

/** The candidates that the hero does not show. */
export function CandidateList({ verdict, children }: CandidateListProps) {
  const styles = useStyles();
  const text = useResultText();
  const { largeText } = useRoom();
  if (verdict.listed.length === 0) return null;
  return (
    <Card flush testID="candidates">
      <View style={styles.list}>
        {!(largeText && verdict.kind === 'unsure') && (
          <AppText role="heading" aria-level={2} variant="label" color="quiet" style={styles.title}>
            {text.listTitle(verdict)}
          </AppText>
        )}
        {verdict.listed.map((candidate) => (
          <CandidateRow key={candidate.name} candidate={candidate} species={verdict.species} />
        ))}
      </View>
      {children}
    </Card>
  );
}

function CandidateRow({ candidate, species }: { candidate: Candidate; species: Species }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useResultText();
  const { largeText } = useRoom();
  const article = articleOf(candidate);
  const percent = percentOf(candidate);
  const words = isHouseCat(candidate) ? t('result.houseCat.note') : text.resemblance(percent);
  const note = article ? words : `${words} · ${t('result.noArticle.short')}`;

  const picture = article ? (
    <BreedPortrait breedId={candidate.breedId} species={species} size={PORTRAIT_SIZE} />
  ) : (
    <View style={styles.blank}>
      <IconTile name="paw" color="quiet" />
    </View>
  );
  const content = (
    <>
      {!largeText && picture}
      <View style={styles.details}>
        {/* Large text pushes all that follows a long name out of view. */}
        <AppText variant="row">
          {largeText && `${text.percent(percent)} `}
          {text.name(candidate)}
        </AppText>
        <View style={styles.score}>
          {!largeText && <AppText variant="row">{text.percent(percent)}</AppText>}
          <AppText variant="caption" color="quiet" style={styles.note}>
            {note}
          </AppText>
        </View>
      </View>
      {article && !largeText && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (!article)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      role="link"
      // Voice control needs the words in the order shown, which large text changes.
      aria-label={largeText ? undefined : `${text.scored(candidate)}, ${note}`}
      onPress={() => openBreed(article)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles(({ space }) => ({
  list: { paddingVertical: 6 },
  title: { paddingHorizontal: space.lg, paddingTop: 6, paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  blank: { width: PORTRAIT_SIZE, alignItems: 'center' },
  details: { flex: 1, gap: 2 },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  note: { flex: 1 },
}));
