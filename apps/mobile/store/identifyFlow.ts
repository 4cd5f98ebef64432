import type { IdentifyResponse } from '@petbreed/contract';
import { create } from 'zustand';

import { discardTemporary } from '@/lib/photoPicker';
import { httpRecognizer } from '@/lib/recognizer/httpRecognizer';
import { RecognitionError } from '@/lib/recognizer/types';
import { shortlist } from '@/lib/rules/candidates';
import type { Identification } from '@/lib/storedFormat';
import { showSaveFailure } from '@/lib/toast';

import { bestEffort } from './appStore';
import { newIdentification, removeIdentification, saveIdentification } from './identifications';
import { discardPendingPhoto, keepPendingPhoto } from './pendingPhoto';
import { photoUriOf } from './photos';

interface IdentifyFlow {
  /** The newest result, which Result draws before it is saved, and even if it never is. */
  latest?: Identification;
  /** True from the reply until Result has opened. */
  unopened: boolean;
  /** Where "Save to history" is heading while its write is under way. */
  writing?: { id: string; saved: boolean };
}

export const useIdentifyFlow = create<IdentifyFlow>()(() => ({ unopened: false }));

/** Makes a picked photo the one that waits to be identified, and returns its name. */
export const keepPickedPhoto = (temporaryUri: string) =>
  keepPendingPhoto(temporaryUri).finally(() => discardTemporary(temporaryUri));

export async function recognize(photoName: string, signal: AbortSignal) {
  const uri = await Promise.resolve(photoUriOf(photoName)).catch(() => {
    throw new RecognitionError('photoLost');
  });
  return httpRecognizer.identify(uri, signal);
}

export function acceptReply(photoName: string, reply: IdentifyResponse) {
  const latest = newIdentification({
    photoUri: photoName,
    species: reply.species,
    candidates: shortlist(reply),
  });
  useIdentifyFlow.setState({ latest, unopened: true, writing: { id: latest.id, saved: true } });
}

/** Once per reply: saves it to History or, with no animal in it, lets its photo go. */
export function markOpened(record: Identification) {
  const { latest, unopened } = useIdentifyFlow.getState();
  if (!unopened || latest?.id !== record.id) return;
  useIdentifyFlow.setState({ unopened: false });
  void (record.species === 'none' ? bestEffort(discardPendingPhoto()) : setSaved(record, true));
}

export async function setSaved(record: Identification, saved: boolean) {
  const writing = { id: record.id, saved };
  useIdentifyFlow.setState({ writing });
  try {
    await (saved ? saveIdentification(record) : removeIdentification(record.id));
  } catch {
    showSaveFailure();
  }
  if (useIdentifyFlow.getState().writing === writing)
    useIdentifyFlow.setState({ writing: undefined });
}
