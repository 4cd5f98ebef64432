import type { ArtName } from '@/components/ui/Art';
import { Photo } from '@/components/ui/Photo';
import { useStoredPhoto } from '@/hooks/photo/useStoredPhoto';
import { useTheme } from '@/hooks/layout/useTheme';

interface ThumbnailProps {
  /** A stored photo's name. */
  name?: string | null;
  fallback?: ArtName;
  size: number;
}

export function Thumbnail({ name, fallback, size }: ThumbnailProps) {
  const { radius } = useTheme();
  return (
    <Photo
      uri={useStoredPhoto(name)}
      fallback={fallback}
      fallbackSize={size * 0.8}
      style={{ width: size, height: size, borderRadius: radius.tile }}
    />
  );
}
