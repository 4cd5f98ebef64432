export type RecognitionErrorCode =
  | 'empty_photo'
  | 'not_an_image'
  | 'heic_unsupported'
  | 'unsupported_format'
  | 'damaged_photo'
  | 'too_many_pixels'
  | 'busy';

/** A refusal whose message can be shown to the client. */
export class RecognitionError extends Error {
  constructor(
    readonly code: RecognitionErrorCode,
    message: string,
  ) {
    super(message);
  }
}
