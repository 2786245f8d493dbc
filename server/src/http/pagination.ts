import { z } from 'zod';
import { createQueryNumberSchema, idSchema, instantSchema } from './input-schemas.js';
import { LIMITS } from './limits.js';

const DEFAULT_PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery<Key> {
  cursor?: Key;
  limit: number;
}

/** The sort key of lists that are ordered by time. */
export const instantKeySchema = z.tuple([instantSchema, idSchema]);
export type InstantKey = z.infer<typeof instantKeySchema>;

function decodeCursor(cursor: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    context.addIssue({ code: 'custom', message: 'must be the nextCursor of a previous page' });
    return z.NEVER;
  }
}

/** Query parameters of a keyset-paged list. `keySchema` validates the sort key inside the cursor. */
export function createPageQuerySchema<Key>(
  keySchema: z.ZodType<Key>,
): z.ZodObject<{ cursor: z.ZodOptional<z.ZodType<Key>>; limit: z.ZodDefault<z.ZodType<number>> }> {
  return z.object({
    cursor: z.string().max(1000).transform(decodeCursor).pipe(keySchema).optional(),
    limit: createQueryNumberSchema(z.int().min(1).max(LIMITS.pageSize)).default(DEFAULT_PAGE_SIZE),
  });
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from `rows`, which the repository selected with `limit + 1`. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  { getKey, toItem }: { getKey: (row: Row) => unknown[]; toItem: (row: Row) => Item },
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow ? Buffer.from(JSON.stringify(getKey(lastRow))).toString('base64url') : null,
  };
}
