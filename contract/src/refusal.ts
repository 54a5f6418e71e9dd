import { z } from 'zod';

export const REFUSAL_STATUS = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  profile_incomplete: 403,
  not_found: 404,
  invalid_state: 409,
  time_clash: 409,
  too_soon: 409,
  too_large: 413,
  limit_reached: 429,
  rate_limited: 429,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const RefusalBody = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** With `time_clash`: the caller's own session that is in the way. */
  sessionId: z.string().optional(),
  /** With `rate_limited`. */
  retryAfterMs: z.number().optional(),
});
export type RefusalBody = z.infer<typeof RefusalBody>;

/** The server said no. The message is fit to show to a member. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly body: RefusalBody;

  constructor(
    code: RefusalCode,
    message: string,
    details: Omit<RefusalBody, 'code' | 'message'> = {}
  ) {
    super(message);
    this.code = code;
    this.body = { ...details, code, message };
  }

  static from(body: RefusalBody): Refusal {
    return new Refusal(body.code, body.message, body);
  }

  static ofField(field: string, message: string): Refusal {
    return new Refusal('invalid_input', message, {
      fields: { [field]: message },
    });
  }
}

/** Something that the server relies on failed, and the same call may work later. The message is fit to show. */
export class Unavailable extends Error {}

export function isRefusal(
  error: unknown,
  code?: RefusalCode
): error is Refusal {
  return error instanceof Refusal && (!code || error.code === code);
}

/** Parses outside input, or refuses it with a message for each bad field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = schema.safeParse(input, {
    error: (issue) =>
      `"${String(issue.path?.[0] ?? 'input')}" is ${issue.input === undefined ? 'missing' : 'not valid'}.`,
  });
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) {
    fields[String(issue.path[0] ?? 'input')] ??= issue.message;
  }
  throw new Refusal('invalid_input', Object.values(fields).join(' '), {
    fields,
  });
}
