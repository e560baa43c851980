import type { OperationId } from './accessTable.ts';
import { accountInputs } from './accountInputs.ts';
import { communityInputs } from './communityInputs.ts';
import { householdInputs } from './householdInputs.ts';
import type { InputBuilder } from './inputBuilder.ts';

export const validInputs: Record<OperationId, InputBuilder> = {
  ...accountInputs,
  ...householdInputs,
  ...communityInputs,
};
