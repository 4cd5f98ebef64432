import type { StyleProp, ViewStyle } from 'react-native';

import { Photo } from '@/components/ui/Photo';
import { useStoredPhoto } from '@/hooks/photo/useStoredPhoto';
import type { Pet } from '@/lib/storedFormat';

interface PetPhotoProps {
  pet: Pet;
  /** The size of the drawing that stands in for a missing photo. */
  artSize: number;
  style: StyleProp<ViewStyle>;
}

export function PetPhoto({ pet, artSize, style }: PetPhotoProps) {
  const uri = useStoredPhoto(pet.photoUri);
  return <Photo uri={uri} fallback={pet.species} fallbackSize={artSize} style={style} />;
}

export function PetAvatar({ pet, size }: { pet: Pet; size: number }) {
  const round = { width: size, height: size, borderRadius: size / 2 };
  return <PetPhoto pet={pet} artSize={size * 0.72} style={round} />;
}
