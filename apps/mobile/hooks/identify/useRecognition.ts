import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { withDeadline } from '@/lib/recognizer/deadline';
import { RecognitionError, type FailureReason } from '@/lib/recognizer/types';
import { acceptReply, recognize } from '@/store/identifyFlow';

const SLOW_AFTER_MS = 8000;

interface Attempt {
  photo: string;
  controller: AbortController;
}

// Whatever else a request throws, it did not get through.
const reasonOf = (error: Error): FailureReason =>
  error instanceof RecognitionError ? error.reason : 'offline';

/** The one request: at most one at a time, for the photo that waits, and only when asked. */
export function useRecognition(pendingPhoto: string | undefined) {
  const running = useRef<Attempt>(undefined);
  const [slowAttempt, setSlowAttempt] = useState<Attempt>();
  const {
    mutate,
    reset,
    isPending,
    error,
    variables: attempt,
  } = useMutation({
    mutationFn: async ({ photo, controller }: Attempt) =>
      acceptReply(photo, await withDeadline(controller, (signal) => recognize(photo, signal))),
    onSettled: (_reply, _error, ended) => {
      if (running.current === ended) running.current = undefined;
    },
    // By default an offline request would wait, and then send the photo with no tap.
    networkMode: 'always',
    retry: false,
  });

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setSlowAttempt(attempt), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isPending, attempt]);

  // A request ends with its photo, which "Delete all data" can take away, and with the screen.
  useEffect(
    () => () => {
      if (running.current?.photo === pendingPhoto) running.current?.controller.abort();
    },
    [pendingPhoto],
  );

  return {
    analysing: isPending,
    slow: isPending && slowAttempt === attempt,
    failure: error && attempt?.photo === pendingPhoto ? reasonOf(error) : undefined,
    start(photo: string) {
      if (running.current) return;
      running.current = { photo, controller: new AbortController() };
      mutate(running.current);
    },
    cancel() {
      reset();
      running.current?.controller.abort();
      running.current = undefined;
    },
  };
}
