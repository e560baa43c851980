import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import {
  getSingleRow,
  runTransaction,
  type Database,
  type Transaction,
} from '../../db/database.ts';
import {
  buildTimePage,
  isAfterCursor,
  pageQueryLimit,
  type Page,
  type TimeCursor,
} from '../../db/pagination.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { ForbiddenError, NotFoundError } from '../../errors.ts';
import type { RateLimit } from '../../http/RateLimiter.ts';
import type { ComplexMember } from '../access/callers.ts';
import { users } from '../users/tables.ts';
import { getPost, lockVisiblePost } from './postQueries.ts';
import type { PostComment } from './schemas.ts';
import { comments, posts } from './tables.ts';
import { getAuthorColumns, isVisibleTo } from './visibility.ts';

const commentsPerUser: RateLimit = {
  name: 'commentPerUser',
  maxAttemptCount: 40,
  windowSeconds: 600,
};

function selectComments(
  db: Database,
  viewer: ComplexMember,
  condition: SQL | undefined,
): Promise<PostComment[]> {
  return db
    .select({
      id: comments.id,
      text: comments.text,
      createdAt: comments.createdAt,
      author: getAuthorColumns(viewer),
    })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(condition)
    .orderBy(comments.createdAt, comments.id)
    .limit(pageQueryLimit);
}

export async function listComments(
  dependencies: ServiceDependencies,
  viewer: ComplexMember,
  postId: string,
  cursor: TimeCursor,
): Promise<Page<PostComment>> {
  const post = await getPost(dependencies, viewer, postId);
  const condition = and(
    eq(comments.postId, post.id),
    isVisibleTo(viewer, comments),
    isAfterCursor(comments.createdAt, comments.id, cursor),
  );
  return buildTimePage(
    await selectComments(dependencies.db, viewer, condition),
    comment => comment.createdAt,
  );
}

/** Must precede any lock of the comment, because deleting a post locks the rows in that order. */
export async function lockParentPost(
  transaction: Transaction,
  { complex }: ComplexMember,
  commentId: string,
): Promise<void> {
  await transaction
    .select({ id: posts.id })
    .from(posts)
    .innerJoin(comments, eq(comments.postId, posts.id))
    .where(and(eq(comments.id, commentId), eq(posts.complexId, complex.id)))
    .for('no key update', { of: posts });
}

/** A comment is visible only while its post is. */
export async function lockVisibleComment(
  transaction: Transaction,
  viewer: ComplexMember,
  commentId: string,
) {
  await lockParentPost(transaction, viewer, commentId);
  const [comment] = await transaction
    .select(getTableColumns(comments))
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(
      and(
        eq(comments.id, commentId),
        isVisibleTo(viewer, comments),
        isVisibleTo(viewer, posts),
      ),
    )
    .for('no key update', { of: comments });
  if (!comment) {
    throw new NotFoundError('Comment', commentId);
  }
  return comment;
}

export async function createComment(
  { db, clock, rateLimiter, realtime }: ServiceDependencies,
  author: ComplexMember,
  { postId, text }: { postId: string; text: string },
  idempotencyKey: string,
): Promise<PostComment> {
  const { userId: authorId, complex } = author;
  const hasRequestKey = and(
    eq(comments.authorId, authorId),
    eq(comments.idempotencyKey, idempotencyKey),
  );
  const [originalComment] = await selectComments(db, author, hasRequestKey);
  if (originalComment) {
    return originalComment;
  }
  await rateLimiter.consumeAttempt(commentsPerUser, authorId);
  await runTransaction(db, async transaction => {
    await lockVisiblePost(transaction, author, postId);
    await transaction
      .insert(comments)
      .values({
        postId,
        text,
        complexId: complex.id,
        authorId,
        idempotencyKey,
        createdAt: clock.now(),
      })
      .onConflictDoNothing();
  });
  realtime.emitEvent(`complex:${complex.id}`, 'post:changed', { postId });
  return getSingleRow(await selectComments(db, author, hasRequestKey));
}

export async function deleteComment(
  { db, realtime }: ServiceDependencies,
  author: ComplexMember,
  commentId: string,
): Promise<void> {
  await runTransaction(db, async transaction => {
    const { authorId, postId } = await lockVisibleComment(
      transaction,
      author,
      commentId,
    );
    if (authorId !== author.userId) {
      throw new ForbiddenError(
        'author_required',
        `User ${author.userId} is not the author of comment ${commentId}`,
      );
    }
    await transaction.delete(comments).where(eq(comments.id, commentId));
    transaction.afterCommit(() =>
      realtime.emitEvent(`complex:${author.complex.id}`, 'post:changed', {
        postId,
      }),
    );
  });
}
