import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { rateLimits } from '../../src/http/tables.ts';
import {
  generateEmail,
  requestVerificationMail,
  signIn,
} from '../support/accountRequests.ts';
import { createApiClient } from '../support/apiClient.ts';
import {
  buildImage,
  createPost,
  sendComment,
  sendImage,
  sendPost,
} from '../support/communityFactories.ts';
import {
  createComplex,
  createHousehold,
  createManager,
  createResident,
  createUser,
} from '../support/factories.ts';
import {
  linkHousehold,
  reissueRegistrationCode,
} from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { countStatuses, sendIncorrectPassword } from './attempts.ts';

const environment = useTestEnvironment();
const fileBytes = await buildImage().jpeg().toBuffer();
const incorrectCode = { registrationCode: '000000' };

describe('requests that alternate between two instances', () => {
  let resident, serverUrls;

  beforeEach(async () => {
    resident = await createResident(environment);
    serverUrls = [
      environment.serverUrl,
      (await environment.startSecondServer()).url,
    ];
  });

  function selectInstance(user, index) {
    const serverUrl = serverUrls[index % 2];
    return {
      ...user,
      serverUrl,
      apiClient: createApiClient(serverUrl, user.token),
    };
  }

  it.each([
    [
      10,
      'failed sign-ins',
      422,
      caller => sendIncorrectPassword(caller, caller),
    ],
    [
      5,
      'mailed codes',
      204,
      caller => requestVerificationMail(caller, caller.email, 'passwordReset'),
    ],
    [60, 'uploads', 200, caller => sendImage(caller, fileBytes)],
    [10, 'posts', 200, sendPost],
  ])(
    'allow %i %s per user',
    async (allowedCount, _subject, allowedStatus, sendRequest) => {
      const statusCounts = await countStatuses(allowedCount + 2, index =>
        sendRequest(selectInstance(resident, index)),
      );

      expect(statusCounts).toEqual({ [allowedStatus]: allowedCount, 429: 2 });
    },
  );

  it('allow 40 of 50 concurrent comments', async () => {
    const post = await createPost(resident);

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        sendComment(selectInstance(resident, index), post),
      ),
    );

    expect(responses.filter(response => response.ok)).toHaveLength(40);
  });

  it('allow 5 registration codes per account, over different units', async () => {
    const user = await createUser(environment);

    const statusCounts = await countStatuses(7, index =>
      linkHousehold(selectInstance(user, index), resident.household, {
        unit: `${101 + index}`,
      }),
    );

    expect(statusCounts).toEqual({ 422: 5, 429: 2 });
  });

  it('allow 15 registration codes per unit, over different accounts', async () => {
    const statusCounts = await countStatuses(17, async index =>
      linkHousehold(
        selectInstance(await createUser(environment), index),
        resident.household,
        incorrectCode,
      ),
    );

    expect(statusCounts).toEqual({ 422: 15, 429: 2 });
  });
});

describe('a reached sign-in limit', () => {
  let user;

  beforeEach(async () => {
    user = await createUser(environment);
    await countStatuses(10, () => sendIncorrectPassword(environment, user));
  });

  it('rejects the correct password with a Retry-After header', async () => {
    const { body, headers } = await signIn(environment, user);

    expect(body).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: Number(headers['retry-after']),
    });
  });

  it('applies to another spelling of the email address', async () => {
    const response = await signIn(environment, {
      ...user,
      email: ` ${user.email.toUpperCase()}`,
    });

    expect(response.status).toBe(429);
  });

  it('ends when its window expires', async () => {
    await environment.db.update(rateLimits).set({ expire: 1 });

    expect((await signIn(environment, user)).status).toBe(200);
  });
});

describe('residents who share one IP address', () => {
  it('each request a code, sign in, link, upload and post', async () => {
    const complex = await createComplex(environment);

    // More residents than any per-user limit allows attempts.
    const statusCounts = await countStatuses(70, async () => {
      const user = await createUser(environment);
      await requestVerificationMail(
        environment,
        generateEmail(),
        'signUp',
      ).expect(204);
      await signIn(environment, user).expect(200);
      await linkHousehold(
        user,
        await createHousehold(environment, { complex }),
      ).expect(200);
      await sendImage(user, fileBytes).expect(200);
      return sendPost(user);
    });

    expect(statusCounts).toEqual({ 200: 70 });
  }, 120_000);

  it('sign in after another resident exceeded the sign-in limit', async () => {
    const otherUser = await createUser(environment);
    await countStatuses(40, () =>
      sendIncorrectPassword(environment, otherUser),
    );

    const response = await signIn(environment, await createUser(environment));

    expect(response.status).toBe(200);
  });

  it('link a unit after another account exceeded its limit on that unit', async () => {
    const household = await createHousehold(environment);
    const otherUser = await createUser(environment);
    await countStatuses(20, () =>
      linkHousehold(otherUser, household, incorrectCode),
    );

    const response = await linkHousehold(
      await createUser(environment),
      household,
    );

    expect(response.status).toBe(200);
  });
});

it('accepts a reissued code for a unit that has reached its limit', async () => {
  const household = await createHousehold(environment);
  await countStatuses(15, async () =>
    linkHousehold(await createUser(environment), household, incorrectCode),
  );
  const manager = await createManager(environment, household.complex);
  const { body } = await reissueRegistrationCode(manager, household);

  const response = await linkHousehold(
    await createUser(environment),
    household,
    body,
  );

  expect(response.status).toBe(200);
});

it('grants no extra attempt for a refund that follows a reset', async () => {
  const { rateLimiter } = environment.server.dependencies;
  const limit = { name: 'test', maxAttemptCount: 1, windowSeconds: 3600 };
  const key = randomUUID();
  await rateLimiter.consumeAttempt(limit, key);
  await rateLimiter.resetAttempts(limit, key);

  await rateLimiter.refundAttempt(limit, key);
  await rateLimiter.consumeAttempt(limit, key);

  await expect(rateLimiter.consumeAttempt(limit, key)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});
