import type { z } from 'zod';
import { ValidationError, errorCodeSchema, type ErrorCode } from '../errors.ts';

const maxReportedIssueCount = 20;

/** Options for `.refine()` that give the issue its own error code in the response. */
export function describeIssue(errorCode: ErrorCode, message: string) {
  return { message, params: { errorCode } };
}

function getIssueCode(issue: z.core.$ZodIssue): ErrorCode {
  const customCode: unknown =
    issue.code === 'custom' ? issue.params?.errorCode : undefined;
  return errorCodeSchema.safeParse(customCode).data ?? 'invalid_value';
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fields = result.error.issues
    .slice(0, maxReportedIssueCount)
    .map(issue => ({
      path: issue.path.join('.'),
      code: getIssueCode(issue),
      message: issue.message,
    }));
  const message = fields
    .map(field => `${field.path || 'input'}: ${field.message}`)
    .join('; ');
  throw new ValidationError('validation_failed', message, { fields });
}
