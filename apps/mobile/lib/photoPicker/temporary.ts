import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { newId } from '@/lib/ids';

/** Where expo-image-picker puts a photo, and where Android's camera writes one. */
const PICKED = 'ImagePicker';
const SET_ASIDE = 'Originals';
const CACHE_FOLDERS = [PICKED, SET_ASIDE, 'ImageManipulator', 'Shared'];

/** By name and not by prefix, since iOS spells the same folder with and without `/private`. */
const IN_CACHE = /^file:.*\/(cache|Caches)\//;

function entriesOf(folderName: string) {
  const folder = new Directory(Paths.cache, folderName);
  return folder.exists ? folder.list() : [];
}

/** Deletes a copy made while picking. Anything outside the cache may be the user's original. */
export function discardTemporary(uri: string) {
  if (!IN_CACHE.test(uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Moves a picked file to where it cannot be taken for one that never reached the app. */
export async function setAside(uri: string): Promise<string> {
  if (!IN_CACHE.test(uri)) return uri;
  const folder = new Directory(Paths.cache, SET_ASIDE);
  folder.create({ idempotent: true });
  const file = new File(uri);
  await file.move(folder);
  return file.uri;
}

/** The newest photo that never reached the app. A camera that was cancelled leaves an empty file. */
export function claimUndelivered(): string | undefined {
  const writtenAt = (file: File) => file.info().modificationTime ?? 0;
  const [newest] = entriesOf(PICKED)
    .filter((entry): entry is File => entry instanceof File && entry.size > 0)
    .sort((a, b) => writtenAt(b) - writtenAt(a));
  // The picker deletes the camera's file by its name when its own call is torn down.
  newest?.rename(`${newId()}${newest.extension}`);
  return newest?.uri;
}

/** Deletes the copies that a killed app left behind. */
export function sweepTemporaries(sparedUri?: string) {
  for (const entry of CACHE_FOLDERS.flatMap(entriesOf)) if (entry.uri !== sparedUri) entry.delete();
  void Image.clearDiskCache();
}
