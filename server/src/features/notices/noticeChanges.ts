import { and, eq } from 'drizzle-orm';
import {
  getSingleRow,
  runTransaction,
  type Transaction,
} from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import {
  enqueueJob,
  jobPriorities,
  type PushMessage,
} from '../../jobs/enqueueJob.ts';
import type { ComplexMember } from '../access/callers.ts';
import { getNotice } from './noticeQueries.ts';
import type { Notice, NoticeInput } from './schemas.ts';
import { notices } from './tables.ts';

export async function publishNotice(
  transaction: Transaction,
  values: typeof notices.$inferInsert,
): Promise<void> {
  const [notice] = await transaction
    .insert(notices)
    .values(values)
    .onConflictDoNothing()
    .returning();
  if (notice) {
    await enqueueJob(transaction, 'announceNotice', { noticeId: notice.id });
  }
}

export async function announceNotice(
  { db, realtime }: ServiceDependencies,
  noticeId: string,
): Promise<void> {
  const [notice] = await db
    .select()
    .from(notices)
    .where(eq(notices.id, noticeId));
  if (!notice) {
    return;
  }
  const message: PushMessage = {
    title: { ko: '새 공지사항', en: 'New notice' },
    body: { ko: notice.title, en: notice.englishTitle ?? notice.title },
    data: { type: 'notice', id: noticeId },
  };
  realtime.emitEvent(`complex:${notice.complexId}`, 'notice:new', { noticeId });
  await enqueueJob(
    db,
    'sendComplexPush',
    { complexId: notice.complexId, message },
    { priority: jobPriorities.low },
  );
}

export async function createNotice(
  dependencies: ServiceDependencies,
  manager: ComplexMember,
  input: NoticeInput,
  idempotencyKey: string,
): Promise<Notice> {
  const { db, clock } = dependencies;
  const createdBy = manager.userId;
  await runTransaction(db, transaction =>
    publishNotice(transaction, {
      ...input,
      complexId: manager.complex.id,
      publishedAt: clock.now(),
      createdBy,
      idempotencyKey,
    }),
  );
  const rows = await db
    .select({ id: notices.id })
    .from(notices)
    .where(
      and(
        eq(notices.createdBy, createdBy),
        eq(notices.idempotencyKey, idempotencyKey),
      ),
    );
  return getNotice(dependencies, manager, getSingleRow(rows).id);
}

export async function updateNotice(
  dependencies: ServiceDependencies,
  manager: ComplexMember,
  noticeId: string,
  input: NoticeInput,
): Promise<Notice> {
  const { db, clock, realtime } = dependencies;
  const notice = await getNotice(dependencies, manager, noticeId);
  const hasTextChanged =
    input.title !== notice.title || input.body !== notice.body;
  await db
    .update(notices)
    .set({
      ...input,
      ...(hasTextChanged && {
        englishTitle: null,
        englishBody: null,
        editedAt: clock.now(),
      }),
    })
    .where(eq(notices.id, noticeId));
  realtime.emitEvent(`complex:${manager.complex.id}`, 'notice:changed', {
    noticeId,
  });
  return getNotice(dependencies, manager, noticeId);
}

export async function deleteNotice(
  { db, realtime }: ServiceDependencies,
  { complex }: ComplexMember,
  noticeId: string,
): Promise<void> {
  const { rowCount } = await db
    .delete(notices)
    .where(and(eq(notices.id, noticeId), eq(notices.complexId, complex.id)));
  if (rowCount === 0) {
    throw new NotFoundError('Notice', noticeId);
  }
  realtime.emitEvent(`complex:${complex.id}`, 'notice:changed', { noticeId });
}
