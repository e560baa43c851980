import { describe, expect, it, vi } from 'vitest';
import { getSuccessBody } from '../support/apiClient.ts';
import { sendCommand } from '../support/deviceRequests.ts';
import { createMember, createResident } from '../support/factories.ts';
import { removeMember } from '../support/householdRequests.ts';
import { countDuplicates } from '../support/runProgress.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { injectOutage, startCommandLoad } from './CommandLoad.ts';
import { switchServer } from './recoverySteps.ts';
import {
  adapterListenText,
  createSocket,
  deliverDeviceStates,
  interruptAdapterListen,
  reconnectSocket,
} from './socketSteps.ts';
import { useProcessEnvironment } from './useProcessEnvironment.ts';

const environment = useProcessEnvironment();

describe('sockets on two instances', () => {
  it('delivers nothing to a member who was removed during the last of six outages of their instance', async () => {
    await environment.startServer();
    const { server, proxy } = await environment.startProxiedServer();
    const head = await createResident(environment);
    const member = await createMember(environment, head);
    const load = await startCommandLoad(
      environment,
      switchServer(head, server),
    );
    for (let outageIndex = 0; outageIndex < 5; outageIndex++) {
      await injectOutage(proxy, load);
    }
    const memberSocket = createSocket(environment, member, server);
    await deliverDeviceStates(head, memberSocket);

    await injectOutage(proxy, load, async () => {
      await getSuccessBody(removeMember(head, member));
      memberSocket.events.length = 0;
    });
    await reconnectSocket(memberSocket);
    await deliverDeviceStates(head, createSocket(environment, head, server));

    expect(
      memberSocket.events.filter(({ name }) => name !== 'session:ready'),
    ).toEqual([]);
  });

  it('delivers each event once after a connection is reset during LISTEN', async () => {
    await environment.startServer();
    const { server, proxy } = await environment.startProxiedServer();
    const resident = await createResident(environment);
    const socket = createSocket(environment, resident, server);

    await interruptAdapterListen(proxy);
    let listenCount = 0;
    proxy.onClientData = chunk => {
      listenCount += chunk.includes(adapterListenText) ? 1 : 0;
    };
    // The adapter schedules two reconnections for this one failure.
    await waitUntil('both reconnections send LISTEN', () => listenCount === 2);
    await deliverDeviceStates(resident, socket);
    await deliverDeviceStates(switchServer(resident, server), socket);

    const versions = socket
      .getPayloads('device:state')
      .map(({ version }) => version);
    expect(countDuplicates(versions)).toBe(0);
  });

  it('makes clients reconnect when the other instance failed to publish an event', async () => {
    const { proxy } = await environment.startProxiedServer();
    const otherServer = await environment.startServer();
    const resident = await createResident(environment);
    const socket = createSocket(environment, resident, otherServer);
    await deliverDeviceStates(resident, socket);
    const handleDisconnect = vi.fn();
    socket.socket.on('disconnect', reason => handleDisconnect(reason));

    await Promise.all([
      proxy.resetNextQuery('device:state'),
      sendCommand(resident, 'livingLight', { power: false }),
    ]);
    await socket.waitForDisconnect();

    expect(handleDisconnect).toHaveBeenCalledWith('transport close');
  });
});
