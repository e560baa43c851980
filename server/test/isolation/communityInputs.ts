import {
  buildContentReference,
  buildFacilityInput,
  buildImage,
  buildPostInput,
  buildVoteInput,
  createFacility,
  createVote,
  defaultSlotStart,
} from '../support/communityFactories.ts';
import {
  buildEmptyInput,
  buildImageInput,
  type InputBuilder,
} from './inputBuilder.ts';

const noticeInput = {
  title: 'Water outage',
  body: 'From 10:00',
  pinned: false,
};
const facilityInput = buildFacilityInput({ closedDates: ['2030-05-05'] });

export const communityInputs = {
  listNotices: buildEmptyInput,
  getNotice: ({ notice }) => ({ path: { noticeId: notice.id } }),
  markNoticeRead: ({ notice }) => ({ path: { noticeId: notice.id } }),
  createNotice: () => ({ body: noticeInput }),
  updateNotice: ({ notice }) => ({
    path: { noticeId: notice.id },
    body: { ...noticeInput, pinned: true },
  }),
  deleteNotice: ({ notice }) => ({ path: { noticeId: notice.id } }),

  listPosts: buildEmptyInput,
  getPost: ({ post }) => ({ path: { postId: post.id } }),
  createPost: () => ({ body: buildPostInput() }),
  updatePost: ({ post, postImage }) => ({
    path: { postId: post.id },
    body: buildPostInput({ imageIds: [postImage.id] }),
  }),
  deletePost: ({ post }) => ({ path: { postId: post.id } }),
  setPostLiked: ({ post }) => ({
    path: { postId: post.id },
    body: { liked: true },
  }),
  uploadPostImage: async () => ({ file: await buildImage().png().toBuffer() }),
  getPostImage: (fixture, caller) =>
    buildImageInput(fixture, caller, {
      collection: 'post-images',
      imageId: fixture.postImage.id,
    }),
  listComments: ({ post }) => ({ path: { postId: post.id } }),
  createComment: ({ post }) => ({
    path: { postId: post.id },
    body: { text: 'Thank you' },
  }),
  deleteComment: ({ comment }) => ({ path: { commentId: comment.id } }),

  listBlockedUsers: buildEmptyInput,
  blockUser: ({ removed }) => ({ path: { userId: removed.userId } }),
  unblockUser: ({ removed }) => ({ path: { userId: removed.userId } }),
  createAbuseReport: ({ comment }) => ({
    body: { ...buildContentReference(comment), reason: 'spam' },
  }),
  listReportedContent: buildEmptyInput,
  reviewContent: ({ post }) => ({
    body: { ...buildContentReference(post), decision: 'hide' },
  }),

  listFacilities: buildEmptyInput,
  listSlots: ({ facility }) => ({
    path: { facilityId: facility.id },
    query: { date: '2030-03-07' },
  }),
  createFacility: () => ({ body: facilityInput }),
  updateFacility: ({ facility }) => ({
    path: { facilityId: facility.id },
    body: facilityInput,
  }),
  listBookings: buildEmptyInput,
  createBooking: async ({ manager }) => ({
    body: {
      facilityId: (await createFacility(manager)).id,
      start: defaultSlotStart,
    },
  }),
  cancelBooking: ({ booking }) => ({ path: { bookingId: booking.id } }),

  listVotes: () => ({ query: { status: 'open' } }),
  getVote: ({ vote }) => ({ path: { voteId: vote.id } }),
  castBallot: ({ vote }) => ({
    path: { voteId: vote.id },
    body: { optionIndex: 0, optionText: vote.options[0] },
  }),
  createVote: () => ({ body: buildVoteInput() }),
  updateVote: ({ vote }) => ({
    path: { voteId: vote.id },
    body: buildVoteInput({ title: 'Collection day' }),
  }),
  deleteVote: async ({ manager }) => ({
    path: { voteId: (await createVote(manager)).id },
  }),

  searchHouseholds: buildEmptyInput,
  getManagedHousehold: ({ head }) => ({
    path: { householdId: head.household.id },
  }),
  reissueRegistrationCode: ({ head }) => ({
    path: { householdId: head.household.id },
  }),
  terminateOccupancy: ({ head }) => ({
    path: { householdId: head.household.id },
    body: { occupancyIndex: 0 },
  }),
} satisfies Record<string, InputBuilder>;
