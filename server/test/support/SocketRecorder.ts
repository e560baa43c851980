import { io, type Socket } from 'socket.io-client';
import type { SocketEvents } from '../../src/realtime/socketEvents.ts';
import type { FactoryContext } from './factories.ts';
import { waitUntil } from './waitUntil.ts';

/** A Socket.IO client that records what it receives and does not reconnect. */
export class SocketRecorder {
  readonly events: { name: string; payload: unknown }[] = [];
  readonly socket: Socket;

  constructor(serverUrl: string, token: string) {
    this.socket = io(serverUrl, {
      auth: { authorization: `Bearer ${token}` },
      transports: ['websocket'],
      reconnection: false,
      autoConnect: false,
      forceNew: true,
    });
    this.socket.onAny((name: string, payload: unknown) =>
      this.events.push({ name, payload }),
    );
  }

  /** Resolves when the server has assigned the rooms, and rejects if it refuses the handshake. */
  connect(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.socket
        .once('session:ready', () => resolve())
        .once('connect_error', reject)
        .connect();
    });
  }

  getPayloads<Name extends keyof SocketEvents>(
    eventName: Name,
  ): SocketEvents[Name][] {
    return this.events
      .filter(event => event.name === eventName)
      .map(event => event.payload as SocketEvents[Name]);
  }

  async waitForEvent<Name extends keyof SocketEvents>(
    eventName: Name,
  ): Promise<SocketEvents[Name] | undefined> {
    await waitUntil(
      `the socket receives ${eventName}`,
      () => this.getPayloads(eventName).length > 0,
    );
    return this.getPayloads(eventName)[0];
  }

  waitForDisconnect(): Promise<void> {
    return waitUntil(
      'the socket is disconnected',
      () => this.socket.disconnected,
    );
  }
}

export async function connectSocket(
  context: FactoryContext,
  { token }: { token: string },
  serverUrl = context.serverUrl,
): Promise<SocketRecorder> {
  const recorder = new SocketRecorder(serverUrl, token);
  context.registerCleanup(() => recorder.socket.close());
  await recorder.connect();
  return recorder;
}
