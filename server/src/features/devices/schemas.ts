import { z } from 'zod';
import { allowNull, idSchema } from '../../schemas/common.ts';
import { describeIssue } from '../../schemas/parseInput.ts';
import { deviceStateSchema } from '../../schemas/state.ts';
import { commandResultSchema } from '../controlLogs/schemas.ts';
import {
  capabilitySchema,
  deviceKindSchema,
  statusRuleSchema,
} from '../drivers/schemas.ts';

export const deviceParamsSchema = z.object({ deviceId: idSchema });

export const deviceSchema = z
  .object({
    id: z.uuid(),
    kind: deviceKindSchema,
    driver: z.string(),
    room: z.string(),
    name: z.string(),
    englishRoom: allowNull(z.string()),
    englishName: allowNull(z.string()),
    capabilities: z.array(capabilitySchema),
    statusRule: statusRuleSchema,
    state: deviceStateSchema,
    online: z.boolean(),
    updatedAt: z.date(),
    version: z.int(),
  })
  .meta({ id: 'Device' });

export const deviceCommandSchema = deviceStateSchema.refine(
  command => Object.keys(command).length > 0,
  describeIssue('required', 'Must set at least one capability'),
);

export const deviceCommandResponseSchema = z
  .object({ result: commandResultSchema, device: deviceSchema })
  .meta({ id: 'DeviceCommandResponse' });

export type Device = z.infer<typeof deviceSchema>;
export type DeviceCommandResponse = z.infer<typeof deviceCommandResponseSchema>;
