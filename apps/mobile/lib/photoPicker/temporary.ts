import { Directory, File, Paths } from 'expo-file-system';

/** Where expo-image-picker and expo-image-manipulator leave their copies. */
const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** By name and not by prefix, since iOS spells the same folder with and without `/private`. */
const IN_CACHE = /^file:.*\/(cache|Caches)\//;

/** Deletes a copy made while picking. Anything outside the cache may be the user's original. */
export function discardTemporary(uri: string) {
  if (!IN_CACHE.test(uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Deletes the copies that a killed app left behind, sparing any newer than `minimumAgeMs`. */
export function sweepTemporaries(minimumAgeMs = 0) {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    for (const entry of folder.exists ? folder.list() : []) {
      const age = Date.now() - (entry.info().modificationTime ?? 0);
      if (age >= minimumAgeMs) entry.delete();
    }
  }
}
