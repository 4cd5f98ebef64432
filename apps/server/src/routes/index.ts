import { Router, type RequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from '../lib/refusal';
import { limitRate } from '../middlewares/limit-rate';
import type { Recognition } from '../recognition/pool';
import type { Settings } from '../settings';
import { health } from './health';
import { identify } from './identify';

const onlyAllow =
  (method: string): RequestHandler =>
  (_req, res) => {
    res.set('Allow', method);
    throw new Refusal('method_not_allowed', `This route answers only ${method}.`);
  };

export function routes(recognition: Recognition, settings: Settings, logger: Logger): Router {
  const router = Router();
  router
    .route('/identify')
    .post(
      limitRate(settings.RATE_LIMIT_PER_MINUTE, logger),
      identify(recognition, settings.UPLOAD_TIMEOUT_SECONDS),
    )
    .all(onlyAllow('POST'));
  router.route('/health').get(health).all(onlyAllow('GET'));
  router.use(() => {
    throw new Refusal('not_found', 'The only routes are POST /identify and GET /health.');
  });
  return router;
}
