import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** The type and length of the message that PostgreSQL sends after each query. */
const readyForQueryHeader = 'Z\x00\x00\x00\x05';

function getSocketAddress(databaseUrl: string): NetConnectOpts {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  return host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };
}

/** A TCP proxy on loopback that simulates an outage for its own clients, and counts their queries. */
export class DatabaseProxy {
  url = '';
  queryCount = 0;
  onClientData?: (chunk: Buffer, clientSocket: Socket) => void;
  private isAvailable = true;
  private readonly clientSockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, socket =>
    this.forwardConnection(socket),
  );

  constructor(private readonly databaseUrl: string) {}

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const { port } = this.server.address() as AddressInfo;
    const url = new URL(this.databaseUrl);
    url.searchParams.set('host', '127.0.0.1');
    url.searchParams.set('port', String(port));
    url.searchParams.set('sslmode', 'disable');
    this.url = url.href;
  }

  async stop(): Promise<void> {
    this.startOutage();
    await once(this.server.close(), 'close');
  }

  /** Closes every connection, and resets new ones until endOutage. */
  startOutage(): void {
    this.isAvailable = false;
    this.clientSockets.forEach(socket => socket.destroy());
  }

  endOutage(): void {
    this.isAvailable = true;
  }

  /** Resets the next connection that sends `queryText`, before it receives the response. */
  resetNextQuery(queryText: string): Promise<void> {
    return new Promise(resolve => {
      this.onClientData = (chunk, clientSocket) => {
        if (chunk.includes(queryText)) {
          this.onClientData = undefined;
          clientSocket.resetAndDestroy();
          resolve();
        }
      };
    });
  }

  /** A connection that sends `queryText` receives no further data. */
  withholdResponses(queryText: string): void {
    this.onClientData = (chunk, clientSocket) => {
      if (chunk.includes(queryText)) {
        clientSocket.cork();
      }
    };
  }

  private forwardConnection(clientSocket: Socket): void {
    if (!this.isAvailable) {
      clientSocket.resetAndDestroy();
      return;
    }
    const databaseSocket = connect(getSocketAddress(this.databaseUrl));
    this.clientSockets.add(clientSocket);
    clientSocket.on('data', chunk => this.onClientData?.(chunk, clientSocket));
    databaseSocket.on('data', chunk => {
      this.queryCount +=
        chunk.toString('latin1').split(readyForQueryHeader).length - 1;
    });
    pipeline(clientSocket, databaseSocket, clientSocket, () => {
      this.clientSockets.delete(clientSocket);
      clientSocket.destroy();
      databaseSocket.destroy();
    });
  }
}
