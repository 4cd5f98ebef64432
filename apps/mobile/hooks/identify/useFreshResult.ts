import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useResultText } from '@/hooks/identify/useResultText';
import { hideToast, showSaveFailure, showToast } from '@/lib/toast';
import { findResult } from '@/store/identifications';
import { closeFreshResult, useIdentifyFlow, type FreshResult } from '@/store/identifyFlow';

function show({ id, saveFailed }: FreshResult) {
  hideToast();
  // It may have been deleted from History meanwhile.
  if (!findResult(id)) return closeFreshResult();
  router.push({ pathname: '/result', params: { id } });
  if (saveFailed) showSaveFailure();
}

/** Opens each new answer from Identify. On any other screen it is announced, and waits. */
export function useFreshResult() {
  const { t } = useTranslation();
  const text = useResultText();
  const navigation = useNavigation();
  const unopened = useIdentifyFlow(({ fresh }) => (fresh?.opened ? undefined : fresh));

  const announce = useEffectEvent((fresh: FreshResult) => {
    const record = findResult(fresh.id);
    if (!record || navigation.isFocused()) return;
    showToast(t('identify.ready.message', { answer: text.title(record) }), {
      action: { label: t('identify.ready.action'), onPress: () => show(fresh) },
    });
  });

  // In this order, because opening Result takes the focus away.
  useEffect(() => unopened && announce(unopened), [unopened]);
  useFocusEffect(useCallback(() => unopened && show(unopened), [unopened]));
  // "Delete all data" ends this screen, and must leave no photo held.
  useEffect(() => closeFreshResult, []);
}
