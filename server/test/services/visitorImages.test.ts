import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import {
  createHousehold,
  createMember,
  createResident,
} from '../support/factories.ts';
import { leaveHousehold, linkHousehold } from '../support/householdRequests.ts';
import { fetchEvents, reportVisitorImage } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment({
  config: { visitorImageRetentionDays: 7 },
});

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

it('returns 404 for a saved URL after the member moves to another household', async () => {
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

it.each([
  [6, 200],
  [8, 404],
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
