import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { computeHash } from '../../src/hashing.ts';
import {
  generateEmail,
  prepareCredentials,
  signIn,
  signUp,
} from '../support/accountRequests.ts';
import { uploadImage } from '../support/communityFactories.ts';
import { sendCommand } from '../support/deviceRequests.ts';
import {
  createManager,
  createResident,
  createUser,
} from '../support/factories.ts';
import { reissueRegistrationCode } from '../support/householdRequests.ts';
import { sampleReports, sendReport } from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { waitUntil } from '../support/waitUntil.ts';

const environment = useTestEnvironment();

/** Waits until expectedText is logged, so that an empty log cannot pass. */
async function findLoggedSecrets(expectedText, secrets) {
  await waitUntil(`the log contains ${expectedText}`, () =>
    environment.logLines.some(line => line.includes(expectedText)),
  );
  // Timestamps and ids can contain any six digits by chance.
  const logText = environment.logLines
    .join('')
    .replace(/"(time|pid|hostname)":[^,]+|\/households\/[\da-f-]{36}/g, '');
  return [...secrets, environment.serverSecret].filter(secret =>
    logText.includes(secret),
  );
}

async function executeWithCleanup(statement, cleanupStatement) {
  await environment.db.execute(statement);
  environment.registerCleanup(() => environment.db.execute(cleanupStatement));
}

async function sendSignUp() {
  const credentials = await prepareCredentials(
    environment,
    generateEmail(),
    'signUp',
  );
  const { body } = await signUp(environment, credentials);
  return { ...credentials, token: body.token };
}

describe('the log', () => {
  it('omits the email address, password, code and token of a sign-up', async () => {
    const secrets = Object.values(await sendSignUp());

    expect(await findLoggedSecrets('/auth/sign-up', secrets)).toEqual([]);
  });

  it('omits the tokens of a socket handshake and a request', async () => {
    const user = await createUser(environment);

    await connectSocket(environment, user);
    await user.apiClient.get('/me');

    expect(
      await findLoggedSecrets('"/me"', [user.token, user.pushToken]),
    ).toEqual([]);
  });

  it('omits a password in malformed JSON', async () => {
    const { apiClient, password } = await createUser(environment);

    await apiClient
      .post('/auth/session')
      .type('json')
      .send(`{"password":"${password}"`);

    expect(await findLoggedSecrets('"statusCode":400', [password])).toEqual([]);
  });

  it('omits submitted and reissued registration codes', async () => {
    const { household, complex } = await createResident(environment);

    const { body } = await reissueRegistrationCode(
      await createManager(environment, complex),
      household,
    );

    expect(
      await findLoggedSecrets('/registration-code', [
        household.registrationCode,
        body.registrationCode,
      ]),
    ).toEqual([]);
  });

  it.each([
    ['an image URL', url => url],
    [
      'an image URL whose query string was percent-encoded',
      url => url.replace(/\?.*/, encodeURIComponent),
    ],
  ])('omits the signature of %s', async (_description, transformUrl) => {
    const resident = await createResident(environment);
    const { id, url } = await uploadImage(resident);

    await resident.apiClient.get(transformUrl(url)).set('Referer', url);

    expect(
      await findLoggedSecrets(`/post-images/${id}`, [
        url.match(/signature=(\w+)/)[1],
      ]),
    ).toEqual([]);
  });

  it('omits the gateway secret and signatures of a report and a failed command', async () => {
    const resident = await createResident(environment);
    resident.gateway.failureMode = 'connectionReset';

    await sendReport(resident, sampleReports.parcel);
    await sendCommand(resident, 'livingLight', { power: true });

    expect(
      await findLoggedSecrets('/commands', [
        resident.gateway.connection.secret,
        'v1,',
      ]),
    ).toEqual([]);
  });
});

describe('the log of a failed query', () => {
  it('omits the row that violated a constraint', async () => {
    await executeWithCleanup(
      'alter table users add constraint reject_rows check (false) not valid',
      'alter table users drop constraint reject_rows',
    );

    const { email, password, verificationCode } = await sendSignUp();

    expect(
      await findLoggedSecrets('"statusCode":500', [
        email,
        password,
        verificationCode,
        '$argon2',
      ]),
    ).toEqual([]);
  });

  it('omits the query parameters', async () => {
    const user = await createUser(environment);
    await executeWithCleanup(
      'alter table users rename to renamed_users',
      'alter table renamed_users rename to users',
    );

    await signIn(environment, user).expect(500);
    await user.apiClient.get('/me').expect(500);

    expect(
      await findLoggedSecrets('"/me"', [
        user.email,
        user.password,
        user.token,
        computeHash(user.token),
      ]),
    ).toEqual([]);
  });

  it.each(['uuid', 'integer', 'timestamptz', 'jsonb', 'text[]'])(
    'omits a parameter that is not a valid %s',
    async typeName => {
      const secret = `secret-${randomUUID()}`;
      const { db, logger } = environment.server.dependencies;

      await db
        .execute(sql`select ${secret}::${sql.raw(typeName)}`)
        .catch(error => logger.error({ err: error }, 'Query failed'));

      expect(await findLoggedSecrets('"code":"22', [secret])).toEqual([]);
    },
  );
});
