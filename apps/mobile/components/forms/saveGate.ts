import { createContext, use, useEffect } from 'react';

export const SaveGate = createContext<(waiting: boolean) => void>(() => undefined);

/** For a field whose value is still on its way: a form saved now would go without it. */
export function useDelaySave(waiting: boolean) {
  const setWaiting = use(SaveGate);
  useEffect(() => setWaiting(waiting), [setWaiting, waiting]);
}
