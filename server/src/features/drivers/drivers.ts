import { z } from 'zod';
import { applianceDrivers } from './applianceDrivers.ts';
import { builtInDrivers } from './builtInDrivers.ts';

export const drivers = { ...builtInDrivers, ...applianceDrivers };

export type DriverId = keyof typeof drivers;

export const driverIdSchema = z.enum(Object.keys(drivers) as DriverId[]);
