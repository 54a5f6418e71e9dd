import { type DestinationStream, type Logger, pino } from 'pino';

/** JSON lines. An error keeps only these fields, since TypeORM's also carry the query's values. */
export function createLog(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino(
    {
      level,
      serializers: {
        err: ({ name, message, code, stack }: NodeJS.ErrnoException) => ({
          name,
          message,
          code,
          stack,
        }),
      },
    },
    destination
  );
}
