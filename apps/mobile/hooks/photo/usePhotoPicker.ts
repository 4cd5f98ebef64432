import { useRef, useState } from 'react';

import { useOnForeground } from '@/hooks/useOnForeground';
import {
  hasAccess,
  pickPhoto,
  problemOf,
  type PhotoProblem,
  type PhotoSource,
} from '@/lib/photoPicker';

/**
 * Take photo and Choose photo, for any screen. `onPhoto` owns the temporary file that it is given
 * (see `PickOutcome`). If it rejects, the user is told why the photo was not kept.
 */
export function usePhotoPicker(onPhoto: (uri: string) => unknown) {
  const open = useRef(false);
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem>();

  useOnForeground(async () => {
    const denied = problem === 'cameraDenied' ? 'camera' : problem === 'libraryDenied' && 'library';
    if (denied && (await hasAccess(denied))) setProblem(undefined);
  });

  async function pick(source: PhotoSource) {
    if (open.current) return;
    open.current = true;
    setProblem(undefined);
    try {
      const outcome = await pickPhoto(source);
      setProblem(outcome.problem);
      if (!outcome.uri) return;
      setPreparing(true);
      await onPhoto(outcome.uri);
    } catch (error) {
      setProblem(problemOf(error));
    } finally {
      open.current = false;
      setPreparing(false);
    }
  }

  return { pick, preparing, problem, clearProblem: () => setProblem(undefined) };
}
