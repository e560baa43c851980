import { z } from 'zod';
import { idSchema } from '../../schemas/common.ts';

export const membershipParamsSchema = z.object({ membershipId: idSchema });

export const householdMemberSchema = z
  .object({
    membershipId: z.uuid(),
    displayName: z.string(),
    maskedEmail: z.string(),
    isHead: z.boolean(),
    isPending: z.boolean(),
  })
  .meta({ id: 'HouseholdMember' });

export type HouseholdMember = z.infer<typeof householdMemberSchema>;
