import { useEffect, useMemo, useState } from 'react';

import { photoUriOf } from '@/store/photos';

/** The address of a stored photo. Undefined while a browser reads it, or if it is missing. */
export function useStoredPhoto(name: string | null | undefined): string | undefined {
  const address = useMemo(() => (name ? photoUriOf(name) : undefined), [name]);
  const [read, setRead] = useState<{ address: Promise<string>; uri?: string }>();

  useEffect(() => {
    if (typeof address !== 'object') return;
    address.then(
      (uri) => setRead({ address, uri }),
      () => setRead({ address }),
    );
  }, [address]);

  if (typeof address !== 'object') return address;
  return read?.address === address ? read.uri : undefined;
}
