import { z } from 'zod';
import {
  commandRequestSchema,
  commandResponseSchema,
  defineGatewayOperation,
  externalIdSchema,
  reportBaseSchema,
} from '../../gateway/protocol.ts';
import { idSchema } from '../../schemas/common.ts';
import { deviceStateSchema } from '../../schemas/state.ts';
import { createTextSchema } from '../../schemas/text.ts';
import { driverIdSchema } from '../drivers/drivers.ts';
import { capabilityDeclarationSchema } from '../drivers/schemas.ts';

const labelSchema = createTextSchema(60);

export const gatewayDeviceSchema = z
  .object({
    externalId: externalIdSchema,
    driver: driverIdSchema,
    capabilities: z
      .array(capabilityDeclarationSchema)
      .min(1)
      .max(20)
      .optional(),
    room: labelSchema,
    name: labelSchema,
    englishRoom: labelSchema.optional(),
    englishName: labelSchema.optional(),
    state: deviceStateSchema,
    online: z.boolean(),
  })
  .meta({ id: 'GatewayDevice' });

export const deviceCommandOperation = defineGatewayOperation({
  name: 'device-command',
  summary: 'Set capabilities of a device, and respond with its complete state',
  requestSchema: commandRequestSchema.extend({
    externalId: externalIdSchema,
    command: deviceStateSchema,
  }),
  responseSchema: commandResponseSchema.extend({ state: deviceStateSchema }),
});

const deviceReportBaseSchema = reportBaseSchema.extend({
  externalId: externalIdSchema,
});

export const deviceReportSchemas = [
  deviceReportBaseSchema.extend({
    type: z.literal('deviceState'),
    state: deviceStateSchema,
    commandId: idSchema.optional(),
  }),
  deviceReportBaseSchema.extend({
    type: z.literal('deviceOnline'),
    online: z.boolean(),
  }),
  deviceReportBaseSchema.extend({
    type: z.literal('deviceAdded'),
    ...gatewayDeviceSchema.shape,
  }),
  deviceReportBaseSchema.extend({ type: z.literal('deviceRemoved') }),
] as const;

export type GatewayDevice = z.infer<typeof gatewayDeviceSchema>;
