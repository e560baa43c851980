import { describe, expect, it } from 'vitest';
import {
  generateEmail,
  prepareCredentials,
  requestVerificationMail,
  resetPassword,
  signUp,
} from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import { createUser } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const prepareSignUp = () =>
  prepareCredentials(environment, generateEmail(), 'signUp');

describe('sign-up', () => {
  it('creates an account without consent or membership', async () => {
    const credentials = await prepareSignUp();

    const response = await signUp(environment, credentials);

    expect(response.body.account).toMatchObject({
      email: credentials.email,
      displayName: '서연',
      locale: 'ko',
      hasCurrentConsent: false,
      membership: null,
    });
  });

  it('returns the same account to a retry', async () => {
    const credentials = await prepareSignUp();
    const { account } = await getSuccessBody(signUp(environment, credentials));

    const response = await signUp(environment, credentials);

    expect(response.body.account.id).toBe(account.id);
  });

  it.each([
    ['email', 'resident@', 'invalid_email'],
    ['password', '가'.repeat(7), 'password_too_short'],
    ['verificationCode', '12345', 'invalid_code_format'],
    ['displayName', '\u3164', 'required'],
  ])('rejects %s %j as %s', async (path, value, code) => {
    const response = await signUp(environment, {
      ...(await prepareSignUp()),
      [path]: value,
    });

    expect(response.status).toBe(422);
    expect(response.body.fields).toMatchObject([{ path, code }]);
  });
});

describe('a retried request for a verification code', () => {
  const requestWithFixedKey = email =>
    requestVerificationMail(environment, email, 'signUp').set(
      'Idempotency-Key',
      'retried-mail-request',
    );

  it('sends no second mail', async () => {
    const email = generateEmail();
    await getSuccessBody(requestWithFixedKey(email));

    await getSuccessBody(requestWithFixedKey(email));

    expect(
      environment.mailer.messages.filter(({ to }) => to === email),
    ).toHaveLength(1);
  });

  it('sends the mail if the first delivery failed', async () => {
    const email = generateEmail();
    environment.mailer.isFailing = true;
    await requestWithFixedKey(email);
    environment.mailer.isFailing = false;

    await getSuccessBody(requestWithFixedKey(email));

    expect(environment.mailer.getVerificationCode(email)).toHaveLength(6);
  });
});

describe('a verification code', () => {
  it.each([
    [599, 200],
    [600, 422],
  ])('gives, after %i seconds, status %i', async (seconds, expectedStatus) => {
    const credentials = await prepareSignUp();

    environment.clock.advanceTime({ seconds });

    expect((await signUp(environment, credentials)).status).toBe(
      expectedStatus,
    );
  });

  it.each([
    [4, 200],
    [5, 422],
  ])(
    'gives, after %i incorrect attempts, status %i',
    async (attemptCount, expectedStatus) => {
      const credentials = await prepareSignUp();
      const verificationCode =
        credentials.verificationCode === '000000' ? '000001' : '000000';

      await Promise.all(
        Array.from({ length: attemptCount }, () =>
          signUp(environment, { ...credentials, verificationCode }),
        ),
      );

      expect((await signUp(environment, credentials)).status).toBe(
        expectedStatus,
      );
    },
  );

  it('is not valid for another address', async () => {
    const response = await signUp(environment, {
      ...(await prepareSignUp()),
      email: generateEmail(),
    });

    expect(response.body.code).toBe('invalid_verification_code');
  });

  it('is not valid for another purpose', async () => {
    const credentials = await prepareSignUp();
    await signUp(environment, credentials);

    const response = await resetPassword(environment, credentials);

    expect(response.body.code).toBe('invalid_verification_code');
  });
});

describe('a verification mail', () => {
  it.each([
    ['signUp', [false, true]],
    ['passwordReset', [true, false]],
  ])(
    'for %s reveals only to its recipient whether an account exists',
    async (purpose, expectedCodePresence) => {
      const { email } = await createUser(environment);

      const responses = [
        await requestVerificationMail(environment, email, purpose),
        await requestVerificationMail(environment, generateEmail(), purpose),
      ];

      expect(responses.map(({ status }) => status)).toEqual([204, 204]);
      expect(
        environment.mailer.messages.map(({ text }) => /\d{6}/.test(text)),
      ).toEqual(expectedCodePresence);
    },
  );

  it.each([
    ['ko', '[마루] 회원가입 안내'],
    ['en', 'Sign up for Maru'],
  ])('is written in locale %s', async (locale, subject) => {
    await requestVerificationMail(
      environment,
      generateEmail(),
      'signUp',
      locale,
    );

    expect(environment.mailer.messages).toMatchObject([{ subject }]);
  });

  it('gives 503 when the SMTP server fails', async () => {
    environment.mailer.isFailing = true;

    const response = await requestVerificationMail(
      environment,
      generateEmail(),
      'signUp',
    );

    expect(response.status).toBe(503);
    expect(response.body.code).toBe('mail_unavailable');
  });
});
