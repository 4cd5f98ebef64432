import { router } from 'expo-router';

/** `navigate`, so that a double tap opens one page. */
export const openBreed = ({ id }: { id: string }) =>
  router.navigate({ pathname: '/breed/[id]', params: { id } });

export const backToIdentify = () => router.dismissTo('/identify');
