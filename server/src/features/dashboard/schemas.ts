import { z } from 'zod';
import { allowNull } from '../../schemas/common.ts';
import { weatherSchema } from '../../schemas/weather.ts';
import { deviceSchema } from '../devices/schemas.ts';
import { elevatorStateSchema } from '../elevator/schemas.ts';
import { eventSummarySchema, householdEventSchema } from '../events/schemas.ts';
import { securityStateSchema } from '../security/schemas.ts';

export const dashboardSchema = z
  .object({
    weather: allowNull(weatherSchema),
    gatewayOnline: z.boolean(),
    deviceSyncPending: z.boolean(),
    devices: z.array(deviceSchema),
    unreadNoticeCount: z.int(),
    pendingMemberCount: z.int(),
    security: allowNull(securityStateSchema),
    elevator: allowNull(elevatorStateSchema),
    waitingParcelCount: allowNull(z.int()),
    visitors: allowNull(eventSummarySchema),
    vehicleEntries: allowNull(eventSummarySchema),
    unacknowledgedEmergencies: allowNull(z.array(householdEventSchema)),
  })
  .meta({
    id: 'Dashboard',
    description:
      'The property of a service is null when the complex does not have that feature.',
  });

export type Dashboard = z.infer<typeof dashboardSchema>;
