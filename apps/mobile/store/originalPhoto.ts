import { discardTemporary, setAside } from '@/lib/photoPicker';

// The full-size file behind the newest photo, for Zoom. It still has its metadata, so it stays in
// the cache, and goes when that photo's Result closes, or at the next launch.

let original: { photo: string; uri: string } | undefined;

export async function keepOriginal(photo: string, pickedUri: string) {
  if (original) discardOriginal(original.photo);
  original = { photo, uri: await setAside(pickedUri) };
}

export const originalOf = (photo: string) => (original?.photo === photo ? original.uri : undefined);

export function discardOriginal(photo: string) {
  if (original?.photo !== photo) return;
  discardTemporary(original.uri);
  original = undefined;
}
