export const discardTemporary = (uri: string) => URL.revokeObjectURL(uri);

/** A browser's temporary copies go with the page. */
export const sweepTemporaries = () => undefined;
