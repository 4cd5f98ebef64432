import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useRecognition, type Progress } from '@/hooks/identify/useRecognition';
import { useResultText } from '@/hooks/identify/useResultText';
import { usePhotoPicker } from '@/hooks/photo/usePhotoPicker';
import { useStoredPhoto } from '@/hooks/photo/useStoredPhoto';
import { i18n } from '@/lib/i18n';
import { hideToast, showSaveFailure, showToast } from '@/lib/toast';
import { findResult } from '@/store/identifications';
import {
  closeFreshResult,
  identifyPhoto,
  keepPickedPhoto,
  useIdentifyFlow,
} from '@/store/identifyFlow';
import { discardOriginal } from '@/store/originalPhoto';
import { discardPendingPhoto, restorePendingPhoto, usePendingPhoto } from '@/store/pendingPhoto';
import { holdPhoto } from '@/store/photos';

/** The Identify screen's state: pick, keep, send, and open Result. */
export function useIdentify() {
  const navigation = useNavigation();
  const pending = usePendingPhoto();
  const request = useRecognition(identifyPhoto);
  const text = useResultText();
  const send = (photo: string) =>
    request.start(photo, (answer) => navigation.isFocused() || announce(text.title(answer)));
  const picker = usePhotoPicker(async (uri) => {
    // The Undo of a discarded photo must not bring it back over this one.
    hideToast();
    send(await keepPickedPhoto(uri));
  });
  const unopened = useIdentifyFlow(({ fresh }) => (fresh?.opened ? undefined : fresh?.id));

  // An answer that arrives while the user is elsewhere does not interrupt them.
  useFocusEffect(useCallback(() => void (unopened && showFreshResult()), [unopened]));
  // "Delete all data" ends this screen, and must leave no photo held.
  useEffect(() => closeFreshResult, []);

  const progress: Progress | undefined =
    request.progress ?? (picker.preparing ? 'preparing' : undefined);
  return {
    photoUri: useStoredPhoto(
      request.progress ? request.subject : picker.preparing ? undefined : pending,
    ),
    hasPhoto: pending !== undefined,
    progress,
    problem: picker.problem,
    error: request.subject === pending && !picker.problem ? request.error : null,
    pick: picker.pick,
    send() {
      picker.clearProblem();
      if (pending) send(pending);
    },
    cancel: request.cancel,
    discard() {
      picker.clearProblem();
      if (pending) void discardWithUndo(pending);
    },
  };
}

function showFreshResult() {
  const { fresh } = useIdentifyFlow.getState();
  if (!fresh || fresh.opened) return;
  hideToast();
  // It may have been deleted from History meanwhile.
  if (!findResult(fresh.id)) return closeFreshResult();
  router.push({ pathname: '/result', params: { id: fresh.id } });
  if (fresh.saveFailed) showSaveFailure();
}

function announce(answer: string) {
  showToast(i18n.t('identify.ready.message', { answer }), {
    action: { label: i18n.t('identify.ready.action'), onPress: showFreshResult },
  });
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
