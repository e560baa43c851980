import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import {
  createAbuseReports,
  createPost,
  uploadImage,
} from '../support/communityFactories.ts';
import { createMember, createResident } from '../support/factories.ts';
import { reportVisitorImage } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { accessRevocations, sessionRevocations } from './revocations.ts';

const environment = useTestEnvironment();
let head, member;

beforeEach(async () => {
  head = await createResident(environment);
  member = await createMember(environment, head);
});

function fetchImage(url) {
  return createApiClient(environment.serverUrl).get(url);
}

async function createPostWithImage(author) {
  const { id } = await uploadImage(author);
  return createPost(author, { imageIds: [id] });
}

describe.each([
  ['visitor', reportVisitorImage],
  ['post', async viewer => (await createPostWithImage(viewer)).images[0]],
])('the URL of a %s image', (_kind, createImage) => {
  let image;

  beforeEach(async () => {
    image = await createImage(member);
  });

  it.each(['url', 'thumbnailUrl'])(
    'returns a JPEG that no cache may store, as %s',
    async urlKey => {
      const response = await fetchImage(image[urlKey]);

      expect(response.headers).toMatchObject({
        'content-type': 'image/jpeg',
        'cache-control': 'no-store',
      });
    },
  );

  it.each([
    ['missing', ''],
    ['empty', 'signature='],
    ['incorrect', `signature=${'0'.repeat(64)}`],
  ])(
    'returns 401 when the signature is %s, even with a bearer token',
    async (_description, parameter) => {
      const response = await member.apiClient.get(
        image.url.replace(/signature=\w+/, parameter),
      );

      expect(response.status).toBe(401);
    },
  );

  it('returns 401 with the id of another image', async () => {
    const otherImage = await createImage(
      await createResident(environment, { complex: head.complex }),
    );

    const response = await fetchImage(
      image.url.replace(image.id, otherImage.id),
    );

    expect(response.status).toBe(401);
  });

  it('returns 401 with the id of another session', async () => {
    const sessionPattern = /sessionId=[\w-]+/;
    const [headSession] = (await uploadImage(head)).url.match(sessionPattern);

    const response = await fetchImage(
      image.url.replace(sessionPattern, headSession),
    );

    expect(response.status).toBe(401);
  });

  describe.each([
    [401, sessionRevocations],
    [403, accessRevocations],
  ])('returns %i', (expectedStatus, revocations) => {
    it.each(Object.entries(revocations))(
      'after %s',
      async (_cause, revokeAccess) => {
        await revokeAccess({ environment, head, member });

        expect((await fetchImage(image.url)).status).toBe(expectedStatus);
      },
    );
  });
});

it("returns 404 for a resident's saved URL after reports hide the post", async () => {
  const post = await createPostWithImage(head);
  const { body } = await member.apiClient.get(`/posts/${post.id}`);

  await createAbuseReports(environment, head.complex, post, 5);

  expect((await fetchImage(body.images[0].url)).status).toBe(404);
});
