import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createMember,
  createResident,
  createUser,
} from '../support/factories.ts';
import { connectSocket, SocketRecorder } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { accessRevocations, sessionRevocations } from './revocations.ts';

const environment = useTestEnvironment();

describe('the handshake', () => {
  it.each([
    ['no authorization', {}],
    ['an unknown token', { authorization: `Bearer ${randomUUID()}` }],
    ['an empty token', { authorization: 'Bearer ' }],
    ['a NUL byte', { authorization: 'Bearer \0' }],
    ['an object as authorization', { authorization: { length: 1 } }],
  ])('is rejected with %s', async (_description, auth) => {
    const recorder = new SocketRecorder(environment.serverUrl, '');
    environment.registerCleanup(() => recorder.socket.close());
    recorder.socket.auth = auth;

    await expect(recorder.connect()).rejects.toThrow('unauthenticated');
  });

  it('is rejected with a push token in place of the session token', async () => {
    const user = await createUser(environment);

    await expect(
      connectSocket(environment, { token: user.pushToken }),
    ).rejects.toThrow('unauthenticated');
  });

  it('is rejected for a session that was unused for 90 days', async () => {
    const user = await createUser(environment);
    environment.clock.advanceTime({ days: 90 });

    await expect(connectSocket(environment, user)).rejects.toThrow(
      'unauthenticated',
    );
  });
});

describe("a member's socket on another instance", () => {
  let head, member, secondServer, recorder;

  beforeEach(async () => {
    head = await createResident(environment);
    member = await createMember(environment, head);
    await environment.waitForJobs();
    secondServer = await environment.startSecondServer();
    recorder = await connectSocket(environment, member, secondServer.url);
  });

  it.each(Object.entries(sessionRevocations))(
    'is disconnected by %s and cannot reconnect',
    async (_cause, revokeSession) => {
      await revokeSession({ environment, head, member });
      await recorder.waitForDisconnect();

      await expect(
        connectSocket(environment, member, secondServer.url),
      ).rejects.toThrow('unauthenticated');
    },
  );

  it.each(Object.entries(accessRevocations))(
    'is disconnected by %s and reconnects without its rooms',
    async (_cause, revokeAccess) => {
      await revokeAccess({ environment, head, member });
      await recorder.waitForDisconnect();
      await environment.waitForJobs();
      // A new instance cannot receive the repeated revocation, which would close this connection too.
      const { url, dependencies } = await environment.startSecondServer();
      const newRecorder = await connectSocket(environment, member, url);

      for (const room of [
        `household:${head.household.id}`,
        `complex:${head.complex.id}`,
        `push:${member.pushToken}`,
      ]) {
        dependencies.realtime.emitEvent(room, 'members:changed', {});
      }
      dependencies.realtime.emitEvent('all', 'gateway:status', {});
      await newRecorder.waitForEvent('gateway:status');

      expect(newRecorder.getPayloads('members:changed')).toEqual([]);
    },
  );
});
