import { z } from 'zod';
import { inputLimits } from '../../inputLimits.ts';
import { describeIssue } from '../../schemas/parseInput.ts';
import { createTextSchema, normalizeUnicode } from '../../schemas/text.ts';

export const emailSchema = z
  .string()
  .overwrite(text => normalizeUnicode(text, 'NFKC'))
  .trim()
  .toLowerCase()
  .refine(
    email => email.length <= 254 && z.regexes.email.test(email),
    describeIssue('invalid_email', 'Must be an email address'),
  );

export const displayNameSchema = createTextSchema(
  inputLimits.displayNameLength,
);

export const notificationSettingsSchema = z
  .object({ parcel: z.boolean(), visitor: z.boolean(), notice: z.boolean() })
  .meta({ id: 'NotificationSettings' });

export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
