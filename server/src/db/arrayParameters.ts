import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Unlike inArray, this passes one array parameter, so the statement is the same for any number of values. */
export function isAnyOf(column: Column, values: string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/**
 * Reads the placeholder `rowsJson`, a JSON array of objects, as a relation. Each key of `columns` becomes
 * a field with that column's type. The statement is then the same for any number of rows.
 */
export function defineInputRows<Key extends string>(
  columns: Record<Key, PgColumn>,
) {
  const entries = Object.entries<PgColumn>(columns);
  const definitions = entries.map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return {
    relation: sql`json_to_recordset(${sql.placeholder('rowsJson')}) as input(${sql.join(definitions, sql`, `)})`,
    fields: Object.fromEntries(
      entries.map(([key]) => [key, sql`input.${sql.identifier(key)}`]),
    ) as Record<Key, SQL>,
  };
}
