// The package's root needs a native module that Android's Expo Go lacks, and throws on import.
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { LogBox, Platform } from 'react-native';

const ANDROID_13 = 33;

// Importing it in Expo Go warns about reading the gallery, which the app never does.
LogBox.ignoreLogs(['Expo Go can no longer provide full access to the media library']);

/** Copies a photo to the phone's gallery. Asks only to add photos, never to read them. */
export async function saveToGallery(uri: string): Promise<'saved' | 'downloaded' | 'denied'> {
  const needsPermission = Platform.OS !== 'android' || Platform.Version < ANDROID_13;
  if (needsPermission && !(await requestPermissionsAsync(true, [])).granted) return 'denied';
  await saveToLibraryAsync(uri);
  return 'saved';
}
