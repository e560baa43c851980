import { writeFile } from 'node:fs/promises';
import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { createClientApi, createGatewayApi } from '../src/createApi.ts';
import { deviceCommandOperation } from '../src/features/devices/gatewaySchemas.ts';
import { elevatorCallOperation } from '../src/features/elevator/schemas.ts';
import { gatewayReportSchema } from '../src/features/gatewayReports/schemas.ts';
import {
  householdOperation,
  statusOperation,
} from '../src/features/gatewaySync/schemas.ts';
import { securityModeOperation } from '../src/features/security/schemas.ts';
import { visitorCarOperation } from '../src/features/visitorCars/schemas.ts';
import type { GatewayOperation } from '../src/gateway/protocol.ts';
import { signatureHeadersSchema } from '../src/gateway/signatures.ts';
import { inputLimits } from '../src/inputLimits.ts';
import { socketEventsSchema } from '../src/realtime/socketEvents.ts';

const gatewayOperations: GatewayOperation[] = [
  statusOperation,
  householdOperation,
  deviceCommandOperation,
  securityModeOperation,
  elevatorCallOperation,
  visitorCarOperation,
];

function generateClientDocument() {
  const { openApiRegistry } = createClientApi();
  openApiRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  const limitSchemas = Object.entries(inputLimits).map(
    ([name, value]) => [name, z.literal(value)] as const,
  );
  const inputLimitsSchema = z
    .object(Object.fromEntries(limitSchemas))
    .meta({ id: 'InputLimits' });
  return new OpenApiGeneratorV31([
    ...openApiRegistry.definitions,
    socketEventsSchema,
    inputLimitsSchema,
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Maru API', version: '1' },
    security: [{ bearerAuth: [] }],
  });
}

function generateGatewayDocument() {
  const { openApiRegistry } = createGatewayApi();
  for (const {
    name,
    summary,
    requestSchema,
    responseSchema,
  } of gatewayOperations) {
    const bodySchema = z
      .object({ operation: z.literal(name) })
      .extend(requestSchema.shape);
    openApiRegistry.registerWebhook({
      method: 'post',
      path: name,
      summary,
      request: {
        headers: signatureHeadersSchema,
        body: {
          required: true,
          content: { 'application/json': { schema: bodySchema } },
        },
      },
      responses: {
        200: {
          description: 'Success',
          content: { 'application/json': { schema: responseSchema } },
        },
        401: { description: 'The signature or its timestamp is not valid' },
        404: { description: 'The household or device is unknown' },
        default: { description: 'The request was not executed' },
      },
    });
  }
  return new OpenApiGeneratorV31([
    ...openApiRegistry.definitions,
    gatewayReportSchema,
  ]).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Maru gateway protocol',
      version: '1',
      description:
        '`paths` are served by Maru. `webhooks` are served by the gateway, at {gatewayUrl}/{name}.',
    },
  });
}

async function writeDocument(
  fileName: string,
  document: object,
): Promise<void> {
  await writeFile(
    new URL(`../${fileName}`, import.meta.url),
    `${JSON.stringify(document, null, 2)}\n`,
  );
}

await writeDocument('openapi.json', generateClientDocument());
await writeDocument('gateway-openapi.json', generateGatewayDocument());
