import { z } from 'zod';

/** `.nullable()` on a named schema loses the null in the app's generated type; a union keeps it. */
export function allowNull<Schema extends z.ZodType>(schema: Schema) {
  return z.union([schema, z.null()]);
}

// Lowercased because ids are also compared as strings, in room names, hashes and rate limit keys.
export const idSchema = z.uuid().toLowerCase();

const supportedYearPattern = /^(19|2\d)\d\d-/;
const supportedYearMessage = 'Year must be between 1900 and 2999';

export const calendarDateSchema = z.iso
  .date()
  .regex(supportedYearPattern, supportedYearMessage);

export const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');

export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .regex(supportedYearPattern, supportedYearMessage)
  .transform(text => new Date(text));

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[\w-]{16,64}$/)
    .meta({
      description:
        'Created once per user action. A repeated key returns the first result.',
    }),
});
