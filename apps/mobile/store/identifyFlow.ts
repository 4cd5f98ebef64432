import { create } from 'zustand';

import { newId } from '@/lib/ids';
import { discardTemporary, withResizedPhoto } from '@/lib/photoPicker';
import { withDeadline } from '@/lib/recognizer/deadline';
import { RecognitionError } from '@/lib/recognizer/types';
import { shortlist } from '@/lib/rules/candidates';
import { UPLOAD_EDGE } from '@/lib/rules/photoSize';
import type { Region } from '@/lib/rules/region';
import type { Answer } from '@/lib/rules/verdict';
import type { Identification } from '@/lib/storedFormat';
import { showSaveFailure } from '@/lib/toast';

import { bestEffort } from './appStore';
import { findResult, replaceAnswer, saveIdentification } from './identifications';
import { discardOriginal, keepOriginal, originalOf } from './originalPhoto';
import { discardPendingPhoto, keepPendingPhoto } from './pendingPhoto';
import { borrowPhoto, holdPhoto, photoUriOf } from './photos';
import { services } from './services';
import { forgetUnsaved, keepUnsaved } from './unsavedResults';

export interface FreshResult {
  id: string;
  /** The whole photo, which Zoom frames however often the answer is replaced. */
  photo: string;
  releasePhoto: () => void;
  saveFailed: boolean;
  opened: boolean;
}

/** Which result is the newest, from its reply until its Result screen closes. */
export const useIdentifyFlow = create<{ fresh?: FreshResult }>()(() => ({}));

/** Makes a picked photo the one that waits to be identified, and returns its name. */
export async function keepPickedPhoto(pickedUri: string) {
  try {
    const photo = await withResizedPhoto(pickedUri, UPLOAD_EDGE, keepPendingPhoto);
    await bestEffort(keepOriginal(photo, pickedUri));
    return photo;
  } catch (error) {
    discardTemporary(pickedUri);
    throw error;
  }
}

async function recognize(photo: string, controller: AbortController): Promise<Answer> {
  const uri = await Promise.resolve(photoUriOf(photo)).catch(() => {
    throw new RecognitionError('photoLost');
  });
  const reply = await withDeadline(controller, (signal) =>
    services.recognizer.identify(uri, signal),
  ).catch((error: unknown) => {
    // Whatever else a request throws, it did not get through.
    throw error instanceof RecognitionError ? error : new RecognitionError('offline');
  });
  return { species: reply.species, candidates: shortlist(reply) };
}

/** Sends the pending photo, and saves the answer. One that cannot be saved is still shown. */
export async function identifyPhoto(photo: string, controller: AbortController) {
  const answer = await recognize(photo, controller);
  const record: Identification = {
    ...answer,
    id: newId(),
    photoUri: photo,
    createdAt: Date.now(),
    petId: null,
  };
  keepUnsaved(record);
  if (record.species === 'none') await bestEffort(discardPendingPhoto());
  const saveFailed = await saveIdentification(record).then(
    () => false,
    () => true,
  );

  closeFreshResult();
  useIdentifyFlow.setState({
    fresh: { id: record.id, photo, releasePhoto: holdPhoto(photo), saveFailed, opened: false },
  });
  return answer;
}

/** The system may empty the cache at any time, and the stored copy then has to do. */
async function cropOf(photo: string, region: Region) {
  const crop = (uri: string) => withResizedPhoto(uri, UPLOAD_EDGE, borrowPhoto, region);
  const cropStored = async () => crop(await photoUriOf(photo));
  const original = originalOf(photo);
  return original ? crop(original).catch(cropStored) : cropStored();
}

/** Sends part of a result's photo. Only an answer with an animal in it replaces the old one. */
export async function identifyRegion(
  { id, photo }: FreshResult,
  region: Region,
  controller: AbortController,
) {
  const crop = await cropOf(photo, region);
  try {
    const answer = await recognize(crop.name, controller);
    const before = findResult(id);
    if (!before || answer.species === 'none') return answer;

    await replaceAnswer(id, answer, crop.name);
    // Otherwise "Save to history" stays as the user left it.
    if (before.species === 'none')
      await saveIdentification({ ...before, ...answer, photoUri: crop.name }).catch(
        showSaveFailure,
      );
    return answer;
  } finally {
    crop.release();
  }
}

export function openResult(id: string) {
  const { fresh } = useIdentifyFlow.getState();
  if (fresh?.id === id) useIdentifyFlow.setState({ fresh: { ...fresh, opened: true } });
}

/** Lets go of whatever only this result's screen kept. */
export function closeResult(id: string) {
  void forgetUnsaved(id);
  const { fresh } = useIdentifyFlow.getState();
  if (fresh?.id !== id) return;
  useIdentifyFlow.setState({ fresh: undefined });
  fresh.releasePhoto();
  discardOriginal(fresh.photo);
}

export function closeFreshResult() {
  const { fresh } = useIdentifyFlow.getState();
  if (fresh) closeResult(fresh.id);
}
