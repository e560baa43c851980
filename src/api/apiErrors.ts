import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import type { ErrorBody } from './generatedApi';

function getStatus(error: unknown): FetchBaseQueryError['status'] | undefined {
  return (error as Partial<FetchBaseQueryError> | undefined)?.status;
}

/** Returns undefined unless `error` is an error response from the Maru API. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  const data = (error as Partial<FetchBaseQueryError> | undefined)?.data;
  return typeof data === 'object' && data !== null && 'code' in data
    ? (data as ErrorBody)
    : undefined;
}

export function isRejectedRequest(error: unknown): boolean {
  const status = getStatus(error);
  return (
    typeof status === 'number' &&
    status < 500 &&
    getErrorBody(error) !== undefined
  );
}

export function isForbiddenError(error: unknown): boolean {
  return isRejectedRequest(error) && getStatus(error) === 403;
}

/** True if there was no response, the response came from a proxy, or the server has no database. */
export function isConnectionError(error: unknown): boolean {
  const errorBody = getErrorBody(error);
  return errorBody
    ? errorBody.code === 'service_unavailable'
    : getStatus(error) !== undefined;
}
