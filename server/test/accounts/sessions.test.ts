import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/features/users/tables.ts';
import {
  createSecondSession,
  fetchAccount,
  fetchSessionStatus,
  generateEmail,
  signIn,
  signOut,
} from '../support/accountRequests.ts';
import { createUser } from '../support/factories.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

describe('sign-in', () => {
  it('ignores case and surrounding spaces in the address', async () => {
    const user = await createUser(environment);

    const response = await signIn(environment, {
      ...user,
      email: ` ${user.email.toUpperCase()} `,
    });

    expect(response.body.account.id).toBe(user.userId);
  });

  it.each([
    ['password', randomUUID],
    ['email', generateEmail],
  ])('gives the same 422 for an incorrect %s', async (field, generateValue) => {
    const user = await createUser(environment);

    const response = await signIn(environment, {
      ...user,
      [field]: generateValue(),
    });

    expect(response.status).toBe(422);
    expect(response.body).toEqual({
      code: 'invalid_credentials',
      message: 'email or password is incorrect',
    });
  });

  it('does not store the token', async () => {
    const user = await createUser(environment);

    const { token } = await createSecondSession(environment, user);

    const rows = await environment.db
      .select()
      .from(sessions)
      .where(eq(sessions.userId, user.userId));
    expect(rows).toHaveLength(2);
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

describe('sign-out', () => {
  it('revokes only the calling session', async () => {
    const user = await createUser(environment);
    const secondSession = await createSecondSession(environment, user);

    await signOut(user);

    expect(await fetchSessionStatus(user)).toBe(401);
    expect(await fetchSessionStatus(secondSession)).toBe(200);
  });

  it('disconnects the socket and rejects its next handshake', async () => {
    const user = await createUser(environment);
    const socket = await connectSocket(environment, user);

    await signOut(user);

    await socket.waitForDisconnect();
    await expect(connectSocket(environment, user)).rejects.toThrow(
      'unauthenticated',
    );
  });
});

describe('a session', () => {
  it.each([
    [89, 200],
    [90, 401],
  ])('that is unused for %i days gives %i', async (days, expectedStatus) => {
    const user = await createUser(environment);

    environment.clock.advanceTime({ days });

    expect(await fetchSessionStatus(user)).toBe(expectedStatus);
  });

  it('lasts beyond 90 days while it is used', async () => {
    const user = await createUser(environment);
    environment.clock.advanceTime({ days: 60 });
    await fetchAccount(user);

    environment.clock.advanceTime({ days: 60 });
    await environment.runCronJob('deleteExpiredData');

    expect(await fetchSessionStatus(user)).toBe(200);
  });

  it('loses its open socket after it expires', async () => {
    const socket = await connectSocket(
      environment,
      await createUser(environment),
    );

    environment.clock.advanceTime({ days: 90 });
    await environment.runCronJob('deleteExpiredData');

    await socket.waitForDisconnect();
    expect(socket.socket.connected).toBe(false);
  });
});
