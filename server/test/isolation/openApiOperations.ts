import { readFileSync } from 'node:fs';
import type { Test } from 'supertest';
import type { ApiClient } from '../support/apiClient.ts';

interface OperationObject {
  operationId: string;
  parameters?: { name: string; in: 'path' | 'query' | 'header' }[];
  requestBody?: { content: Record<string, unknown> };
}

export interface Operation extends OperationObject {
  method: keyof ApiClient;
  path: string;
}

export interface OperationInput {
  path?: Record<string, string>;
  query?: Record<string, string | string[]>;
  header?: Record<string, string>;
  body?: unknown;
  file?: Buffer;
}

const document = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
) as { paths: Record<string, Record<string, OperationObject>> };

export const operations: Operation[] = Object.entries(document.paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      ...operation,
      method: method as keyof ApiClient,
      path,
    })),
);

export function sendOperation(
  apiClient: ApiClient,
  operation: Operation,
  input: OperationInput,
): Test {
  const url = operation.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(input.path?.[name])),
  );
  const request = apiClient[operation.method](url)
    .query(input.query ?? {})
    .set(input.header ?? {});
  if (input.file) {
    return request.attach('file', input.file, 'photo.png');
  }
  return input.body === undefined
    ? request
    : request.type('json').send(JSON.stringify(input.body));
}
