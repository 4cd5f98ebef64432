import { Refusal } from './refusal';

export interface UploadLimits {
  uploads: number;
  bytes: number;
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
  #bytes = 0;

  constructor(private readonly limits: UploadLimits) {}

  /** Throws when the server has no room for another upload. */
  open(): UploadShare {
    if (this.#uploads >= this.limits.uploads) throw full();
    this.#uploads += 1;
    let held = 0;
    return {
      add: (bytes) => {
        if (this.#bytes + bytes > this.limits.bytes) throw full();
        this.#bytes += bytes;
        held += bytes;
      },
      release: () => {
        this.#uploads -= 1;
        this.#bytes -= held;
      },
    };
  }
}
