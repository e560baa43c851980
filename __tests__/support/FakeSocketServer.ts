import type { Server as HttpServer } from 'node:http';
import { waitFor } from '@testing-library/react-native';
import { Server, type Socket } from 'socket.io';
import type { SocketEvents } from '../../src/api/generatedSchemas';

/** A Socket.IO server that emits only what a test scripts, `session:ready` included. */
export class FakeSocketServer {
  private readonly io = new Server({ serveClient: false });

  start(httpServer: HttpServer): void {
    this.io.attach(httpServer);
  }

  stop(): void {
    this.io.engine.close();
  }

  getSockets(): Socket[] {
    return [...this.io.sockets.sockets.values()];
  }

  waitForConnection(): Promise<Socket> {
    return waitFor(() => {
      const [socket] = this.getSockets();
      if (!socket) {
        throw new Error('No Socket.IO client is connected');
      }
      return socket;
    });
  }

  async emitEvent<Name extends keyof SocketEvents>(
    eventName: Name,
    payload: SocketEvents[Name],
  ): Promise<void> {
    const socket = await this.waitForConnection();
    socket.emit<string>(eventName, payload);
  }
}
