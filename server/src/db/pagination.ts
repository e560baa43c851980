import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import {
  allowNull,
  idSchema,
  timestampInputSchema,
} from '../schemas/common.ts';

const pageSize = 20;

/** One row more than a page, which shows whether another page follows. */
export const pageQueryLimit = pageSize + 1;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: allowNull(z.string()),
  });
}

/** A cursor is the sort values of a page's last row, one per line, in base64url. */
export function createCursorSchema<Values extends z.ZodType<unknown, string[]>>(
  valuesSchema: Values,
) {
  return z
    .string()
    .max(400)
    .transform(cursor =>
      Buffer.from(cursor, 'base64url').toString().split('\n'),
    )
    .pipe(valuesSchema)
    .optional();
}

export function buildPage<Row>(
  rows: Row[],
  getSortValues: (row: Row) => string[],
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const nextCursor =
    lastItem && rows.length > pageSize
      ? Buffer.from(getSortValues(lastItem).join('\n')).toString('base64url')
      : null;
  return { items, nextCursor };
}

export const timeCursorQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([timestampInputSchema, idSchema])),
});

export type TimeCursor = z.infer<typeof timeCursorQuerySchema>['cursor'];

export function buildTimePage<Row extends { id: string }>(
  rows: Row[],
  getTimestamp: (row: Row) => Date,
): Page<Row> {
  return buildPage(rows, row => [getTimestamp(row).toISOString(), row.id]);
}

export function isBeforeCursor(
  timeColumn: Column,
  idColumn: Column,
  cursor: TimeCursor,
): SQL | undefined {
  return (
    cursor &&
    sql`(${timeColumn}, ${idColumn}) < (${cursor[0].toISOString()}, ${cursor[1]})`
  );
}

export function isAfterCursor(
  timeColumn: Column,
  idColumn: Column,
  cursor: TimeCursor,
): SQL | undefined {
  return (
    cursor &&
    sql`(${timeColumn}, ${idColumn}) > (${cursor[0].toISOString()}, ${cursor[1]})`
  );
}
