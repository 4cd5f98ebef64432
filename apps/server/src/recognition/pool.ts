import { availableParallelism } from 'node:os';
import type { IdentifyResponse } from '@petbreed/contract';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { decodePhoto, inspectPhoto, type Picture } from './decode';
import { RecognitionError } from './errors';
import { turnTelemetryOff } from './model/onnx/runtime';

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
const MAX_THREADS = 4;
const DEFAULT_MAX_QUEUE = 64;

const WARM_UP_PICTURE: Picture = { pixels: new Uint8Array(3), width: 1, height: 1 };

/** Piscina replaces the worker if it dies. */
function startWorker(file: URL, workerData: WorkerSettings) {
  const worker = new Piscina<Picture, IdentifyResponse>({
    filename: file.href,
    minThreads: 1,
    maxThreads: 1,
    workerData,
  });
  // A death while idle is an event, which would throw if nobody listened.
  worker.on('error', (error: Error) => process.emitWarning(error));
  return worker;
}

/** Resolves once every worker has run the model. */
export async function startRecognition({
  modelDir,
  cores = availableParallelism(),
  maxQueue = DEFAULT_MAX_QUEUE,
  workerFile = new URL('./worker.js', import.meta.url),
}: RecognitionOptions): Promise<Recognition> {
  // A worker has only a copy of the environment, which native code does not see.
  turnTelemetryOff();
  // Threads within a worker answer a lone photo sooner, but cost a quarter more work. So one
  // worker has them and goes first, and the others each keep to a core.
  const workerCount = Math.min(cores, MAX_WORKERS);
  const workers = Array.from({ length: workerCount }, (_, index) =>
    startWorker(workerFile, { modelDir, threads: index === 0 ? Math.min(cores, MAX_THREADS) : 1 }),
  );
  await Promise.all(workers.map((worker) => worker.run(WARM_UP_PICTURE)));

  const idle = new Set(workers);
  async function runOnIdleWorker(picture: Picture) {
    const worker = workers.find((each) => idle.has(each));
    if (!worker) throw new Error('The queue let more photos through than there are workers.');
    idle.delete(worker);
    return worker.run(picture).finally(() => idle.add(worker));
  }

  // The queue is ours: given a signal, Piscina would stop a busy worker, which crashes the process.
  const queue = pLimit(workerCount);
  const inHand = new Set<Promise<unknown>>();

  async function recognise(photo: Uint8Array, signal: AbortSignal) {
    const header = await inspectPhoto(photo);
    if (queue.pendingCount >= maxQueue) {
      throw new RecognitionError('busy', 'The service is busy. Try again in a moment.');
    }
    return queue(async () => {
      signal.throwIfAborted();
      return runOnIdleWorker(await decodePhoto(photo, header));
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
      await Promise.all(workers.map((worker) => worker.close()));
    },
  };
}
