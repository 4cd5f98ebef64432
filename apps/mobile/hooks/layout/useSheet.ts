import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

let dismissOpenSheet: ((then: () => void) => void) | undefined;

/** For navigation from outside the app. An open sheet would cover the new screen and block its own. */
export const withNoSheetOpen = (then: () => void) =>
  dismissOpenSheet ? dismissOpenSheet(then) : then();

/** A sheet's state. `subject` is what it was opened for, and stays while the sheet slides away. */
export function useSheet<Subject = void>(onDismissed?: () => void) {
  const [state, setState] = useState<{ visible: boolean; subject?: Subject }>({ visible: false });
  const next = useRef<(() => unknown) | undefined>(undefined);

  const onClosed = useCallback(() => {
    const then = next.current;
    next.current = undefined;
    then?.();
  }, []);

  const open = useCallback(
    (subject: Subject) => {
      // Reopened before it had gone: the earlier choice still stands.
      onClosed();
      setState({ visible: true, subject });
    },
    [onClosed],
  );

  /** `then` runs once the sheet has gone. Only the first choice counts: a second tap does nothing. */
  function close(then?: () => unknown) {
    if (next.current || !state.visible) return;
    next.current = then;
    setState({ ...state, visible: false });
  }

  const dismiss = useEffectEvent((then: () => void) =>
    close(() => {
      onDismissed?.();
      then();
    }),
  );
  useEffect(() => {
    if (!state.visible) return;
    dismissOpenSheet = (then) => dismiss(then);
    return () => (dismissOpenSheet = undefined);
  }, [state.visible]);

  const props = { visible: state.visible, onClose: () => close(onDismissed), onClosed };
  return { subject: state.subject, open, close, props };
}
