import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/features/users/tables.ts';
import {
  createSecondSession,
  fetchSessionStatus,
  prepareCredentials,
  resetPassword,
  signIn,
} from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import { createUser } from '../support/factories.ts';
import { sendDuringTransaction } from '../support/sendDuringTransaction.ts';
import { buildRequestWithRetry } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

async function completePasswordReset({ email }) {
  const credentials = await prepareCredentials(
    environment,
    email,
    'passwordReset',
  );
  await getSuccessBody(resetPassword(environment, credentials));
  return credentials;
}

const changePassword = (user, newPassword = randomUUID()) =>
  user.apiClient
    .put('/me/password')
    .send({ currentPassword: user.password, newPassword });

describe('a password reset', () => {
  it('replaces the password', async () => {
    const user = await createUser(environment);

    const credentials = await completePasswordReset(user);

    expect((await signIn(environment, user)).status).toBe(422);
    expect((await signIn(environment, credentials)).status).toBe(200);
  });

  it('revokes every earlier session', async () => {
    const user = await createUser(environment);
    const secondSession = await createSecondSession(environment, user);

    await completePasswordReset(user);

    expect(await fetchSessionStatus(user)).toBe(401);
    expect(await fetchSessionStatus(secondSession)).toBe(401);
  });

  it('does not set a second password with the same code', async () => {
    const credentials = await completePasswordReset(
      await createUser(environment),
    );

    const response = await resetPassword(environment, {
      ...credentials,
      password: randomUUID(),
    });

    expect(response.body.code).toBe('invalid_verification_code');
    expect((await signIn(environment, credentials)).status).toBe(200);
  });
});

describe('a password change', () => {
  it('replaces the password', async () => {
    const user = await createUser(environment);
    const password = randomUUID();

    await changePassword(user, password);

    expect((await signIn(environment, user)).status).toBe(422);
    expect((await signIn(environment, { ...user, password })).status).toBe(200);
  });

  it('revokes every session but the calling one', async () => {
    const user = await createUser(environment);
    const secondSession = await createSecondSession(environment, user);

    await changePassword(user);

    expect(await fetchSessionStatus(user)).toBe(200);
    expect(await fetchSessionStatus(secondSession)).toBe(401);
  });

  it('rejects an incorrect current password with 422', async () => {
    const user = await createUser(environment);

    const response = await changePassword({ ...user, password: randomUUID() });

    expect(response.status).toBe(422);
    expect(response.body.fields).toMatchObject([
      { path: 'currentPassword', code: 'invalid_password' },
    ]);
  });

  it('succeeds again when it is retried', async () => {
    const user = await createUser(environment);
    const password = randomUUID();
    const [request, retry] = buildRequestWithRetry(() =>
      changePassword(user, password),
    );
    await request;

    expect((await retry).status).toBe(204);
  });
});

it.each([
  ['a password change', changePassword, 'invalid_password'],
  ['a sign-in', user => signIn(environment, user), 'invalid_credentials'],
])(
  'rejects %s when the password is replaced during its verification',
  async (_name, sendRequest, expectedCode) => {
    const user = await createUser(environment);

    const [response] = await sendDuringTransaction(
      environment,
      transaction =>
        transaction
          .update(users)
          .set({ passwordHash: randomUUID() })
          .where(eq(users.id, user.userId)),
      () => [sendRequest(user)],
    );

    expect(response.body.code).toBe(expectedCode);
  },
);
