import { randomUUID } from 'node:crypto';
import { assert, beforeEach, describe, expect, it } from 'vitest';
import type { Post } from '../../src/features/feed/schemas.ts';
import type { SignedImage } from '../../src/features/images/schemas.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  buildPostInput,
  createPost,
  sendAbuseReport,
  sendPost,
  uploadImage,
} from '../support/communityFactories.ts';
import {
  createMember,
  type TestResident,
  type TestUser,
} from '../support/factories.ts';
import { removeMember } from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  createCommunity,
  fetchImage,
  sendReview,
} from './communityRequests.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let otherResident: TestResident;
let manager: TestUser;
let image: SignedImage;

beforeEach(async () => {
  ({ resident, otherResident, manager } = await createCommunity(environment));
  image = await uploadImage(resident);
});

async function fetchImageStatus({ url }: { url: string }) {
  return (await fetchImage(environment, url)).status;
}

describe('an upload', () => {
  it('can be one of 5 ordered images in a post without text', async () => {
    const otherImages = await Promise.all(
      Array.from({ length: 4 }, () => uploadImage(resident)),
    );
    const images = [...otherImages, image];

    const post = await createPost(resident, {
      text: '',
      imageIds: images.map(({ id }) => id),
    });

    expect(post.images).toEqual(images);
  });

  it('can still be used after a post with it was rejected', async () => {
    await sendPost(resident, { imageIds: [image.id, randomUUID()] });

    const response = await sendPost(resident, { imageIds: [image.id] });

    expect(response.status).toBe(200);
  });

  it.each([
    [
      'by another user',
      () => sendPost(otherResident, { imageIds: [image.id] }),
    ],
    [
      'twice in one post',
      () => sendPost(resident, { imageIds: [image.id, image.id] }),
    ],
  ])('cannot be used %s', async (_description, sendRequest) => {
    const response = await sendRequest();

    expect(response.body.code).toBe('image_unavailable');
  });

  it.each([
    [23, 200],
    [25, 404],
  ])(
    'that is unused for %i hours responds with %i',
    async (hours, expectedStatus) => {
      environment.clock.advanceTime({ hours });

      await environment.runCronJob('deleteExpiredData');

      expect(await fetchImageStatus(image)).toBe(expectedStatus);
    },
  );
});

describe('an image in a post', () => {
  let post: Post;

  beforeEach(async () => {
    post = await createPost(resident, { imageIds: [image.id] });
  });

  async function fetchSignedImage(viewer: TestUser) {
    const { images } = await getSuccessBody<Post>(
      viewer.apiClient.get(`/posts/${post.id}`),
    );
    assert.exists(images[0]);
    return images[0];
  }

  it('is not deleted with the unused uploads', async () => {
    environment.clock.advanceTime({ hours: 25 });

    await environment.runCronJob('deleteExpiredData');

    expect(await fetchImageStatus(await fetchSignedImage(otherResident))).toBe(
      200,
    );
  });

  it('cannot be used in a second post', async () => {
    const response = await sendPost(resident, { imageIds: [image.id] });

    expect(response.body.code).toBe('image_unavailable');
  });

  it.each([
    ['is deleted by an edit that omits it', [], 404],
    ['is kept when an edit that omits it is rejected', [randomUUID()], 200],
  ])('%s', async (_description, imageIds, expectedStatus) => {
    await resident.apiClient
      .put(`/posts/${post.id}`)
      .send(buildPostInput({ imageIds }));

    expect(await fetchImageStatus(image)).toBe(expectedStatus);
  });

  it('is deleted with the post', async () => {
    await resident.apiClient.delete(`/posts/${post.id}`);

    expect(await fetchImageStatus(image)).toBe(404);
  });

  it('is served only to managers while the post is hidden', async () => {
    const managerImage = await fetchSignedImage(manager);
    await sendAbuseReport(otherResident, post);

    await sendReview(manager, post, 'hide');

    expect(await fetchImageStatus(image)).toBe(404);
    expect(await fetchImageStatus(managerImage)).toBe(200);
  });

  it('is not served at the URL that a removed member saved', async () => {
    const member = await createMember(environment, otherResident);
    const savedImage = await fetchSignedImage(member);

    await removeMember(otherResident, member);

    expect(await fetchImageStatus(savedImage)).toBe(403);
  });

  it('is not served with the signature of another image', async () => {
    const { id, url } = await uploadImage(otherResident);

    expect(await fetchImageStatus({ url: url.replace(id, image.id) })).toBe(
      401,
    );
  });
});
