import { newId } from './ids';
import { KEY_PREFIX } from './repository/pages';

export const onOtherTabWrite = (listener: () => void) =>
  addEventListener('storage', ({ key }) => {
    if (key === null || key.startsWith(KEY_PREFIX)) listener();
  });

// Claims are kept in localStorage, since browsers offer no locks on plain HTTP and a tab in the
// background may be too deeply asleep to answer a message. Each key ends with its photo's name.
const CLAIM_PREFIX = 'petbreed-claim/';
/** Only the claims of a tab that crashed last this long. */
const CLAIM_MS = 7 * 86_400_000;

export function claimPhoto(name: string) {
  const key = `${CLAIM_PREFIX}${newId()}/${name}`;
  const unclaim = () => {
    localStorage.removeItem(key);
    removeEventListener('pagehide', onLeaving);
  };
  // A page that is persisted can come back, with its form, by the browser's Back button.
  const onLeaving = ({ persisted }: PageTransitionEvent) => persisted || unclaim();
  addEventListener('pagehide', onLeaving);
  try {
    localStorage.setItem(key, String(Date.now() + CLAIM_MS));
  } catch {
    // Storage is full, so other tabs will not hear that the photo is noted for deletion either.
  }
  return unclaim;
}

export function claimedPhotos() {
  const keys = () => Object.keys(localStorage).filter((key) => key.startsWith(CLAIM_PREFIX));
  for (const key of keys()) {
    if (Number(localStorage.getItem(key)) < Date.now()) localStorage.removeItem(key);
  }
  return keys().map((key) => key.slice(key.lastIndexOf('/') + 1));
}
