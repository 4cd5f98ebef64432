import { availableParallelism } from 'node:os';
import type { IdentifyResponse } from '@petbreed/contract';
import pLimit, { type LimitFunction } from 'p-limit';
import { Piscina } from 'piscina';
import { Refusal } from '../lib/refusal';
import { decodePhoto, inspectPhoto, type Picture } from './decode';
import { decodeCost } from './decode-cost';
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
/** Each takes up to a few seconds, so any more would outwait their clients. */
const MAX_SLOW_QUEUE = 8;

const WARM_UP_PICTURE: Picture = { pixels: new Uint8Array(3), width: 1, height: 1 };

/** Refuses a photo if `limit` others already wait, and drops one whose client leaves meanwhile. */
function waitIn<T>(
  queue: LimitFunction,
  limit: number,
  signal: AbortSignal,
  task: () => Promise<T>,
) {
  if (queue.pendingCount >= limit) {
    throw new Refusal('busy', 'The service is busy. Try again in a moment.');
  }
  return queue(() => {
    signal.throwIfAborted();
    return task();
  });
}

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
  // Threads within a worker answer a lone photo sooner, but four of them cost half as much work
  // again. So one worker has them, and is passed over under load for those that keep to a core.
  // Two threads waste too little to be worth a further worker's memory.
  const workerCount = Math.min(cores, MAX_WORKERS);
  const start = (threads: number) => startWorker(workerFile, { modelDir, threads });
  const singles = Array.from({ length: cores > 2 ? workerCount : cores - 1 }, () => start(1));
  const workers = [start(Math.min(cores, MAX_THREADS)), ...singles];
  await Promise.all(workers.map((worker) => worker.run(WARM_UP_PICTURE)));

  const idle = new Set(workers);
  async function runOnIdleWorker(picture: Picture) {
    const byPreference = queue.activeCount === 1 ? workers : workers.toReversed();
    const worker = byPreference.find((each) => idle.has(each));
    if (!worker) throw new Error('The queue let more photos through than there are workers.');
    idle.delete(worker);
    return worker.run(picture).finally(() => idle.add(worker));
  }

  // The queue is ours: given a signal, Piscina would stop a busy worker, which crashes the process.
  const queue = pLimit(workerCount);
  // One slow decode at a time bounds memory. It holds no worker, so other photos pass it by.
  const slowDecodes = pLimit(1);
  const inHand = new Set<Promise<unknown>>();

  async function recognize(photo: Uint8Array, signal: AbortSignal) {
    const header = await inspectPhoto(photo);
    const decode = () => decodePhoto(photo, header);
    const decoded = decodeCost(header).isSlow
      ? await waitIn(slowDecodes, MAX_SLOW_QUEUE, signal, decode)
      : undefined;
    return waitIn(queue, maxQueue, signal, async () =>
      runOnIdleWorker(decoded ?? (await decode())),
    );
  }

  return {
    identify(photo, signal) {
      const work = recognize(photo, signal).finally(() => inHand.delete(work));
      inHand.add(work);
      return work;
    },
    async close() {
      await Promise.allSettled(inHand);
      await Promise.all(workers.map((worker) => worker.close()));
    },
  };
}
