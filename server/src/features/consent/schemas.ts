import { z } from 'zod';
import { localizedTextSchema } from '../../schemas/text.ts';

export const consentDocumentSchema = z
  .object({
    version: z.string(),
    terms: localizedTextSchema,
    privacy: localizedTextSchema,
  })
  .meta({ id: 'ConsentDocument' });

export type ConsentDocument = z.infer<typeof consentDocumentSchema>;
