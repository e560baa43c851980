import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Facility } from '../../src/features/facilities/schemas.ts';
import type { Post } from '../../src/features/feed/schemas.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import { sendAutomation } from '../support/automationFactories.ts';
import {
  createFacility,
  createPost,
  sendBooking,
  sendComment,
  sendFacility,
  sendPost,
  sendVote,
  uploadImage,
} from '../support/communityFactories.ts';
import type { TestResident, TestUser } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { createCommunity } from './communityRequests.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let otherResident: TestResident;
let manager: TestUser;
let post: Post;
let facility: Facility;
let idempotencyKey: string;

beforeEach(async () => {
  ({ resident, otherResident, manager } = await createCommunity(environment, {
    iotEnabled: true,
  }));
  post = await createPost(manager);
  facility = await createFacility(manager);
  idempotencyKey = randomUUID();
});

const sendWithKey = (request: Test) =>
  getSuccessBody(request.set('Idempotency-Key', idempotencyKey));

describe('requests with the same Idempotency-Key', () => {
  it.each([
    ['automation', () => sendAutomation(resident)],
    ['post', () => sendPost(resident)],
    ['comment', () => sendComment(resident, post)],
    ['facility', () => sendFacility(manager)],
    ['booking', () => sendBooking(resident, facility)],
    ['vote', () => sendVote(manager)],
  ])(
    'return the same %s when they are simultaneous',
    async (_resourceName, sendRequest) => {
      const [firstBody, secondBody] = await Promise.all([
        sendWithKey(sendRequest()),
        sendWithKey(sendRequest()),
      ]);

      expect(secondBody).toEqual(firstBody);
    },
  );

  it('return the same post although the first has used its images', async () => {
    const imageIds = [(await uploadImage(resident)).id];
    const originalPost = await sendWithKey(sendPost(resident, { imageIds }));

    expect(await sendWithKey(sendPost(resident, { imageIds }))).toEqual(
      originalPost,
    );
  });

  it.each([
    ['post', 10, () => sendPost(resident)],
    ['comment', 40, () => sendComment(resident, post)],
  ])(
    'return the same %s although the first has reached the rate limit of %i',
    async (_resourceName, maxAttemptCount, sendRequest) => {
      await Promise.all(
        Array.from({ length: maxAttemptCount - 1 }, sendRequest),
      );
      const originalBody = await sendWithKey(sendRequest());

      expect(await sendWithKey(sendRequest())).toEqual(originalBody);
      expect((await sendRequest()).status).toBe(429);
    },
  );

  it.each([
    ['booking', () => sendBooking(resident, facility)],
    ['vote', () => sendVote(manager)],
  ])(
    'return the same %s although its time has passed',
    async (_resourceName, sendRequest) => {
      const { id } = await sendWithKey(sendRequest());
      environment.clock.advanceTime({ days: 3 });

      expect(await sendWithKey(sendRequest())).toMatchObject({ id });
    },
  );

  it('are independent when two users send them', async () => {
    await sendWithKey(sendPost(resident));

    const secondPost = await sendWithKey(sendPost(otherResident));

    expect(secondPost).toMatchObject({ author: { displayName: '민준' } });
  });
});
