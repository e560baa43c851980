import { and, eq } from 'drizzle-orm';
import {
  getSingleRow,
  runTransaction,
  type Transaction,
} from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { ForbiddenError } from '../../errors.ts';
import type { RateLimit } from '../../http/RateLimiter.ts';
import type { ComplexMember } from '../access/callers.ts';
import { attachImages } from './postImages.ts';
import { getPost, lockVisiblePost } from './postQueries.ts';
import type { Post, PostInput } from './schemas.ts';
import { postLikes, posts, type PostRow } from './tables.ts';

const postsPerUser: RateLimit = {
  name: 'postPerUser',
  maxAttemptCount: 10,
  windowSeconds: 600,
};

async function lockOwnPost(
  transaction: Transaction,
  author: ComplexMember,
  postId: string,
): Promise<PostRow> {
  const post = await lockVisiblePost(transaction, author, postId);
  if (post.authorId !== author.userId) {
    throw new ForbiddenError(
      'author_required',
      `User ${author.userId} is not the author of post ${postId}`,
    );
  }
  return post;
}

export async function createPost(
  dependencies: ServiceDependencies,
  author: ComplexMember,
  input: PostInput,
  idempotencyKey: string,
): Promise<Post> {
  const { db, clock, rateLimiter, realtime } = dependencies;
  const { userId: authorId, complex } = author;
  const hasRequestKey = and(
    eq(posts.authorId, authorId),
    eq(posts.idempotencyKey, idempotencyKey),
  );
  const isRetry = (await db.$count(posts, hasRequestKey)) > 0;
  if (!isRetry) {
    await rateLimiter.consumeAttempt(postsPerUser, authorId);
  }
  await runTransaction(db, async transaction => {
    const [post] = await transaction
      .insert(posts)
      .values({
        ...input,
        complexId: complex.id,
        authorId,
        idempotencyKey,
        createdAt: clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (post) {
      await attachImages(transaction, post);
      transaction.afterCommit(() =>
        realtime.emitEvent(`complex:${complex.id}`, 'post:new', {
          postId: post.id,
        }),
      );
    }
  });
  const rows = await db
    .select({ id: posts.id })
    .from(posts)
    .where(hasRequestKey);
  return getPost(dependencies, author, getSingleRow(rows).id);
}

export async function updatePost(
  dependencies: ServiceDependencies,
  author: ComplexMember,
  postId: string,
  input: PostInput,
): Promise<Post> {
  const { db, clock, realtime } = dependencies;
  await runTransaction(db, async transaction => {
    const post = await lockOwnPost(transaction, author, postId);
    await transaction
      .update(posts)
      .set({ ...input, editedAt: clock.now() })
      .where(eq(posts.id, postId));
    await attachImages(transaction, { ...post, ...input });
  });
  realtime.emitEvent(`complex:${author.complex.id}`, 'post:changed', {
    postId,
  });
  return getPost(dependencies, author, postId);
}

export async function deletePost(
  { db, realtime }: ServiceDependencies,
  author: ComplexMember,
  postId: string,
): Promise<void> {
  await runTransaction(db, async transaction => {
    await lockOwnPost(transaction, author, postId);
    await transaction.delete(posts).where(eq(posts.id, postId));
  });
  realtime.emitEvent(`complex:${author.complex.id}`, 'post:removed', {
    postId,
  });
}

/** Not broadcast: every connected client of the complex would fetch the post for each like. */
export async function setPostLiked(
  dependencies: ServiceDependencies,
  viewer: ComplexMember,
  postId: string,
  liked: boolean,
): Promise<Post> {
  const { userId } = viewer;
  await runTransaction(dependencies.db, async transaction => {
    await lockVisiblePost(transaction, viewer, postId);
    if (liked) {
      await transaction
        .insert(postLikes)
        .values({ postId, userId })
        .onConflictDoNothing();
    } else {
      await transaction
        .delete(postLikes)
        .where(and(eq(postLikes.postId, postId), eq(postLikes.userId, userId)));
    }
  });
  return getPost(dependencies, viewer, postId);
}
