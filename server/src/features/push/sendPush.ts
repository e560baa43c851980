import { and, eq, gt, inArray, ne, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import {
  enqueueJob,
  jobPriorities,
  type JobPayloads,
  type PushMessage,
} from '../../jobs/enqueueJob.ts';
import { isCurrentMembership } from '../households/households.ts';
import { memberships } from '../households/tables.ts';
import type { NotificationSettings } from '../users/schemas.ts';
import { getSessionExpiryCutoff } from '../users/sessions.ts';
import { sessions, users } from '../users/tables.ts';

const batchSize = 200;

function isPushEnabled(
  settings: NotificationSettings,
  { type }: PushMessage['data'],
): boolean {
  return type === 'emergency' || type === 'booking' || settings[type];
}

/** Sends to one batch of sessions. Returns the last session id if more sessions may follow. */
async function sendBatch(
  { db, clock, pushSender, logger }: ServiceDependencies,
  message: PushMessage,
  membershipCondition: SQL | undefined,
  afterSessionId: string | undefined,
): Promise<string | undefined> {
  const recipients = await db
    .select({
      sessionId: sessions.id,
      pushToken: sessions.pushToken,
      locale: users.locale,
      settings: users.notificationSettings,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        inArray(
          sessions.userId,
          db
            .select({ userId: memberships.userId })
            .from(memberships)
            .where(membershipCondition),
        ),
        gt(sessions.lastUsedAt, getSessionExpiryCutoff(clock)),
        afterSessionId ? gt(sessions.id, afterSessionId) : undefined,
      ),
    )
    .orderBy(sessions.id)
    .limit(batchSize);

  for (const { sessionId, pushToken, locale } of recipients.filter(
    ({ settings }) => isPushEnabled(settings, message.data),
  )) {
    try {
      await pushSender.send(
        pushToken,
        message.title[locale],
        message.body[locale],
        message.data,
      );
    } catch (error) {
      logger.warn({ err: error, sessionId }, 'Push delivery failed');
    }
  }
  return recipients[batchSize - 1]?.sessionId;
}

export async function enqueueHouseholdPush(
  transaction: Transaction,
  householdId: string,
  message: PushMessage,
): Promise<void> {
  const priority =
    message.data.type === 'emergency'
      ? jobPriorities.high
      : jobPriorities.normal;
  await enqueueJob(
    transaction,
    'sendHouseholdPush',
    { householdId, message },
    { priority },
  );
}

export async function sendHouseholdPush(
  dependencies: ServiceDependencies,
  { householdId, message }: JobPayloads['sendHouseholdPush'],
): Promise<void> {
  const isActiveMember = and(
    eq(memberships.householdId, householdId),
    eq(memberships.status, 'active'),
  );
  let afterSessionId: string | undefined;
  do {
    afterSessionId = await sendBatch(
      dependencies,
      message,
      isActiveMember,
      afterSessionId,
    );
  } while (afterSessionId);
}

/** Each batch is its own low-priority job, so that an emergency never waits for a whole complex. */
export async function sendComplexPush(
  dependencies: ServiceDependencies,
  payload: JobPayloads['sendComplexPush'],
): Promise<void> {
  const isResident = and(
    eq(memberships.complexId, payload.complexId),
    ne(memberships.role, 'manager'),
    isCurrentMembership,
  );
  const afterSessionId = await sendBatch(
    dependencies,
    payload.message,
    isResident,
    payload.afterSessionId,
  );
  if (afterSessionId) {
    await enqueueJob(
      dependencies.db,
      'sendComplexPush',
      { ...payload, afterSessionId },
      { priority: jobPriorities.low },
    );
  }
}
