import { RecognitionError } from './types';

const TIMEOUT_MS = 30_000;

/**
 * Runs a request until it ends, `controller` aborts it, or the time is up. It rejects at that
 * moment even if the request ignores its signal, so a late reply goes nowhere.
 */
export function withDeadline<T>(
  controller: AbortController,
  request: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<T>((resolve, reject) => {
    const cancelled = () => reject(new Error('Cancelled'));
    if (controller.signal.aborted) return cancelled();
    timer = setTimeout(() => {
      reject(new RecognitionError('tooSlow'));
      controller.abort();
    }, TIMEOUT_MS);
    controller.signal.addEventListener('abort', cancelled);
    request(controller.signal).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
