/** On a phone, nothing but this process writes to the app's storage. */
export const onOutsideChange: (listener: () => void) => void = () => undefined;
