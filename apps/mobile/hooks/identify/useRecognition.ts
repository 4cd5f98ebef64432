import { useMutation, useQueryClient } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';

import type { Answer } from '@/lib/rules/verdict';
import { pauseTaps } from '@/lib/taps';

const SLOW_AFTER_MS = 8000;
const mutationKey = ['identify'];

export type Progress = 'preparing' | 'analysing' | 'slow';

interface Attempt<Subject> {
  subject: Subject;
  controller: AbortController;
}

const { Success, Warning } = Haptics.NotificationFeedbackType;

/** A request to the recognizer: one at a time, only when asked, and ended with its screen. */
export function useRecognition<Subject>(
  identify: (subject: Subject, controller: AbortController) => Promise<Answer>,
) {
  const client = useQueryClient();
  const [slowAttempt, setSlowAttempt] = useState<Attempt<Subject>>();
  const {
    mutate,
    reset,
    isPending,
    error,
    data,
    variables: attempt,
  } = useMutation({
    mutationKey,
    mutationFn: ({ subject, controller }: Attempt<Subject>) => identify(subject, controller),
    onSuccess: ({ species }) =>
      void Haptics.notificationAsync(species === 'none' ? Warning : Success),
    // By default an offline request would wait, and then send the photo with no tap.
    networkMode: 'always',
    retry: false,
  });

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setSlowAttempt(attempt), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isPending, attempt]);

  useEffect(() => () => attempt?.controller.abort(), [attempt]);

  const progress: Progress = slowAttempt === attempt ? 'slow' : 'analysing';
  return {
    subject: attempt?.subject,
    progress: isPending ? progress : undefined,
    answer: data,
    error,
    start(subject: Subject, onAnswer?: (answer: Answer) => void) {
      if (client.isMutating({ mutationKey })) return;
      // Cancel and the button that sends take each other's place.
      pauseTaps();
      mutate({ subject, controller: new AbortController() }, { onSuccess: onAnswer });
    },
    cancel() {
      pauseTaps();
      attempt?.controller.abort();
      reset();
    },
  };
}
