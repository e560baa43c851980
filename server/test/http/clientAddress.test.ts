import { describe, expect, it } from 'vitest';
import { normalizeClientAddress } from '../../src/http/clientAddress.ts';
import { signIn } from '../support/accountRequests.ts';
import { createUser } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { countStatuses, sendIncorrectPassword } from './attempts.ts';

/** Sends 32 incorrect passwords. Each has its own number in place of N in X-Forwarded-For. */
function sendForwardedAttempts(environment, user, headerTemplate) {
  return countStatuses(32, index =>
    sendIncorrectPassword(environment, user).set(
      'X-Forwarded-For',
      headerTemplate.replaceAll('N', index + 1),
    ),
  );
}

describe.each([
  [0, ['203.0.113.N']],
  [
    1,
    [
      '203.0.113.N, 198.51.100.1',
      '198.51.100.1:500N',
      '2001:db8:0:1::N',
      'unknown',
    ],
  ],
  [2, ['203.0.113.N, 198.51.100.1, 192.0.2.N']],
])('with trustedProxyCount %i', (trustedProxyCount, headerTemplates) => {
  const environment = useTestEnvironment({ config: { trustedProxyCount } });

  it.each(headerTemplates)(
    'counts X-Forwarded-For "%s" as one client for every N',
    async headerTemplate => {
      const user = await createUser(environment);

      expect(
        await sendForwardedAttempts(environment, user, headerTemplate),
      ).toEqual({ 422: 10, 429: 22 });
    },
  );
});

describe('clients with different addresses behind a proxy', () => {
  const environment = useTestEnvironment({ config: { trustedProxyCount: 1 } });

  it("do not share one client's sign-in limit", async () => {
    const user = await createUser(environment);
    await sendForwardedAttempts(environment, user, '198.51.100.2, 203.0.113.1');

    const response = await signIn(environment, user).set(
      'X-Forwarded-For',
      '198.51.100.2',
    );

    expect(response.status).toBe(200);
  });

  it('share 30 failed sign-ins per email address', async () => {
    const user = await createUser(environment);

    expect(
      await sendForwardedAttempts(environment, user, '203.0.113.N'),
    ).toEqual({ 422: 30, 429: 2 });
  });
});

it.each([
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:DB8:0:0001:2:3:4:5', '2001:db8:0:1::/64'],
  ['2001:db8::1:2:3:4:5', '2001:db8:0:1::/64'],
  ['[2001:db8::1]:443', '2001:db8:0:0::/64'],
  ['fe80::1%eth0', 'fe80:0:0:0::/64'],
  ['::1', '0:0:0:0::/64'],
])('normalises the client address %s to %s', (address, expectedAddress) => {
  expect(normalizeClientAddress(address)).toBe(expectedAddress);
});
