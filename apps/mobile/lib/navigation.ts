import { router } from 'expo-router';

/** `navigate`, so that a double tap opens one page. */
export const openBreed = ({ id }: { id: string }) =>
  router.navigate({ pathname: '/breed/[id]', params: { id } });

export const backToIdentify = () => router.dismissTo('/identify');

/** A screen opened by a link or a notification has nothing behind it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
