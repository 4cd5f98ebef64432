import type { ErrorCode } from '@petbreed/contract';

const STATUS: Record<ErrorCode, number> = {
  missing_photo: 400,
  empty_photo: 400,
  malformed_request: 400,
  origin_not_allowed: 403,
  not_found: 404,
  method_not_allowed: 405,
  upload_timeout: 408,
  photo_too_large: 413,
  too_many_pixels: 413,
  not_multipart: 415,
  not_an_image: 415,
  heic_unsupported: 415,
  unsupported_format: 415,
  damaged_photo: 422,
  rate_limited: 429,
  internal_error: 500,
  busy: 503,
};

/** A failure whose code and message go to the client. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.status = STATUS[code];
  }
}
