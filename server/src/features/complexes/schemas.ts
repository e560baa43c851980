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

export const weatherSchema = z
  .object({
    condition: z.enum([
      'clear',
      'partlyCloudy',
      'cloudy',
      'rain',
      'snow',
      'fog',
      'thunderstorm',
    ]),
    temperatureCelsius: z.number().min(-60).max(60),
    humidityPercent: z.number().min(0).max(100).optional(),
    airQuality: z.enum(['good', 'moderate', 'bad', 'veryBad']).optional(),
  })
  .meta({ id: 'Weather' });

export const complexSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    address: z.string(),
    homeControlAvailable: z.boolean(),
  })
  .meta({ id: 'ComplexSummary' });

export type FeatureKey = z.infer<typeof featureKeySchema>;
export type Weather = z.infer<typeof weatherSchema>;
export type ComplexSummary = z.infer<typeof complexSummarySchema>;
