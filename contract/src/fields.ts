import { z } from 'zod';

// Lower case, because a pair of members is stored in the order of their ids.
export const uuid = z.guid().toLowerCase();

export const instant = z.iso.datetime({ offset: true });

/** An instant that a caller gives, where ISO 8601 lets the seconds be left out. */
export function givenInstant(error?: string): z.ZodString {
  return z
    .string(error)
    .overwrite((given) => given.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00'))
    .check(z.iso.datetime({ offset: true, error }));
}

export const cursor = z.string().max(400).optional();

export const nothing = z.object({});

/** A boolean that may arrive as a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export function countCharacters(text: string): number {
  return [...text].length;
}

// PostgreSQL stores neither a NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export function storableString(): z.ZodString {
  return z
    .string()
    .refine(
      (value) => !UNSTORABLE.test(value),
      'This has a character that can’t be saved. Please retype it.'
    );
}

/** What a member types: trimmed, and measured in code points. */
export function text(
  subject: string,
  { min = 0, max }: { min?: number; max: number }
): z.ZodString {
  return storableString()
    .trim()
    .refine(
      (value) => countCharacters(value) >= min,
      min === 1
        ? `${subject} can’t be empty.`
        : `${subject} needs at least ${min} characters.`
    )
    .refine(
      (value) => countCharacters(value) <= max,
      `${subject} can have at most ${max} characters.`
    )
    .meta({ minLength: min, maxLength: max });
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export function pageOf<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodOptional<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}
