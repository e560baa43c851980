import { z } from 'zod';
import { passwordSchema } from '../auth/schemas.ts';

export const accountDeletionSchema = z
  .object({ currentPassword: passwordSchema, confirmMoveOut: z.boolean() })
  .meta({ id: 'AccountDeletion' });

export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
