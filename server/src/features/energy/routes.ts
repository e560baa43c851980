import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { requireFeature } from '../access/authorizers.ts';
import { getEnergyUsage } from './getEnergyUsage.ts';
import { utilityUsageSchema } from './schemas.ts';

export function registerEnergyRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'getEnergyUsage',
    summary: 'Get 12 months of usage per utility, with comparisons',
    method: 'get',
    path: '/energy',
    authorize: requireFeature('energy'),
    response: z.array(utilityUsageSchema),
    handle: getEnergyUsage,
  });
}
