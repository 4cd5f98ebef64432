import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { PhotoProblemNotice } from '@/components/photo/PhotoProblemNotice';
import type { ArtName } from '@/components/ui/Art';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { useRoom } from '@/hooks/layout/useRoom';
import { usePhotoField } from '@/hooks/photo/usePhotoField';
import { useStoredPhoto } from '@/hooks/photo/useStoredPhoto';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';

import { useDelaySave } from './saveGate';

const SIDE = 108;

interface PhotoFieldProps {
  fallback: ArtName;
  /** The photo matters for its own sake: it is shown whole, and kept in full detail. */
  keepsake?: boolean;
}

export function PhotoField({ fallback, keepsake = false }: PhotoFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { name, choose, clear, preparing, problem } = usePhotoField(keepsake);
  const uri = useStoredPhoto(name);
  useDelaySave(preparing);

  return (
    <>
      <View style={[styles.field, useRoom().largeText && styles.stacked]}>
        <View style={styles.frame}>
          <Photo
            uri={uri}
            label={t('forms.photo')}
            fallback={fallback}
            fallbackSize={72}
            fit={keepsake ? 'contain' : 'cover'}
            style={styles.photo}
          />
          {preparing && <ActivityIndicator color={colors.accent} style={styles.busy} />}
          {name && (
            <View style={styles.remove}>
              <IconButton icon="trash-outline" label={t('forms.removePhoto')} onPress={clear} />
            </View>
          )}
        </View>
        <View style={styles.buttons}>
          {(['camera', 'library'] as const).map((source) => (
            <Button
              key={source}
              variant="secondary"
              label={t(source === 'camera' ? 'photo.take' : 'photo.choose')}
              icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
              disabled={preparing}
              onPress={() => void choose(source)}
            />
          ))}
        </View>
      </View>
      <PhotoProblemNotice problem={problem} />
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  field: { flexDirection: 'row', gap: space.md, marginBottom: space.xs },
  stacked: { flexDirection: 'column' },
  frame: { width: SIDE, height: SIDE, alignSelf: 'center' },
  photo: { flex: 1, borderRadius: radius.card },
  busy: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  remove: { position: 'absolute', right: -space.xs, bottom: -space.xs },
  buttons: { flexGrow: 1, flexShrink: 1, gap: space.md },
}));
