import { readFile } from 'node:fs/promises';
import { decodePhoto, inspectPhoto } from '@petbreed/server/recognition/decode';
import { ENCODERS } from '@petbreed/server/recognition/model/encoders/files';
import type { Encoders } from '@petbreed/server/recognition/model/encoders/open';
import { viewOf } from '@petbreed/server/recognition/view';
import { progress } from '../command-line';
import type { LabelledPhoto } from '../photos/labelled-photos';
import type { VectorCache } from './cache';

export interface EmbeddedPhoto extends LabelledPhoto {
  small: Float32Array;
  large: Float32Array;
}

/** Decodes and encodes each whole photo just as the server does. */
export async function embedPhotos(
  photos: LabelledPhoto[],
  encoders: Encoders,
  cached: VectorCache,
) {
  const tick = progress('Embedding photos', photos.length);
  const embedded: EmbeddedPhoto[] = [];
  for (const photo of photos) {
    const bytes = await readFile(photo.path);
    const view = async () => viewOf(await decodePhoto(bytes, await inspectPhoto(bytes)));
    embedded.push({
      ...photo,
      small: await cached(
        [ENCODERS.small.sha256, bytes],
        async () => (await encoders.small(await view())).embedding,
      ),
      large: await cached([ENCODERS.large.sha256, bytes], async () => encoders.large(await view())),
    });
    tick();
  }
  return embedded;
}
