import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Post, PostComment } from '../../src/features/feed/schemas.ts';
import { posts } from '../../src/features/feed/tables.ts';
import {
  createComment,
  sendAbuseReport,
  sendComment,
} from '../support/communityFactories.ts';
import type { TestResident, TestUser } from '../support/factories.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  createCommunityWithPost,
  fetchItems,
  sendReview,
} from './communityRequests.ts';
import { runBlockedOperation } from './rowLocks.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let otherResident: TestResident;
let manager: TestUser;
let post: Post;

beforeEach(async () => {
  ({ resident, otherResident, manager, post } =
    await createCommunityWithPost(environment));
});

const sendCommentDeletion = (user: TestUser, comment: PostComment) =>
  user.apiClient.delete(`/comments/${comment.id}`);

describe('a comment', () => {
  it('is listed with its author and counted on the post', async () => {
    await createComment(otherResident, post, '가'.repeat(500));

    expect(
      await fetchItems(resident, `/posts/${post.id}/comments`),
    ).toMatchObject([
      { text: '가'.repeat(500), author: { displayName: '민준' } },
    ]);
    expect(await fetchItems(resident, '/posts')).toMatchObject([
      { commentCount: 1 },
    ]);
  });

  it('emits post:changed', async () => {
    const socket = await connectSocket(environment, resident);

    await createComment(otherResident, post);

    expect(await socket.waitForEvent('post:changed')).toEqual({
      postId: post.id,
    });
  });

  it.each([
    ['too_long', '가'.repeat(501)],
    ['required', '\u3164'],
  ])('with invalid text is rejected as %s', async (code, text) => {
    const response = await sendComment(otherResident, post, text);

    expect(response.body.fields).toMatchObject([{ path: 'text', code }]);
  });

  it('on a deleted post is rejected with 404', async () => {
    await resident.apiClient.delete(`/posts/${post.id}`);

    const response = await sendComment(otherResident, post);

    expect(response.status).toBe(404);
  });

  it('can be deleted by its author', async () => {
    await sendCommentDeletion(
      otherResident,
      await createComment(otherResident, post),
    );

    expect(await fetchItems(resident, `/posts/${post.id}/comments`)).toEqual(
      [],
    );
  });

  it("cannot be deleted by the post's author", async () => {
    const response = await sendCommentDeletion(
      resident,
      await createComment(otherResident, post),
    );

    expect(response.status).toBe(403);
    expect(response.body.code).toBe('author_required');
  });

  it.each([
    [
      'deleted',
      (comment: PostComment) => sendCommentDeletion(otherResident, comment),
    ],
    ['reported', (comment: PostComment) => sendAbuseReport(resident, comment)],
    [
      'reviewed',
      (comment: PostComment) => sendReview(manager, comment, 'hide'),
    ],
  ])(
    'that is %s during the deletion of its post gives 404, not a deadlock',
    async (_description, sendRequest) => {
      const comment = await createComment(otherResident, post);

      const response = await runBlockedOperation(environment.db, {
        lockedRow: { table: posts, id: post.id },
        startOperation: () => sendRequest(comment),
        onBlocked: transaction =>
          transaction.delete(posts).where(eq(posts.id, post.id)),
      });

      expect(response.status).toBe(404);
    },
  );
});
