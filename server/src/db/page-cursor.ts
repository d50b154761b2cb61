import { Refusal } from '@doorproof/domain';
import type * as z from 'zod';

/** The sort key of the last row that the reader has seen. */
export function keyInCursor<Key>(cursor: string, schema: z.ZodType<Key>): Key {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new Refusal('bad_cursor');
  }
}

/** Cuts a page from rows that were read with a limit one higher. */
export function pageOf<Row extends object>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
) {
  const page = rows.slice(0, limit);
  const last = rows.length > limit ? page.at(-1) : undefined;
  const cursor =
    last && Buffer.from(JSON.stringify(keyOf(last))).toString('base64url');
  return { page, cursor: cursor ?? null, more: last !== undefined };
}
