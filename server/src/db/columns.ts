import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 as generateUuidV7 } from 'uuid';

/** Version 7 ids sort by creation time, which breaks ties between equal timestamps. */
export function generateId(): string {
  return generateUuidV7();
}

export function defineIdColumn() {
  return uuid().primaryKey().$defaultFn(generateId);
}

export function defineTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const defineBytesColumn = customType<{ data: Buffer }>({
  dataType: () => 'bytea',
});
