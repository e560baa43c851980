import { z } from 'zod';
import { idSchema } from '../../schemas/common.ts';
import { sixDigitCodeSchema } from '../../schemas/text.ts';
import { buildingSchema, unitSchema } from '../households/address.ts';

export const linkInputSchema = z
  .object({
    complexId: idSchema,
    building: buildingSchema,
    unit: unitSchema,
    registrationCode: sixDigitCodeSchema,
  })
  .meta({ id: 'LinkInput' });

export type LinkInput = z.infer<typeof linkInputSchema>;
