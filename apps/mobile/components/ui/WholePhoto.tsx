import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '@/hooks/layout/useTheme';

import { Photo, type PhotoProps } from './Photo';

const BLUR_RADIUS = 24;

/** A blurred, dimmed copy of a photo that fills its parent. */
export function PhotoBackdrop({ uri }: Pick<PhotoProps, 'uri'>) {
  const styles = useStyles();
  if (!uri) return null;
  return (
    <View aria-hidden style={styles.backdrop}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="memory"
        blurRadius={BLUR_RADIUS}
        style={styles.blurred}
      />
    </View>
  );
}

/** All of a photo, whatever its shape. Put a `PhotoBackdrop` behind it to fill the rest. */
export function WholePhoto({ style, ...props }: PhotoProps) {
  const styles = useStyles();
  return <Photo fit="contain" fallbackSize={96} style={[styles.clear, style]} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.page },
  // Oversized, because a blur fades at its edges.
  blurred: { position: 'absolute', inset: -2 * BLUR_RADIUS, opacity: 0.55 },
  clear: { backgroundColor: 'transparent' },
}));
