import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Art } from '@/components/ui/Art';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';

const ART = { smallest: 24, largest: 150 };

/** The empty viewfinder. Its drawing takes only the height that the words and buttons leave. */
export function Invitation() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [artSize, setArtSize] = useState(0);
  return (
    <View style={styles.invitation}>
      <View
        style={styles.spare}
        onLayout={({ nativeEvent }) => setArtSize(nativeEvent.layout.height)}
      >
        <View style={styles.art}>
          {artSize >= ART.smallest && <Art name="pair" size={artSize} />}
        </View>
      </View>
      <AppText role="heading" aria-level={2} variant="section" centered>
        {t('identify.question')}
      </AppText>
      {!useRoom().largeText && (
        <AppText color="quiet" centered>
          {t('identify.hint')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  invitation: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
  },
  spare: { flexGrow: 1, maxHeight: ART.largest },
  art: { position: 'absolute', inset: 0, alignItems: 'center' },
}));
