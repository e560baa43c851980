import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { localizedTextSchema } from '../../schemas/text.ts';
import { requireConsent } from '../access/authorizers.ts';
import { applianceDrivers } from './applianceDrivers.ts';
import { capabilitySchema } from './schemas.ts';

const applianceDriverSchema = z
  .object({
    name: localizedTextSchema,
    capabilities: z.array(capabilitySchema),
  })
  .meta({ id: 'ApplianceDriver' });

export function registerDriverRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'listApplianceDrivers',
    summary: 'List the supported appliances and their capabilities',
    method: 'get',
    path: '/appliance-drivers',
    authorize: requireConsent,
    response: z.array(applianceDriverSchema),
    handle: () => Object.values(applianceDrivers),
  });
}
