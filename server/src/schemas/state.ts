import { z } from 'zod';

export const capabilityKeySchema = z.string().regex(/^[A-Za-z0-9]{1,40}$/);

export const capabilityValueSchema = z
  .union([z.boolean(), z.number(), z.string().max(40)])
  .meta({ id: 'CapabilityValue' });

export const deviceStateSchema = z
  .record(z.string().max(40), capabilityValueSchema)
  .meta({ id: 'DeviceState', description: 'Values by capability key.' });

export const securityModeSchema = z
  .enum(['off', 'away', 'night'])
  .meta({ id: 'SecurityMode' });

export const eventTypeSchema = z
  .enum(['parcel', 'visitor', 'vehicleEntry', 'emergency'])
  .meta({ id: 'EventType' });

export type CapabilityValue = z.infer<typeof capabilityValueSchema>;
export type DeviceState = z.infer<typeof deviceStateSchema>;
export type SecurityMode = z.infer<typeof securityModeSchema>;
export type EventType = z.infer<typeof eventTypeSchema>;
