import type { DatabaseProxy } from '../support/DatabaseProxy.ts';
import { sendCommand } from '../support/deviceRequests.ts';
import type { FactoryContext, TestResident } from '../support/factories.ts';
import type { ServerProcess } from '../support/ServerProcess.ts';
import { SocketRecorder } from '../support/SocketRecorder.ts';
import { waitUntil } from '../support/waitUntil.ts';

export const adapterListenText = 'LISTEN "socket.io';

/** Returns a socket that is not connected yet. */
export function createSocket(
  context: FactoryContext,
  resident: TestResident,
  server: ServerProcess,
): SocketRecorder {
  const recorder = new SocketRecorder(server.url, resident.token);
  context.registerCleanup(() => recorder.socket.close());
  return recorder;
}

export function reconnectSocket(recorder: SocketRecorder): Promise<void> {
  return waitUntil('the server accepts the socket', async () => {
    if (recorder.socket.disconnected) {
      await new Promise(resolve => {
        recorder.socket
          .close()
          .off()
          .once('session:ready', resolve)
          .once('connect_error', resolve)
          .once('disconnect', resolve)
          .connect();
      });
    }
    return recorder.socket.connected;
  });
}

/** Sends commands, and reconnects as the app does, until the socket has received three more device:state events. */
export async function deliverDeviceStates(
  resident: TestResident,
  socket: SocketRecorder,
): Promise<void> {
  const expectedCount = socket.getPayloads('device:state').length + 3;
  await waitUntil(
    `the socket has ${expectedCount} device:state events`,
    async () => {
      await reconnectSocket(socket);
      await sendCommand(resident, 'livingLight', { power: true });
      return socket.getPayloads('device:state').length >= expectedCount;
    },
  );
}

/** Makes the Socket.IO adapter reconnect, and resets the new connection during its LISTEN statement. */
export function interruptAdapterListen(proxy: DatabaseProxy): Promise<void> {
  proxy.startOutage();
  proxy.endOutage();
  return proxy.resetNextQuery(adapterListenText);
}
