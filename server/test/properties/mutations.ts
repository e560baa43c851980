import { inspect } from 'node:util';
import type {
  Operation,
  OperationInput,
} from '../isolation/openApiOperations.ts';
import { getInvalidStrings, getInvalidValues } from './invalidValues.ts';

/** Replaces one field of a valid input. */
export interface Mutation {
  fieldPath: string[];
  value: unknown;
}

/** Lists the mutations of a JSON value and of everything nested in it. */
export function listJsonMutations(
  validValue: unknown,
  fieldPath: string[] = [],
): Mutation[] {
  const entries =
    typeof validValue === 'object' ? Object.entries(validValue ?? {}) : [];
  return [
    ...entries.flatMap(([key, child]) =>
      listJsonMutations(child, [...fieldPath, key]),
    ),
    ...getInvalidValues(fieldPath.at(-1) ?? '', validValue).map(value => ({
      fieldPath,
      value,
    })),
  ];
}

export function listParameterMutations(
  { parameters = [] }: Operation,
  validInput: OperationInput,
): Mutation[] {
  return parameters.flatMap(({ name, in: location }) =>
    getInvalidStrings(name, String(validInput[location]?.[name] ?? ''))
      // A URL cannot carry a lone surrogate, and a header cannot carry a control character.
      .map(text => text.toWellFormed())
      .map(text => ({
        fieldPath: [location, name],
        value: location === 'header' ? encodeURIComponent(text) : text,
      })),
  );
}

export function applyMutation(
  validValue: unknown,
  { fieldPath: [key, ...fieldPath], value }: Mutation,
): unknown {
  if (key === undefined) {
    return value;
  }
  const copy = structuredClone(validValue ?? {}) as Record<string, unknown>;
  copy[key] = applyMutation(copy[key], { fieldPath, value });
  return copy;
}

export function describeMutation({ fieldPath, value }: Mutation): string {
  return `${fieldPath.join('.')} = ${inspect(value, { maxStringLength: 80, maxArrayLength: 2 })}`;
}
