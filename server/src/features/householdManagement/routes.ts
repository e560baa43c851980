import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idempotencyHeadersSchema } from '../../schemas/common.ts';
import { requireManager } from '../access/authorizers.ts';
import {
  reissueRegistrationCode,
  terminateManagedOccupancy,
} from './householdChanges.ts';
import { getManagedHousehold, searchHouseholds } from './householdQueries.ts';
import {
  householdDetailSchema,
  householdPageSchema,
  householdParamsSchema,
  householdSearchSchema,
} from './schemas.ts';

export function registerHouseholdManagementRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'searchHouseholds',
    summary: 'Search households by building and unit',
    method: 'get',
    path: '/manager/households',
    authorize: requireManager,
    query: householdSearchSchema,
    response: householdPageSchema,
    handle: (dependencies, manager, { query }) =>
      searchHouseholds(dependencies, manager, query),
  });

  registerRoute(api, {
    operationId: 'getManagedHousehold',
    summary: 'Get a household with its members',
    method: 'get',
    path: '/manager/households/{householdId}',
    authorize: requireManager,
    params: householdParamsSchema,
    response: householdDetailSchema,
    handle: (dependencies, manager, { params }) =>
      getManagedHousehold(dependencies, manager, params.householdId),
  });

  registerRoute(api, {
    operationId: 'reissueRegistrationCode',
    summary: "Replace a household's registration code",
    method: 'post',
    path: '/manager/households/{householdId}/registration-code',
    authorize: requireManager,
    params: householdParamsSchema,
    headers: idempotencyHeadersSchema,
    response: z.object({ registrationCode: z.string() }),
    handle: (dependencies, manager, { params, headers }) =>
      reissueRegistrationCode(
        dependencies,
        manager,
        params.householdId,
        headers['idempotency-key'],
      ),
  });

  registerRoute(api, {
    operationId: 'terminateOccupancy',
    summary: "Remove a household's members, registration code and records",
    method: 'post',
    path: '/manager/households/{householdId}/move-out',
    authorize: requireManager,
    params: householdParamsSchema,
    body: z.object({ occupancyIndex: z.int() }),
    handle: (dependencies, manager, { params, body }) =>
      terminateManagedOccupancy(
        dependencies,
        manager,
        params.householdId,
        body.occupancyIndex,
      ),
  });
}
