import { z } from 'zod';
import { allowNull } from '../../schemas/common.ts';
import { localeSchema } from '../../schemas/text.ts';
import { featureKeySchema } from '../complexes/schemas.ts';
import {
  displayNameSchema,
  notificationSettingsSchema,
} from '../users/schemas.ts';

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    locale: localeSchema,
    notificationSettings: notificationSettingsSchema,
    hasCurrentConsent: z.boolean(),
    isManager: z.boolean(),
    complex: allowNull(
      z.object({
        id: z.uuid(),
        name: z.string(),
        timeZone: z.string(),
        homeControlAvailable: z.boolean(),
        features: z.array(featureKeySchema),
      }),
    ),
    membership: allowNull(
      z.object({
        id: z.uuid(),
        role: z.enum(['head', 'member', 'manager']),
        status: z.enum(['pending', 'active', 'removed']),
        building: z.string(),
        unit: z.string(),
      }),
    ),
  })
  .meta({ id: 'Account' });

export const accountUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    locale: localeSchema,
    notificationSettings: z.object(notificationSettingsSchema.shape).partial(),
  })
  .partial()
  .meta({ id: 'AccountUpdate' });

export type Account = z.infer<typeof accountSchema>;
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
