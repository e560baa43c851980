import { z } from 'zod';
import {
  commandRequestSchema,
  commandResponseSchema,
  defineGatewayOperation,
  reportBaseSchema,
} from '../../gateway/protocol.ts';
import { allowNull } from '../../schemas/common.ts';

const directionSchema = z.enum(['up', 'down']);

const elevatorCallSchema = z
  .object({
    status: z.enum(['called', 'moving', 'arrived']),
    currentFloor: allowNull(z.int()),
    direction: allowNull(directionSchema),
    expiresAt: z.date().meta({
      description:
        'After this time the status is outdated and must not be shown.',
    }),
  })
  .meta({ id: 'ElevatorCall' });

export const elevatorStateSchema = z
  .object({ floor: z.int(), call: allowNull(elevatorCallSchema) })
  .meta({ id: 'ElevatorState' });

export const elevatorCallOperation = defineGatewayOperation({
  name: 'elevator-call',
  summary: "Register a down call at the household's floor",
  requestSchema: commandRequestSchema.extend({ floor: z.int() }),
  responseSchema: commandResponseSchema,
});

export const elevatorReportSchema = reportBaseSchema.extend({
  type: z.literal('elevatorStatus'),
  status: z.enum(['moving', 'arrived']),
  currentFloor: z.int().min(-20).max(200).optional(),
  direction: directionSchema.optional(),
});

export type ElevatorState = z.infer<typeof elevatorStateSchema>;
