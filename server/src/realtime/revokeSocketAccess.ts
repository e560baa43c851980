import type { Transaction } from '../db/database.ts';
import { enqueueJob } from '../jobs/enqueueJob.ts';
import type { RealtimeServer } from './RealtimeServer.ts';
import type { Room } from './socketEvents.ts';

/** Disconnects the room on commit. A job repeats that, in case this process or its broadcast fails. */
export async function revokeSocketAccess(
  realtime: RealtimeServer,
  transaction: Transaction,
  room: Room,
): Promise<void> {
  await enqueueJob(transaction, 'disconnectSockets', { room });
  transaction.afterCommit(() => realtime.disconnectRoom(room));
}
