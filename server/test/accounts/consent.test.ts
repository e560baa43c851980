import { describe, expect, it } from 'vitest';
import { fetchAccount } from '../support/accountRequests.ts';
import { createApiClient, getSuccessBody } from '../support/apiClient.ts';
import { createResident, createUser } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const fetchConsentDocument = () =>
  getSuccessBody(createApiClient(environment.serverUrl).get('/consent'));

const acceptConsent = (user, { version }) =>
  user.apiClient.post('/consent').send({ version });

it('publishes the consent text without a session', async () => {
  expect(await fetchConsentDocument()).toMatchObject({
    terms: { ko: '이용약관 본문' },
    privacy: { en: 'Text of the privacy notice' },
  });
});

it('records consent only for the user who gave it', async () => {
  const user = await createUser(environment, { consentVersion: null });
  const otherUser = await createUser(environment, { consentVersion: null });

  const response = await acceptConsent(user, await fetchConsentDocument());

  expect(response.body.hasCurrentConsent).toBe(true);
  expect((await fetchAccount(otherUser)).hasCurrentConsent).toBe(false);
});

describe('a new consent version', () => {
  it('gives 403 to a user who accepted the previous one', async () => {
    const resident = await createResident(environment);

    await environment.publishConsentVersion();

    const response = await resident.apiClient.get('/dashboard');
    expect(response.status).toBe(403);
    expect(response.body.code).toBe('consent_required');
  });

  it('restores access once it is accepted', async () => {
    const resident = await createResident(environment);
    await environment.publishConsentVersion();

    await acceptConsent(resident, await fetchConsentDocument());

    expect((await resident.apiClient.get('/dashboard')).status).toBe(200);
  });

  it('rejects consent to the previous text', async () => {
    const user = await createUser(environment, { consentVersion: null });
    const previousDocument = await fetchConsentDocument();
    await environment.publishConsentVersion();

    const response = await acceptConsent(user, previousDocument);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('consent_version_outdated');
  });
});
