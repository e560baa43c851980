import type { Socket } from 'socket.io-client';
import { api } from '../api';
import { cacheTags, type CacheTag } from '../api/baseApi';
import {
  removePost,
  storeDeviceUpdate,
  storePost,
  storeWeather,
} from '../api/cacheUpdates';
import type { SocketEvents } from '../api/generatedSchemas';
import type { AppStore } from '../store/createStore';
import { setPushMessage } from '../store/toastSlice';

export type MaruSocket = Socket<{
  [Name in keyof SocketEvents]: (payload: SocketEvents[Name]) => void;
}>;

const invalidatedTagsByEvent: Record<keyof SocketEvents, readonly CacheTag[]> =
  {
    // Follows every connection, the first one included, and covers the events that were missed.
    'session:ready': cacheTags,
    'push:message': [],
    'members:changed': ['Members', 'Account', 'Dashboard'],
    'gateway:status': ['Dashboard'],
    'weather:changed': [],
    'devices:changed': ['Dashboard', 'Automations'],
    'device:state': ['ControlHistory'],
    'command:failed': ['ControlHistory'],
    'security:changed': ['Dashboard', 'ControlHistory'],
    'elevator:changed': ['Dashboard', 'ControlHistory'],
    'visitorCars:changed': ['VisitorCars'],
    'energy:changed': ['Energy'],
    'event:new': ['Dashboard', 'Events'],
    'event:changed': ['Dashboard', 'Events'],
    'notice:new': ['Dashboard', 'Notices'],
    'notice:changed': ['Dashboard', 'Notices'],
    'automations:changed': ['Automations'],
    'post:new': [],
    'post:changed': ['Moderation'],
    'post:removed': ['Moderation'],
    'feed:changed': ['Posts', 'Comments', 'BlockedUsers'],
    'moderation:changed': ['Moderation'],
    'facilities:changed': ['Facilities'],
    'vote:changed': ['Votes'],
    'vote:closed': ['Votes'],
  };

async function refreshPost(
  { dispatch, getState }: AppStore,
  postId: string,
): Promise<void> {
  if (api.endpoints.postPages.select()(getState()).isUninitialized) {
    return;
  }
  // A request that is already running may have been answered before the change.
  await dispatch(api.util.getRunningQueryThunk('getPost', { postId }));
  const { data: post, isSuccess } = await dispatch(
    api.endpoints.getPost.initiate(
      { postId },
      { subscribe: false, forceRefetch: true },
    ),
  );
  if (isSuccess) {
    dispatch(storePost(post));
  }
}

export function registerSocketEventHandlers(
  socket: MaruSocket,
  store: AppStore,
): void {
  const { dispatch } = store;
  socket.onAny((eventName: keyof SocketEvents) => {
    // A newer server can send an event that this version does not know.
    dispatch(
      api.util.invalidateTags([...(invalidatedTagsByEvent[eventName] ?? [])]),
    );
  });
  socket.on('push:message', message => dispatch(setPushMessage(message)));
  socket.on('weather:changed', ({ weather }) =>
    dispatch(storeWeather(weather)),
  );
  socket.on('device:state', ({ deviceId, ...update }) => {
    const hasDashboard =
      api.endpoints.getDashboard.select()(store.getState()).data !== undefined;
    if (hasDashboard) {
      dispatch(storeDeviceUpdate({ id: deviceId, ...update }));
    } else {
      dispatch(api.util.invalidateTags(['Dashboard']));
    }
  });
  socket.on('post:new', ({ postId }) => refreshPost(store, postId));
  socket.on('post:changed', ({ postId }) => {
    dispatch(api.util.invalidateTags([{ type: 'Comments', id: postId }]));
    return refreshPost(store, postId);
  });
  socket.on('post:removed', ({ postId }) => dispatch(removePost(postId)));
}
