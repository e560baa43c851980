import { z } from 'zod';
import {
  defineGatewayOperation,
  householdAddressSchema,
} from '../../gateway/protocol.ts';
import { timestampInputSchema } from '../../schemas/common.ts';
import { securityModeSchema } from '../../schemas/state.ts';
import { weatherSchema } from '../../schemas/weather.ts';
import { gatewayDeviceSchema } from '../devices/gatewaySchemas.ts';

export const statusOperation = defineGatewayOperation({
  name: 'status',
  summary: 'Confirm that the gateway works, and report the weather',
  requestSchema: z.object({}),
  responseSchema: z.object({ weather: weatherSchema.optional() }),
});

const householdSnapshotSchema = z.object({
  observedAt: timestampInputSchema,
  devices: z.array(gatewayDeviceSchema),
  securityMode: securityModeSchema.optional(),
});

export const householdOperation = defineGatewayOperation({
  name: 'household',
  summary: 'Get a snapshot of all devices and the security mode of a household',
  requestSchema: householdAddressSchema,
  responseSchema: householdSnapshotSchema,
});

// The server validates weather and each device separately, so that an invalid one affects nothing else.
export const lenientStatusOperation = {
  ...statusOperation,
  responseSchema: z.object({ weather: z.unknown().optional() }),
};

export const lenientHouseholdOperation = {
  ...householdOperation,
  responseSchema: householdSnapshotSchema.extend({
    devices: z.array(z.unknown()),
  }),
};
