import { mixedBreed, type Species } from '@petbreed/catalog';
import { Image } from 'expo-image';
import type { ImageStyle, StyleProp } from 'react-native';

import { portraits } from '@/assets/portraits';

const NO_BREED: Record<Species, string> = { dog: mixedBreed.id, cat: 'domestic-shorthair' };

interface BreedPortraitProps {
  /** Left out for a mix or an unknown breed. */
  breedId?: string | null;
  species: Species;
  /** The side of a rounded square. Without it, `style` gives the frame, of any shape. */
  size?: number;
  /** For screen readers. Leave it out where the text beside the portrait says enough. */
  label?: string;
  style?: StyleProp<ImageStyle>;
}

/** A drawing of the breed's typical look. */
export function BreedPortrait({ breedId, species, size, label, style }: BreedPortraitProps) {
  const id = breedId && portraits.has(breedId) ? breedId : NO_BREED[species];
  const portrait = portraits.get(id);
  return (
    <Image
      source={portrait?.load()}
      recyclingKey={id}
      // The backdrop's colour fills the rest of the frame, so that no ear is cut off.
      contentFit="contain"
      contentPosition="bottom"
      cachePolicy="memory"
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      style={[
        { backgroundColor: portrait?.backdrop },
        size !== undefined && { width: size, height: size, borderRadius: size / 5 },
        style,
      ]}
    />
  );
}
