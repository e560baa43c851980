import sharp, { type Sharp } from 'sharp';
import type { Test } from 'supertest';
import type {
  Booking,
  Facility,
  FacilityInput,
} from '../../src/features/facilities/schemas.ts';
import type {
  Post,
  PostComment,
  PostInput,
} from '../../src/features/feed/schemas.ts';
import type { SignedImage } from '../../src/features/images/schemas.ts';
import type { AbuseReportInput } from '../../src/features/moderation/schemas.ts';
import type { Vote, VoteInput } from '../../src/features/votes/schemas.ts';
import { getSuccessBody } from './apiClient.ts';
import {
  createResident,
  type FactoryContext,
  type TestComplex,
  type TestUser,
} from './factories.ts';

/** The Thursday after defaultTestTime. */
export const defaultSlotStart = '2030-03-07T10:00:00+09:00';

/** The Friday after defaultTestTime. */
export const defaultVoteClosesAt = '2030-03-08T18:00:00+09:00';

export function buildImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function sendImage(uploader: TestUser, fileBytes: Buffer): Test {
  return uploader.apiClient
    .post('/post-images')
    .attach('file', fileBytes, 'photo.jpg');
}

export async function uploadImage(
  uploader: TestUser,
  image = buildImage().jpeg(),
): Promise<SignedImage> {
  return getSuccessBody(sendImage(uploader, await image.toBuffer()));
}

export function buildPostInput(overrides: Partial<PostInput> = {}): PostInput {
  return { text: 'Free moving boxes in the lobby', imageIds: [], ...overrides };
}

export function sendPost(
  author: TestUser,
  overrides: Partial<PostInput> = {},
): Test {
  return author.apiClient.post('/posts').send(buildPostInput(overrides));
}

export function createPost(
  author: TestUser,
  overrides: Partial<PostInput> = {},
): Promise<Post> {
  return getSuccessBody(sendPost(author, overrides));
}

export function sendComment(
  author: TestUser,
  post: Post,
  text = 'Thank you',
): Test {
  return author.apiClient.post(`/posts/${post.id}/comments`).send({ text });
}

export function createComment(
  author: TestUser,
  post: Post,
  text?: string,
): Promise<PostComment> {
  return getSuccessBody(sendComment(author, post, text));
}

export function buildContentReference(
  content: Post | PostComment,
): Omit<AbuseReportInput, 'reason'> {
  return {
    contentType: 'images' in content ? 'post' : 'comment',
    contentId: content.id,
  };
}

export function sendAbuseReport(
  reporter: TestUser,
  content: Post | PostComment,
  reason: AbuseReportInput['reason'] = 'spam',
): Test {
  return reporter.apiClient
    .post('/abuse-reports')
    .send({ ...buildContentReference(content), reason });
}

/** Each report comes from a new resident of the complex. */
export async function createAbuseReports(
  context: FactoryContext,
  complex: TestComplex,
  content: Post | PostComment,
  reportCount: number,
): Promise<void> {
  for (let index = 0; index < reportCount; index++) {
    const reporter = await createResident(context, { complex });
    await getSuccessBody(sendAbuseReport(reporter, content));
  }
}

export function buildFacilityInput(
  overrides: Partial<FacilityInput> = {},
): FacilityInput {
  return {
    name: 'Tennis court',
    description: '',
    slotMinutes: 60,
    openHour: 9,
    closeHour: 18,
    capacity: 1,
    maxBookingsPerWeek: 2,
    closedDates: [],
    isOpen: true,
    ...overrides,
  };
}

export function sendFacility(
  manager: TestUser,
  overrides: Partial<FacilityInput> = {},
): Test {
  return manager.apiClient
    .post('/manager/facilities')
    .send(buildFacilityInput(overrides));
}

export function createFacility(
  manager: TestUser,
  overrides: Partial<FacilityInput> = {},
): Promise<Facility> {
  return getSuccessBody(sendFacility(manager, overrides));
}

export function sendBooking(
  resident: TestUser,
  facility: Facility,
  start = defaultSlotStart,
): Test {
  return resident.apiClient
    .post('/bookings')
    .send({ facilityId: facility.id, start });
}

export function createBooking(
  resident: TestUser,
  facility: Facility,
  start?: string,
): Promise<Booking> {
  return getSuccessBody(sendBooking(resident, facility, start));
}

/** By default, the vote closes at defaultVoteClosesAt. */
export function buildVoteInput(overrides: Partial<VoteInput> = {}): VoteInput {
  return {
    title: 'Recycling day',
    description: '',
    options: ['Monday', 'Thursday', 'Saturday'],
    closeDate: '2030-03-08',
    closeTime: '18:00',
    ...overrides,
  };
}

export function sendVote(
  manager: TestUser,
  overrides: Partial<VoteInput> = {},
): Test {
  return manager.apiClient
    .post('/manager/votes')
    .send(buildVoteInput(overrides));
}

export function createVote(
  manager: TestUser,
  overrides: Partial<VoteInput> = {},
): Promise<Vote> {
  return getSuccessBody(sendVote(manager, overrides));
}

export function sendBallot(
  resident: TestUser,
  vote: Vote,
  optionIndex: number,
): Test {
  return resident.apiClient
    .put(`/votes/${vote.id}/ballot`)
    .send({ optionIndex });
}
