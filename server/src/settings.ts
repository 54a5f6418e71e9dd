import { z } from 'zod';

/** Something for the operator to put right. Its message is all that gets printed. */
export class OperatorProblem extends Error {}

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must look like postgres://USER:PASSWORD@HOST:PORT/DATABASE'
    ),
});

/** Reads settings from the environment, and names each one that is missing or wrong. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv = process.env
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(env).filter(([, value]) => value)
  );
  const result = schema.safeParse(given, {
    error: ({ input }) => (input === undefined ? 'is missing' : 'is not valid'),
  });
  if (result.success) return result.data;

  throw new OperatorProblem(
    result.error.issues
      .map(({ path, message }) => `The setting ${path.join('.')} ${message}.`)
      .join('\n')
  );
}
