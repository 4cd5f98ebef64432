import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { PhotoBackdrop, WholePhoto } from '@/components/ui/WholePhoto';
import { useCareText } from '@/hooks/care/useCareText';
import { useStoredPhoto } from '@/hooks/photo/useStoredPhoto';
import { themedStyles } from '@/hooks/layout/useTheme';
import { petRoutes } from '@/lib/petRoutes';
import type { GrowthMoment } from '@/lib/storedFormat';

import { SaveToGallery } from './SaveToGallery';

interface MomentCardProps {
  moment: GrowthMoment;
  /** The timeline's line ends here. */
  last: boolean;
}

export const MomentCard = memo(function MomentCard({ moment, last }: MomentCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useCareText();
  const { id, petId, date, caption, photoUri, milestone } = moment;
  const uri = useStoredPhoto(photoUri);

  return (
    <View style={styles.moment}>
      <View style={styles.rail}>
        <View style={styles.marker}>
          <Icon name={milestone ? 'star' : 'ellipse'} size={milestone ? 18 : 10} />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <Card flush style={[styles.card, milestone && styles.milestone]}>
        <Touchable onPress={() => router.navigate(petRoutes.momentEditor(petId, { recordId: id }))}>
          <Row
            title={text.date(date)}
            subtitle={milestone ? t('growth.milestone') : undefined}
            subtitleColor="accent"
            trailing={<Icon name="chevron-forward" size={18} />}
          />
          {caption !== '' && <AppText style={styles.caption}>{caption}</AppText>}
          {photoUri && (
            <View>
              <PhotoBackdrop uri={uri} />
              <WholePhoto uri={uri} fallback="photos" style={styles.photo} />
            </View>
          )}
        </Touchable>
        {photoUri && (
          <>
            <Divider />
            <SaveToGallery photoName={photoUri} />
          </>
        )}
      </Card>
    </View>
  );
});

const MARKER_HEIGHT = 46;

const useStyles = themedStyles(({ colors, space }) => ({
  moment: { flexDirection: 'row', gap: space.sm },
  rail: { width: 18, alignItems: 'center' },
  marker: { height: MARKER_HEIGHT, justifyContent: 'center' },
  // Runs on through the gap between cards, up to the next marker.
  line: {
    position: 'absolute',
    top: MARKER_HEIGHT - space.sm,
    bottom: -space.md - space.sm,
    width: 1,
    backgroundColor: colors.accentEdge,
  },
  card: { flex: 1 },
  milestone: { borderColor: colors.accentEdge },
  caption: { marginHorizontal: space.lg, marginTop: -space.xs, marginBottom: space.md },
  // Square, so that either shape gets the same room and no row moves as its photo loads.
  photo: { width: '100%', aspectRatio: 1 },
}));
