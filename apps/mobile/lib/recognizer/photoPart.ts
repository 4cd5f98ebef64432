import { File } from 'expo-file-system';

import { RecognitionError } from './types';

/** Expo's fetch throws on React Native's classic `{ uri, name, type }` part, but takes a File. */
export async function photoPart(uri: string): Promise<Blob> {
  const file = new File(uri);
  if (!file.exists) throw new RecognitionError('photoLost');
  return file;
}
