import { z } from 'zod';
import { errorCodeSchema } from '../../errors.ts';
import { idSchema } from '../../schemas/common.ts';
import { deviceReportSchemas } from '../devices/gatewaySchemas.ts';
import { elevatorReportSchema } from '../elevator/schemas.ts';
import { energyReportSchema } from '../energy/schemas.ts';
import { eventReportSchemas } from '../events/schemas.ts';
import { securityReportSchema } from '../security/schemas.ts';

export const complexParamsSchema = z.object({ complexId: idSchema });

export const gatewayReportSchema = z
  .discriminatedUnion('type', [
    ...deviceReportSchemas,
    ...eventReportSchemas,
    securityReportSchema,
    elevatorReportSchema,
    energyReportSchema,
  ])
  .meta({ id: 'GatewayReport' });

export const reportBatchSchema = z.object({
  // Each report is validated separately, so that an invalid one does not block the others.
  reports: z
    .array(z.unknown())
    .max(500)
    .meta({ items: { $ref: '#/components/schemas/GatewayReport' } }),
});

export const batchResultSchema = z
  .object({
    acceptedCount: z.int().meta({
      description:
        'Includes repeated and outdated reports, which change nothing.',
    }),
    rejected: z.array(
      z.object({
        index: z.int(),
        id: z.string().optional(),
        code: errorCodeSchema,
        message: z.string(),
      }),
    ),
  })
  .meta({ id: 'ReportBatchResult' });

export type GatewayReport = z.infer<typeof gatewayReportSchema>;
export type BatchResult = z.infer<typeof batchResultSchema>;
