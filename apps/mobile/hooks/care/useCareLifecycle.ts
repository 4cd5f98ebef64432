import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { withNoSheetOpen } from '@/hooks/layout/useSheet';
import { useOnForeground } from '@/hooks/useOnForeground';
import { i18n } from '@/lib/i18n';
import { petRoutes } from '@/lib/petRoutes';
import { showToast } from '@/lib/toast';
import { find, useAppStore } from '@/store/appStore';
import { resumeDraft } from '@/store/formDraft';
import { onNotificationTap, rescheduleNotifications } from '@/store/notifications';
import { refreshRegion } from '@/store/region';

function openPet(petId: string, alert: string) {
  if (find('pets', petId))
    router.navigate({ pathname: petRoutes.profile(petId), params: { alert } });
  else showToast(i18n.t('pets.missing.pet'), { tone: 'error' });
}

/** Mount it beside the root navigator, once the store has loaded: it navigates as it starts. */
export function useCareLifecycle() {
  useOnForeground(refreshRegion);
  useOnForeground(rescheduleNotifications);

  // At launch, and again in a new language, since an alert's words are fixed when it is set.
  const { language } = useTranslation().i18n;
  useEffect(() => void rescheduleNotifications(), [language]);

  useEffect(() => {
    void resumeDraft().then((form) => form && router.push(form));
    const { unreadable: count } = useAppStore.getState();
    if (count > 0) showToast(i18n.t('settings.unreadable.title', { count }), { tone: 'error' });
    return onNotificationTap((petId, alert) => withNoSheetOpen(() => openPet(petId, alert)));
  }, []);
}
