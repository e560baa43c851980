import { z } from 'zod';
import {
  commandRequestSchema,
  commandResponseSchema,
  defineGatewayOperation,
  reportBaseSchema,
} from '../../gateway/protocol.ts';
import { allowNull, idSchema } from '../../schemas/common.ts';
import { securityModeSchema } from '../../schemas/state.ts';

export const securityStateSchema = z
  .object({
    mode: allowNull(securityModeSchema).meta({
      description: 'Null until the gateway reports a mode.',
    }),
    changedAt: allowNull(z.date()),
    changedByName: allowNull(z.string()),
    changeSource: allowNull(z.enum(['app', 'wallpad'])),
  })
  .meta({ id: 'SecurityState' });

export const securityModeOperation = defineGatewayOperation({
  name: 'security-mode',
  summary:
    "Set a household's security mode, and respond with the resulting mode",
  requestSchema: commandRequestSchema.extend({ mode: securityModeSchema }),
  responseSchema: commandResponseSchema.extend({ mode: securityModeSchema }),
});

export const securityReportSchema = reportBaseSchema.extend({
  type: z.literal('securityMode'),
  mode: securityModeSchema,
  commandId: idSchema.optional(),
});

export type SecurityState = z.infer<typeof securityStateSchema>;
