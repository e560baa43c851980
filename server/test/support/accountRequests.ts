import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { Account } from '../../src/features/account/schemas.ts';
import type {
  PasswordResetInput,
  SessionGrant,
  VerificationPurpose,
} from '../../src/features/auth/schemas.ts';
import { createApiClient, getSuccessBody } from './apiClient.ts';
import type { FactoryContext, TestUser } from './factories.ts';
import type { TestEnvironment } from './TestEnvironment.ts';

type TestSession = Pick<TestUser, 'token' | 'apiClient'>;

export function generateEmail(): string {
  return `${randomUUID()}@maru.example`;
}

function postAnonymously(
  { serverUrl }: FactoryContext,
  path: string,
  body: object,
): Test {
  return createApiClient(serverUrl).post(path).send(body);
}

export function signIn(
  context: FactoryContext,
  { email, password }: Pick<TestUser, 'email' | 'password'>,
): Test {
  return postAnonymously(context, '/auth/session', { email, password });
}

export function signOut({ apiClient }: TestSession): Test {
  return apiClient.delete('/auth/session');
}

export function signUp(
  context: FactoryContext,
  input: PasswordResetInput,
): Test {
  return postAnonymously(context, '/auth/sign-up', {
    displayName: '서연',
    locale: 'ko',
    ...input,
  });
}

export function resetPassword(
  context: FactoryContext,
  input: PasswordResetInput,
): Test {
  return postAnonymously(context, '/auth/password-reset', input);
}

export async function createSecondSession(
  context: FactoryContext,
  user: TestUser,
): Promise<TestSession> {
  const { token } = await getSuccessBody<SessionGrant>(signIn(context, user));
  return { token, apiClient: createApiClient(context.serverUrl, token) };
}

export function requestVerificationMail(
  context: FactoryContext,
  email: string,
  purpose: VerificationPurpose,
  locale = 'en',
): Test {
  return postAnonymously(context, '/auth/verification-codes', {
    email,
    purpose,
    locale,
  });
}

/** Returns the address with its mailed code and a new password. */
export async function prepareCredentials(
  environment: TestEnvironment,
  email: string,
  purpose: VerificationPurpose,
) {
  await getSuccessBody(requestVerificationMail(environment, email, purpose));
  return {
    email,
    password: randomUUID(),
    verificationCode: environment.mailer.getVerificationCode(email),
  };
}

export function fetchAccount({ apiClient }: TestSession): Promise<Account> {
  return getSuccessBody(apiClient.get('/me'));
}

export async function fetchSessionStatus({
  apiClient,
}: TestSession): Promise<number> {
  return (await apiClient.get('/me')).status;
}

export function deleteAccount(user: TestUser, overrides: object = {}): Test {
  return user.apiClient.post('/me/deletion').send({
    currentPassword: user.password,
    confirmMoveOut: true,
    ...overrides,
  });
}
