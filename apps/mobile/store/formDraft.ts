import { recoverPhoto } from '@/lib/photoPicker';
import { ONLY, type FormDraft } from '@/lib/storedFormat';

import { bestEffort, find, inTurn, put, remove } from './appStore';

// Android may destroy the app behind the camera or library. A form is stored while either is
// open, and the next launch reopens it with what was typed and the photo that was taken.

let resumed: (FormDraft & { pickedUri?: string }) | undefined;

const forgetDraft = () => bestEffort(inTurn(() => remove('formDrafts', [ONLY])));

export async function keepingDraft(draft: Omit<FormDraft, 'id'>, pickPhoto: () => Promise<void>) {
  await bestEffort(inTurn(() => put('formDrafts', [{ ...draft, id: ONLY }])));
  await pickPhoto();
  await forgetDraft();
}

/** At launch. Returns the form to reopen, if one was interrupted. */
export async function resumeDraft() {
  const draft = find('formDrafts', ONLY);
  if (!draft) return undefined;
  resumed = { ...draft, pickedUri: await recoverPhoto().catch(() => undefined) };
  await forgetDraft();
  return { pathname: draft.pathname, params: draft.params };
}

/** For the reopened form, once. */
export function takeResumedDraft(pathname: string) {
  const draft = resumed?.pathname === pathname ? resumed : undefined;
  resumed = undefined;
  return draft;
}
