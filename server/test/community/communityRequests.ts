import type { Test } from 'supertest';
import type { Complex } from '../../src/features/complexes/tables.ts';
import type {
  Facility,
  FacilityInput,
  SlotList,
} from '../../src/features/facilities/schemas.ts';
import type { Post, PostComment } from '../../src/features/feed/schemas.ts';
import type { ReviewInput } from '../../src/features/moderation/schemas.ts';
import type { Vote, VoteInput } from '../../src/features/votes/schemas.ts';
import { createApiClient, getSuccessBody } from '../support/apiClient.ts';
import {
  buildContentReference,
  buildVoteInput,
  createFacility,
  createPost,
  createVote,
} from '../support/communityFactories.ts';
import {
  createComplex,
  createManager,
  createResident,
  type FactoryContext,
  type TestUser,
} from '../support/factories.ts';
import { fetchPages } from '../support/householdRequests.ts';

/** Creates a complex without home IoT, with a manager and the heads of units 1201 and 1202. */
export async function createCommunity(
  context: FactoryContext,
  overrides: Partial<Complex> = {},
) {
  const complex = await createComplex(context, {
    iotEnabled: false,
    ...overrides,
  });
  return {
    complex,
    manager: await createManager(context, complex),
    resident: await createResident(context, { complex, displayName: '서연' }),
    otherResident: await createResident(context, {
      complex,
      displayName: '민준',
    }),
  };
}

/** The author of the post is `resident`. */
export async function createCommunityWithPost(context: FactoryContext) {
  const community = await createCommunity(context);
  return { ...community, post: await createPost(community.resident) };
}

export async function createCommunityWithFacility(
  context: FactoryContext,
  overrides: Partial<FacilityInput> = {},
) {
  const community = await createCommunity(context);
  return {
    ...community,
    facility: await createFacility(community.manager, overrides),
  };
}

export async function createCommunityWithVote(context: FactoryContext) {
  const community = await createCommunity(context);
  return { ...community, vote: await createVote(community.manager) };
}

export async function fetchItems<Item>(
  user: TestUser,
  path: string,
): Promise<Item[]> {
  return (await fetchPages<Item>(user, path)).flat();
}

export function fetchSlots(
  user: TestUser,
  facility: Facility,
  date = '2030-03-07',
): Promise<SlotList> {
  return getSuccessBody(
    user.apiClient.get(`/facilities/${facility.id}/slots`).query({ date }),
  );
}

export function fetchVote(user: TestUser, vote: Vote): Promise<Vote> {
  return getSuccessBody(user.apiClient.get(`/votes/${vote.id}`));
}

export function sendReview(
  manager: TestUser,
  content: Post | PostComment,
  decision: ReviewInput['decision'],
): Test {
  return manager.apiClient
    .post('/manager/content-reviews')
    .send({ ...buildContentReference(content), decision });
}

export function sendLike(user: TestUser, post: Post, liked: boolean): Test {
  return user.apiClient.put(`/posts/${post.id}/like`).send({ liked });
}

/** Sends no bearer token, like the app's Image component. */
export function fetchImage({ serverUrl }: FactoryContext, url: string): Test {
  return createApiClient(serverUrl).get(url);
}

export function sendVoteUpdate(
  manager: TestUser,
  vote: Vote,
  changes: Partial<VoteInput>,
): Test {
  return manager.apiClient
    .put(`/manager/votes/${vote.id}`)
    .send(buildVoteInput(changes));
}
