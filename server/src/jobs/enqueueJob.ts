import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.ts';
import type { PushData, Room } from '../realtime/socketEvents.ts';
import type { LocalizedText } from '../schemas/text.ts';

export interface PushMessage {
  title: LocalizedText;
  body: LocalizedText;
  data: PushData;
}

export interface JobPayloads {
  runScheduler: object;
  deleteExpiredData: object;
  disconnectSockets: { room: Room };
  pollGateway: { complexId: string };
  syncHousehold: { complexId: string; householdId: string };
  deliverVisitorCar: { complexId: string; reservationId: string };
  announceNotice: { noticeId: string };
  sendHouseholdPush: { householdId: string; message: PushMessage };
  sendComplexPush: {
    complexId: string;
    message: PushMessage;
    afterSessionId?: string;
  };
  executeAutomationRuns: { complexId: string };
}

/** graphile-worker runs the lowest number first. */
export const jobPriorities = { high: -10, normal: 0, low: 10 } as const;

interface JobOptions {
  priority?: number;
  /** Replaces a job with the same key that has not started. */
  jobKey?: string;
}

/**
 * Enqueues in SQL, so that the job commits or rolls back with the caller's transaction.
 * A job gets one attempt: work that must be retried is tracked in its feature's tables.
 */
export async function enqueueJob<Name extends keyof JobPayloads>(
  executor: QueryExecutor,
  jobName: Name,
  payload: JobPayloads[Name],
  { priority = jobPriorities.normal, jobKey }: JobOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.add_job(
      ${jobName},
      ${JSON.stringify(payload)}::json,
      max_attempts => 1,
      priority => ${priority},
      job_key => ${jobKey ?? null}
    )`);
}
