import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { goBack } from '@/lib/navigation';

const askFirst = (event: Event) => event.preventDefault();

/** The browser's Back resets the navigator past its guard, so it is made the form's own Back. */
function goBackInApp(event: NavigateEvent) {
  const here = navigation.currentEntry?.index ?? 0;
  const isBack = event.navigationType === 'traverse' && event.destination.index < here;
  if (!isBack || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  goBack();
}

/** Keeps the browser's Back, Reload and Close from dropping what is unsaved without a question. */
export function useBrowserLeaveGuard(unsaved: boolean) {
  useFocusEffect(
    useCallback(() => {
      if (!unsaved) return undefined;
      const listening = new AbortController();
      const { signal } = listening;
      window.addEventListener('beforeunload', askFirst, { signal });
      window.navigation?.addEventListener('navigate', goBackInApp, { signal });
      return () => listening.abort();
    }, [unsaved]),
  );
}
