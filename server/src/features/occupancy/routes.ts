import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { requireConsent } from '../access/authorizers.ts';
import { accountSchema } from '../account/schemas.ts';
import { leaveHousehold } from './leaveHousehold.ts';

export function registerOccupancyRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'leaveHousehold',
    summary:
      'Leave the household or withdraw a request. The last active member must set confirmMoveOut',
    method: 'post',
    path: '/households/leave',
    authorize: requireConsent,
    body: z.object({ confirmMoveOut: z.boolean() }),
    response: accountSchema,
    handle: (dependencies, user, { body }) =>
      leaveHousehold(dependencies, user, body.confirmMoveOut),
  });
}
