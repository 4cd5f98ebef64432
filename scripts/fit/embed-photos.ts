import { readFile } from 'node:fs/promises';
import { decodePhoto, inspectPhoto } from '@petbreed/server/recognition/decode';
import { ENCODER, type Encode } from '@petbreed/server/recognition/model/encoder';
import { viewOf } from '@petbreed/server/recognition/view';
import { progress } from '../command-line';
import type { Alteration } from '../photos/alterations';
import type { LabelledPhoto } from '../photos/labelled-photos';
import type { VectorCache } from './cache';

export interface EmbeddedPhoto extends LabelledPhoto {
  embedding: Float32Array;
}

/** Decodes and encodes each whole photo just as the server does. */
export async function embedPhotos(
  photos: LabelledPhoto[],
  encode: Encode,
  cached: VectorCache,
  alter?: Alteration,
) {
  const tick = progress('Embedding photos', photos.length);
  const embedded: EmbeddedPhoto[] = [];
  for (const photo of photos) {
    const original = await readFile(photo.path);
    const bytes = alter ? await alter(original, embedded.length) : original;
    const embedding = await cached([ENCODER.sha256, bytes], async () => {
      const picture = await decodePhoto(bytes, await inspectPhoto(bytes));
      return (await encode(await viewOf(picture))).embedding;
    });
    embedded.push({ ...photo, embedding });
    tick();
  }
  return embedded;
}
