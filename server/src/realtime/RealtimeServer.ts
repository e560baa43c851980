import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import { UnauthenticatedError, type ErrorCode } from '../errors.ts';
import type { Logger } from '../logger.ts';
import { AdapterConnection } from './AdapterConnection.ts';
import type { Room, SocketEvents } from './socketEvents.ts';

export interface SocketRooms {
  /** Fixed for the lifetime of a session. Revocations are addressed to these. */
  identityRooms: Room[];
  /** Depend on the user's current consent and memberships. */
  accessRooms: Room[];
}

type RoomResolver = (authorization: unknown) => Promise<SocketRooms>;

type RoomEvent = [room: Room, eventName: string, payload: unknown];

const lossReportDelayMs = 500;

/** Keeps a usual batch within one NOTIFY payload. The adapter sends a larger one through its table. */
const maxEventsPerMessage = 25;

export class RealtimeServer {
  private isAcceptingConnections = true;
  private lossReportTimer?: NodeJS.Timeout;
  private readonly unpublishedEvents: RoomEvent[] = [];
  private readonly io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    allowRequest: (_request, callback) =>
      callback(null, this.isAcceptingConnections),
  });
  private readonly adapterConnection: AdapterConnection;

  constructor(
    databaseUrl: string,
    private readonly logger: Logger,
  ) {
    this.adapterConnection = new AdapterConnection(databaseUrl, logger);
  }

  async start(
    httpServer: HttpServer,
    resolveRooms: RoomResolver,
  ): Promise<void> {
    // A lost message can be a revocation. Clients reconnect, get their current rooms and refetch.
    this.adapterConnection.on('messagesLost', () =>
      this.closeLocalTransports(),
    );
    this.io.on('messagesLost', () => this.closeLocalTransports());
    this.adapterConnection.on('queryFailed', () => this.scheduleLossReport());
    this.io.on('roomEvents', (events: RoomEvent[]) =>
      events.forEach(event => this.emitLocally(event)),
    );
    this.io.adapter(this.adapterConnection.createAdapter());
    await once(this.adapterConnection, 'listening');

    this.io.use((socket, next) => {
      this.authenticateSocket(socket, resolveRooms).then(
        () => next(),
        (error: unknown) => {
          const errorCode: ErrorCode =
            error instanceof UnauthenticatedError
              ? error.code
              : 'service_unavailable';
          next(new Error(errorCode));
        },
      );
    });
    this.io.on('connection', socket => {
      this.joinAccessRooms(socket, resolveRooms).catch(() =>
        socket.conn.close(),
      );
    });
    this.io.attach(httpServer);
  }

  async stop(): Promise<void> {
    this.publishEvents();
    await this.io.close();
    clearTimeout(this.lossReportTimer);
    await this.adapterConnection.close();
  }

  emitEvent<Name extends keyof SocketEvents>(
    room: Room,
    eventName: Name,
    payload: SocketEvents[Name],
  ): void {
    const event: RoomEvent = [room, eventName, payload];
    this.emitLocally(event);
    this.unpublishedEvents.push(event);
    if (this.unpublishedEvents.length === 1) {
      setImmediate(() => this.publishEvents());
    }
  }

  /** Disconnects the room's sockets on every instance. Each client reconnects and is authorised again. */
  disconnectRoom(room: Room): void {
    // The adapter publishes before it acts locally, which leaves time for another event to pass.
    this.io.local.in(room).disconnectSockets(true);
    this.publishEvents();
    this.io.in(room).disconnectSockets(true);
  }

  waitForPublishCapacity(): Promise<void> {
    return this.adapterConnection.waitForIdleClient();
  }

  /** Closes this instance's connections and rejects new ones. Events still reach the other instances. */
  rejectConnections(): void {
    this.isAcceptingConnections = false;
    this.io.engine.close();
  }

  private emitLocally([room, eventName, payload]: RoomEvent): void {
    this.io.local.to(room).emit(eventName, payload);
  }

  /** Sends events to the other instances in batches, because each adapter message is a query. */
  private publishEvents(): void {
    while (this.unpublishedEvents.length > 0) {
      this.io.serverSideEmit(
        'roomEvents',
        this.unpublishedEvents.splice(0, maxEventsPerMessage),
      );
    }
  }

  /** Tells the other instances that they missed a message. A report that fails schedules the next one. */
  private scheduleLossReport(): void {
    this.lossReportTimer ??= setTimeout(() => {
      this.lossReportTimer = undefined;
      this.io.serverSideEmit('messagesLost');
    }, lossReportDelayMs);
  }

  private closeLocalTransports(): void {
    this.io.sockets.sockets.forEach(socket => socket.conn.close());
  }

  private async authenticateSocket(
    socket: Socket,
    resolveRooms: RoomResolver,
  ): Promise<void> {
    const { identityRooms } = await resolveRooms(
      socket.handshake.auth.authorization,
    );
    if (!this.adapterConnection.isListening) {
      throw new Error('Socket.IO adapter has no LISTEN connection');
    }
    await socket.join(identityRooms);
  }

  // A revocation does not reach a socket that is still in its handshake, so access is read again here.
  private async joinAccessRooms(
    socket: Socket,
    resolveRooms: RoomResolver,
  ): Promise<void> {
    const { accessRooms } = await resolveRooms(
      socket.handshake.auth.authorization,
    );
    if (socket.connected) {
      await socket.join(accessRooms);
      socket.emit('session:ready', {});
    }
  }
}
