import type { ImageStyle, StyleProp } from 'react-native';

import { Thumbnail } from '@/components/photo/Thumbnail';
import type { Pet } from '@/lib/storedFormat';

export function PetPhoto({
  pet,
  style,
}: {
  pet: Pet;
  artSize: number;
  style: StyleProp<ImageStyle>;
}) {
  return <Thumbnail of={pet} style={style} />;
}

export function PetAvatar({ pet, size }: { pet: Pet; size: number }) {
  return <Thumbnail of={pet} size={size} round />;
}
