import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useIsOffline } from './useIsOffline';
import { useToast } from './useToast';

export interface IdempotencyHeader {
  'idempotency-key': string;
}

export interface WriteAction<Input = void> {
  execute: (input: Input) => Promise<void>;
  isPending: boolean;
  isDisabled: boolean;
}

export function createIdempotencyHeader(): IdempotencyHeader {
  return { 'idempotency-key': nanoid() };
}

/** The base of every write control: disabled while offline, one execution at a time, and errors are shown. */
export function useWriteAction<Input = void>(
  performWrite: (
    input: Input,
    idempotencyHeader: IdempotencyHeader,
  ) => Promise<unknown>,
): WriteAction<Input> {
  const isOffline = useIsOffline();
  const { showError } = useToast();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the control.
  const isExecuting = useRef(false);

  async function executeWrite(input: Input) {
    if (isExecuting.current || isOffline) {
      return;
    }
    isExecuting.current = true;
    setIsPending(true);
    await performWrite(input, createIdempotencyHeader()).catch(showError);
    isExecuting.current = false;
    setIsPending(false);
  }

  return {
    execute: executeWrite,
    isPending,
    isDisabled: isOffline || isPending,
  };
}
