import { useConfirmation, type ConfirmationRequest } from './useConfirmation';
import {
  useWriteAction,
  type IdempotencyHeader,
  type WriteAction,
} from './useWriteAction';

/** A write action that starts only after the user confirms it. */
export function useConfirmedAction(
  confirmation: ConfirmationRequest,
  performWrite: (idempotencyHeader: IdempotencyHeader) => Promise<unknown>,
): WriteAction {
  const requestConfirmation = useConfirmation();
  return useWriteAction(async (_input, idempotencyHeader) => {
    if (await requestConfirmation(confirmation)) {
      await performWrite(idempotencyHeader);
    }
  });
}
