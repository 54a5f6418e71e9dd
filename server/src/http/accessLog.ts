import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs a route's pattern, never its address, which can hold a search or an invite code. */
export function logAnswers(log: Logger): RequestHandler {
  return (req, res, next) => {
    const began = performance.now();
    res.on('finish', () =>
      log.info(
        {
          method: req.method,
          route: req.route?.path,
          status: res.statusCode,
          ms: Math.round(performance.now() - began),
        },
        'answered'
      )
    );
    next();
  };
}
