import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { auditLogs } from '../../src/features/auditLog/tables.ts';
import type { Post, PostComment } from '../../src/features/feed/schemas.ts';
import type { ReportedContent } from '../../src/features/moderation/schemas.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  buildPostInput,
  createAbuseReports,
  createComment,
  sendAbuseReport,
  sendComment,
} from '../support/communityFactories.ts';
import {
  createResident,
  type TestComplex,
  type TestResident,
  type TestUser,
} from '../support/factories.ts';
import { fetchPages } from '../support/householdRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  createCommunityWithPost,
  fetchItems,
  sendLike,
  sendReview,
} from './communityRequests.ts';

const environment = useTestEnvironment();
let complex: TestComplex;
let resident: TestResident;
let otherResident: TestResident;
let manager: TestUser;
let post: Post;

beforeEach(async () => {
  ({ complex, resident, otherResident, manager, post } =
    await createCommunityWithPost(environment));
});

const fetchQueue = (status = 'unreviewed') =>
  fetchItems<ReportedContent>(
    manager,
    `/manager/reported-content?status=${status}`,
  );
const reportContent = (content: Post | PostComment, reportCount: number) =>
  createAbuseReports(environment, complex, content, reportCount);

describe.each([
  ['post', () => post, (): string => '/posts'],
  [
    'comment',
    () => createComment(resident, post),
    (): string => `/posts/${post.id}/comments`,
  ],
])('a reported %s', (contentType, getContent, getListPath) => {
  let content: Post | PostComment;
  const fetchVisibleItems = () => fetchItems(otherResident, getListPath());

  beforeEach(async () => {
    content = await getContent();
  });

  it('is queued but still visible after 4 reports', async () => {
    await reportContent(content, 4);

    expect(await fetchVisibleItems()).toHaveLength(1);
    expect(await fetchQueue()).toMatchObject([{ contentType, hidden: false }]);
  });

  it('is hidden by the report of a fifth user', async () => {
    await reportContent(content, 5);

    expect(await fetchVisibleItems()).toEqual([]);
    expect(await fetchQueue()).toMatchObject([
      { id: content.id, authorName: '서연', hidden: true },
    ]);
  });

  it('counts 5 reports by one user as one', async () => {
    await Promise.all(
      Array.from({ length: 5 }, () =>
        getSuccessBody(sendAbuseReport(otherResident, content)),
      ),
    );

    expect(await fetchQueue()).toMatchObject([
      { hidden: false, reasonCounts: [{ reportCount: 1 }] },
    ]);
  });

  it('accepts a retry of the report that hid it', async () => {
    await reportContent(content, 4);
    await sendAbuseReport(otherResident, content);

    const response = await sendAbuseReport(otherResident, content);

    expect(response.status).toBe(204);
  });

  it('is visible and out of the queue once restored', async () => {
    await reportContent(content, 5);

    await sendReview(manager, content, 'restore');

    expect(await fetchVisibleItems()).toEqual([content]);
    expect(await fetchQueue()).toEqual([]);
  });

  it('no longer counts the reports that a manager has reviewed', async () => {
    await reportContent(content, 4);
    await sendReview(manager, content, 'restore');

    await sendAbuseReport(otherResident, content, 'privacy');

    expect(await fetchQueue()).toMatchObject([
      { hidden: false, reasonCounts: [{ reason: 'privacy', reportCount: 1 }] },
    ]);
  });

  it('is not queued again by a user who reported it before it was restored', async () => {
    await getSuccessBody(sendAbuseReport(otherResident, content));
    await sendReview(manager, content, 'restore');

    await sendAbuseReport(otherResident, content);

    expect(await fetchQueue()).toEqual([]);
  });

  it('moves to the keptHidden list when a manager hides it', async () => {
    await reportContent(content, 1);

    await sendReview(manager, content, 'hide');

    expect(await fetchVisibleItems()).toEqual([]);
    expect(await fetchQueue()).toEqual([]);
    expect(await fetchQueue('keptHidden')).toMatchObject([
      { id: content.id, reasonCounts: [{ reason: 'spam' }] },
    ]);
  });

  it('has one audit log entry for a review that is retried', async () => {
    await reportContent(content, 1);

    await sendReview(manager, content, 'hide');
    await getSuccessBody(sendReview(manager, content, 'hide'));

    const entries = await environment.db
      .select()
      .from(auditLogs)
      .where(eq(auditLogs.targetId, content.id));
    expect(entries).toMatchObject([
      { action: `${contentType}.hide`, managerId: manager.userId },
    ]);
  });
});

describe('a hidden post', () => {
  it('emits post:removed', async () => {
    const socket = await connectSocket(environment, otherResident);

    await reportContent(post, 5);

    expect(await socket.waitForEvent('post:removed')).toEqual({
      postId: post.id,
    });
  });

  it('cannot be read, commented on, liked or edited', async () => {
    await reportContent(post, 5);

    const responses = await Promise.all([
      otherResident.apiClient.get(`/posts/${post.id}`),
      otherResident.apiClient.get(`/posts/${post.id}/comments`),
      sendComment(otherResident, post),
      sendLike(otherResident, post, true),
      resident.apiClient.put(`/posts/${post.id}`).send(buildPostInput()),
    ]);

    expect(responses.map(response => response.status)).toEqual([
      404, 404, 404, 404, 404,
    ]);
  });

  it('makes a report of one of its comments a 404', async () => {
    const comment = await createComment(resident, post);
    await reportContent(post, 5);

    const response = await sendAbuseReport(otherResident, comment);

    expect(response.status).toBe(404);
  });
});

describe('the report queue', () => {
  it('counts simultaneous reports by reason, most frequent first', async () => {
    const thirdReporter = await createResident(environment, { complex });

    await Promise.all([
      sendAbuseReport(otherResident, post, 'harassment'),
      sendAbuseReport(manager, post, 'spam'),
      sendAbuseReport(thirdReporter, post, 'spam'),
    ]);

    const [reportedPost] = await fetchQueue();
    expect(reportedPost?.reasonCounts).toEqual([
      { reason: 'spam', reportCount: 2 },
      { reason: 'harassment', reportCount: 1 },
    ]);
  });

  it('lists hidden content before newer content, in pages of 20', async () => {
    for (let index = 0; index < 20; index++) {
      await sendAbuseReport(
        otherResident,
        await createComment(resident, post, `Comment ${index}`),
      );
    }
    await reportContent(post, 5);

    const pages = await fetchPages(manager, '/manager/reported-content');

    expect(pages).toMatchObject([
      [{ hidden: true }, ...Array(19).fill({ hidden: false })],
      [{ text: 'Comment 0' }],
    ]);
  });

  it('emits moderation:changed to managers for a new report', async () => {
    const socket = await connectSocket(environment, manager);

    await sendAbuseReport(otherResident, post);

    expect(await socket.waitForEvent('moderation:changed')).toEqual({});
  });

  it('omits a post that its author has deleted', async () => {
    await reportContent(post, 1);

    await resident.apiClient.delete(`/posts/${post.id}`);

    expect(await fetchQueue()).toEqual([]);
  });
});
