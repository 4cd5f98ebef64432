import type { ImageStyle, StyleProp } from 'react-native';

import { BreedPortrait } from '@/components/portrait/BreedPortrait';
import { Photo } from '@/components/ui/Photo';
import { useTheme } from '@/hooks/layout/useTheme';
import { useStoredPhoto } from '@/hooks/photo/useStoredPhoto';
import type { Pet } from '@/lib/storedFormat';

const ART_SIZE = 96;

interface ThumbnailProps {
  /** A pet, or any other record that holds a stored photo's name. */
  of: Pick<Pet, 'photoUri'> & Partial<Pick<Pet, 'species' | 'breedId'>>;
  /** The side of a square. Without it, `style` gives the frame. */
  size?: number;
  round?: boolean;
  style?: StyleProp<ImageStyle>;
}

/** A record's photo. A pet that has none shows its breed's portrait. */
export function Thumbnail({
  of: { photoUri, species, breedId },
  size,
  round,
  style,
}: ThumbnailProps) {
  const { radius } = useTheme();
  const uri = useStoredPhoto(photoUri);
  const borderRadius = round ? radius.pill : radius.tile;
  const frame = [size !== undefined && { width: size, height: size, borderRadius }, style];
  if (!photoUri && species)
    return <BreedPortrait breedId={breedId} species={species} style={frame} />;
  return (
    <Photo uri={uri} fallback={species} fallbackSize={size ? size * 0.8 : ART_SIZE} style={frame} />
  );
}
