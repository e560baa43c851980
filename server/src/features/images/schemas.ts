import { z } from 'zod';
import { idSchema } from '../../schemas/common.ts';

export const imageSchema = z
  .object({
    id: z.uuid(),
    url: z.string().meta({
      description:
        'Relative to the API address, and valid only for this session.',
    }),
    thumbnailUrl: z.string(),
  })
  .meta({ id: 'SignedImage' });

export const imageParamsSchema = z.object({ imageId: idSchema });

export const imageQuerySchema = z.object({
  size: z.enum(['full', 'thumbnail']),
  sessionId: idSchema,
  signature: z.string(),
});

export const imageBytesSchema = z
  .instanceof(Buffer)
  .meta({ type: 'string', format: 'binary' });

export type SignedImage = z.infer<typeof imageSchema>;
export type ImageSize = z.infer<typeof imageQuerySchema>['size'];
