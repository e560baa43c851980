import { readFileSync } from 'node:fs';
import { z } from 'zod';

const testAccountsSchema = z.object({
  accounts: z.record(
    z.enum([
      'head',
      'member',
      'pending',
      'manager',
      'communityOnly',
      'unlinked',
    ]),
    z.object({
      email: z.string(),
      password: z.string(),
      displayName: z.string(),
      description: z.string(),
    }),
  ),
  unoccupiedUnit: z.object({
    building: z.string(),
    unit: z.string(),
    registrationCode: z.string(),
  }),
});

export const { accounts: testAccounts, unoccupiedUnit } =
  testAccountsSchema.parse(
    JSON.parse(
      readFileSync(
        new URL('../../dev/testAccounts.json', import.meta.url),
        'utf8',
      ),
    ),
  );
