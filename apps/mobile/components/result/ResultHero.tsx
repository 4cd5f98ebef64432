import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PhotoBackdrop, WholePhoto } from '@/components/ui/WholePhoto';
import type { PhotoFrame } from '@/hooks/photo/usePhotoFrame';
import { themedStyles } from '@/hooks/layout/useTheme';
import { isSure, type Verdict } from '@/lib/rules/verdict';

import { BestMatch } from './BestMatch';
import { headline } from './verdictText';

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
        {verdict.kind !== 'none' && (
          <View style={styles.overline}>
            <View style={styles.species}>
              <Icon name="paw" size={14} color="text" />
              <AppText variant="label">{t(`common.species.${verdict.species}`)}</AppText>
            </View>
            {verdict.kind === 'match' && (
              <AppText variant="label" color="accent">
                {t('result.looksMostLike')}
              </AppText>
            )}
          </View>
        )}
        {isSure(verdict) ? (
          <BestMatch candidate={verdict.best} species={verdict.species} />
        ) : (
          <>
            <AppText role="heading" variant="hero">
              {headline(t, verdict)}
            </AppText>
            <AppText>
              {verdict.kind === 'none'
                ? t('result.none.message')
                : t(`result.${verdict.kind}.message.${verdict.species}`)}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  verdict: { gap: space.xs, padding: space.lg, backgroundColor: colors.scrim },
  overline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  species: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
