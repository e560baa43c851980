import { z } from 'zod';
import { inputLimits } from '../../inputLimits.ts';
import { describeIssue } from '../../schemas/parseInput.ts';
import {
  countCodePoints,
  localeSchema,
  normalizeUnicode,
  sixDigitCodeSchema,
} from '../../schemas/text.ts';
import { accountSchema } from '../account/schemas.ts';
import { displayNameSchema, emailSchema } from '../users/schemas.ts';

const maxPasswordLength = 128;

export const passwordSchema = z
  .string()
  .overwrite(text => normalizeUnicode(text, 'NFKC'))
  .refine(
    password => countCodePoints(password) <= maxPasswordLength,
    describeIssue(
      'too_long',
      `Must have at most ${maxPasswordLength} code points`,
    ),
  );

const newPasswordSchema = passwordSchema.refine(
  password => countCodePoints(password) >= inputLimits.minPasswordLength,
  describeIssue(
    'password_too_short',
    `Must have at least ${inputLimits.minPasswordLength} code points`,
  ),
);

const verificationPurposeSchema = z
  .enum(['signUp', 'passwordReset'])
  .meta({ id: 'VerificationPurpose' });

export const credentialsSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'Credentials' });

export const verificationRequestSchema = z
  .object({
    email: emailSchema,
    purpose: verificationPurposeSchema,
    locale: localeSchema,
  })
  .meta({ id: 'VerificationRequest' });

export const passwordResetInputSchema = z
  .object({
    email: emailSchema,
    verificationCode: sixDigitCodeSchema,
    password: newPasswordSchema,
  })
  .meta({ id: 'PasswordResetInput' });

export const signUpInputSchema = z
  .object({
    ...passwordResetInputSchema.shape,
    displayName: displayNameSchema,
    locale: localeSchema,
  })
  .meta({ id: 'SignUpInput' });

export const passwordChangeSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChange' });

export const sessionGrantSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'SessionGrant' });

export type VerificationPurpose = z.infer<typeof verificationPurposeSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type VerificationRequest = z.infer<typeof verificationRequestSchema>;
export type PasswordResetInput = z.infer<typeof passwordResetInputSchema>;
export type SignUpInput = z.infer<typeof signUpInputSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type SessionGrant = z.infer<typeof sessionGrantSchema>;
