import { randomUUID } from 'node:crypto';
import supertest, { type Test } from 'supertest';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiClient = Record<HttpMethod, (path: string) => Test>;

/** Each request has a new Idempotency-Key; a test of retries sets its own. */
export function createApiClient(serverUrl: string, token?: string): ApiClient {
  const createMethod = (method: HttpMethod) => (path: string) => {
    const request = supertest(serverUrl)[method](path);
    return request.set({
      'Idempotency-Key': randomUUID(),
      ...(token && { Authorization: `Bearer ${token}` }),
    });
  };
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

/** For set-up requests: throws unless the status is 2xx. */
export async function getSuccessBody<Body = { id: string }>(
  request: Test,
): Promise<Body> {
  const response = await request;
  if (!response.ok) {
    throw new Error(
      `${request.method} ${request.url} returned HTTP ${response.status}: ${response.text}`,
    );
  }
  return response.body as Body;
}
