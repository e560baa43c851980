import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import {
  buildTimePage,
  isBeforeCursor,
  pageQueryLimit,
  type Page,
  type TimeCursor,
} from '../../db/pagination.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import type { ComplexMember } from '../access/callers.ts';
import { users } from '../users/tables.ts';
import { signPostImage } from './postImages.ts';
import type { Post } from './schemas.ts';
import { comments, postLikes, posts, type PostRow } from './tables.ts';
import { getAuthorColumns, isVisibleTo } from './visibility.ts';

async function selectPosts(
  { db, config }: ServiceDependencies,
  viewer: ComplexMember,
  condition: SQL | undefined,
): Promise<Post[]> {
  const isLikeOfPost = eq(postLikes.postId, posts.id);
  const rows = await db
    .select({
      post: posts,
      author: getAuthorColumns(viewer),
      likeCount: db.$count(postLikes, isLikeOfPost),
      viewerLikeCount: db.$count(
        postLikes,
        and(isLikeOfPost, eq(postLikes.userId, viewer.userId)),
      ),
      commentCount: db.$count(
        comments,
        and(eq(comments.postId, posts.id), isVisibleTo(viewer, comments)),
      ),
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(isVisibleTo(viewer, posts), condition))
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(pageQueryLimit);
  return rows.map(({ post, viewerLikeCount, ...details }) => ({
    ...post,
    ...details,
    liked: viewerLikeCount > 0,
    images: post.imageIds.map(imageId =>
      signPostImage(config.serverSecret, viewer, imageId),
    ),
  }));
}

export async function listPosts(
  dependencies: ServiceDependencies,
  viewer: ComplexMember,
  cursor: TimeCursor,
): Promise<Page<Post>> {
  const rows = await selectPosts(
    dependencies,
    viewer,
    isBeforeCursor(posts.createdAt, posts.id, cursor),
  );
  return buildTimePage(rows, post => post.createdAt);
}

export async function getPost(
  dependencies: ServiceDependencies,
  viewer: ComplexMember,
  postId: string,
): Promise<Post> {
  const [post] = await selectPosts(dependencies, viewer, eq(posts.id, postId));
  if (!post) {
    throw new NotFoundError('Post', postId);
  }
  return post;
}

export async function lockVisiblePost(
  transaction: Transaction,
  viewer: ComplexMember,
  postId: string,
): Promise<PostRow> {
  const [post] = await transaction
    .select()
    .from(posts)
    .where(and(eq(posts.id, postId), isVisibleTo(viewer, posts)))
    .for('no key update');
  if (!post) {
    throw new NotFoundError('Post', postId);
  }
  return post;
}
