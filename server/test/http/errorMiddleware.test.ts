import { Router } from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import {
  ConflictError,
  FieldValidationError,
  ForbiddenError,
  NotFoundError,
  PayloadTooLargeError,
  RateLimitError,
  UnauthenticatedError,
  UnavailableError,
} from '../../src/errors.ts';
import { createHttpApp } from '../../src/http/createHttpApp.ts';
import { createLogger } from '../../src/logger.ts';

async function requestFailingRoute(error, path = '/failure') {
  const errorLogs = [];
  const logger = createLogger('error', {
    write: line => errorLogs.push(JSON.parse(line)),
  });
  const router = Router().get('/failure', (_request, response) => {
    response.type('image/jpeg');
    throw error;
  });
  const app = createHttpApp({ config: { trustedProxyCount: 0 }, logger }, [
    router,
  ]);
  const { status, body, headers } = await supertest(app).get(path);
  return { status, body, headers, errorLogs };
}

const fieldError = new FieldValidationError(
  'plate',
  'invalid_plate',
  'plate is invalid',
);

it.each([
  [401, 'unauthenticated', new UnauthenticatedError('')],
  [403, 'head_required', new ForbiddenError('head_required', '')],
  [404, 'not_found', new NotFoundError('Post', '1')],
  [409, 'slot_full', new ConflictError('slot_full', '')],
  [413, 'image_too_large', new PayloadTooLargeError('image_too_large', '')],
  [422, 'invalid_plate', fieldError],
  [429, 'rate_limited', new RateLimitError('rate_limited', '')],
  [503, 'mail_unavailable', new UnavailableError('mail_unavailable', '')],
  [503, 'service_unavailable', Object.assign(new Error(), { code: '57P01' })],
])('returns %i with the code %s', async (status, code, error) => {
  expect(await requestFailingRoute(error)).toMatchObject({
    status,
    body: { code },
  });
});

it('returns the fields of a validation error', async () => {
  const { body } = await requestFailingRoute(fieldError);

  expect(body.fields).toEqual([
    { path: 'plate', code: 'invalid_plate', message: 'plate is invalid' },
  ]);
});

it('sets Retry-After from retryAfterSeconds', async () => {
  const { headers } = await requestFailingRoute(
    new RateLimitError('rate_limited', '', { retryAfterSeconds: 42 }),
  );

  expect(headers['retry-after']).toBe('42');
});

it.each([
  ['an unexpected error', new TypeError('row is undefined')],
  ['a thrown string', 'row is undefined'],
  [
    'an error whose status is not an HTTP client error',
    Object.assign(new Error(), { status: 1 }),
  ],
])('returns a generic internal_error for %s', async (_description, error) => {
  expect(await requestFailingRoute(error)).toMatchObject({
    status: 500,
    body: { code: 'internal_error', message: 'Internal server error' },
  });
});

it('logs an unexpected error once, with the path but not the query string', async () => {
  const { errorLogs } = await requestFailingRoute(
    new TypeError('row is undefined'),
    '/failure?signature=1',
  );

  expect(errorLogs).toMatchObject([
    {
      path: '/failure',
      err: { type: 'TypeError', message: 'row is undefined' },
    },
  ]);
});

it('logs no error for a rejected request', async () => {
  expect((await requestFailingRoute(fieldError)).errorLogs).toEqual([]);
});

it('returns not_found for an unknown route', async () => {
  expect(await requestFailingRoute(fieldError, '/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});
