/** Another tab of the same site has written to storage. */
export const onOutsideChange = (listener: () => void) => addEventListener('storage', listener);
