import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

const ANDROID_11 = 30;

/** Copies a photo to the phone's gallery. Asks only to add photos, never to read them. */
export async function saveToGallery(uri: string): Promise<'saved' | 'downloaded' | 'denied'> {
  const needsPermission = Platform.OS !== 'android' || Platform.Version < ANDROID_11;
  if (needsPermission && !(await requestPermissionsAsync(true, [])).granted) return 'denied';
  await Asset.create(uri);
  return 'saved';
}
