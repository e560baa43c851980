import { z } from 'zod';
import { reportBaseSchema } from '../../gateway/protocol.ts';
import { allowNull } from '../../schemas/common.ts';
import { createTextSchema } from '../../schemas/text.ts';

export const utilitySchema = z
  .enum(['electric', 'water', 'gas', 'heat'])
  .meta({ id: 'Utility' });

const readingSchema = z
  .object({ amount: z.number(), unit: z.string() })
  .meta({ id: 'EnergyReading' });

const comparisonSchema = z
  .object({
    reading: allowNull(readingSchema),
    changePercent: allowNull(z.int()).meta({
      description:
        'Null if a reading is missing, the earlier one is 0 or the units differ.',
    }),
  })
  .meta({ id: 'EnergyComparison' });

const energyMonthSchema = z
  .object({
    month: z.string(),
    isPartial: z.boolean(),
    reading: allowNull(readingSchema),
    previousMonth: comparisonSchema,
    previousYear: comparisonSchema,
  })
  .meta({ id: 'EnergyMonth' });

export const utilityUsageSchema = z
  .object({ utility: utilitySchema, months: z.array(energyMonthSchema) })
  .meta({ id: 'UtilityUsage' });

export const energyReportSchema = reportBaseSchema.extend({
  type: z.literal('energyReading'),
  month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM'),
  utility: utilitySchema,
  amount: z.number().min(0).max(1e9),
  amountUnit: createTextSchema(10).meta({
    description: 'For example kWh, m³ or Mcal.',
  }),
});

export type EnergyReading = z.infer<typeof readingSchema>;
export type EnergyComparison = z.infer<typeof comparisonSchema>;
export type UtilityUsage = z.infer<typeof utilityUsageSchema>;
export type EnergyReport = z.infer<typeof energyReportSchema>;
