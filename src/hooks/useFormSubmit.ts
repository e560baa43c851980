import { useRef } from 'react';
import {
  get,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { getErrorBody, isRejectedRequest } from '../api/apiErrors';
import { useErrorMessage } from './useErrorMessage';
import {
  useWriteAction,
  type IdempotencyHeader,
  type WriteAction,
} from './useWriteAction';

export interface FormSubmitAction extends WriteAction {
  /** Shown beside the submit button. */
  errorMessage: string | undefined;
}

/** The server owns the validation rules. Its errors appear at the fields that it names, and the values stay. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (
    values: Values,
    idempotencyHeader: IdempotencyHeader,
  ) => Promise<unknown>,
): FormSubmitAction {
  const { getCodeMessage, getErrorMessage } = useErrorMessage();
  // A submission without a response may have been stored, so resubmitting the same values reuses its key.
  const unconfirmedHeaders = useRef(new Map<string, IdempotencyHeader>());

  function showErrors(error: unknown, values: Values) {
    const formFieldErrors =
      getErrorBody(error)?.fields?.filter(
        ({ path }) => get(values, path) !== undefined,
      ) ?? [];
    formFieldErrors.forEach(({ path, code }, index) => {
      form.setError(
        path as FieldPath<Values>,
        { message: getCodeMessage(code) },
        { shouldFocus: index === 0 },
      );
    });
    if (formFieldErrors.length === 0) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  const action = useWriteAction(async (_input, newHeader) => {
    form.clearErrors();
    await form.handleSubmit(async values => {
      const valuesJson = JSON.stringify(values);
      const idempotencyHeader =
        unconfirmedHeaders.current.get(valuesJson) ?? newHeader;
      unconfirmedHeaders.current.clear();
      await submitValues(values, idempotencyHeader).catch((error: unknown) => {
        if (!isRejectedRequest(error)) {
          unconfirmedHeaders.current.set(valuesJson, idempotencyHeader);
        }
        showErrors(error, values);
      });
    })();
  });
  const { root: rootError, ...fieldErrors } = form.formState.errors;
  // An invalid field can be outside the visible part of a long form.
  const fieldHint =
    Object.keys(fieldErrors).length > 0
      ? getCodeMessage('validation_failed')
      : undefined;
  return { ...action, errorMessage: rootError?.message ?? fieldHint };
}
