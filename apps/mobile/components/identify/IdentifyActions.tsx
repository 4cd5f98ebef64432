import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';
import type { PhotoSource } from '@/lib/photoPicker';

interface IdentifyActionsProps {
  hasPhoto: boolean;
  failed: boolean;
  onSend: () => void;
  onPick: (source: PhotoSource) => void;
}

export function IdentifyActions({ hasPhoto, failed, onSend, onPick }: IdentifyActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText, narrow } = useRoom();
  const sideBySide = hasPhoto && !largeText;
  const icons = !narrow || !sideBySide;
  return (
    <>
      {hasPhoto && (
        <Button
          label={failed ? t('common.retry') : t(largeText ? 'identify.sendShort' : 'identify.send')}
          icon={failed ? 'refresh' : 'scan'}
          onPress={onSend}
        />
      )}
      <View style={[styles.sources, sideBySide && styles.row]}>
        <Button
          label={t('photo.take')}
          icon={icons ? 'camera' : undefined}
          variant={hasPhoto ? 'secondary' : 'primary'}
          onPress={() => onPick('camera')}
          style={styles.source}
        />
        <Button
          label={t('photo.choose')}
          icon={icons ? 'images-outline' : undefined}
          variant="secondary"
          onPress={() => onPick('library')}
          style={styles.source}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  sources: { gap: space.md },
  row: { flexDirection: 'row' },
  source: { flexGrow: 1 },
}));
