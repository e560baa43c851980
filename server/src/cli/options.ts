import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';
import { idSchema } from '../schemas/common.ts';

export function createOption(
  flags: string,
  description: string,
  schema: z.ZodType,
): Option {
  return new Option(flags, description).argParser(text => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(result.error.issues[0]?.message ?? '');
    }
    return result.data;
  });
}

export function createComplexOption(): Option {
  return createOption(
    '--complex <id>',
    'id of the complex, as list-complexes prints it',
    idSchema,
  ).makeOptionMandatory();
}
