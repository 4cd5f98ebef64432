/** A browser has no gallery, so the photo goes to its downloads. */
export async function saveToGallery(uri: string): Promise<'downloaded'> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = 'pet-photo.jpg';
  link.click();
  return 'downloaded';
}
