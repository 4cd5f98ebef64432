import { router } from 'expo-router';
import { useEffect } from 'react';

import { i18n } from '@/lib/i18n';
import { problemOf, recoverPhoto } from '@/lib/photoPicker';
import { showToast } from '@/lib/toast';
import { all, bestEffort } from '@/store/appStore';
import { keepPickedPhoto } from '@/store/identifyFlow';

async function recover() {
  // A saved draft means that a form opened the picker, and that form takes the photo.
  if (all('formDrafts').length > 0) return;
  const uri = await recoverPhoto();
  if (!uri) return;
  await keepPickedPhoto(uri).then(
    () => router.navigate('/identify'),
    (error) => showToast(i18n.t(`photo.${problemOf(error)}.title`), { tone: 'error' }),
  );
}

/** Android may destroy the app behind the camera. This puts that photo back on Identify, unsent. */
export function usePhotoRecovery() {
  useEffect(() => void bestEffort(recover()), []);
}
