import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { Platform } from 'react-native';

import { usePhotoPicker } from '@/hooks/photo/usePhotoPicker';
import {
  discardTemporary,
  problemOf,
  withResizedPhoto,
  type PhotoProblem,
  type PhotoSource,
} from '@/lib/photoPicker';
import type { FormDraft } from '@/lib/storedFormat';
import { keepingDraft, takeResumedDraft } from '@/store/formDraft';
import { borrowPhoto } from '@/store/photos';

/** What screens draw: about as wide as a phone's screen. */
const SHOWN_EDGE = 1024;
const FULL_SIZE_EDGE = 4096;

const borrowResized = (uri: string, fullSizeUri?: string) =>
  withResizedPhoto(uri, SHOWN_EDGE, (shownUri) => borrowPhoto(shownUri, fullSizeUri));

const borrowWithFullSize = (uri: string) =>
  withResizedPhoto(uri, FULL_SIZE_EDGE, (fullSizeUri) => borrowResized(uri, fullSizeUri));

/** The `photoUri` field of a form. A chosen photo is deleted again unless the form is saved. */
export function usePhotoField(keepsFullSize: boolean) {
  const form = useFormContext<FormDraft['values']>();
  const { field } = useController<{ photoUri: string | null }>({ name: 'photoUri' });
  const { isSubmitted } = useFormState();
  const pathname = usePathname();
  const params = useLocalSearchParams<Record<string, string>>();
  /** Undefined once the form has closed. */
  const releases = useRef<(() => void)[]>(undefined);
  const [resumeProblem, setResumeProblem] = useState<PhotoProblem>();

  async function accept(temporaryUri: string) {
    try {
      const borrow = keepsFullSize ? borrowWithFullSize : borrowResized;
      const { name, release } = await borrow(temporaryUri);
      if (!releases.current) return release();
      releases.current.push(release);
      field.onChange(name);
      if (isSubmitted) void form.trigger();
    } finally {
      discardTemporary(temporaryUri);
    }
  }

  const { pick, preparing, problem } = usePhotoPicker(accept);

  const resume = useEffectEvent(async () => {
    const draft = takeResumedDraft(pathname);
    if (!draft) return;
    // An unsaved photo went with the last run, so the form keeps the one that it opened with.
    form.reset({ ...draft.values, photoUri: field.value }, { keepDefaultValues: true });
    if (draft.pickedUri) await accept(draft.pickedUri);
  });

  useEffect(() => {
    resume().catch((error: unknown) => setResumeProblem(problemOf(error)));
    releases.current = [];
    return () => {
      releases.current?.forEach((release) => release());
      releases.current = undefined;
    };
  }, []);

  function choose(source: PhotoSource) {
    setResumeProblem(undefined);
    if (Platform.OS !== 'android') return pick(source);
    // The path already holds the pet's id.
    const query = Object.fromEntries(Object.entries(params).filter(([name]) => name !== 'id'));
    return keepingDraft({ pathname, params: query, values: form.getValues() }, () => pick(source));
  }

  return {
    name: field.value,
    choose,
    clear: () => field.onChange(null),
    preparing,
    problem: problem ?? resumeProblem,
  };
}
