import { z } from 'zod';

export const featureKeySchema = z
  .enum([
    'security',
    'elevator',
    'visitorCar',
    'parcel',
    'visitorImage',
    'energy',
    'vehicleEntry',
    'emergency',
    'appliance',
  ])
  .meta({ id: 'FeatureKey' });

export const complexSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    address: z.string(),
    homeControlAvailable: z.boolean(),
  })
  .meta({ id: 'ComplexSummary' });

export type FeatureKey = z.infer<typeof featureKeySchema>;
export type ComplexSummary = z.infer<typeof complexSummarySchema>;
