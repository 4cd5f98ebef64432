import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Which of Share's labels is true of this platform. */
export const SHARE_ACTION: 'send' | 'download' = 'send';

/** Draws a view as a JPEG, and opens the system's share sheet on it. */
export async function shareView(view: View, dialogTitle: string) {
  // As text, because the library would put a file of its own where nothing sweeps.
  const jpeg = await captureRef(view, { format: 'jpg', quality: 0.92, result: 'base64' });
  // An Android app may read the file after the sheet has closed, so `sweepTemporaries` deletes it.
  const file = new File(Paths.cache, 'Shared', `petbreed-${Date.now()}.jpg`);
  file.create({ intermediates: true, overwrite: true });
  file.write(jpeg, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg', dialogTitle });
}
