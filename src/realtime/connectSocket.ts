import { io } from 'socket.io-client';
import { api } from '../api';
import type { AppStore } from '../store/createStore';
import {
  registerSocketEventHandlers,
  type MaruSocket,
} from './socketEventHandlers';

const handshakeRetryDelayMs = 2_000;

/** Keeps one connection open until the returned function is called. */
export function connectSocket(
  apiUrl: string,
  token: string,
  store: AppStore,
): () => void {
  const { origin, pathname } = new URL(`${apiUrl}/socket.io/`);
  const socket: MaruSocket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    auth: { authorization: `Bearer ${token}` },
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  // The result of this request distinguishes a revoked session, changed access and an unreachable server.
  const refetchAccount = () =>
    store.dispatch(api.util.invalidateTags(['Account']));

  registerSocketEventHandlers(socket, store);
  // Socket.IO reconnects with backoff after a transport error, but not after these two server decisions.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      refetchAccount();
      retryTimer = setTimeout(() => socket.connect());
    }
  });
  socket.on('connect_error', () => {
    refetchAccount();
    if (!socket.active) {
      retryTimer = setTimeout(
        () => socket.connect(),
        handshakeRetryDelayMs * (1 + Math.random()),
      );
    }
  });

  return () => {
    clearTimeout(retryTimer);
    socket.close();
  };
}
