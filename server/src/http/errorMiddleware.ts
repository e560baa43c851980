import type { ErrorRequestHandler } from 'express';
import { getViolatedForeignKey } from '../db/constraintErrors.ts';
import { isTransientDatabaseError } from '../db/transientErrors.ts';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
  PayloadTooLargeError,
  RateLimitError,
  UnauthenticatedError,
  UnavailableError,
  ValidationError,
  type ErrorBody,
} from '../errors.ts';
import type { Logger } from '../logger.ts';
import { serializeRequest } from './serializeRequest.ts';

const statusByErrorClass = [
  [UnauthenticatedError, 401],
  [ForbiddenError, 403],
  [NotFoundError, 404],
  [ConflictError, 409],
  [PayloadTooLargeError, 413],
  [ValidationError, 422],
  [RateLimitError, 429],
  [UnavailableError, 503],
] as const;

function buildErrorResponse(error: unknown): {
  status: number;
  body: ErrorBody;
} {
  for (const [ErrorClass, status] of statusByErrorClass) {
    if (error instanceof ErrorClass) {
      return {
        status,
        body: { code: error.code, message: error.message, ...error.details },
      };
    }
  }
  // Express and its body parsers set `status` on the errors that a request causes.
  const expressStatus =
    error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (expressStatus === 413) {
    return {
      status: 413,
      body: {
        code: 'payload_too_large',
        message: 'Request body exceeds the size limit',
      },
    };
  }
  if (expressStatus >= 400 && expressStatus < 500) {
    return {
      status: 400,
      body: {
        code: 'malformed_request',
        message: 'Request URL or body cannot be decoded',
      },
    };
  }
  if (getViolatedForeignKey(error)) {
    return {
      status: 404,
      body: {
        code: 'not_found',
        message:
          'A resource that the request refers to was deleted during the request',
      },
    };
  }
  if (isTransientDatabaseError(error)) {
    return {
      status: 503,
      body: {
        code: 'service_unavailable',
        message: 'Database is temporarily unavailable',
      },
    };
  }
  return {
    status: 500,
    body: { code: 'internal_error', message: 'Internal server error' },
  };
}

export function createErrorMiddleware(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, body } = buildErrorResponse(error);
    if (status >= 500) {
      logger.error(
        { err: error, ...serializeRequest(request) },
        'Request failed',
      );
    }
    if (body.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(body.retryAfterSeconds));
    }
    response.status(status).type('json').json(body);
  };
}
