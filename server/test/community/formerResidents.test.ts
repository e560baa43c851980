import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Facility } from '../../src/features/facilities/schemas.ts';
import type { Post } from '../../src/features/feed/schemas.ts';
import { postImages } from '../../src/features/feed/tables.ts';
import { deleteAccount } from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  createBooking,
  createComment,
  createPost,
  createVote,
  sendAbuseReport,
  sendBooking,
  uploadImage,
} from '../support/communityFactories.ts';
import {
  createMember,
  type TestResident,
  type TestUser,
} from '../support/factories.ts';
import { leaveHousehold } from '../support/householdRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  createCommunityWithFacility,
  fetchItems,
  fetchVote,
  sendLike,
} from './communityRequests.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let otherResident: TestResident;
let manager: TestUser;
let facility: Facility;
let otherPost: Post;

beforeEach(async () => {
  ({ resident, otherResident, manager, facility } =
    await createCommunityWithFacility(environment));
  otherPost = await createPost(otherResident);
});

describe('account deletion', () => {
  it("removes the user's posts, comments and likes from the feed", async () => {
    await createComment(otherResident, await createPost(resident));
    await createComment(resident, otherPost);
    await getSuccessBody(sendLike(resident, otherPost, true));

    await getSuccessBody(deleteAccount(resident));

    expect(await fetchItems(otherResident, '/posts')).toMatchObject([
      { id: otherPost.id, commentCount: 0, likeCount: 0 },
    ]);
  });

  it("deletes the user's used and unused uploads", async () => {
    const usedImage = await uploadImage(resident);
    await uploadImage(resident);
    await createPost(resident, { imageIds: [usedImage.id] });

    await getSuccessBody(deleteAccount(resident));

    expect(
      await environment.db.$count(
        postImages,
        eq(postImages.uploaderId, resident.userId),
      ),
    ).toBe(0);
  });

  it("keeps the user's reports in the queue and removes the user's reported posts", async () => {
    await sendAbuseReport(resident, otherPost);
    await sendAbuseReport(otherResident, await createPost(resident));

    await getSuccessBody(deleteAccount(resident));

    expect(
      await fetchItems(manager, '/manager/reported-content'),
    ).toMatchObject([{ id: otherPost.id, reasonCounts: [{ reportCount: 1 }] }]);
  });

  it('removes the user from block lists', async () => {
    await getSuccessBody(
      otherResident.apiClient.put(`/blocked-users/${resident.userId}`),
    );

    await getSuccessBody(deleteAccount(resident));

    expect((await otherResident.apiClient.get('/blocked-users')).body).toEqual(
      [],
    );
  });

  it('emits feed:changed', async () => {
    const socket = await connectSocket(environment, otherResident);

    await getSuccessBody(deleteAccount(resident));

    expect(await socket.waitForEvent('feed:changed')).toEqual({});
  });

  it("of a member keeps the household's booking", async () => {
    const member = await createMember(environment, resident);
    const booking = await createBooking(member, facility);

    await getSuccessBody(deleteAccount(member));

    expect(await fetchItems(resident, '/bookings')).toEqual([booking]);
  });

  it('of a manager keeps the facilities and votes', async () => {
    const vote = await createVote(manager);

    await getSuccessBody(deleteAccount(manager));

    expect((await resident.apiClient.get('/facilities')).body).toEqual([
      facility,
    ]);
    expect(await fetchVote(resident, vote)).toEqual(vote);
  });
});

describe('a move-out', () => {
  it("keeps the former resident's posts and comments", async () => {
    await createPost(resident);
    await createComment(resident, otherPost);

    await getSuccessBody(leaveHousehold(resident));

    expect(await fetchItems(otherResident, '/posts')).toMatchObject([
      { author: { displayName: '서연' } },
      { commentCount: 1 },
    ]);
  });

  it("releases the household's slots", async () => {
    await createBooking(resident, facility);

    await getSuccessBody(leaveHousehold(resident));

    expect((await sendBooking(otherResident, facility)).status).toBe(200);
  });
});
