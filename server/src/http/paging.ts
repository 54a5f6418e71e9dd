import { type Page, Refusal } from '@repfellow/contract';
import { z } from 'zod';

/** A time in a cursor. A `Date` can be earlier than PostgreSQL can hold. */
export const cursorTime = z.coerce.date().min(0);

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function malformedCursor(): Refusal {
  return Refusal.ofField(
    'cursor',
    'This page can’t be found. Reload the list.'
  );
}

/** The schema must admit only what the query's column types can hold. */
export function readCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string | undefined
): z.output<Schema> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString())
    );
  } catch {
    throw malformedCursor();
  }
}

/** Makes a page from rows that were fetched with a limit of `size + 1`. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  positionOf: (last: Row) => unknown
): Page<Row> {
  const last = rows[size - 1];
  return rows.length > size && last
    ? { items: rows.slice(0, size), nextCursor: writeCursor(positionOf(last)) }
    : { items: rows };
}
