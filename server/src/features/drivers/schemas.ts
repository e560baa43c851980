import { z } from 'zod';
import {
  capabilityKeySchema,
  capabilityValueSchema,
} from '../../schemas/state.ts';
import { localizedTextSchema, type LocalizedText } from '../../schemas/text.ts';

export const deviceKindSchema = z
  .enum(['light', 'heating', 'ventilation', 'gasValve', 'appliance'])
  .meta({ id: 'DeviceKind' });

const capabilityShape = {
  key: z.string(),
  label: localizedTextSchema,
  writable: z.boolean(),
};

const booleanCapabilitySchema = z
  .object({
    type: z.literal('boolean'),
    ...capabilityShape,
    trueLabel: localizedTextSchema,
    falseLabel: localizedTextSchema,
  })
  .meta({ id: 'BooleanCapability' });

const rangeCapabilitySchema = z
  .object({
    type: z.literal('range'),
    ...capabilityShape,
    min: z.number(),
    max: z.number(),
    step: z.number(),
    unit: localizedTextSchema,
  })
  .meta({ id: 'RangeCapability' });

const enumCapabilitySchema = z
  .object({
    type: z.literal('enum'),
    ...capabilityShape,
    options: z.array(
      z.object({ value: z.string(), label: localizedTextSchema }),
    ),
  })
  .meta({ id: 'EnumCapability' });

export const capabilitySchema = z
  .discriminatedUnion('type', [
    booleanCapabilitySchema,
    rangeCapabilitySchema,
    enumCapabilitySchema,
  ])
  .meta({ id: 'Capability' });

export const statusRuleSchema = z
  .object({
    key: z.string(),
    activeValues: z.array(capabilityValueSchema),
    detailKeys: z.array(z.string()),
  })
  .meta({
    id: 'StatusRule',
    description:
      'The device is active when state[key] is in activeValues. Its tile then shows detailKeys.',
  });

export const capabilityDeclarationSchema = z
  .object({
    key: capabilityKeySchema,
    min: z.number().optional(),
    max: z.number().optional(),
    step: z.number().positive().optional(),
    values: z.array(capabilityKeySchema).min(1).max(20).optional(),
  })
  .meta({
    id: 'CapabilityDeclaration',
    description:
      "A capability that the device has. The optional properties narrow the driver's defaults.",
  });

type DeviceKind = z.infer<typeof deviceKindSchema>;
export type Capability = z.infer<typeof capabilitySchema>;
export type RangeCapability = z.infer<typeof rangeCapabilitySchema>;
export type EnumCapability = z.infer<typeof enumCapabilitySchema>;
export type CapabilityDeclaration = z.infer<typeof capabilityDeclarationSchema>;

export interface Driver {
  kind: DeviceKind;
  name: LocalizedText;
  capabilities: Capability[];
  statusRule: z.infer<typeof statusRuleSchema>;
}
