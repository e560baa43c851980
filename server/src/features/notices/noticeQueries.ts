import { and, desc, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { subtractDuration, type Clock } from '../../clock.ts';
import {
  buildTimePage,
  isBeforeCursor,
  pageQueryLimit,
  type TimeCursor,
} from '../../db/pagination.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import type { ComplexMember } from '../access/callers.ts';
import type { Notice, NoticePage } from './schemas.ts';
import { noticeReads, notices } from './tables.ts';

/** An older notice counts as read unless it is pinned, so a new resident's badge is not the whole archive. */
const unreadPeriod = { days: 30 };

function isUnreadBy(userId: string, clock: Clock): SQL {
  const isRecent = sql`${notices.publishedAt} > ${subtractDuration(clock.now(), unreadPeriod).toISOString()}`;
  return sql`(${or(eq(notices.pinned, true), isRecent)} and not exists (
    select from ${noticeReads} where ${noticeReads.noticeId} = ${notices.id} and ${noticeReads.userId} = ${userId}))`;
}

function selectNotices(
  { db, clock }: ServiceDependencies,
  member: ComplexMember,
  condition: SQL | undefined,
) {
  return db
    .select({
      ...getTableColumns(notices),
      read: sql<boolean>`not ${isUnreadBy(member.userId, clock)}`,
    })
    .from(notices)
    .where(and(eq(notices.complexId, member.complex.id), condition))
    .orderBy(desc(notices.publishedAt), desc(notices.id));
}

/** The first page starts with every pinned notice. */
export async function listNotices(
  dependencies: ServiceDependencies,
  member: ComplexMember,
  cursor: TimeCursor,
): Promise<NoticePage> {
  const pinnedNotices = cursor
    ? []
    : await selectNotices(dependencies, member, eq(notices.pinned, true));
  const condition = and(
    eq(notices.pinned, false),
    isBeforeCursor(notices.publishedAt, notices.id, cursor),
  );
  const rows = await selectNotices(dependencies, member, condition).limit(
    pageQueryLimit,
  );
  const { items, nextCursor } = buildTimePage(rows, row => row.publishedAt);
  return {
    items: [...pinnedNotices, ...items],
    nextCursor,
    unreadCount: await countUnreadNotices(dependencies, member),
  };
}

export async function getNotice(
  dependencies: ServiceDependencies,
  member: ComplexMember,
  noticeId: string,
): Promise<Notice> {
  const [notice] = await selectNotices(
    dependencies,
    member,
    eq(notices.id, noticeId),
  );
  if (!notice) {
    throw new NotFoundError('Notice', noticeId);
  }
  return notice;
}

export async function countUnreadNotices(
  { db, clock }: ServiceDependencies,
  member: ComplexMember,
): Promise<number> {
  return db.$count(
    notices,
    and(
      eq(notices.complexId, member.complex.id),
      isUnreadBy(member.userId, clock),
    ),
  );
}

export async function markNoticeRead(
  dependencies: ServiceDependencies,
  member: ComplexMember,
  noticeId: string,
): Promise<void> {
  const notice = await getNotice(dependencies, member, noticeId);
  const { rowCount } = await dependencies.db
    .insert(noticeReads)
    .values({ noticeId: notice.id, userId: member.userId })
    .onConflictDoNothing();
  if (rowCount === 1) {
    dependencies.realtime.emitEvent(`user:${member.userId}`, 'notice:changed', {
      noticeId,
    });
  }
}
