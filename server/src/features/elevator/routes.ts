import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idempotencyHeadersSchema } from '../../schemas/common.ts';
import { requireFeature } from '../access/authorizers.ts';
import { commandResultSchema } from '../controlLogs/schemas.ts';
import { callElevator } from './elevatorCalls.ts';

export function registerElevatorRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'callElevator',
    summary: "Call the elevator to the household's floor",
    method: 'post',
    path: '/elevator-calls',
    authorize: requireFeature('elevator'),
    headers: idempotencyHeadersSchema,
    response: z.object({ result: commandResultSchema }),
    handle: (dependencies, member, { headers }) =>
      callElevator(dependencies, member, headers['idempotency-key']),
  });
}
