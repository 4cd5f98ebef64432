import * as ImagePicker from 'expo-image-picker';

import { UPLOAD_EDGE } from '@/lib/rules/photoSize';

import { resizePhoto } from './resize';
import { discardTemporary } from './temporary';

export { discardTemporary, sweepTemporaries } from './temporary';

export type PhotoSource = 'camera' | 'library';
export type PhotoProblem = `${PhotoSource}Denied` | 'cameraUnavailable' | 'unreadable' | 'notKept';

/** `uri` is a temporary JPEG, which the caller copies and then discards. Neither: cancelled. */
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

/** Never prompts. Access to selected photos only counts as access. */
export const hasAccess = async (source: PhotoSource) => (await SOURCES[source].check()).granted;

/** Asks for permission, opens the camera or library, and resizes. `onChosen` precedes the resize. */
export async function pickPhoto(source: PhotoSource, onChosen?: () => void): Promise<PickOutcome> {
  const { request, open, failure } = SOURCES[source];
  try {
    if (!(await request()).granted) return { problem: `${source}Denied` };
    const result = await open();
    if (!result.canceled) onChosen?.();
    return await prepare(result);
  } catch {
    return { problem: failure };
  }
}

/** The photo taken just before Android destroyed the app behind the camera. Readable only once. */
export async function recoverPhoto(): Promise<PickOutcome> {
  const result = await ImagePicker.getPendingResultAsync();
  if (!result) return {};
  return 'code' in result ? { problem: 'unreadable' } : prepare(result);
}

async function prepare(result: ImagePicker.ImagePickerResult): Promise<PickOutcome> {
  const original = result.assets?.[0]?.uri;
  if (!original) return {};
  try {
    return { uri: await resizePhoto(original, UPLOAD_EDGE) };
  } catch {
    return { problem: 'unreadable' };
  } finally {
    discardTemporary(original);
  }
}

export class UnreadablePhotoError extends Error {}

export const problemOf = (error: unknown): PhotoProblem =>
  error instanceof UnreadablePhotoError ? 'unreadable' : 'notKept';

/** Lends `keep` an upright JPEG of at most `longEdge` px, without the photo's metadata. */
export async function withResizedPhoto<T>(
  uri: string,
  longEdge: number,
  keep: (jpegUri: string) => Promise<T>,
): Promise<T> {
  const jpegUri = await resizePhoto(uri, longEdge).catch((cause: unknown) => {
    throw new UnreadablePhotoError('The file could not be read as a photo.', { cause });
  });
  return keep(jpegUri).finally(() => discardTemporary(jpegUri));
}
