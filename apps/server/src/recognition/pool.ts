import { availableParallelism } from 'node:os';
import type { IdentifyResponse } from '@petbreed/contract';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { decodePhoto, inspectPhoto, type Picture } from './decode';
import { RecognitionError } from './errors';
import { turnTelemetryOff } from './onnx/runtime';

export interface Recognition {
  /** An aborted signal drops the photo only while it still waits. */
  identify(photo: Uint8Array, signal: AbortSignal): Promise<IdentifyResponse>;
  /** Finishes the photos in hand first. */
  close(): Promise<void>;
}

interface RecognitionOptions {
  modelDir: string;
  cores?: number | undefined;
  maxQueue?: number | undefined;
  workerFile?: URL;
}

export interface WorkerSettings {
  modelDir: string;
  threads: number;
}

/** Each worker holds its own copy of the weights, so their number is capped. */
const MAX_WORKERS = 8;
const MAX_THREADS_PER_WORKER = 4;
const DEFAULT_MAX_QUEUE = 64;

const WARM_UP_PICTURE: Picture = { pixels: new Uint8Array(3), width: 1, height: 1 };

/** Resolves once every worker has run the model. */
export async function startRecognition({
  modelDir,
  cores = availableParallelism(),
  maxQueue = DEFAULT_MAX_QUEUE,
  workerFile = new URL('./worker.js', import.meta.url),
}: RecognitionOptions): Promise<Recognition> {
  // A worker has only a copy of the environment, which native code does not see.
  turnTelemetryOff();
  // A worker for each core gives the throughput; threads within it let a lone photo use idle cores.
  const workers = Math.min(cores, MAX_WORKERS);
  const workerData: WorkerSettings = { modelDir, threads: Math.min(cores, MAX_THREADS_PER_WORKER) };
  const pool = new Piscina<Picture, IdentifyResponse>({
    filename: workerFile.href,
    minThreads: workers,
    maxThreads: workers,
    workerData,
  });
  // Piscina replaces a worker that dies while idle, but throws unless someone listens.
  pool.on('error', (error: Error) => process.emitWarning(error));
  await Promise.all(Array.from({ length: workers }, () => pool.run(WARM_UP_PICTURE)));

  // The queue is ours: given a signal, Piscina would stop a busy worker, which crashes the process.
  const queue = pLimit(workers);
  const inHand = new Set<Promise<unknown>>();

  async function recognise(photo: Uint8Array, signal: AbortSignal) {
    const header = await inspectPhoto(photo);
    if (queue.pendingCount >= maxQueue) {
      throw new RecognitionError('busy', 'The service is busy. Try again in a moment.');
    }
    return queue(async () => {
      signal.throwIfAborted();
      return pool.run(await decodePhoto(photo, header));
    });
  }

  return {
    identify(photo, signal) {
      const work = recognise(photo, signal).finally(() => inHand.delete(work));
      inHand.add(work);
      return work;
    },
    async close() {
      await Promise.allSettled(inHand);
      await pool.close();
    },
  };
}
