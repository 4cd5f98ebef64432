import { Platform } from 'react-native';

const needsPermission = () => Platform.OS === 'ios' || Number(Platform.Version) < 33;

/** The native half of expo-media-library/legacy, after its Kotlin and Swift sources. */
export const mediaLibrary = {
  allows: true,
  /** The arguments of each request for permission. */
  requests: [] as unknown[][],
  saved: [] as string[],

  async requestPermissionsAsync(...request: unknown[]) {
    mediaLibrary.requests.push(request);
    return { granted: mediaLibrary.allows };
  },

  async saveToLibraryAsync(uri: string) {
    const granted = mediaLibrary.allows && mediaLibrary.requests.length > 0;
    if (needsPermission() && !granted) throw new Error('Missing MEDIA_LIBRARY write permission.');
    mediaLibrary.saved.push(uri);
  },
};
