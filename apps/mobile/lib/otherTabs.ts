// A browser's tabs share one storage. On a phone, nothing but this process touches it.

/** Calls back when another tab has changed the stored records. */
export const onOtherTabWrite: (listener: () => void) => void = () => undefined;

/** Tells other tabs that this one needs a photo. Returns the function that takes that back. */
export const claimPhoto: (name: string) => () => void = () => () => undefined;

/** The names of the photos that any open tab needs. */
export const claimedPhotos = (): string[] => [];
