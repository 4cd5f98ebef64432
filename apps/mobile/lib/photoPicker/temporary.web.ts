export const discardTemporary = (uri: string) => URL.revokeObjectURL(uri);

export const setAside = async (uri: string) => uri;

/** A browser's temporary copies go with the page. */
export const sweepTemporaries = () => undefined;

export const claimUndelivered = () => undefined;
