import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.ts';
import { allowNull } from '../../schemas/common.ts';
import { deviceStateSchema } from '../../schemas/state.ts';
import {
  commandResultSchema,
  commandSourceSchema,
  commandTargetSchema,
} from '../controlLogs/schemas.ts';
import { deviceSchema } from '../devices/schemas.ts';

export const controlLogSchema = z
  .object({
    id: z.uuid(),
    target: commandTargetSchema,
    deviceId: allowNull(z.uuid()),
    command: deviceStateSchema,
    source: commandSourceSchema,
    userName: allowNull(z.string()),
    automationName: allowNull(z.string()),
    result: z.enum([...commandResultSchema.options, 'pending']),
    at: z.date(),
  })
  .meta({ id: 'ControlLog' });

export const controlLogPageSchema = createPageSchema(controlLogSchema)
  .extend({
    devices: z.array(deviceSchema).meta({
      description: 'The devices of this page, removed ones included.',
    }),
  })
  .meta({ id: 'ControlLogPage' });

export type ControlLog = z.infer<typeof controlLogSchema>;
export type ControlLogPage = z.infer<typeof controlLogPageSchema>;
