import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../db/pagination.ts';
import { idSchema } from '../../schemas/common.ts';
import { createTextSchema } from '../../schemas/text.ts';
import { householdMemberSchema } from '../members/schemas.ts';

export const householdParamsSchema = z.object({ householdId: idSchema });

export const householdSearchSchema = z.object({
  search: createTextSchema(60, { allowEmpty: true }).default(''),
  filter: z.enum(['all', 'occupied', 'withoutCode']).default('all'),
  cursor: createCursorSchema(z.tuple([createTextSchema(40)])),
});

const householdSummarySchema = z
  .object({
    id: z.uuid(),
    building: z.string(),
    unit: z.string(),
    floor: z.int(),
    memberCount: z.int(),
    hasRegistrationCode: z.boolean(),
  })
  .meta({ id: 'HouseholdSummary' });

export const householdPageSchema = createPageSchema(
  householdSummarySchema,
).meta({ id: 'HouseholdPage' });

export const householdDetailSchema = z
  .object({
    ...householdSummarySchema.shape,
    occupancyIndex: z.int(),
    members: z.array(householdMemberSchema),
  })
  .meta({ id: 'HouseholdDetail' });

export type HouseholdSearch = z.infer<typeof householdSearchSchema>;
export type HouseholdSummary = z.infer<typeof householdSummarySchema>;
export type HouseholdDetail = z.infer<typeof householdDetailSchema>;
