import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BreedPortrait } from '@/components/portrait/BreedPortrait';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { PhotoBackdrop, WholePhoto } from '@/components/ui/WholePhoto';
import { useResultText } from '@/hooks/identify/useResultText';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';
import { frameWithin } from '@/hooks/photo/usePhotoFrame';
import { usePhotoShape } from '@/hooks/photo/usePhotoShape';
import { articleOf } from '@/lib/rules/candidates';
import { isSure, percentOf, type Verdict } from '@/lib/rules/verdict';

const WIDEST = 360;

export interface SharePictureProps {
  verdict: Exclude<Verdict, { kind: 'none' }>;
  photoUri: string | undefined;
}

/** The photo, the answer and the disclaimer as one picture, so that none travels alone. */
export function SharePicture({ verdict, photoUri, ref }: SharePictureProps & { ref: Ref<View> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useResultText();
  const { space } = useTheme();
  const width = Math.min(WIDEST, useWindowDimensions().width - 2 * space.lg);
  const frame = frameWithin(usePhotoShape(photoUri), width, width * 0.85);
  const lead = text.lead(verdict);

  return (
    <View accessible role="img" aria-label={text.spoken(verdict)} style={styles.preview}>
      {/* Android drops a view that only lays out, and then cannot capture it. */}
      <View ref={ref} collapsable={false} style={[styles.picture, { width }]}>
        <View>
          <PhotoBackdrop uri={photoUri} />
          <WholePhoto uri={photoUri} fit={frame.fit} style={{ height: frame.height }} />
        </View>
        <View style={styles.answer}>
          <View>
            {lead && (
              <Print variant="captionBold" color="accent">
                {lead}
              </Print>
            )}
            <View style={styles.line}>
              <Print variant="section" style={styles.grow}>
                {text.headline(verdict)}
              </Print>
              {isSure(verdict) && (
                <Print variant="section" color="accent">
                  {text.percent(verdict.percent)}
                </Print>
              )}
            </View>
            {isSure(verdict) && (
              <Print variant="captionBold">{text.resemblance(verdict.percent)}</Print>
            )}
            <Print color="quiet">{text.caveat(verdict)}</Print>
          </View>
          {'listed' in verdict && verdict.listed.length > 0 && (
            <View style={styles.list}>
              <Print variant="captionBold" color="quiet">
                {text.listTitle(verdict)}
              </Print>
              {verdict.listed.map((candidate) => (
                <View key={candidate.name} style={styles.line}>
                  {articleOf(candidate) && (
                    <BreedPortrait
                      breedId={candidate.breedId}
                      species={verdict.species}
                      size={28}
                    />
                  )}
                  <Print variant="label" style={styles.grow}>
                    {text.name(candidate)}
                  </Print>
                  <Print variant="label">{text.percent(percentOf(candidate))}</Print>
                </View>
              ))}
            </View>
          )}
        </View>
        <View style={[styles.line, styles.foot]}>
          <Print style={styles.grow}>{t('disclaimer.photo')}</Print>
          <Print variant="button" color="accent">
            {t('common.appName')}
          </Print>
        </View>
      </View>
    </View>
  );
}

/** Text at its designed size: the picture is for other people, whatever this phone's setting. */
function Print({ variant = 'caption', style, ...props }: AppTextProps) {
  const { size, line } = useTheme().type[variant];
  return (
    <AppText variant={variant} style={[{ fontSize: size, lineHeight: line }, style]} {...props} />
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  // Only the preview is rounded, since a JPEG has corners.
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.card },
  picture: { backgroundColor: colors.page },
  answer: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  list: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  grow: { flex: 1 },
  foot: { paddingHorizontal: space.lg, paddingVertical: 10, backgroundColor: colors.raised },
}));
