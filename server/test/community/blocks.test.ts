import { beforeEach, describe, expect, it } from 'vitest';
import type { Post } from '../../src/features/feed/schemas.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import { createComment, createPost } from '../support/communityFactories.ts';
import {
  createResident,
  type TestResident,
  type TestUser,
} from '../support/factories.ts';
import { leaveHousehold } from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { createCommunityWithPost, fetchItems } from './communityRequests.ts';

const environment = useTestEnvironment();
let author: TestResident;
let viewer: TestResident;
let manager: TestUser;
let post: Post;

beforeEach(async () => {
  ({
    resident: author,
    otherResident: viewer,
    manager,
    post,
  } = await createCommunityWithPost(environment));
});

const sendBlock = ({ userId }: TestUser) =>
  viewer.apiClient.put(`/blocked-users/${userId}`);

describe('blocking an author', () => {
  it("hides the author's posts from the caller only", async () => {
    await sendBlock(author);

    expect(await fetchItems(viewer, '/posts')).toEqual([]);
    expect(await fetchItems(manager, '/posts')).toEqual([post]);
  });

  it("omits the author's comments from the list and the count", async () => {
    const ownPost = await createPost(viewer);
    await createComment(author, ownPost);

    await sendBlock(author);

    expect(await fetchItems(viewer, `/posts/${ownPost.id}/comments`)).toEqual(
      [],
    );
    expect(await fetchItems(viewer, '/posts')).toMatchObject([
      { commentCount: 0 },
    ]);
  });

  it('twice lists the author once', async () => {
    await sendBlock(author);
    await getSuccessBody(sendBlock(author));

    const response = await viewer.apiClient.get('/blocked-users');

    expect(response.body).toMatchObject([{ displayName: '서연' }]);
  });

  it('is undone by unblocking', async () => {
    await sendBlock(author);

    await viewer.apiClient.delete(`/blocked-users/${author.userId}`);

    expect(await fetchItems(viewer, '/posts')).toEqual([post]);
  });

  it('works after the author has moved out', async () => {
    await getSuccessBody(leaveHousehold(author));

    await sendBlock(author);

    expect(await fetchItems(viewer, '/posts')).toEqual([]);
  });

  it.each([
    ['the caller', 422, () => viewer],
    ['a resident of another complex', 404, () => createResident(environment)],
  ])(
    'who is %s is rejected with %i',
    async (_description, expectedStatus, getUser) => {
      const response = await sendBlock(await getUser());

      expect(response.status).toBe(expectedStatus);
    },
  );
});
