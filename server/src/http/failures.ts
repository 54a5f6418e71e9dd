import {
  LIMITS,
  type Outage,
  Refusal,
  REFUSAL_STATUS,
  Unavailable,
} from '@repfellow/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

export const OUTAGE: Outage = {
  code: 'unavailable',
  message: 'Something went wrong on our side. Please try again.',
};

/** Express and its body parser mark what is the caller's fault with a 4xx status. */
function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;

  const { status = 500 } = error as { status?: number };
  if (status === 413)
    return new Refusal(
      'too_large',
      `A request can be at most ${LIMITS.jsonBodyBytes / 1024} KB.`
    );
  return status < 500
    ? new Refusal(
        'invalid_input',
        'The address or the JSON of this request can’t be read.'
      )
    : undefined;
}

export function answerFailures(log: Logger): ErrorRequestHandler {
  return (err: unknown, req, res, _next) => {
    const refusal = asRefusal(err);
    if (!refusal) {
      log.error(
        { err, method: req.method, route: req.route?.path },
        'request failed'
      );
      if (err instanceof Unavailable)
        res.status(503).json({ ...OUTAGE, message: err.message });
      else res.status(500).json(OUTAGE);
      return;
    }

    const { retryAfterMs } = refusal.body;
    if (retryAfterMs)
      res.set('retry-after', String(Math.ceil(retryAfterMs / 1000)));
    res.status(REFUSAL_STATUS[refusal.code]).json(refusal.body);
  };
}
