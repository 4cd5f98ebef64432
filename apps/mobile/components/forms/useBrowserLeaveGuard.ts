/** On a phone, every way out of a form goes through the navigator, which has its own guard. */
export const useBrowserLeaveGuard: (unsaved: boolean) => void = () => undefined;
