import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { api } from '../api';
import { cacheTags } from '../api/baseApi';
import { useAppEnvironment } from '../hooks/useAppEnvironment';
import { useIsOffline } from '../hooks/useIsOffline';
import { setNetworkConnected } from '../store/connectivitySlice';
import { useAppSelector, useAppStore } from '../store/storeHooks';
import { connectSocket } from './connectSocket';

const healthPollIntervalMs = 3_000;

function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsInForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}

/** Owns the socket, and follows the app's foreground state, the network and the server's health. */
export function useServerConnection(): void {
  const { apiUrl, nativeServices } = useAppEnvironment();
  const store = useAppStore();
  const token = useAppSelector(state => state.session.token);
  const { isNetworkConnected, isServerReachable } = useAppSelector(
    state => state.connectivity,
  );
  const isInForeground = useIsInForeground();
  const canConnect = isInForeground && isNetworkConnected;
  const isLive = !useIsOffline() && isInForeground;

  useEffect(
    () =>
      nativeServices.subscribeToConnectivity(isConnected =>
        store.dispatch(setNetworkConnected(isConnected)),
      ),
    [nativeServices, store],
  );

  // The operating system suspends sockets in the background without closing them, so a return opens a new one.
  useEffect(
    () =>
      token && canConnect ? connectSocket(apiUrl, token, store) : undefined,
    [apiUrl, token, canConnect, store],
  );

  api.useCheckHealthQuery(undefined, {
    skip: isServerReachable || !canConnect,
    pollingInterval: healthPollIntervalMs,
  });

  // Does not wait for the socket, which a signed-out user does not have and some networks block.
  const wasLive = useRef(false);
  useEffect(() => {
    if (isLive && !wasLive.current) {
      store.dispatch(api.util.invalidateTags([...cacheTags]));
    }
    wasLive.current = isLive;
  }, [isLive, store]);
}
