import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { saveToGallery } from '@/lib/gallery';
import { openSettingsAction } from '@/lib/openSettings';
import { showToast } from '@/lib/toast';
import { fullSizeUriOf } from '@/store/photos';

export function SaveToGallery({ photoName }: { photoName: string }) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);

  async function save() {
    setBusy(true);
    try {
      const outcome = await saveToGallery(await fullSizeUriOf(photoName));
      showToast(
        t(`growth.gallery.${outcome}`),
        outcome === 'denied' ? { tone: 'error', action: openSettingsAction() } : {},
      );
    } catch {
      showToast(t('growth.gallery.failed'), { tone: 'error' });
    } finally {
      setBusy(false);
    }
  }

  return (
    <Button
      label={t('growth.gallery.save')}
      variant="plain"
      icon="download-outline"
      busy={busy}
      onPress={() => void save()}
    />
  );
}
