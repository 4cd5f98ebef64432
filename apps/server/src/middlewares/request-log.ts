import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/**
 * One line for each request. It holds nothing that the client wrote or that identifies them: no
 * address, header, file name or unknown path.
 */
export function requestLog(logger: Logger) {
  const outcome = (req: Request, res: Response, { responseTime }: { responseTime: number }) => ({
    route: req.route?.path,
    status: res.headersSent ? res.statusCode : undefined,
    code: res.locals.errorCode,
    err: res.err,
    responseTime,
  });
  const summary = (_req: Request, res: Response) => (res.headersSent ? 'answered' : 'client left');

  return pinoHttp<Request, Response>({
    logger,
    autoLogging: { ignore: (req) => req.path === '/health' },
    serializers: {
      req: ({ id, method }) => ({ id, method }),
      err: ({ type, message, stack }) => ({ type, message, stack }),
    },
    customLogLevel: (_req, res) => (res.err ? 'error' : res.statusCode >= 500 ? 'warn' : 'info'),
    customSuccessObject: outcome,
    customErrorObject: (req, res, _error, fields) => outcome(req, res, fields),
    customSuccessMessage: summary,
    customErrorMessage: summary,
  });
}
