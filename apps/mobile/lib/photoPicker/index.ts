import { reloadAppAsync } from 'expo';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { WHOLE } from '@/lib/rules/region';

import { resizePhoto } from './resize';
import { claimUndelivered, discardTemporary, sweepTemporaries } from './temporary';

export { discardTemporary, setAside, sweepTemporaries } from './temporary';

export type PhotoSource = 'camera' | 'library';
export type PhotoProblem = `${PhotoSource}Denied` | 'cameraUnavailable' | 'unreadable' | 'notKept';

/**
 * `uri` is a temporary copy of the original, metadata and all: the caller keeps what
 * `withResizedPhoto` makes of it, and then discards it. With neither field, the user cancelled.
 */
export interface PickOutcome {
  uri?: string;
  problem?: PhotoProblem;
}

const SOURCES = {
  camera: {
    check: () => ImagePicker.getCameraPermissionsAsync(),
    request: () => ImagePicker.requestCameraPermissionsAsync(),
    open: () => ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }),
    failure: 'cameraUnavailable',
  },
  library: {
    check: () => ImagePicker.getMediaLibraryPermissionsAsync(),
    request: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    open: () => ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] }),
    failure: 'unreadable',
  },
} as const;

let awaitingPicker = false;

/** Never prompts. Access to selected photos only counts as access. */
export const hasAccess = async (source: PhotoSource) => (await SOURCES[source].check()).granted;

/** Asks for permission, and opens the camera or library. */
export async function pickPhoto(source: PhotoSource): Promise<PickOutcome> {
  const { request, open, failure } = SOURCES[source];
  try {
    if (!(await request()).granted) return { problem: `${source}Denied` };
    awaitingPicker = true;
    return { uri: (await open()).assets?.[0]?.uri };
  } catch {
    return { problem: failure };
  } finally {
    awaitingPicker = false;
  }
}

/**
 * Once at each start: clears the last run's temporary copies, and finds the photo that was taken
 * while Android destroyed the app. `getPendingResultAsync` has none once the process was killed.
 */
export async function recoverPhoto(): Promise<string | undefined> {
  const android = Platform.OS === 'android';
  const uri = android ? claimUndelivered() : undefined;
  sweepTemporaries(uri);
  // Only the activity was destroyed. The picker still waits for it, and would answer every later
  // call with "cancelled". The reloaded app finds the photo again.
  if (android && awaitingPicker) return new Promise(() => void reloadAppAsync());
  return uri;
}

class UnreadablePhotoError extends Error {}

export const problemOf = (error: unknown): PhotoProblem =>
  error instanceof UnreadablePhotoError ? 'unreadable' : 'notKept';

/** Lends `keep` an upright JPEG of at most `longEdge` px, without the photo's metadata. */
export async function withResizedPhoto<T>(
  uri: string,
  longEdge: number,
  keep: (jpegUri: string) => Promise<T>,
  region = WHOLE,
): Promise<T> {
  const jpegUri = await resizePhoto(uri, longEdge, region).catch((cause: unknown) => {
    throw new UnreadablePhotoError('The file could not be read as a photo.', { cause });
  });
  return keep(jpegUri).finally(() => discardTemporary(jpegUri));
}
