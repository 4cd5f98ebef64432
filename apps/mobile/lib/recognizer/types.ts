import type { IdentifyResponse } from '@petbreed/contract';

export interface Recognizer {
  /** `photo` is the address of a JPEG on this device. */
  identify(photo: string, signal: AbortSignal): Promise<IdentifyResponse>;
}

export type FailureReason =
  'offline' | 'tooSlow' | 'busy' | 'refused' | 'serviceError' | 'badReply' | 'signIn' | 'photoLost';

export class RecognitionError extends Error {
  constructor(readonly reason: FailureReason) {
    super(`Recognition failed: ${reason}`);
  }
}
