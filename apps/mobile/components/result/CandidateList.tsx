import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openBreed } from '@/lib/navigation';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';
import { breedOf } from '@/lib/rules/candidates';
import type { Candidate } from '@/lib/storedFormat';

import { ResemblanceBar } from './ResemblanceBar';
import { percentText, resemblanceText, spokenCandidate } from './verdictText';

interface CandidateListProps {
  title: string;
  candidates: Candidate[];
  /** The list starts with the best match. */
  leading?: boolean;
}

export function CandidateList({ title, candidates, leading }: CandidateListProps) {
  if (candidates.length === 0) return null;
  return (
    <Card title={title}>
      {candidates.map((candidate, index) => (
        <CandidateRow key={candidate.name} candidate={candidate} lead={leading && index === 0} />
      ))}
    </Card>
  );
}

function CandidateRow({ candidate, lead }: { candidate: Candidate; lead?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useRoom();
  const breed = breedOf(candidate);
  const details = (
    <>
      <View style={styles.details}>
        <View style={!largeText && styles.line}>
          <AppText variant="row" style={styles.name}>
            {candidate.name}
          </AppText>
          <AppText variant="row" color={lead ? 'accent' : 'text'}>
            {percentText(t, candidate)}
          </AppText>
        </View>
        <ResemblanceBar confidence={candidate.confidence} lead={lead} />
        <AppText variant="caption" color="quiet">
          {resemblanceText(t, candidate)}
          {!breed && ` · ${t('result.noArticle.short')}`}
        </AppText>
      </View>
      <View style={styles.chevron}>{breed && <Icon name="chevron-forward" size={18} />}</View>
    </>
  );

  if (!breed)
    return (
      <View accessible style={styles.row}>
        {details}
      </View>
    );
  return (
    <Touchable
      role="link"
      aria-label={spokenCandidate(t, candidate)}
      onPress={() => openBreed(breed)}
      style={styles.row}
    >
      {details}
    </Touchable>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  details: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  name: { flexShrink: 1 },
  chevron: { width: 18 },
}));
