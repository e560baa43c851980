import { createContext, useContext } from 'react';
import type { NativeServices } from '../native/NativeServices';

export interface AppEnvironment {
  apiUrl: string;
  nativeServices: NativeServices;
}

export const AppEnvironmentContext = createContext<AppEnvironment | null>(null);

export function useAppEnvironment(): AppEnvironment {
  const environment = useContext(AppEnvironmentContext);
  if (!environment) {
    throw new Error(
      'useAppEnvironment requires an AppEnvironmentContext provider',
    );
  }
  return environment;
}
