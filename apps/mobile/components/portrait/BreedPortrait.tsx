import type { Species } from '@petbreed/catalog';
import type { ImageStyle, StyleProp } from 'react-native';

import { Photo } from '@/components/ui/Photo';

interface BreedPortraitProps {
  /** Left out for a mix or an unknown breed. */
  breedId?: string | null;
  species: Species;
  size: number;
  /** For screen readers. Leave it out where the text beside the portrait says enough. */
  label?: string;
  style?: StyleProp<ImageStyle>;
}

/** A square drawing of the breed's typical look. */
export function BreedPortrait({ species, size, label, style }: BreedPortraitProps) {
  return (
    <Photo
      uri={null}
      label={label}
      fallback={species}
      fallbackSize={size * 0.8}
      style={[{ width: size, height: size, borderRadius: size / 5 }, style]}
    />
  );
}
