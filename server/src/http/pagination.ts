import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {z} from 'zod';
import {createFieldError} from './ApiError.ts';
import {parseInput} from './parseInput.ts';
import {idSchema, instantInputSchema} from './schemas.ts';

export const pageQuerySchema = z.object({
  cursor: z.string().max(4096).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const nameCursorSchema = z.tuple([z.string(), idSchema]);
export const instantCursorSchema = z.tuple([instantInputSchema, idSchema]);

export function createPageSchema<Item extends z.ZodType>(
  componentId: string,
  itemSchema: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()}).meta({id: componentId});
}

/** Builds a page from a query that asked for `limit + 1` rows. `getSortKey` returns a row's ORDER BY values. */
export function toPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return {items, nextCursor: null};
  }
  return {items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')};
}

export function decodeCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string | undefined,
): z.output<Schema> | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return parseInput(schema, JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'must be the nextCursor of a previous page');
  }
}

/** Matches the rows that follow `sortKey` when sorted by `columns` in `direction`. */
export function isAfterSortKey(
  columns: SQLWrapper[],
  direction: 'asc' | 'desc',
  sortKey: unknown[] | undefined,
): SQL | undefined {
  if (sortKey === undefined) {
    return undefined;
  }
  return direction === 'asc' ? sql`${columns} > ${sortKey}` : sql`${columns} < ${sortKey}`;
}

/** `isAfterSortKey` for a prepared query. `columns` maps the name of each placeholder to its column, in sort order. */
export function isAfterPlaceholders(columns: Record<string, SQLWrapper>, direction: 'asc' | 'desc'): SQL | undefined {
  return isAfterSortKey(Object.values(columns), direction, Object.keys(columns).map(sql.placeholder));
}
