import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { requireHomeControl } from '../access/authorizers.ts';
import { getDashboard } from './getDashboard.ts';
import { dashboardSchema } from './schemas.ts';

export function registerDashboardRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'getDashboard',
    summary: 'Get the weather, devices and service summaries of the household',
    method: 'get',
    path: '/dashboard',
    authorize: requireHomeControl,
    response: dashboardSchema,
    handle: getDashboard,
  });
}
