import { identifyResponseSchema } from '@petbreed/contract';

import { photoPart } from './photoPart';
import { serverUrl } from './serverUrl';
import { RecognitionError, type FailureReason, type Recognizer } from './types';

// By status and not by our error codes, because a proxy in front of the server answers too.
const REASONS: Partial<Record<number, FailureReason>> = {
  400: 'refused',
  408: 'tooSlow',
  413: 'refused',
  415: 'refused',
  422: 'refused',
  429: 'busy',
  503: 'busy',
  504: 'tooSlow',
  511: 'signIn',
};

export const httpRecognizer: Recognizer = {
  async identify(photo, signal) {
    const body = new FormData();
    body.append('photo', await photoPart(photo), 'photo.jpg');

    const response = await fetch(`${serverUrl()}/identify`, { method: 'POST', body, signal });
    if (!response.ok) throw new RecognitionError(REASONS[response.status] ?? 'serviceError');

    const text = await response.text();
    try {
      return identifyResponseSchema.parse(JSON.parse(text));
    } catch {
      throw new RecognitionError('badReply');
    }
  },
};
