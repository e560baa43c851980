import { expect, it } from 'vitest';
import { fetchAccount } from '../support/accountRequests.ts';
import { createUser } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const updateAccount = (user, update) =>
  user.apiClient.patch('/me').send(update);

it.each([
  ['  김  서연 ', '김 서연'],
  ['서연'.normalize('NFD'), '서연'],
  ['😀'.repeat(20), '😀'.repeat(20)],
])('stores the display name %j as %j', async (displayName, expectedName) => {
  const user = await createUser(environment);

  await updateAccount(user, { displayName });

  expect((await fetchAccount(user)).displayName).toBe(expectedName);
});

it.each([
  [' ', 'required'],
  ['가'.repeat(21), 'too_long'],
])('rejects the display name %j as %s', async (displayName, code) => {
  const response = await updateAccount(await createUser(environment), {
    displayName,
  });

  expect(response.body.fields).toMatchObject([{ path: 'displayName', code }]);
});

it('keeps the settings that an update omits', async () => {
  const user = await createUser(environment);
  await updateAccount(user, {
    locale: 'ko',
    notificationSettings: { parcel: false },
  });

  const response = await updateAccount(user, {
    notificationSettings: { notice: false },
  });

  expect(response.body).toMatchObject({
    displayName: 'Resident',
    locale: 'ko',
    notificationSettings: { parcel: false, visitor: true, notice: false },
  });
});
