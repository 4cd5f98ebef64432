import { Refusal } from './refusal';

export interface UploadLimits {
  uploads: number;
  /** What every upload is sure of, whatever the others hold. */
  ownBytes: number;
  /** The room for what uploads hold beyond that, all together. */
  sharedBytes: number;
}

/** One request's share of the budget. */
export interface UploadShare {
  /** Counts bytes that have arrived. Throws when the server has no room for them. */
  add(bytes: number): void;
  release(): void;
}

const full = () => new Refusal('busy', 'The server is receiving too many photos. Try again soon.');

/**
 * Bounds the photos that are in memory, from their first byte until their answer. Bytes count as
 * they arrive, so that a client cannot take the room by only announcing a large upload.
 */
export class UploadBudget {
  #uploads = 0;
  #sharedBytes = 0;

  constructor(private readonly limits: UploadLimits) {}

  /** Throws when the server has no room for another upload. */
  open(): UploadShare {
    if (this.#uploads >= this.limits.uploads) throw full();
    this.#uploads += 1;
    let received = 0;
    let borrowed = 0;
    return {
      add: (bytes) => {
        const more = Math.max(0, received + bytes - this.limits.ownBytes) - borrowed;
        if (this.#sharedBytes + more > this.limits.sharedBytes) throw full();
        this.#sharedBytes += more;
        borrowed += more;
        received += bytes;
      },
      release: () => {
        this.#uploads -= 1;
        this.#sharedBytes -= borrowed;
      },
    };
  }
}
