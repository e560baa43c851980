import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Post } from '../../src/features/feed/schemas.ts';
import {
  buildPostInput,
  createComment,
  createPost,
  sendPost,
} from '../support/communityFactories.ts';
import {
  createMember,
  type TestResident,
  type TestUser,
} from '../support/factories.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { createCommunity, fetchItems, sendLike } from './communityRequests.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let otherResident: TestResident;
let manager: TestUser;

beforeEach(async () => {
  ({ resident, otherResident, manager } = await createCommunity(environment));
});

const sendPostUpdate = (user: TestUser, post: Post) =>
  user.apiClient
    .put(`/posts/${post.id}`)
    .send(buildPostInput({ text: 'All taken' }));
const sendPostDeletion = (user: TestUser, post: Post) =>
  user.apiClient.delete(`/posts/${post.id}`);

describe('a new post', () => {
  it('identifies its author by display name and not by unit', async () => {
    await createPost(resident);

    const [post] = await fetchItems<Post>(otherResident, '/posts');

    expect(post?.author).toEqual({
      id: resident.userId,
      displayName: '서연',
      isManager: false,
    });
  });

  it('marks an author who is a manager', async () => {
    const post = await createPost(manager);

    expect(post.author.isManager).toBe(true);
  });

  it.each([
    ['2,000 code points outside the BMP', '😀'.repeat(2000), '😀'.repeat(2000)],
    ['decomposed Hangul', '한글 ㅋㅋ'.normalize('NFD'), '한글 ㅋㅋ'],
    ['CRLF line breaks', ' a\r\nb ', 'a\nb'],
  ])('accepts and normalises %s', async (_description, text, expectedText) => {
    const post = await createPost(resident, { text });

    expect(post.text).toBe(expectedText);
  });

  it.each([
    ['too_long', 'text', '가'.repeat(2001)],
    ['required', 'text', ' \u200b\n'],
    [
      'too_many_images',
      'imageIds',
      Array.from({ length: 6 }, () => randomUUID()),
    ],
    ['image_unavailable', 'imageIds', [randomUUID()]],
  ])('is rejected with %s on %s and not saved', async (code, path, value) => {
    const response = await sendPost(resident, { [path]: value });

    expect(response.status).toBe(422);
    expect(response.body.fields).toMatchObject([{ path, code }]);
    expect(await fetchItems(resident, '/posts')).toEqual([]);
  });

  it('emits post:new with only its id', async () => {
    const socket = await connectSocket(environment, otherResident);

    const post = await createPost(resident);

    expect(await socket.waitForEvent('post:new')).toEqual({ postId: post.id });
  });
});

describe('an existing post', () => {
  let post: Post;

  beforeEach(async () => {
    post = await createPost(resident);
  });

  it('records the time of an edit by its author', async () => {
    environment.clock.advanceTime({ minutes: 5 });

    const response = await sendPostUpdate(resident, post);

    expect(response.body).toMatchObject({
      text: 'All taken',
      createdAt: '2030-03-06T01:00:00.000Z',
      editedAt: '2030-03-06T01:05:00.000Z',
    });
  });

  it('leaves the feed when its author deletes it', async () => {
    await createComment(otherResident, post);

    await sendPostDeletion(resident, post);

    expect(await fetchItems(otherResident, '/posts')).toEqual([]);
  });

  describe.each([
    ['edited', sendPostUpdate, 'post:changed'],
    ['deleted', sendPostDeletion, 'post:removed'],
  ] as const)('that is %s', (_description, sendChange, eventName) => {
    it(`emits ${eventName}`, async () => {
      const socket = await connectSocket(environment, otherResident);

      await sendChange(resident, post);

      expect(await socket.waitForEvent(eventName)).toEqual({ postId: post.id });
    });

    it.each([
      [
        'a member of the same household',
        () => createMember(environment, resident),
      ],
      ['a manager', () => manager],
    ])('by %s stays unchanged', async (_role, getUser) => {
      const response = await sendChange(await getUser(), post);

      expect(response.body.code).toBe('author_required');
      expect(await fetchItems(resident, '/posts')).toEqual([post]);
    });
  });

  it('counts a repeated like once', async () => {
    await sendLike(otherResident, post, true);

    const response = await sendLike(otherResident, post, true);

    expect(response.body).toMatchObject({ likeCount: 1, liked: true });
  });

  it("loses only the caller's like when that is removed", async () => {
    await Promise.all(
      [resident, otherResident].map(user => sendLike(user, post, true)),
    );

    const response = await sendLike(resident, post, false);

    expect(response.body).toMatchObject({ likeCount: 1, liked: false });
  });
});
