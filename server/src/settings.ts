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
  schema: Schema
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(process.env).filter(([, value]) => value)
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

/** For an optional group: once one setting with this prefix is given, the rest are needed too. */
export function readSettingGroup<Schema extends z.ZodType>(
  prefix: string,
  schema: Schema
): z.output<Schema> | undefined {
  const isUsed = Object.entries(process.env).some(
    ([name, value]) => value && name.startsWith(prefix)
  );
  return isUsed ? readSettings(schema) : undefined;
}
