import { download } from '@/lib/download';

/** A browser has no gallery, so the photo goes to its downloads. */
export async function saveToGallery(uri: string): Promise<'downloaded'> {
  download(uri, 'pet-photo.jpg');
  return 'downloaded';
}
