import { createContext, useContext } from 'react';
import type { Account } from '../api';

/** A context, so that a screen and the navigator that mounts it always see the same account. */
export const AccountContext = createContext<Account | undefined>(undefined);

export function useOptionalAccount(): Account | undefined {
  return useContext(AccountContext);
}

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) {
    throw new Error('useAccount requires a signed-in user');
  }
  return account;
}
