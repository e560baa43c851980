import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { getAllowedCallerNames } from '../isolation/accessTable.ts';
import { createFixture } from '../isolation/fixture.ts';
import { operations, sendOperation } from '../isolation/openApiOperations.ts';
import { validInputs } from '../isolation/validInputs.ts';
import { buildImage, sendImage } from '../support/communityFactories.ts';
import { createResident } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { propertyOptions } from './propertyOptions.ts';

const environment = useTestEnvironment();
let fixture;

beforeAll(async () => {
  fixture = await createFixture(environment);
});

async function prepareRequest({ operationId }) {
  const caller = fixture[getAllowedCallerNames(operationId)[0]];
  return {
    apiClient: caller.apiClient,
    input: await validInputs[operationId](fixture, caller),
  };
}

function listParameters(location) {
  return operations.flatMap(operation =>
    (operation.parameters ?? [])
      .filter(parameter => parameter.in === location)
      .map(({ name }) => [operation.operationId, name, operation]),
  );
}

describe.each(
  operations.filter(
    ({ requestBody }) => requestBody?.content['application/json'],
  ),
)('$operationId', operation => {
  let apiClient, input;

  beforeAll(async () => {
    ({ apiClient, input } = await prepareRequest(operation));
  });

  it.each([
    [400, 'truncated JSON', '{"text":', {}],
    [400, 'invalid gzip data', '{}', { 'Content-Encoding': 'gzip' }],
    [
      400,
      'an unknown charset',
      '{}',
      { 'Content-Type': 'application/json; charset=utf-99' },
    ],
    [413, 'a body over 100 kB', `{"text":"${'a'.repeat(103_000)}"}`, {}],
    [
      413,
      'a body that inflates to 1 MB',
      gzipSync(' '.repeat(1e6)),
      { 'Content-Encoding': 'gzip' },
    ],
    [422, 'deeply nested arrays', '['.repeat(40_000) + ']'.repeat(40_000), {}],
    [422, 'another media type', '{}', { 'Content-Type': 'text/plain' }],
  ])(
    'returns %i for %s',
    async (expectedStatus, _description, body, headers) => {
      const response = await sendOperation(apiClient, operation, {
        path: input.path,
      })
        .type('json')
        .set(headers)
        .serialize(rawBody => rawBody)
        .send(body);

      expect(response.status).toBe(expectedStatus);
    },
  );
});

it.each(listParameters('path'))(
  '%s returns 400 for invalid percent-encoding in %s',
  async (_operationId, name, operation) => {
    const { apiClient, input } = await prepareRequest(operation);
    const path = operation.path.replace(`{${name}}`, '%ED%A0%80');

    const response = await sendOperation(
      apiClient,
      { ...operation, path },
      input,
    );

    expect(response.status).toBe(400);
  },
);

it.each(listParameters('query'))(
  '%s rejects a repeated %s parameter',
  async (_operationId, name, operation) => {
    const { apiClient, input } = await prepareRequest(operation);
    const query = { ...input.query, [name]: ['a', 'b'] };

    const response = await sendOperation(apiClient, operation, {
      ...input,
      query,
    });

    expect(response.status).toBeOneOf([401, 422]);
  },
);

describe('uploadPostImage', () => {
  const partHeader =
    '--a\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

  it.each([
    ['a JSON body', 'application/json', '{"file":"a"}'],
    ['no boundary', 'multipart/form-data', 'a'],
    ['a truncated part', 'multipart/form-data; boundary=a', partHeader],
    [
      'an empty file',
      'multipart/form-data; boundary=a',
      `${partHeader}\r\n--a--`,
    ],
    [
      'a NUL byte in a part header',
      'multipart/form-data; boundary=a',
      '--a\r\n\0\r\n\r\n\r\n--a--',
    ],
  ])('returns 422 for %s', async (_description, mediaType, body) => {
    const response = await fixture.head.apiClient
      .post('/post-images')
      .type(mediaType)
      .send(body);

    expect(response.status).toBe(422);
  });

  it('returns 413 for a file over 10 MB', async () => {
    const response = await sendImage(
      fixture.head,
      Buffer.alloc(10 * 1024 * 1024 + 1),
    );

    expect(response.status).toBe(413);
  });

  it.each(['jpeg', 'png', 'webp'])(
    'returns no server error for a %s file with one corrupt byte',
    async format => {
      const resident = await createResident(environment);
      const fileBytes = await buildImage().toFormat(format).toBuffer();

      await fc.assert(
        fc.asyncProperty(
          fc.nat(fileBytes.length - 1),
          fc.nat(255),
          async (index, byte) => {
            const response = await sendImage(
              resident,
              Buffer.from(fileBytes.with(index, byte)),
            );

            expect(response.status).toBeLessThan(500);
          },
        ),
        { ...propertyOptions, numRuns: 40 },
      );
    },
  );
});
