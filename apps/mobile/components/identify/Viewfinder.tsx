import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PhotoBackdrop, WholePhoto } from '@/components/ui/WholePhoto';
import { themedStyles } from '@/hooks/layout/useTheme';

import { Invitation } from './Invitation';

interface ViewfinderProps {
  photoUri: string | undefined;
  /** Nothing is chosen or on its way, so the frame invites a photo. */
  empty: boolean;
  onDiscard?: () => void;
}

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

export function Viewfinder({ photoUri, empty, onDiscard }: ViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <PhotoBackdrop uri={photoUri} />
      {empty ? (
        <Invitation />
      ) : (
        <WholePhoto
          uri={photoUri}
          label={t('identify.yourPhoto')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {onDiscard ? (
        <View style={styles.discard}>
          <IconButton icon="trash-outline" label={t('identify.discard')} onPress={onDiscard} />
        </View>
      ) : (
        CORNERS.map((corner) => <View key={corner} style={[styles.corner, styles[corner]]} />)
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 96,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  discard: { position: 'absolute', top: space.md, right: space.md },
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    margin: space.md,
    borderColor: colors.accent,
  },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: 2,
    borderLeftWidth: 2,
    borderTopLeftRadius: space.lg,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: 2,
    borderRightWidth: 2,
    borderTopRightRadius: space.lg,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: 2,
    borderLeftWidth: 2,
    borderBottomLeftRadius: space.lg,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: 2,
    borderRightWidth: 2,
    borderBottomRightRadius: space.lg,
  },
}));
