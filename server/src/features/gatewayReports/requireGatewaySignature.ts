import { promisify } from 'node:util';
import { eq } from 'drizzle-orm';
import express from 'express';
import { UnauthenticatedError, ValidationError } from '../../errors.ts';
import { hasValidSignature } from '../../gateway/signatures.ts';
import type { BodyFormat } from '../../http/bodyFormats.ts';
import type { Authorizer } from '../../http/routeDefinition.ts';
import { parseInput } from '../../schemas/parseInput.ts';
import { assertHomeControlAvailable } from '../complexes/availability.ts';
import { getGatewaySecrets } from '../complexes/gatewayEndpoint.ts';
import { complexes, type Complex } from '../complexes/tables.ts';
import { complexParamsSchema } from './schemas.ts';

const readRawBody = promisify(
  express.raw({ type: () => true, limit: '16mb', inflate: false }),
);

/** Reads the raw body into request.body, because the signature covers its exact bytes. */
export const requireGatewaySignature: Authorizer<Complex> = async (
  dependencies,
  request,
  response,
) => {
  const { complexId } = parseInput(complexParamsSchema, request.params);
  const [complex] = await dependencies.db
    .select()
    .from(complexes)
    .where(eq(complexes.id, complexId));
  await readRawBody(request, response);
  const body: unknown = request.body;
  if (
    !complex ||
    !Buffer.isBuffer(body) ||
    !hasValidSignature(
      getGatewaySecrets(dependencies, complex),
      body,
      request.headers,
    )
  ) {
    throw new UnauthenticatedError(
      `webhook-signature or webhook-timestamp is not valid for complex ${complexId}`,
    );
  }
  assertHomeControlAvailable(complex);
  return complex;
};

export const signedBodyFormat: BodyFormat = {
  mediaType: 'application/json',
  readBody(request): Promise<unknown> {
    try {
      return Promise.resolve(JSON.parse(String(request.body)));
    } catch {
      throw new ValidationError(
        'malformed_request',
        'Request body is not valid JSON',
      );
    }
  },
};
