import { useFreshResult } from '@/hooks/identify/useFreshResult';
import { useRecognition, type Progress } from '@/hooks/identify/useRecognition';
import { usePhotoPicker } from '@/hooks/photo/usePhotoPicker';
import { useStoredPhoto } from '@/hooks/photo/useStoredPhoto';
import { i18n } from '@/lib/i18n';
import { hideToast, showSaveFailure, showToast } from '@/lib/toast';
import { identifyPhoto, keepPickedPhoto } from '@/store/identifyFlow';
import { discardOriginal } from '@/store/originalPhoto';
import { discardPendingPhoto, restorePendingPhoto, usePendingPhoto } from '@/store/pendingPhoto';
import { holdPhoto } from '@/store/photos';

/** The Identify screen's state: pick, keep, send, and open Result. */
export function useIdentify() {
  const pending = usePendingPhoto();
  const request = useRecognition(identifyPhoto);
  const picker = usePhotoPicker(async (uri) => {
    // The Undo of a discarded photo must not bring it back over this one.
    hideToast();
    request.start(await keepPickedPhoto(uri));
  });
  useFreshResult();

  const progress: Progress | undefined =
    request.progress ?? (picker.preparing ? 'preparing' : undefined);
  // A photo stops being pending a moment before its Result opens.
  const shown = request.progress ? request.subject : pending;
  return {
    photoUri: useStoredPhoto(progress === 'preparing' ? undefined : shown),
    hasPhoto: pending !== undefined,
    progress,
    problem: picker.problem,
    error: request.subject === pending && !picker.problem ? request.error : null,
    pick: picker.pick,
    send() {
      picker.clearProblem();
      if (pending) request.start(pending);
    },
    cancel: request.cancel,
    discard() {
      picker.clearProblem();
      if (pending) void discardWithUndo(pending);
    },
  };
}

async function discardWithUndo(photo: string) {
  const releasePhoto = holdPhoto(photo);
  try {
    await discardPendingPhoto();
  } catch {
    releasePhoto();
    showSaveFailure();
    return;
  }
  let undone = false;
  showToast(i18n.t('identify.discarded'), {
    action: {
      label: i18n.t('common.undo'),
      onPress() {
        undone = true;
        restorePendingPhoto(photo).catch(showSaveFailure);
      },
    },
    onGone() {
      if (!undone) discardOriginal(photo);
      releasePhoto();
    },
  });
}
