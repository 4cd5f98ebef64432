import express, { type Express } from 'express';
import type { Logger } from 'pino';
import { allowOrigins } from './middlewares/allow-origins';
import { requestLog } from './middlewares/request-log';
import { sendError } from './middlewares/send-error';
import type { Recognition } from './recognition/pool';
import { routes } from './routes';
import type { Settings } from './settings';

export function createApp(recognition: Recognition, settings: Settings, logger: Logger): Express {
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', settings.TRUST_PROXY ?? false)
    .use(requestLog(logger))
    .use(allowOrigins(settings.CORS_ORIGINS))
    .use(routes(recognition, settings, logger))
    .use(sendError);
}
