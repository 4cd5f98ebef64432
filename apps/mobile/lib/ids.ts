/**
 * Ids never leave the device, so time plus chance is enough. They sort by creation, and they work
 * in a browser on plain HTTP, which has no `crypto.randomUUID`.
 */
export const newId = () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
