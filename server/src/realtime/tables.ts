import { bigserial, pgTable, timestamp } from 'drizzle-orm/pg-core';
import { defineBytesColumn } from '../db/columns.ts';

// @socket.io/postgres-adapter stores messages here when they exceed the NOTIFY payload limit.
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: defineBytesColumn(),
});
