import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import {
  createHousehold,
  createMember,
  createResident,
} from '../support/factories.ts';
import {
  leaveHousehold,
  linkHousehold,
  removeMember,
} from '../support/householdRequests.ts';
import { fetchEvents, reportVisitorImage } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const fetchImage = url => createApiClient(environment.serverUrl).get(url);

it.each([
  ['url', 960],
  ['thumbnailUrl', 480],
])(
  'serves %s as a JPEG of width %i without a bearer token',
  async (property, width) => {
    const image = await reportVisitorImage(await createResident(environment));

    const response = await fetchImage(image[property]);

    expect(await sharp(response.body).metadata()).toMatchObject({
      format: 'jpeg',
      width,
    });
  },
);

describe('a saved image URL', () => {
  it.each([
    ['is removed', removeMember, 403],
    [
      'signs out',
      (_head, member) => member.apiClient.delete('/auth/session'),
      401,
    ],
  ])(
    'stops working when the member %s',
    async (_name, revokeAccess, expectedStatus) => {
      const head = await createResident(environment);
      const member = await createMember(environment, head);
      const { url } = await reportVisitorImage(member);

      await revokeAccess(head, member);

      expect((await fetchImage(url)).status).toBe(expectedStatus);
    },
  );

  it('stops working when the member moves to another household', async () => {
    const head = await createResident(environment);
    const member = await createMember(environment, head);
    const { thumbnailUrl } = await reportVisitorImage(member);

    await leaveHousehold(member);
    await linkHousehold(
      member,
      await createHousehold(environment, { complex: head.complex }),
    );

    expect((await fetchImage(thumbnailUrl)).status).toBe(404);
  });

  it('does not serve another image', async () => {
    const resident = await createResident(environment);
    const firstImage = await reportVisitorImage(resident);
    const secondImage = await reportVisitorImage(resident);

    const response = await fetchImage(
      firstImage.url.replace(firstImage.id, secondImage.id),
    );

    expect(response.status).toBe(401);
  });
});

it.each([
  [29, 200],
  [31, 404],
])(
  'after %i days, the image gives %i and its event remains',
  async (days, expectedStatus) => {
    const resident = await createResident(environment);
    const { url } = await reportVisitorImage(resident);

    environment.clock.advanceTime({ days });
    await environment.runCronJob('deleteExpiredData');

    expect((await fetchImage(url)).status).toBe(expectedStatus);
    expect(await fetchEvents(resident, 'visitor')).toHaveLength(1);
  },
);
