import type { Action, PayloadAction } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

export function isRehydrationAction<State>(
  action: Action,
): action is PayloadAction<Partial<State>> {
  return action.type === REMEMBER_REHYDRATED;
}

export function reduceIsRehydrated(
  isRehydrated = false,
  action: Action,
): boolean {
  return isRehydrated || isRehydrationAction(action);
}
