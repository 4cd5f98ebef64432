import type { ReactNode } from 'react';

import { useRoom } from '@/hooks/layout/useRoom';

/** A notice comes first, unless its text is so large that it would push the buttons out of view. */
export function WithNotice({ notice, children }: { notice: ReactNode; children: ReactNode }) {
  const { largeText } = useRoom();
  return (
    <>
      {!largeText && notice}
      {children}
      {largeText && notice}
    </>
  );
}
