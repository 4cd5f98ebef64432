import { router } from 'expo-router';
import { useEffect } from 'react';

import { useOnForeground } from '@/hooks/useOnForeground';
import { i18n } from '@/lib/i18n';
import { recoverPhoto, sweepTemporaries } from '@/lib/photoPicker';
import { showSaveFailure, showToast } from '@/lib/toast';
import { bestEffort, useAppStore } from '@/store/appStore';
import { keepPickedPhoto } from '@/store/identifyFlow';

/** Longer than anyone stays in the camera, so that a photo on its way back is never swept. */
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

async function recover() {
  // A saved draft means that a form opened the picker, and that form takes the photo.
  if (useAppStore.getState().formDrafts.length > 0) return;
  const { uri, problem } = await recoverPhoto();
  if (problem) showToast(i18n.t(`photo.${problem}.title`), { tone: 'error' });
  if (uri) await keepPickedPhoto(uri).then(() => router.navigate('/identify'), showSaveFailure);
}

/** Android may destroy the app behind the camera. This puts that photo back on Identify, unsent. */
export function usePhotoRecovery() {
  useEffect(() => void bestEffort(recover().then(() => sweepTemporaries(ABANDONED_AFTER_MS))), []);
  useOnForeground(() => bestEffort(recover()));
}
