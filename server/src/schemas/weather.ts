import { z } from 'zod';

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

export type Weather = z.infer<typeof weatherSchema>;
