import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { rememberShape } from '@/hooks/photo/usePhotoShape';
import { themedStyles } from '@/hooks/layout/useTheme';

import { Art, type ArtName } from './Art';

export interface PhotoProps {
  uri: string | null | undefined;
  /** For screen readers. Leave it out where the text beside the photo says enough. */
  label?: string;
  /** Drawn when there is no photo, or its file cannot be read. */
  fallback?: ArtName;
  fallbackSize?: number;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** A photo that fills its frame. Give it a size through `style`. */
export function Photo({ uri, label, fallback = 'paw', fallbackSize = 40, fit, style }: PhotoProps) {
  const styles = useStyles();
  const [brokenUri, setBrokenUri] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {uri && uri !== brokenUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit={fit}
          // A disk cache would keep a copy after the photo is deleted.
          cachePolicy="memory"
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          onLoad={({ source }) => rememberShape(uri, source)}
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Art name={fallback} size={fallbackSize} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
}));
