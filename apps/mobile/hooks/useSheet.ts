import { useRef, useState } from 'react';

/** A sheet's state. `subject` is what it was opened for, and stays while the sheet slides away. */
export function useSheet<Subject = void>(onDismissed?: () => void) {
  const [state, setState] = useState<{ visible: boolean; subject?: Subject }>({ visible: false });
  const next = useRef<(() => unknown) | null>(null);

  /** `then` runs once the sheet has gone. Only the first choice counts: a second tap does nothing. */
  function close(then: () => unknown = () => undefined) {
    if (next.current || !state.visible) return false;
    next.current = then;
    setState({ ...state, visible: false });
    return true;
  }

  return {
    subject: state.subject,
    open(subject: Subject) {
      next.current = null;
      setState({ visible: true, subject });
    },
    close,
    props: {
      visible: state.visible,
      onClose: () => void close(onDismissed),
      onClosed() {
        const then = next.current;
        next.current = null;
        then?.();
      },
    },
  };
}
