import { and, eq, isNull } from 'drizzle-orm';
import { runTransaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import type { RealtimeServer } from '../../realtime/RealtimeServer.ts';
import type { ComplexMember } from '../access/callers.ts';
import { recordAuditEntry } from '../auditLog/recordAuditEntry.ts';
import { lockParentPost, lockVisibleComment } from '../feed/comments.ts';
import { lockVisiblePost } from '../feed/postQueries.ts';
import { comments, posts, type ContentTable } from '../feed/tables.ts';
import type { AbuseReportInput, ReviewInput } from './schemas.ts';
import { abuseReports } from './tables.ts';

const hideThresholdReportCount = 5;

const contentTables = { post: posts, comment: comments };

type ContentRow = ContentTable['$inferSelect'];

function getPostId(content: ContentRow): string {
  return 'postId' in content ? content.postId : content.id;
}

function emitVisibilityChange(
  realtime: RealtimeServer,
  content: ContentRow,
): void {
  const postId = getPostId(content);
  const isPostHidden = content.id === postId && content.hidden;
  realtime.emitEvent(
    `complex:${content.complexId}`,
    isPostHidden ? 'post:removed' : 'post:changed',
    { postId },
  );
}

export async function createAbuseReport(
  { db, clock, realtime }: ServiceDependencies,
  reporter: ComplexMember,
  { contentType, contentId, reason }: AbuseReportInput,
): Promise<void> {
  const table = contentTables[contentType];
  const lockContent =
    contentType === 'post' ? lockVisiblePost : lockVisibleComment;
  const isEarlierReport = and(
    eq(abuseReports.contentId, contentId),
    eq(abuseReports.reporterId, reporter.userId),
  );
  // Checked first, because the content is no longer visible when the report that hid it is retried.
  if ((await db.$count(abuseReports, isEarlierReport)) > 0) {
    return;
  }
  await runTransaction(db, async transaction => {
    const content = await lockContent(transaction, reporter, contentId);
    const { rowCount } = await transaction
      .insert(abuseReports)
      .values({
        postId: getPostId(content),
        commentId: contentType === 'comment' ? contentId : null,
        reporterId: reporter.userId,
        reason,
        createdAt: clock.now(),
      })
      .onConflictDoNothing();
    if (rowCount === 0) {
      return;
    }
    const reportCount = content.reportCount + 1;
    const hidden = reportCount >= hideThresholdReportCount;
    await transaction
      .update(table)
      .set({ reportCount, hidden })
      .where(eq(table.id, contentId));
    if (hidden) {
      transaction.afterCommit(() =>
        emitVisibilityChange(realtime, { ...content, hidden }),
      );
    }
  });
  realtime.emitEvent(
    `managers:${reporter.complex.id}`,
    'moderation:changed',
    {},
  );
}

/** Restores or hides reported content. The reviewed reports no longer count towards hiding it. */
export async function reviewContent(
  { db, clock, realtime }: ServiceDependencies,
  manager: ComplexMember,
  { contentType, contentId, decision }: ReviewInput,
): Promise<void> {
  const table = contentTables[contentType];
  await runTransaction(db, async transaction => {
    if (contentType === 'comment') {
      await lockParentPost(transaction, manager, contentId);
    }
    const [content] = await transaction
      .select()
      .from(table)
      .where(
        and(eq(table.id, contentId), eq(table.complexId, manager.complex.id)),
      )
      .for('no key update');
    if (!content) {
      throw new NotFoundError('Content', contentId);
    }
    const hidden = decision === 'hide';
    const isAlreadyReviewed =
      content.reportCount === 0 && content.hidden === hidden;
    if (isAlreadyReviewed) {
      return;
    }
    await transaction
      .update(table)
      .set({ hidden, reportCount: 0 })
      .where(eq(table.id, contentId));
    await transaction
      .update(abuseReports)
      .set({ reviewedAt: clock.now() })
      .where(
        and(
          eq(abuseReports.contentId, contentId),
          isNull(abuseReports.reviewedAt),
        ),
      );
    await recordAuditEntry(transaction, clock, manager, {
      action: `${contentType}.${decision}`,
      targetId: contentId,
    });
    transaction.afterCommit(() =>
      emitVisibilityChange(realtime, { ...content, hidden }),
    );
  });
  realtime.emitEvent(
    `managers:${manager.complex.id}`,
    'moderation:changed',
    {},
  );
}
