export const onOtherTabWrite = (listener: () => void) => addEventListener('storage', listener);

// A lock ends with its tab, however that closes. Browsers offer locks on HTTPS and localhost only.
const { locks } = navigator as Partial<Navigator>;

export function claimPhoto(name: string) {
  let end: () => void;
  const ended = new Promise<void>((resolve) => (end = resolve));
  const unlocked = locks?.request(name, { mode: 'shared' }, () => ended);
  return async () => {
    end();
    await unlocked;
  };
}

export async function claimedPhotos() {
  const held = (await locks?.query())?.held ?? [];
  return held.flatMap(({ name }) => name ?? []);
}
