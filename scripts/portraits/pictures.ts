import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { looks } from '@petbreed/catalog';
import { BACKDROPS, drawPortrait } from '@petbreed/portraits';

export const FOLDER = fileURLToPath(new URL('../../apps/mobile/assets/portraits', import.meta.url));
export const INDEX_FILE = 'index.ts';

/** Enough for Breed Detail on a 3× screen. */
export const PIXELS = 576;
export const WEBP = { quality: 62, effort: 6, smartSubsample: true };

export interface Picture {
  id: string;
  svg: string;
  backdrop: string;
  /** Holds a hash of the drawing and the settings, so a stale picture has the wrong name. */
  file: string;
}

export function currentPictures(): Picture[] {
  return [...looks]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([id, look]) => {
      const svg = drawPortrait(look, id);
      const hash = createHash('sha256')
        .update(JSON.stringify([PIXELS, WEBP]))
        .update(svg);
      return {
        id,
        svg,
        backdrop: BACKDROPS[look.backdrop],
        file: `${id}-${hash.digest('hex').slice(0, 8)}.webp`,
      };
    });
}

/** Metro bundles only what a literal `require` names. Each waits until its picture is shown. */
export function indexSource(pictures: Picture[]): string {
  return [
    '// Written by `npm run portraits`.',
    '/* eslint-disable @typescript-eslint/no-require-imports */',
    '// prettier-ignore',
    'export const portraits = new Map<string, { backdrop: string; load: () => number }>([',
    ...pictures.map(
      ({ id, backdrop, file }) =>
        `  ['${id}', { backdrop: '${backdrop}', load: () => require('./${file}') }],`,
    ),
    ']);',
    '',
  ].join('\n');
}
