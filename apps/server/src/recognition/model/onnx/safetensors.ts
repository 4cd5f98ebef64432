import { closeSync, openSync, readSync } from 'node:fs';
import { z } from 'zod';

export interface Tensor {
  shape: number[];
  data: Float32Array;
}

/** Looks a tensor up by its name in a checkpoint. */
export type Weights = (name: string) => Tensor;

const entrySchema = z.object({
  dtype: z.literal('F32'),
  shape: z.array(z.number()),
  data_offsets: z.tuple([z.number(), z.number()]),
});

function readBytes(path: string, position: number, length: number): ArrayBuffer {
  const bytes = new Uint8Array(length);
  const file = openSync(path, 'r');
  try {
    readSync(file, bytes, { position });
  } finally {
    closeSync(file);
  }
  return bytes.buffer;
}

/**
 * Reads tensors one at a time, so that a checkpoint never sits in memory whole.
 * `skippedBytes` is the length of a stretch after the header that was left out of the file.
 */
export function openSafetensors(path: string, skippedBytes = 0): Weights {
  const headerLength = Number(new DataView(readBytes(path, 0, 8)).getBigUint64(0, true));
  const header = z
    .record(z.string(), z.unknown())
    .parse(JSON.parse(Buffer.from(readBytes(path, 8, headerLength)).toString()));

  return (name) => {
    const { shape, data_offsets: offsets } = entrySchema.parse(header[name]);
    const position = 8 + headerLength + offsets[0] - skippedBytes;
    return { shape, data: new Float32Array(readBytes(path, position, offsets[1] - offsets[0])) };
  };
}
