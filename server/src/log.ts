import { type DestinationStream, type Logger, pino } from 'pino';

/** Only these fields, since TypeORM's errors also carry the query's values. */
function describeError({
  name,
  message,
  code,
  stack,
  cause,
}: NodeJS.ErrnoException): object {
  return {
    name,
    message,
    code,
    stack,
    cause: cause instanceof Error ? describeError(cause) : undefined,
  };
}

/** JSON lines, on standard output unless a destination is given. */
export function createLog(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
