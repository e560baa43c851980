import { z } from 'zod';
import { ValidationError } from '../errors.ts';
import { idSchema, timestampInputSchema } from '../schemas/common.ts';

const maxClockSkewMs = 5 * 60_000;

/** A request that Maru sends to a gateway, as `POST {gatewayUrl}/{name}`. */
export interface GatewayOperation<Request = unknown, Response = unknown> {
  name: string;
  summary: string;
  requestSchema: z.ZodObject & z.ZodType<Request>;
  responseSchema: z.ZodType<Response>;
}

export function defineGatewayOperation<Request, Response>(
  operation: GatewayOperation<Request, Response>,
) {
  return operation;
}

export const externalIdSchema = z
  .string()
  .regex(
    /^[\x21-\x7e]{1,100}$/,
    'Expected 1 to 100 printable ASCII characters',
  );

export const householdAddressSchema = z.object({
  building: z.string(),
  unit: z.string(),
});

export const commandRequestSchema = householdAddressSchema.extend({
  commandId: z.uuid(),
  deadlineAt: z.date().meta({
    description: 'The gateway must not start the command after this time.',
  }),
});

export const commandResponseSchema = z.object({
  commandId: idSchema,
  observedAt: timestampInputSchema,
});

export const reportBaseSchema = householdAddressSchema.extend({
  id: externalIdSchema.meta({
    description: 'Unique within the complex. A repeated id changes nothing.',
  }),
  observedAt: timestampInputSchema,
});

export type CommandRequest = z.infer<typeof commandRequestSchema>;
export type CommandResponse = z.infer<typeof commandResponseSchema>;

/** A change found by a sync has an unknown time and cause, so it is neither logged nor a trigger. */
export type ObservationSource = 'commandResponse' | 'report' | 'sync';

/** A stored observedAt from the future would make every correct report look outdated. */
export function assertNotFutureObservation(observedAt: Date, now: Date): void {
  if (observedAt.getTime() > now.getTime() + maxClockSkewMs) {
    throw new ValidationError(
      'invalid_value',
      `observedAt (${observedAt.toISOString()}) is more than ${maxClockSkewMs} ms after the server time (${now.toISOString()})`,
    );
  }
}
