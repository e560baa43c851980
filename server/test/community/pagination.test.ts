import { beforeEach, describe, expect, it } from 'vitest';
import type { Page } from '../../src/db/pagination.ts';
import type { Post } from '../../src/features/feed/schemas.ts';
import type { Vote } from '../../src/features/votes/schemas.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  createBooking,
  createComment,
  createFacility,
  createPost,
  createVote,
} from '../support/communityFactories.ts';
import {
  createResident,
  type TestComplex,
  type TestResident,
  type TestUser,
} from '../support/factories.ts';
import { fetchPages } from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { createCommunity } from './communityRequests.ts';

const environment = useTestEnvironment();
let complex: TestComplex;
let resident: TestResident;
let manager: TestUser;

beforeEach(async () => {
  ({ complex, resident, manager } = await createCommunity(environment));
});

/** Returns the ids in creation order. All 21 items have the same timestamp, so only ids order them. */
async function createItems(
  createItem: (index: number) => Promise<{ id: string }>,
) {
  const ids = [];
  for (let index = 0; index < 21; index++) {
    ids.push((await createItem(index)).id);
  }
  return ids;
}

async function createPosts() {
  // Three authors stay below the rate limit for posts.
  const authors = [
    resident,
    manager,
    await createResident(environment, { complex }),
  ];
  return {
    path: '/posts',
    ids: await createItems(index => createPost(authors[index % 3] ?? resident)),
  };
}

async function createComments() {
  const post = await createPost(resident);
  return {
    path: `/posts/${post.id}/comments`,
    ids: await createItems(() => createComment(resident, post)),
  };
}

async function createBookings(period: 'upcoming' | 'past') {
  return {
    path: `/bookings?period=${period}`,
    ids: await createItems(async () =>
      createBooking(resident, await createFacility(manager)),
    ),
  };
}

async function createVotes(status: Vote['status']) {
  return {
    path: `/votes?status=${status}`,
    ids: await createItems(() => createVote(manager)),
  };
}

describe('pagination', () => {
  it.each([
    ['posts', 'descending', 0, createPosts],
    ['comments', 'ascending', 0, createComments],
    ['upcoming bookings', 'ascending', 0, () => createBookings('upcoming')],
    ['past bookings', 'descending', 3, () => createBookings('past')],
    ['open votes', 'ascending', 0, () => createVotes('open')],
    ['closed votes', 'descending', 3, () => createVotes('closed')],
  ])(
    'returns each of 21 %s once, in %s order',
    async (_listName, sortOrder, elapsedDays, createList) => {
      const { path, ids } = await createList();
      environment.clock.advanceTime({ days: elapsedDays });

      const pages = await fetchPages<{ id: string }>(resident, path);

      expect(pages.map(page => page.length)).toEqual([20, 1]);
      expect(pages.flat().map(item => item.id)).toEqual(
        sortOrder === 'ascending' ? ids : ids.toReversed(),
      );
    },
  );

  it('continues after the cursor when posts are added and its own post is deleted', async () => {
    const { ids } = await createPosts();
    const { nextCursor } = await getSuccessBody<Page<Post>>(
      resident.apiClient.get('/posts'),
    );
    await Promise.all([createPost(resident), createPost(manager)]);
    await getSuccessBody(manager.apiClient.delete(`/posts/${ids[1]}`));

    const response = await resident.apiClient
      .get('/posts')
      .query({ cursor: nextCursor });

    expect(response.body).toMatchObject({
      items: [{ id: ids[0] }],
      nextCursor: null,
    });
  });
});
