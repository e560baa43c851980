import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { defineInputRows, isAnyOf } from './arrayParameters.ts';
import { defineBatchedQuery } from './batching.ts';

type UpdatedColumns = { id: PgColumn } & Record<string, PgColumn>;

type ColumnValues<Columns extends UpdatedColumns> = {
  [Key in keyof Columns]: Columns[Key]['_']['data'];
};

/** The returned function sets `columns` on the row with the given id if it meets `condition`, and resolves to whether it did. */
export function defineBatchedUpdate<Columns extends UpdatedColumns>(
  table: PgTable,
  columns: Columns,
  condition: SQL = sql`true`,
) {
  const { relation, fields } = defineInputRows<'id'>(columns);
  const { id: inputId, ...assignments } = fields;
  return defineBatchedQuery(executor => {
    // Locks in id order, because UPDATE alone has no defined order and could deadlock.
    // `condition` is not in a WHERE clause, where it could make the planner scan a partial index.
    const eligibleIds = executor
      .select({ id: sql`case when ${condition} then ${columns.id} end` })
      .from(table)
      .where(isAnyOf(columns.id, sql.placeholder('ids')))
      .orderBy(columns.id)
      .for('no key update');
    const query = executor
      .update(table)
      .set(assignments)
      .from(relation)
      .where(
        and(
          sql`${columns.id} = any(array(${eligibleIds}))`,
          eq(columns.id, inputId),
        ),
      )
      .returning({ id: columns.id })
      // An unnamed statement is planned on each execution. A cached plan would keep scanning a table that was once small.
      .prepare('');
    return async (rows: readonly ColumnValues<Columns>[]) => {
      const ids = rows.map(row => row.id);
      const updatedRows = await query.execute({
        ids,
        rowsJson: JSON.stringify(rows),
      });
      return ids.map(id => updatedRows.some(row => row.id === id));
    };
  });
}
