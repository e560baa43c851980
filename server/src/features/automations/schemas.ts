import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.ts';
import { inputLimits } from '../../inputLimits.ts';
import { allowNull, idSchema, timeOfDaySchema } from '../../schemas/common.ts';
import { describeIssue } from '../../schemas/parseInput.ts';
import {
  capabilityKeySchema,
  capabilityValueSchema,
  securityModeSchema,
} from '../../schemas/state.ts';
import { createTextSchema } from '../../schemas/text.ts';
import { commandResultSchema } from '../controlLogs/schemas.ts';
import { deviceCommandSchema, deviceSchema } from '../devices/schemas.ts';

export const automationParamsSchema = z.object({ automationId: idSchema });

const timeConditionSchema = z
  .object({
    type: z.literal('time'),
    time: timeOfDaySchema,
    weekdays: z
      .array(z.int().min(1).max(7))
      .overwrite(weekdays => [...new Set(weekdays)].sort())
      .refine(
        weekdays => weekdays.length > 0,
        describeIssue('weekdays_required', 'Must not be empty'),
      )
      .meta({ description: '1 is Monday and 7 is Sunday.' }),
  })
  .meta({ id: 'TimeCondition' });

const deviceConditionSchema = z
  .object({
    type: z.literal('deviceState'),
    deviceId: idSchema,
    key: capabilityKeySchema,
    value: capabilityValueSchema,
  })
  .meta({ id: 'DeviceCondition' });

const securityConditionSchema = z
  .object({
    type: z.literal('securityMode'),
    mode: allowNull(securityModeSchema).meta({
      description: 'Null matches any change.',
    }),
  })
  .meta({ id: 'SecurityCondition' });

const manualConditionSchema = z
  .object({ type: z.literal('manual') })
  .meta({ id: 'ManualCondition' });

const conditionSchema = z
  .discriminatedUnion('type', [
    timeConditionSchema,
    deviceConditionSchema,
    securityConditionSchema,
    manualConditionSchema,
  ])
  .meta({ id: 'AutomationCondition' });

const actionSchema = z
  .object({ deviceId: idSchema, command: deviceCommandSchema })
  .meta({ id: 'AutomationAction' });

const { conditionCount, actionCount } = inputLimits;

export const automationInputSchema = z
  .object({
    name: createTextSchema(inputLimits.automationNameLength),
    conditions: z
      .array(conditionSchema)
      .refine(
        items => items.length > 0,
        describeIssue('conditions_required', 'Must not be empty'),
      )
      .refine(
        items => items.length <= conditionCount,
        describeIssue(
          'too_many_conditions',
          `Must have at most ${conditionCount} items`,
        ),
      ),
    actions: z
      .array(actionSchema)
      .refine(
        items => items.length > 0,
        describeIssue('actions_required', 'Must not be empty'),
      )
      .refine(
        items => items.length <= actionCount,
        describeIssue(
          'too_many_actions',
          `Must have at most ${actionCount} items`,
        ),
      ),
  })
  .meta({ id: 'AutomationInput' });

const actionResultSchema = z
  .enum([...commandResultSchema.options, 'offline', 'unavailable'])
  .meta({ id: 'ActionResult' });

const skipReasonSchema = z
  .enum([
    'conditionNotMet',
    'conditionDeviceOffline',
    'minRunInterval',
    'alreadyRunning',
    'maxChainDepth',
    'automationChanged',
  ])
  .meta({ id: 'SkipReason' });

const automationRunSchema = z
  .object({
    id: z.uuid(),
    trigger: conditionSchema,
    triggeredAt: z.date(),
    status: z.enum([
      'queued',
      'running',
      'completed',
      'skipped',
      'missed',
      'interrupted',
    ]),
    skipReason: allowNull(skipReasonSchema),
    unmetCondition: allowNull(deviceConditionSchema),
    actions: z.array(actionSchema),
    actionResults: z
      .array(actionResultSchema)
      .meta({ description: 'One for each finished action, in order.' }),
  })
  .meta({ id: 'AutomationRun' });

export const runPageSchema = createPageSchema(automationRunSchema)
  .extend({ devices: z.array(deviceSchema) })
  .meta({ id: 'AutomationRunPage' });

export const automationSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    enabled: z.boolean(),
    needsEdit: z
      .boolean()
      .meta({ description: 'A removed device disabled this automation.' }),
    conditions: z.array(conditionSchema),
    actions: z.array(actionSchema),
    nextRunAt: allowNull(z.date()),
    lastRunAt: allowNull(z.date()),
    secondsUntilRunnable: z.int(),
    lastResult: allowNull(z.string()).meta({ example: '1 of 1 succeeded' }),
    lastRun: allowNull(automationRunSchema),
  })
  .meta({ id: 'Automation' });

export type Condition = z.infer<typeof conditionSchema>;
export type DeviceCondition = z.infer<typeof deviceConditionSchema>;
export type Action = z.infer<typeof actionSchema>;
export type ActionResult = z.infer<typeof actionResultSchema>;
export type SkipReason = z.infer<typeof skipReasonSchema>;
export type AutomationInput = z.infer<typeof automationInputSchema>;
export type AutomationRun = z.infer<typeof automationRunSchema>;
export type RunPage = z.infer<typeof runPageSchema>;
export type Automation = z.infer<typeof automationSchema>;
